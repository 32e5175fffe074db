import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTillValue } from '../context/TillContext.js';
import { search } from '../services/catalogue/search.js';

export const inCategory = (category) => (product) =>
  category === 'all' || product.category === category;

/**
 * The search text and the ids of the products to list. Rows must not move under a thumb when a
 * sync lands, so the list is chosen again only when the user does something: searches, changes
 * the filter (named by `filterKey`), returns to the screen or calls `relist`.
 */
export function useProductSearch(filterKey, matches, { archived = false } = {}) {
  const products = useTillValue(({ catalogue }) =>
    archived ? catalogue.all() : catalogue.active(),
  );
  const isFocused = useIsFocused();
  const [query, setQuery] = useState('');
  const [round, setRound] = useState(0);

  const listKey = `${filterKey}/${round}/${query}`;
  const choose = () => ({
    listKey,
    products,
    isFocused,
    ids: search(products, query)
      .filter(matches)
      .map(({ id }) => id),
  });
  const [held, hold] = useState(choose);

  let listed = held;
  const hasReturned = isFocused && !held.isFocused;
  const wasEmpty = held.ids.length === 0 && held.products !== products;
  if (held.listKey !== listKey || hasReturned || wasEmpty) listed = choose();
  else if (held.isFocused !== isFocused) listed = { ...held, isFocused };
  if (listed !== held) hold(listed);

  return {
    query,
    setQuery,
    ids: listed.ids,
    listKey,
    relist: () => setRound((count) => count + 1),
  };
}
