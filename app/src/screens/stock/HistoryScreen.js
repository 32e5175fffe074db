import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizeLabel } from '@corktally/rules/products';
import ActionButton from '../../components/ActionButton.js';
import Badge, { StockBadge } from '../../components/Badge.js';
import Card from '../../components/Card.js';
import CardList, { section } from '../../components/CardList.js';
import Line from '../../components/Line.js';
import ListRow from '../../components/ListRow.js';
import Notice from '../../components/Notice.js';
import Page from '../../components/Page.js';
import { EmptyState, QueryState } from '../../components/States.js';
import Text from '../../components/Text.js';
import TimeZoneNotice from '../../components/TimeZoneNotice.js';
import { useMay, useShop, useTill, useTillValue } from '../../context/TillContext.js';
import { useHeader } from '../../hooks/useHeader.js';
import { useServerPages } from '../../hooks/useServer.js';
import { byDay, timeText } from '../../utils/dates.js';
import { countText, dotted, signedText } from '../../utils/words.js';

const LOOKS = {
  sale: { icon: 'cart-outline', title: () => 'Sold' },
  void: { icon: 'undo', title: () => 'Sale voided' },
  receive: { icon: 'truck-outline', title: () => 'Received' },
  countAdjust: {
    icon: 'clipboard-check-outline',
    title: ({ counted, offsetsLate }) =>
      `${offsetsLate ? 'Kept at' : 'Counted'} ${countText(counted)}`,
  },
};

export default function HistoryScreen({ navigation, route }) {
  const { productId } = route.params;
  const { catalogue, clock, queue, stock, sync } = useTill();
  const shop = useShop();
  const mayCount = useMay('moveStock');
  const canEditProduct = useMay('editProducts');
  const { product, onHand, status, flagged } = useTillValue(() => ({
    product: catalogue.product(productId),
    sales: queue.all(),
    ...stock.standing(productId),
  }));
  const history = useServerPages(['movements', productId], (backend, after) =>
    backend.fetchMovements(productId, after),
  );
  useHeader(product?.title, dotted(sizeLabel(product?.sizeMl), shop.name));
  if (!product) return null;

  const pages = history.data?.pages ?? [];
  const movements = [
    ...stock.pendingHistory(productId, pages[0]),
    ...pages.flatMap((page) => page.movements),
  ];
  const summary = (
    <Card padded>
      <Line style={styles.summary}>
        <View>
          <Text size="small" tone="quiet">
            On hand
          </Text>
          <Line>
            <Text size="total" weight="bold">
              {countText(onHand)}
            </Text>
            <StockBadge status={status} />
          </Line>
          <Text size="small" tone="quiet">
            Reorder level {countText(product.reorderLevel)}
          </Text>
        </View>
        <View>
          {mayCount && (
            <ActionButton
              kind="tonal"
              label="Count this"
              onPress={() => navigation.navigate('CountOne', { productId })}
            />
          )}
          {canEditProduct && (
            <ActionButton
              kind="text"
              label="Edit product"
              onPress={() => navigation.navigate('ProductEditor', { productId })}
            />
          )}
        </View>
      </Line>
      {!flagged && (
        <Text size="small" tone="quiet">
          Wrong number? {mayCount ? 'Tap Count this.' : 'Ask a manager to count it.'}
        </Text>
      )}
      <Notice
        text={
          flagged &&
          `Negative stock: more was sold than was on record. ${mayCount ? 'Count it' : 'Ask a manager to count it'} to put it right.`
        }
      />
    </Card>
  );
  const isIncomplete = !history.data || history.isFetchingNextPage || history.isFetchNextPageError;

  return (
    <Page list>
      <CardList
        items={byDay(movements, clock.now()).flatMap(([day, rows]) => section(day, rows))}
        renderRow={(movement) => <MovementRow movement={movement} />}
        header={
          <>
            {summary}
            <TimeZoneNotice />
          </>
        }
        footer={isIncomplete ? <QueryState query={history} /> : null}
        empty={
          history.data && (
            <EmptyState
              icon="history"
              title="Nothing has moved yet"
              message="Sales, deliveries and counts of this product show here."
            />
          )
        }
        onEndReached={() =>
          history.hasNextPage && !history.isFetching && !history.error && history.fetchNextPage()
        }
        onRefresh={() => sync.run().then(history.refetch)}
      />
    </Page>
  );
}

const MovementRow = memo(function MovementRow({ movement }) {
  const { type, qtyDelta, at, userName, note, balance, pending } = movement;
  return (
    <ListRow
      icon={LOOKS[type].icon}
      iconTone="quiet"
      title={LOOKS[type].title(movement)}
      value={signedText(qtyDelta)}
      valueTone={qtyDelta > 0 ? 'brand' : 'plain'}
      detail={dotted(timeText(at), userName, note)}
      badge={pending && <Badge tone="pending" label="Pending" />}
      note={`${countText(balance)} left`}
    />
  );
});

const styles = StyleSheet.create({
  summary: { justifyContent: 'space-between', flexWrap: 'wrap' },
});
