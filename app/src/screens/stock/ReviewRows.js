import { StyleSheet, View } from 'react-native';
import Badge from '../../components/Badge.js';
import Notice from '../../components/Notice.js';
import ProductRow from '../../components/ProductRow.js';
import Segments from '../../components/Segments.js';
import { gap } from '../../constants/theme.js';
import { useTill } from '../../context/TillContext.js';
import { momentText } from '../../utils/dates.js';
import { countText, signedText } from '../../utils/words.js';
import DifferenceBadge from './DifferenceBadge.js';

const ANSWERS = [
  { value: true, label: 'Yes, it did' },
  { value: false, label: 'No, add them' },
];

const arrow = (from, to) => `${countText(from)} → ${countText(to)}`;

export function DeliveredRow({ row, draft }) {
  const { clock } = useTill();
  const { product, qty, onHand, after, countedSince, countedAt, included } = row;
  return (
    <>
      <ProductRow
        product={product}
        detail={arrow(onHand, after)}
        badge={<Badge tone="brand" label={signedText(qty)} />}
      />
      {countedSince && (
        <View style={styles.aside}>
          <Notice
            tone="low"
            icon="help-circle-outline"
            text={`Counted: ${momentText(countedAt, clock.now())}. Did that count include these ${countText(qty)}?`}
          />
          <Segments
            label={`Did the count include this ${product.title}?`}
            choices={ANSWERS}
            value={included}
            onChange={(answer) => draft.answer(product.id, countedAt, answer)}
          />
        </View>
      )}
    </>
  );
}

function sinceText({ soldSince, receivedSince, countedSince, after }) {
  if (countedSince) return `Counted again since. Stock stays ${countText(after)}.`;
  const moves = [
    soldSince > 0 && `${countText(soldSince)} sold`,
    soldSince < 0 && `${countText(-soldSince)} returned by a void`,
    receivedSince > 0 && `${countText(receivedSince)} received`,
  ].filter(Boolean);
  return moves.length > 0 && `${moves.join(' and ')} since. Stock will be ${countText(after)}.`;
}

export function CountedRow({ row }) {
  return (
    <>
      <ProductRow
        product={row.product}
        detail={arrow(row.expected, row.qty)}
        badge={<DifferenceBadge difference={row.qty - row.expected} />}
      />
      <Notice tone="pending" text={sinceText(row)} style={styles.aside} />
    </>
  );
}

const styles = StyleSheet.create({
  aside: { marginHorizontal: 14, marginBottom: 12, gap: gap.small },
});
