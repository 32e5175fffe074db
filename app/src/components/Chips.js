import { memo } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { corner, gap, measure, palette } from '../constants/theme.js';
import Text from './Text.js';

/** A row of pills, one of them chosen. `choices` are `{ value, label }`. */
export default memo(function Chips({ label, choices, value, onChange }) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.row}
    >
      {choices.map((choice) => (
        <Chip
          key={choice.value}
          value={choice.value}
          label={choice.label}
          isPicked={choice.value === value}
          onPick={onChange}
        />
      ))}
    </ScrollView>
  );
});

const Chip = memo(function Chip({ value, label, isPicked, onPick }) {
  return (
    <Pressable
      role="radio"
      aria-checked={isPicked}
      onPress={() => onPick(value)}
      style={styles.target}
    >
      {({ pressed }) => (
        <View style={[styles.pill, pressed && styles.pressed, isPicked && styles.picked]}>
          <Text size="small" weight="strong" tone={isPicked ? 'solid' : 'plain'} centred>
            {label}
          </Text>
        </View>
      )}
    </Pressable>
  );
});

const styles = StyleSheet.create({
  // Runs to the screen's edges, so that a pill cut off there shows that the row scrolls.
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -gap.medium },
  row: { gap: gap.small, paddingHorizontal: gap.medium },
  target: { minWidth: measure.touch, minHeight: measure.touch, justifyContent: 'center' },
  pill: {
    paddingHorizontal: 14,
    paddingVertical: gap.small,
    borderWidth: 1,
    borderColor: palette.line,
    borderRadius: corner.pill,
    backgroundColor: palette.card,
  },
  pressed: { backgroundColor: palette.tint },
  picked: { backgroundColor: palette.brand, borderColor: palette.brand },
});
