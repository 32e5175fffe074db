import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';

const MIN_PRODUCT_ROW_HEIGHT = 68;

/**
 * The leading `items` to give a FlatList. When rows change height, FlatList can find a gap between
 * its stored row offsets, and then mounts all of its data. Paging bounds that. A new `resetKey`
 * returns to the first page.
 */
export function usePagedItems(items, resetKey) {
  // Two screens, so that a list at its top has not yet asked for the next page.
  const pageSize = Math.ceil((2 * useWindowDimensions().height) / MIN_PRODUCT_ROW_HEIGHT);
  const [paging, setPaging] = useState({ resetKey, limit: pageSize });
  if (paging.resetKey !== resetKey) setPaging({ resetKey, limit: pageSize });
  const { limit } = paging;
  const pagedItems = useMemo(() => items.slice(0, limit), [items, limit]);

  return {
    pagedItems,
    hasMore: items.length > limit,
    showNextPage() {
      if (items.length >= limit) setPaging({ resetKey, limit: limit + pageSize });
    },
  };
}
