/** What stands in for a screen until there is a shop, and products, to show on it. */
import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useMay, useShop, useTill, useTillValue } from '../context/TillContext.js';
import { useAction } from '../hooks/useAction.js';
import Notice from './Notice.js';
import Page from './Page.js';
import ShopChoices from './ShopChoices.js';
import { EmptyState, FailedState, LoadingState } from './States.js';

/** Shown while something that only a sync can bring is missing. */
export function WaitingForSync() {
  const retry = useAction(useTill().sync.run);
  const { link, message } = useTillValue(({ sync }) => sync.status());
  if (retry.busy || link === 'connecting' || link === 'online') return <LoadingState />;
  return <FailedState error={{ code: link, message }} onRetry={retry.run} />;
}

/** Its children start afresh in each shop. */
export function NeedsShop({ children }) {
  const shop = useShop();
  if (shop) return <Fragment key={shop.id}>{children}</Fragment>;
  return (
    <Page>
      <Notice tone="pending" text="All shops is for reports only." />
      <ShopChoices title="Choose a shop" />
    </Page>
  );
}

export function NeedsProducts({ children }) {
  const navigation = useNavigation();
  const mayAdd = useMay('editProducts');
  const [isLoaded, hasProducts] = useTillValue(({ catalogue }) => [
    catalogue.isLoaded(),
    catalogue.all().length > 0,
  ]);

  const empty = (
    <EmptyState
      icon="bottle-wine-outline"
      title="Your shelves are empty"
      message={
        mayAdd
          ? 'Add what you sell, with its price and how many you have.'
          : 'Ask a manager to add this shop’s products.'
      }
      action={
        mayAdd && {
          icon: 'plus',
          label: 'Add your first product',
          onPress: () => navigation.navigate('ProductEditor'),
        }
      }
    />
  );
  const loaded = hasProducts ? children : empty;
  return <NeedsShop>{isLoaded ? loaded : <WaitingForSync />}</NeedsShop>;
}
