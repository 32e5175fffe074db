import { StyleSheet, View } from 'react-native';
import { parseWholeNumber } from '@corktally/rules/typedNumbers';
import Badge from '../../components/Badge.js';
import Notice from '../../components/Notice.js';
import ProductRow from '../../components/ProductRow.js';
import Segments from '../../components/Segments.js';
import { gap } from '../../constants/theme.js';
import { useTill } from '../../context/TillContext.js';
import { momentText } from '../../utils/dates.js';
import { countText, plural, signedText } from '../../utils/words.js';
import DifferenceBadge from './DifferenceBadge.js';

const ANSWERS = [
  { value: true, label: 'Yes, it did' },
  { value: false, label: 'No, add them' },
];

const arrow = (from, to) => `${countText(from)} → ${countText(to)}`;

/** Returns text such as '5 cases × 24 + 3', or '' for a row that was not entered in cases. */
function formatCases({ parts }) {
  const caseCount = parts && parseWholeNumber(parts.cases);
  if (!caseCount) return '';
  const looseSuffix = parseWholeNumber(parts.loose) ? ` + ${parts.loose}` : '';
  return `${plural(caseCount, 'case')} × ${parts.perCase}${looseSuffix}`;
}

export function DeliveredRow({ row, draft }) {
  const { clock } = useTill();
  const { product, qty, onHand, after, countedSince, countedAt, included } = row;
  return (
    <>
      <ProductRow
        product={product}
        detail={`${arrow(onHand, after)}\n${formatCases(row)}`.trim()}
        badge={<Badge tone="brand" label={signedText(qty)} />}
      />
      {countedSince && (
        <InclusionQuestion
          text={`Counted: ${momentText(countedAt, clock.now())}. Did that count include these ${countText(qty)}?`}
          label={`Did the count include this ${product.title}?`}
          value={included}
          onChange={(answer) => draft.answer(product.id, countedAt, answer)}
        />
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

export function CountedRow({ row, draft }) {
  const { product, qty, expected, receivedSince, countedSince, includedDeliveryQty = 0 } = row;
  const canIncludeDelivery =
    receivedSince > 0 && !countedSince && qty + includedDeliveryQty >= receivedSince;
  const question = `Did your count include the ${countText(receivedSince)} received?`;

  return (
    <>
      <ProductRow
        product={product}
        detail={arrow(expected, qty)}
        badge={<DifferenceBadge difference={qty - expected} />}
      />
      <Notice tone="pending" text={sinceText(row)} style={styles.aside} />
      {canIncludeDelivery && (
        <InclusionQuestion
          text={question}
          value={includedDeliveryQty > 0}
          onChange={(isIncluded) =>
            draft.setIncludedDeliveryQty(product.id, isIncluded ? receivedSince : 0)
          }
        />
      )}
    </>
  );
}

/** Asks whether a count included a delivery. `label` is the accessibility label of the answers. */
function InclusionQuestion({ text, label = text, value, onChange }) {
  return (
    <View style={styles.aside}>
      <Notice tone="low" icon="help-circle-outline" text={text} />
      <Segments label={label} choices={ANSWERS} value={value} onChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  aside: { marginHorizontal: 14, marginBottom: 12, gap: gap.small },
});
