import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import ActionButton from '../../components/ActionButton.js';
import Notice from '../../components/Notice.js';
import Page, { ListTools } from '../../components/Page.js';
import ProductList from '../../components/ProductList.js';
import SearchField from '../../components/SearchField.js';
import { gap } from '../../constants/theme.js';
import { useShop, useTill, useTillValue } from '../../context/TillContext.js';
import { useHeader } from '../../hooks/useHeader.js';
import { createCategoryFilter, useProductSearch } from '../../hooks/useProductSearch.js';
import { useScanner } from '../../hooks/useScanner.js';
import { dotted } from '../../utils/words.js';
import { ClearDraftButton, ReviewButton } from './BatchButtons.js';
import BatchFilterBar from './BatchFilterBar.js';
import { batchFilter } from './batchFilters.js';
import BatchRow from './BatchRow.js';
import { useBatchDraft } from './useBatch.js';
import { useRowFocus } from './useRowFocus.js';

const TITLES = { receive: 'Receive stock', count: 'Count stock' };

/** Receive and Count: one list, with a number field on each row. */
export default function BatchScreen({ navigation, route }) {
  const { mode } = route.params;
  const { drafts, stock } = useTill();
  const draft = useBatchDraft(mode);
  const searchField = useRef(null);
  const [view, setView] = useState({ filter: route.params.filter ?? 'all', category: 'all' });

  const passes = batchFilter(view.filter, draft, stock);
  const isInCategory = createCategoryFilter(view.category) ?? (() => true);
  // A product archived since its row was typed stays, or that row could never be changed.
  const matches = (product) =>
    (!product.archived || draft.row(product.id)) && isInCategory(product) && passes(product.id);
  const listing = useProductSearch(`${view.filter} ${view.category}`, matches, { archived: true });

  const scanner = useScanner({
    setQuery: listing.setQuery,
    showAll: () => setView({ filter: 'all', category: 'all' }),
    onFound(product) {
      listing.setQuery(product.barcode);
      rows.expect(product.id);
    },
  });
  const { list, rows } = useRowFocus(listing.products, () => {
    if (!listing.query) return Keyboard.dismiss();
    // The end of a search or a scan: get ready for the next one.
    scanner.onChangeText('');
    searchField.current.focus();
  });

  const renderRow = useCallback(
    (id) => <BatchRow draft={draft} productId={id} rows={rows} />,
    [draft, rows],
  );

  const draftStatus = useTillValue(() => {
    if (drafts.isFailing()) return 'phone full, draft not saved';
    return draft.getTally().rowCount > 0 ? 'draft saved' : '';
  });
  useHeader(TITLES[mode], dotted(useShop().name, draftStatus));
  useLayoutEffect(
    () => navigation.setOptions({ headerRight: () => <ClearDraftButton draft={draft} /> }),
    [navigation, draft],
  );

  function showMistakes() {
    scanner.onChangeText('');
    setView({ filter: 'wrong', category: 'all' });
  }

  function addProduct() {
    scanner.onChangeText('');
    navigation.navigate('ProductEditor', { forDelivery: true });
  }

  return (
    <Page list footer={<ReviewButton draft={draft} onMistakes={showMistakes} />}>
      <ListTools>
        <SearchField
          ref={searchField}
          value={listing.query}
          onFocus={listing.prepareSearch}
          onChangeText={scanner.onChangeText}
          onEnter={scanner.onEnter}
        />
        <Notice {...scanner.notice} />
      </ListTools>
      <ProductList
        listRef={list}
        listing={listing}
        renderRow={renderRow}
        // In the list, so that they scroll out of the way of the keyboard on a small phone.
        ListHeaderComponent={
          <BatchFilterBar draft={draft} view={view} onChange={setView}>
            {mode === 'receive' && (
              <ActionButton
                kind="text"
                icon="plus"
                label="Add a new product"
                onPress={addProduct}
                style={styles.add}
              />
            )}
          </BatchFilterBar>
        }
        onLayout={rows.revealInUse}
        onScrollToIndexFailed={({ index, averageItemLength }) =>
          list.current.scrollToOffset({ offset: index * averageItemLength })
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({ add: { alignSelf: 'flex-start', marginBottom: -gap.tiny } });
