import { useNavigation } from '@react-navigation/native';
import {
  createContext,
  use,
  useCallback,
  useDeferredValue,
  useEffect,
  useMemo,
  useRef,
} from 'react';
import { useMay, useTill } from '../context/TillContext.js';
import CardList from './CardList.js';
import { EmptyState } from './States.js';

// More than fit above a phone's keyboard or the cart.
const URGENT_ROW_COUNT = 7;

const LatestProductsContext = createContext(null);

/**
 * The rows of a `useProductSearch`. `nothing` is what to say when the filter alone leaves none.
 * Pass a stable `renderRow(productId)`, so that the list does not render with its screen.
 */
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
  const isScrolled = useRef(false);
  const { products, listKey, relist } = listing;
  const hasQuery = listing.query !== '';

  useEffect(() => {
    if (isScrolled.current) list.current.scrollToOffset({ offset: 0, animated: false });
  }, [list, listKey]);

  const handleScroll = useCallback(({ nativeEvent }) => {
    isScrolled.current = nativeEvent.contentOffset.y > 0;
  }, []);
  const refresh = useCallback(() => sync.run().then(relist), [sync, relist]);

  // The top rows read a new result at once, from context. The list follows in a low-priority
  // render, unless the number of top rows has changed.
  const deferredProducts = useDeferredValue(products);
  const deferredListKey = useDeferredValue(listKey);
  const canDefer = Math.min(products.length, deferredProducts.length) >= URGENT_ROW_COUNT;
  const renderProduct = useCallback(
    ({ id }, index) =>
      index < URGENT_ROW_COUNT ? <UrgentRow index={index} renderRow={renderRow} /> : renderRow(id),
    [renderRow],
  );

  const empty = useMemo(
    () =>
      hasQuery ? (
        <NoMatchState offersAddProduct={offersAddProduct} />
      ) : (
        <EmptyState
          icon="bottle-wine-outline"
          title={nothing}
          message="Choose another filter to see more."
        />
      ),
    [hasQuery, offersAddProduct, nothing],
  );

  return (
    <LatestProductsContext value={products}>
      <CardList
        {...props}
        ref={list}
        items={canDefer ? deferredProducts : products}
        pagingKey={deferredListKey}
        renderRow={renderProduct}
        empty={empty}
        onScroll={handleScroll}
        onRefresh={refresh}
      />
    </LatestProductsContext>
  );
}

function UrgentRow({ index, renderRow }) {
  return renderRow(use(LatestProductsContext)[index].id);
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
