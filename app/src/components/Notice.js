import { StyleSheet } from 'react-native';
import { corner, gap, tones } from '../constants/theme.js';
import ActionButton from './ActionButton.js';
import Icon from './Icon.js';
import Line from './Line.js';
import Text from './Text.js';

const ICONS = {
  error: 'alert-circle-outline',
  low: 'alert-outline',
  pending: 'information-outline',
  brand: 'check-circle-outline',
};

/** A message in a tinted box, with an optional `action: { label, onPress }`. Nothing if no text. */
export default function Notice({ tone = 'error', icon = ICONS[tone], text, action, style }) {
  if (!text) return null;
  return (
    <Line style={[styles.box, { backgroundColor: tones[tone].ground }, style]}>
      <Icon name={icon} tone={tone} size={20} />
      <Text
        size="small"
        tone={tone}
        grow
        role={tone === 'error' ? 'alert' : 'status'}
        aria-live="polite"
        style={styles.text}
      >
        {text}
      </Text>
      {action && <ActionButton kind="text" textColor={tones[tone].ink} {...action} />}
    </Line>
  );
}

const styles = StyleSheet.create({
  box: { borderRadius: corner.field, paddingLeft: 12, paddingRight: gap.tiny },
  text: { paddingVertical: 10, paddingRight: gap.tiny },
});
