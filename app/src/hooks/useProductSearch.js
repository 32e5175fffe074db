import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTillValue } from '../context/TillContext.js';
import { search } from '../services/catalogue/search.js';
import { getSearchIndex } from '../services/catalogue/searchIndex.js';

/** Returns a predicate for `category`, or undefined for 'all', which needs no pass over the list. */
export const createCategoryFilter = (category) =>
  category === 'all' ? undefined : (product) => product.category === category;

const haveSameItems = (a, b) => a.length === b.length && a.every((item, i) => item === b[i]);

/**
 * The search text and the `products` to list, which pass the optional `matches(product)`. Rows
 * must not move under a thumb when a sync lands, so the list is chosen again only when the user
 * searches, changes the filter (named by `filterKey`), returns to the screen or calls `relist`.
 */
export function useProductSearch(filterKey, matches, { archived = false } = {}) {
  const source = useTillValue(({ catalogue }) => (archived ? catalogue.all() : catalogue.active()));
  const isFocused = useIsFocused();
  const [query, setQuery] = useState('');
  const [relistCount, setRelistCount] = useState(0);
  const relist = useCallback(() => setRelistCount((count) => count + 1), []);
  const listKey = `${filterKey}/${relistCount}/${query}`;

  function createResult(previousProducts = []) {
    const found = search(source, query);
    const products = matches ? found.filter(matches) : found;
    // An unchanged result keeps its identity, so that the memoized list does not render.
    const isUnchanged = products === previousProducts || haveSameItems(products, previousProducts);
    return { listKey, source, isFocused, products: isUnchanged ? previousProducts : products };
  }

  const [result, setResult] = useState(createResult);
  const hasReturned = isFocused && !result.isFocused;
  const wasEmpty = result.products.length === 0 && result.source !== source;
  if (result.listKey !== listKey || hasReturned || wasEmpty)
    setResult(createResult(result.products));
  else if (result.isFocused !== isFocused) setResult({ ...result, isFocused });

  // For the search field's focus event: the index is then built while the keyboard opens.
  const prepareSearch = () => setTimeout(() => getSearchIndex(source));

  return { query, setQuery, prepareSearch, products: result.products, listKey, relist };
}
