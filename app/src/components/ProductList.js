import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useEffect, useRef } from 'react';
import { useMay, useTill } from '../context/TillContext.js';
import CardList, { FIRST_SCREEN_ROW_COUNT } from './CardList.js';
import { EmptyState } from './States.js';

/** The rows of a `useProductSearch`. `nothing` is what to say when the filter alone leaves none. */
export default function ProductList({
  listing,
  nothing = 'No products here',
  offersAddProduct,
  listRef,
  renderRow,
  ...props
}) {
  const { sync } = useTill();
  const ownRef = useRef(null);
  const list = listRef ?? ownRef;
  const scrolled = useRef(false);

  useEffect(() => {
    if (scrolled.current) list.current.scrollToOffset({ offset: 0, animated: false });
  }, [list, listing.listKey]);

  // Rows below the first screen update in a low-priority render, so that a keystroke paints sooner.
  const deferredIds = useDeferredValue(listing.ids);
  function renderPrioritizedRow(id, index) {
    const isDeferred = index >= FIRST_SCREEN_ROW_COUNT && index < deferredIds.length;
    return renderRow(isDeferred ? deferredIds[index] : id);
  }

  const empty = listing.query ? (
    <NoMatchState offersAddProduct={offersAddProduct} />
  ) : (
    <EmptyState
      icon="bottle-wine-outline"
      title={nothing}
      message="Choose another filter to see more."
    />
  );

  return (
    <CardList
      {...props}
      ref={list}
      items={listing.ids}
      renderRow={renderPrioritizedRow}
      empty={empty}
      onScroll={({ nativeEvent }) => (scrolled.current = nativeEvent.contentOffset.y > 0)}
      onRefresh={() => sync.run().then(listing.relist)}
    />
  );
}

function NoMatchState({ offersAddProduct }) {
  const navigation = useNavigation();
  const canAddProduct = useMay('editProducts');
  const addAction = {
    kind: 'tonal',
    icon: 'plus',
    label: 'Add a new product',
    onPress: () => navigation.navigate('ProductEditor'),
  };
  return (
    <EmptyState
      icon="magnify"
      title="No products match"
      message="Check the spelling, or try fewer words or another filter."
      action={offersAddProduct && canAddProduct && addAction}
    />
  );
}
