import { useIsFocused, useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ActionButton from '../../components/ActionButton.js';
import Badge, { StockBadge } from '../../components/Badge.js';
import Chips from '../../components/Chips.js';
import Line from '../../components/Line.js';
import Notice from '../../components/Notice.js';
import Page, { ListTools } from '../../components/Page.js';
import ProductList from '../../components/ProductList.js';
import ProductRow from '../../components/ProductRow.js';
import SearchField from '../../components/SearchField.js';
import { gap } from '../../constants/theme.js';
import { useMay, useTill, useTillValue } from '../../context/TillContext.js';
import { useProductSearch } from '../../hooks/useProductSearch.js';
import { useIsCramped } from '../../hooks/useRoom.js';
import { countText, plural } from '../../utils/words.js';
import UnconfirmedBatchNotice from './UnconfirmedBatchNotice.js';

const NO_SUMMARY = { all: 0, low: 0, out: 0, flagged: 0 };

const renderStockRow = (id) => <StockRow id={id} />;

export default function StockScreen({ navigation }) {
  const { stock } = useTill();
  const mayMoveStock = useMay('moveStock');
  const isFocused = useIsFocused();
  const isCramped = useIsCramped();
  const [filter, setFilter] = useState('all');
  const hasStatus = ({ id }) => stock.standing(id).status === filter;
  const listing = useProductSearch(filter, filter === 'all' ? undefined : hasStatus);

  // Going through every product is not worth doing behind another screen.
  const [shown, setShown] = useState(NO_SUMMARY);
  const summary = useTillValue(() => (isFocused ? stock.getSummary() : shown));
  if (summary !== shown) setShown(summary);

  const filters = Object.entries({ all: 'All', low: 'Low', out: 'Out' }).map(([value, name]) => ({
    value,
    label: `${name} ${countText(summary[value])}`,
  }));
  const countFlagged =
    summary.flagged === 1
      ? {
          label: 'Count it',
          onPress: () => navigation.navigate('CountOne', { productId: summary.flaggedId }),
        }
      : {
          label: 'Count them',
          onPress: () => navigation.navigate('Batch', { mode: 'count', filter: 'negative' }),
        };

  return (
    <Page list>
      <ListTools>
        {mayMoveStock && !isCramped && (
          <Line style={styles.actions}>
            <ActionButton
              kind="tonal"
              icon="truck-outline"
              label="Receive"
              style={styles.half}
              onPress={() => navigation.navigate('Batch', { mode: 'receive' })}
            />
            <ActionButton
              kind="tonal"
              icon="clipboard-check-outline"
              label="Count"
              style={styles.half}
              onPress={() => navigation.navigate('Batch', { mode: 'count' })}
            />
          </Line>
        )}
        <SearchField
          value={listing.query}
          onFocus={listing.prepareSearch}
          onChangeText={listing.setQuery}
        />
        <Chips label="Show" choices={filters} value={filter} onChange={setFilter} />
      </ListTools>
      <ProductList
        offersAddProduct
        listing={listing}
        nothing={filter === 'all' ? undefined : `Nothing is ${filter}`}
        renderRow={renderStockRow}
      />
      {/* Below the list, so that a notice that appears after a sync shifts no row. */}
      {mayMoveStock && !isCramped && (
        <>
          <UnconfirmedBatchNotice mode="receive" style={styles.notice} />
          <UnconfirmedBatchNotice mode="count" style={styles.notice} />
        </>
      )}
      <Notice
        text={
          summary.flagged > 0 &&
          `${plural(summary.flagged, 'product has', 'products have')} negative stock`
        }
        action={mayMoveStock && countFlagged}
        style={styles.notice}
      />
    </Page>
  );
}

const StockRow = memo(function StockRow({ id }) {
  const navigation = useNavigation();
  const { product, onHand, status, flagged } = useTillValue(({ catalogue, stock }) => ({
    product: catalogue.product(id),
    ...stock.standing(id),
  }));
  if (!product) return null;
  return (
    <ProductRow
      product={product}
      detail={`Reorder level ${countText(product.reorderLevel)}`}
      value={countText(onHand)}
      valueSize="title"
      badge={
        <View style={styles.badges}>
          <StockBadge status={status} />
          {flagged && <Badge tone="error" label="Negative stock" />}
        </View>
      }
      onPress={() => navigation.navigate('History', { productId: id })}
    />
  );
});

const styles = StyleSheet.create({
  actions: { marginBottom: 6 },
  badges: { alignItems: 'flex-end', gap: 2 },
  half: { flex: 1 },
  notice: { marginHorizontal: gap.medium, marginVertical: gap.tiny },
});
