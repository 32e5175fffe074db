import { StyleSheet, View } from 'react-native';
import { formatMinorUnits } from '@corktally/rules/money';
import { sizeLabel } from '@corktally/rules/products';
import { PAYMENT_NAMES, saleTotal } from '@corktally/rules/sales';
import Badge from '../../components/Badge.js';
import Line from '../../components/Line.js';
import Notice from '../../components/Notice.js';
import Text from '../../components/Text.js';
import { gap } from '../../constants/theme.js';
import { useShop, useTill } from '../../context/TillContext.js';
import { hasUnsentVoid, refusalOf, statusOf } from '../../services/sales/saleStatus.js';
import { momentText, timeText } from '../../utils/dates.js';
import { dotted } from '../../utils/words.js';

const BADGES = {
  pending: { tone: 'pending', label: 'Pending' },
  synced: { tone: 'brand', label: 'Synced' },
  rejected: { tone: 'error', label: 'Rejected' },
  voided: { tone: 'quiet', label: 'Voided' },
};

export function refusalText(sale) {
  const refusal = refusalOf(sale);
  if (!refusal) return undefined;
  return refusal === sale
    ? `${refusal.message}. This sale is not in the shop’s records: show it to a manager.`
    : `${refusal.message}. The void was rejected, so this sale still counts.`;
}

export default function SaleRow({ sale }) {
  const { clock } = useTill();
  const isHere = useShop()?.id === sale.shopId;
  const when = isHere ? timeText(sale.at) : dotted(sale.shopName, momentText(sale.at, clock.now()));

  return (
    <View style={styles.row}>
      <Line>
        <Text weight="strong" grow>
          {dotted(when, PAYMENT_NAMES[sale.paymentMethod])}
        </Text>
        <Text weight="strong" figures style={statusOf(sale) === 'voided' && styles.struck}>
          {formatMinorUnits(saleTotal(sale.lines), sale)}
        </Text>
      </Line>
      <Line style={styles.top}>
        <Text size="small" tone="quiet" grow>
          {sale.lines
            .map((line) => dotted(`${line.qty} × ${line.title}`, sizeLabel(line.sizeMl)))
            .join('\n')}
        </Text>
        <Badge {...BADGES[statusOf(sale)]} />
        {hasUnsentVoid(sale) && <Badge {...BADGES.pending} />}
      </Line>
      <Notice text={refusalText(sale)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: gap.tiny, paddingHorizontal: 14, paddingVertical: 12 },
  top: { alignItems: 'flex-start' },
  struck: { textDecorationLine: 'line-through' },
});
