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
      {choices.map((choice) => {
        const picked = choice.value === value;
        return (
          <Pressable
            key={choice.value}
            role="radio"
            aria-checked={picked}
            onPress={() => onChange(choice.value)}
            style={styles.target}
          >
            {({ pressed }) => (
              <View style={[styles.pill, pressed && styles.pressed, picked && styles.picked]}>
                <Text size="small" weight="strong" tone={picked ? 'solid' : 'plain'} centred>
                  {choice.label}
                </Text>
              </View>
            )}
          </Pressable>
        );
      })}
    </ScrollView>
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
