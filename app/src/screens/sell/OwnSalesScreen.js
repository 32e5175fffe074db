import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatMinorUnits } from '@corktally/rules/money';
import { PAYMENT_NAMES, sumOf } from '@corktally/rules/sales';
import CardList, { section } from '../../components/CardList.js';
import Line from '../../components/Line.js';
import Notice from '../../components/Notice.js';
import Page from '../../components/Page.js';
import { EmptyState } from '../../components/States.js';
import Text from '../../components/Text.js';
import TimeZoneNotice from '../../components/TimeZoneNotice.js';
import { gap, palette } from '../../constants/theme.js';
import { useMay, useShop, useTill, useTillValue } from '../../context/TillContext.js';
import { useAction } from '../../hooks/useAction.js';
import { succeeds } from '../../services/localStore.js';
import { takingsOf } from '../../services/sales/mySales.js';
import { refusalOf } from '../../services/sales/saleStatus.js';
import { byDay } from '../../utils/dates.js';
import { plural } from '../../utils/words.js';
import LastSaleBar from './LastSaleBar.js';
import SaleRow from './SaleRow.js';
import WaitingSalesNotice from './WaitingSalesNotice.js';

/** Rejections come first, so that opening this screen is enough to have seen them. */
function sectionsOf(recent, shop, now) {
  const unrefused = (sales) => sales.filter((sale) => !refusalOf(sale));
  const here = recent.filter((sale) => sale.shopId === shop?.id);
  return [
    ...section('Rejected', recent.filter(refusalOf)),
    ...section(
      'In other shops',
      unrefused(recent).filter((sale) => sale.shopId !== shop?.id),
    ),
    ...byDay(here, now).flatMap(([day, sales]) =>
      section(day, [{ takings: takingsOf(sales) }, ...unrefused(sales)]),
    ),
  ];
}

export default function OwnSalesScreen() {
  const { sales, queue, clock, sync } = useTill();
  const shop = useShop();
  const canViewReports = useMay('viewReports');
  const recent = useTillValue(sales.recent);
  const damaged = useTillValue(queue.damagedCount);
  const { link, message } = useTillValue(sync.status);
  const retry = useAction(sync.run);

  useEffect(() => {
    // If this cannot be saved, the header just stays red.
    succeeds(sales.markSeen(sales.unseenRefusals()));
    if (damaged > 0) sales.markDamageSeen();
  }, [sales, recent, damaged]);

  const trouble = {
    offline: 'Offline. Sales are safe on this phone.',
    failing: `Not synced. ${message}`,
  }[link];
  const header = (
    <>
      <Text size="small" tone="quiet">
        Only your own sales on this phone.{canViewReports && ' Reports has the whole shop’s.'} You
        can void your last sale for 10 minutes.
      </Text>
      <Notice
        tone={link === 'offline' ? 'pending' : 'low'}
        text={trouble}
        action={{ label: 'Try again', busy: retry.busy, onPress: retry.run }}
      />
      <Notice
        text={
          damaged > 0 &&
          `${plural(damaged, 'sale')} saved on this phone cannot be read, and may not have been sent. Ask a manager to check the drawer and count the stock.`
        }
      />
      <WaitingSalesNotice />
      <TimeZoneNotice />
    </>
  );

  return (
    <Page list>
      <CardList
        items={sectionsOf(recent, shop, clock.now())}
        renderRow={(item) =>
          item.takings ? <Takings takings={item.takings} shop={shop} /> : <SaleRow sale={item} />
        }
        header={header}
        empty={
          <EmptyState
            icon="receipt-text-outline"
            title={shop ? 'No sales recorded' : 'Choose a shop'}
            message="Your sales of today and yesterday show here, with totals for cashing up."
          />
        }
        onRefresh={sync.run}
      />
      <LastSaleBar fallback={null} />
    </Page>
  );
}

function Takings({ takings, shop }) {
  const lines = takings.map(({ method, total }) => [PAYMENT_NAMES[method], total, 'body']);
  lines.push(['Total', sumOf(takings, ({ total }) => total), 'figure']);
  return (
    <View style={styles.takings}>
      {lines.map(([label, amount, size]) => (
        <Line
          key={label}
          accessible
          role="group"
          aria-label={`${label} ${formatMinorUnits(amount, shop)}`}
        >
          <Text weight={size === 'body' ? 'regular' : 'strong'} grow>
            {label}
          </Text>
          <Text size={size} weight="bold" figures>
            {formatMinorUnits(amount, shop)}
          </Text>
        </Line>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  takings: { padding: 14, gap: gap.tiny, backgroundColor: palette.tint },
});
