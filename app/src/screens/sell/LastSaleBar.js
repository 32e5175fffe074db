import { StyleSheet, View } from 'react-native';
import { formatMinorUnits } from '@corktally/rules/money';
import { saleTotal } from '@corktally/rules/sales';
import ActionButton from '../../components/ActionButton.js';
import Line from '../../components/Line.js';
import Text from '../../components/Text.js';
import { gap, palette, tones } from '../../constants/theme.js';
import { useTillValue } from '../../context/TillContext.js';
import { useVoid } from './useVoid.js';
import WaitingSalesNotice from './WaitingSalesNotice.js';

/** Shows the last sale with a Void button during the void window, and `fallback` otherwise. */
export default function LastSaleBar({ fallback = <WaitingSalesNotice style={styles.waiting} /> }) {
  const { sale } = useTillValue(({ sales }) => ({ sale: sales.last() }));
  const voiding = useVoid(sale);
  if (!voiding.timeLeft) return fallback;

  return (
    <Line style={styles.bar}>
      <View style={styles.words}>
        <Text size="small" weight="strong">
          Last sale {formatMinorUnits(saleTotal(sale.lines), sale)}
        </Text>
        <Text size="caption" tone="quiet" figures>
          Mistake? {voiding.timeLeft} left to void it
        </Text>
      </View>
      <ActionButton
        kind="text"
        label="Void sale"
        textColor={tones.error.ink}
        onPress={voiding.run}
      />
    </Line>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingLeft: gap.medium,
    paddingRight: gap.tiny,
    paddingVertical: 2,
    backgroundColor: palette.card,
    borderTopWidth: 1,
    borderTopColor: palette.line,
  },
  words: { flex: 1 },
  waiting: { margin: gap.small },
});
