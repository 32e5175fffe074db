import { useMemo, useState } from 'react';

const FIRST_PAGE_SIZE = 20;
const PAGE_SIZE = 50;

/**
 * The leading `items` to give a FlatList. When rows change height, FlatList can find a gap between
 * its stored row offsets, and then mounts all of its data. Paging bounds that.
 */
export function usePagedItems(items) {
  const [limit, setLimit] = useState(FIRST_PAGE_SIZE);
  const pagedItems = useMemo(() => items.slice(0, limit), [items, limit]);

  return {
    pagedItems,
    hasMore: items.length > limit,
    showNextPage() {
      if (items.length >= limit) setLimit(limit + PAGE_SIZE);
    },
    showFirstPage: () => setLimit(FIRST_PAGE_SIZE),
  };
}
