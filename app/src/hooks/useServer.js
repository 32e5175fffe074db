import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTill, useTillValue } from '../context/TillContext.js';

/** Fetches again when the screen is shown, the shop changes on the server or the signal returns. */
function useKeptFresh(query) {
  const isFocused = useIsFocused();
  const news = useTillValue(
    ({ catalogue, sync }) => `${catalogue.version()} ${sync.status().link}`,
  );
  const { refetch } = query;
  useEffect(() => {
    if (isFocused) refetch();
  }, [isFocused, news, refetch]);
  return query;
}

/** Data that is read from the server and never cached on the phone. */
export function useServer(queryKey, fetchData) {
  const { account } = useTill();
  return useKeptFresh(useQuery({ queryKey, queryFn: () => account.call(fetchData) }));
}

/** The same, for a call whose pages each name the `next`. */
export function useServerPages(queryKey, fetchPage) {
  const { account } = useTill();
  return useKeptFresh(
    useInfiniteQuery({
      queryKey,
      queryFn: ({ pageParam }) => account.call((backend) => fetchPage(backend, pageParam)),
      initialPageParam: null,
      getNextPageParam: (page) => page.next,
    }),
  );
}
