import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { corner, measure, palette } from '../constants/theme.js';
import Icon from './Icon.js';

/** A button that shows only an icon. `label` is what a screen reader says. */
export default function RoundButton({ icon, label, tinted, disabled, onPress }) {
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, tinted && styles.tinted, disabled && styles.disabled]}
    >
      <Icon name={icon} size={24} tone={tinted ? 'brand' : 'plain'} />
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    width: measure.touch,
    height: measure.touch,
    borderRadius: corner.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  tinted: { backgroundColor: palette.tint },
  disabled: { opacity: 0.3 },
});
