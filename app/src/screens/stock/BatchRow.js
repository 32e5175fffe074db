import { memo, useCallback, useEffect, useRef, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { productLabel, sizeLabel } from '@corktally/rules/products';
import Line from '../../components/Line.js';
import NumberField from '../../components/NumberField.js';
import Text from '../../components/Text.js';
import { FieldError } from '../../components/TextField.js';
import { corner, gap, measure, tones } from '../../constants/theme.js';
import { useTillValue } from '../../context/TillContext.js';
import { useIsNarrow } from '../../hooks/useRoom.js';
import { countText, dotted, isLongTitle } from '../../utils/words.js';
import CaseEntry from './CaseEntry.js';
import DifferenceBadge from './DifferenceBadge.js';

/** One product of a delivery or count. `rows` is the list's `useRowFocus`, if it is in a list. */
export default memo(function BatchRow({ draft, productId, rows, autoFocus }) {
  const field = useRef(null);
  const isNarrow = useIsNarrow();
  // By product, since the list reuses this row for another after a search.
  const [casesOf, setCasesOf] = useState(null);
  const [product, onHand, row] = useTillValue(({ catalogue, stock }) => [
    catalogue.product(productId),
    stock.onHand(productId),
    draft.row(productId),
  ]);
  useEffect(() => rows?.register(productId, field.current), [rows, productId]);
  const toggleCases = useCallback(
    () => setCasesOf((current) => (current === productId ? null : productId)),
    [productId],
  );
  if (!product) return null;

  const isCount = draft.mode === 'count';
  const inCases = casesOf === productId;
  const name = productLabel(product);
  const { value, error, invalidPart } = draft.read(row);
  const isEntered = value !== undefined;
  const stockText = isEntered ? `${countText(onHand)} → ` : `${countText(onHand)} in stock`;
  const keys = rows && {
    returnKeyType: 'next',
    blurOnSubmit: false,
    onSubmitEditing: () => rows.next(productId),
    onFocus: () => rows.noteFocus(productId),
  };

  // Beside the inputs, a truncated title can make two variants of a product look identical.
  const hasFullWidthTitle = isNarrow || isLongTitle(product.title);
  const titleText = (
    <Text weight="strong" numberOfLines={2}>
      {product.title}
    </Text>
  );

  return (
    <View style={styles.row}>
      {hasFullWidthTitle && titleText}
      <Line style={styles.main}>
        <View style={styles.words}>
          {!hasFullWidthTitle && titleText}
          <Line style={styles.detail}>
            <Text size="small" tone="quiet" style={styles.shrink}>
              {dotted(
                sizeLabel(product.sizeMl),
                isCount ? `Expected ${countText(isEntered ? row.expected : onHand)}` : stockText,
              )}
              {!isCount && isEntered && (
                <Text size="small" weight="bold" tone="brand">
                  {countText(onHand + value)}
                </Text>
              )}
            </Text>
            {isCount && isEntered && <DifferenceBadge difference={value - row.expected} />}
          </Line>
        </View>
        <CasesButton productName={name} isExpanded={inCases} onPress={toggleCases} />
        <NumberField
          ref={field}
          label={`${isCount ? 'Counted' : 'Received'} ${name}`}
          value={row?.text ?? ''}
          placeholder="Units"
          invalid={Boolean(error) && !(inCases && invalidPart)}
          autoFocus={autoFocus}
          onChangeText={(text) => draft.type(productId, text)}
          {...keys}
        />
      </Line>
      {inCases && (
        <CaseEntry
          parts={row?.parts ?? { cases: '', perCase: draft.caseSize(productId), loose: '' }}
          invalidPart={invalidPart}
          onChange={(parts) => draft.typeCases(productId, parts)}
          keys={keys}
        />
      )}
      <FieldError error={error} />
    </View>
  );
});

/** Drawn as a filled pill: as plain text it reads as the label of the input next to it. */
const CasesButton = memo(function CasesButton({ productName, isExpanded, onPress }) {
  const tone = isExpanded ? 'solid' : 'brand';
  return (
    <Pressable
      role="button"
      aria-label={`Cases of ${productName}`}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={({ pressed }) => [styles.casesButton, pressed && styles.pressed]}
    >
      <Text
        size="caption"
        weight="bold"
        tone={tone}
        maxFontSizeMultiplier={1.2}
        style={[styles.casesLabel, { backgroundColor: tones[tone].ground }]}
      >
        Cases
      </Text>
    </Pressable>
  );
});

const styles = StyleSheet.create({
  row: { gap: gap.small, paddingHorizontal: 14, paddingVertical: 12 },
  main: { gap: gap.tiny },
  words: { flex: 1 },
  detail: { flexWrap: 'wrap', columnGap: gap.tiny, rowGap: 0 },
  shrink: { flexShrink: 1 },
  casesButton: { minHeight: measure.touch, justifyContent: 'center', marginRight: gap.tiny },
  casesLabel: { padding: gap.small, borderRadius: corner.card, overflow: 'hidden' },
  pressed: { opacity: 0.6 },
});
