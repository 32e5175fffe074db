import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

const TillContext = createContext(null);

// Nothing is kept once its screen has gone, so no report outlives a sign-out.
const QUERY_OPTIONS = { queries: { gcTime: 0, retry: false, networkMode: 'always' } };

export function TillProvider({ till, children }) {
  const [queries] = useState(() => new QueryClient({ defaultOptions: QUERY_OPTIONS }));
  return (
    <TillContext value={till}>
      <QueryClientProvider client={queries}>{children}</QueryClientProvider>
    </TillContext>
  );
}

export function useTill() {
  const till = use(TillContext);
  if (!till) throw new Error('useTill needs a TillProvider with a loaded till');
  return till;
}

/** Reads from the till, and renders again only when the result, compared shallowly, changes. */
export function useTillValue(select) {
  const till = useTill();
  return useStore(
    till.store,
    useShallow(() => select(till)),
  );
}

export const useShop = () => useTillValue((till) => till.account.shop());

export const useMay = (action) => useTillValue((till) => till.account.may(action));

export const useIsOffline = () => useTillValue((till) => till.sync.status().link === 'offline');
