import { Pressable, StyleSheet, View } from 'react-native';
import { corner, measure, palette } from '../constants/theme.js';
import Icon from './Icon.js';
import Text from './Text.js';

/** Two or three choices of equal width. The chosen one is tinted and ticked. */
export default function Segments({ label, choices, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {choices.map((choice, i) => {
        const picked = choice.value === value;
        const tone = picked ? 'brand' : 'plain';
        const icon = picked ? 'check' : choice.icon;
        return (
          <Pressable
            key={choice.value}
            role="radio"
            aria-checked={picked}
            onPress={() => onChange(choice.value)}
            style={({ pressed }) => [
              styles.segment,
              i > 0 && styles.ruled,
              (picked || pressed) && styles.picked,
            ]}
          >
            {icon && <Icon name={icon} tone={tone} size={18} />}
            <Text size="small" weight="strong" tone={tone} maxFontSizeMultiplier={1.4}>
              {choice.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: corner.pill,
    backgroundColor: palette.card,
    overflow: 'hidden',
  },
  segment: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: measure.touch,
  },
  ruled: { borderLeftWidth: 1, borderLeftColor: palette.outline },
  picked: { backgroundColor: palette.tint },
});
