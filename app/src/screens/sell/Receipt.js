import { memo, useEffect, useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatMinorUnits } from '@corktally/rules/money';
import { sizeLabel } from '@corktally/rules/products';
import { lineTotal, PAYMENT_NAMES, saleTotal } from '@corktally/rules/sales';
import ActionButton from '../../components/ActionButton.js';
import Card from '../../components/Card.js';
import IconTile from '../../components/IconTile.js';
import ListRow from '../../components/ListRow.js';
import Notice from '../../components/Notice.js';
import Page from '../../components/Page.js';
import Text from '../../components/Text.js';
import { gap, measure } from '../../constants/theme.js';
import { useIsOffline, useTillValue } from '../../context/TillContext.js';
import { useBackButton } from '../../hooks/useBackButton.js';
import { useIsShort } from '../../hooks/useRoom.js';
import { isPending, refusalOf, statusOf } from '../../services/sales/saleStatus.js';
import { timeText } from '../../utils/dates.js';
import { dotted } from '../../utils/words.js';
import { refusalText } from './SaleRow.js';
import { useVoid } from './useVoid.js';

const RECORDED = { icon: 'check', tone: 'brand', title: 'Sale recorded' };
const LOOKS = {
  pending: RECORDED,
  synced: RECORDED,
  voided: { icon: 'undo', tone: 'low', title: 'Sale voided' },
  rejected: { icon: 'alert-circle-outline', tone: 'error', title: 'Sale rejected' },
};

function noticeOf(sale, isOffline) {
  if (refusalOf(sale)) return { text: refusalText(sale) };
  if (!isPending(sale))
    return { tone: 'brand', icon: 'cloud-check-outline', text: 'Synced. Stock is up to date.' };
  const next = isOffline ? ' It sends itself when you are back online.' : '';
  return { tone: 'pending', icon: 'clock-outline', text: `Pending. Saved on this phone.${next}` };
}

export default memo(function Receipt({ saleId, isOpen, onClose }) {
  const { sale } = useTillValue(({ queue }) => ({ sale: queue.get(saleId) }));

  // A receipt left open for days outlasts its sale's place in the queue.
  useEffect(() => {
    if (isOpen && !sale) onClose();
  }, [isOpen, sale, onClose]);
  useBackButton(isOpen ? onClose : undefined);

  return sale && <ReceiptContent sale={sale} onClose={onClose} />;
});

const ReceiptContent = memo(function ReceiptContent({ sale, onClose }) {
  const isShort = useIsShort();
  const isOffline = useIsOffline();
  const scrollRef = useRef(null);
  useLayoutEffect(() => {
    scrollRef.current.scrollTo({ y: 0, animated: false });
  }, [sale.id]);

  const { icon, tone, title } = LOOKS[statusOf(sale)];
  const total = formatMinorUnits(saleTotal(sale.lines), sale);

  return (
    <View style={styles.receipt}>
      <Page scrollRef={scrollRef}>
        <View style={styles.summary}>
          {!isShort && <IconTile icon={icon} tone={tone} size={64} round />}
          <Text size="title" weight="strong" role="heading" aria-live="polite" style={styles.title}>
            {title}
          </Text>
          <Text size={total.length > 10 ? 'figure' : 'total'} weight="bold">
            {total}
          </Text>
          <Text size="small" tone="quiet">
            {dotted(PAYMENT_NAMES[sale.paymentMethod], timeText(sale.at))}
          </Text>
        </View>
        <Notice {...noticeOf(sale, isOffline)} />
        <Card>
          {sale.lines.map((line, index) => (
            <ListRow
              key={index}
              title={`${line.qty} × ${line.title}`}
              detail={sizeLabel(line.sizeMl)}
              value={formatMinorUnits(lineTotal(line), sale)}
            />
          ))}
        </Card>
      </Page>
      <View style={styles.buttons}>
        <VoidButton sale={sale} />
        <ActionButton label="New sale" onPress={onClose} />
      </View>
    </View>
  );
});

function VoidButton({ sale }) {
  const voiding = useVoid(sale);
  return (
    voiding.timeLeft && (
      <ActionButton
        kind="caution"
        label={`Void sale · ${voiding.timeLeft} left`}
        spokenLabel="Void sale"
        onPress={voiding.run}
      />
    )
  );
}

const styles = StyleSheet.create({
  receipt: { flex: 1, maxWidth: measure.readable },
  summary: { alignItems: 'center' },
  title: { marginTop: gap.small },
  buttons: {
    gap: gap.small,
    paddingHorizontal: gap.medium,
    paddingTop: gap.small,
    paddingBottom: 12,
  },
});
