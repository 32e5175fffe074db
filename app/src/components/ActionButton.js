import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from 'react-native-paper';
import { corner, gap, measure, palette, tones, typeScale } from '../constants/theme.js';
import Icon from './Icon.js';

const KINDS = {
  main: { mode: 'contained' },
  tonal: { mode: 'contained-tonal' },
  text: { mode: 'text' },
  caution: { mode: 'outlined', textColor: tones.error.ink, buttonColor: palette.card },
  danger: { mode: 'contained', buttonColor: tones.error.ink },
};

export default memo(function ActionButton({
  kind = 'main',
  label,
  spokenLabel = label,
  icon,
  busy,
  onPress,
  style,
  ...props
}) {
  return (
    <Button
      {...KINDS[kind]}
      {...props}
      icon={icon && (({ color }) => <Icon name={icon} color={color} />)}
      loading={busy}
      onPress={() => onPress()}
      accessibilityLabel={spokenLabel}
      maxFontSizeMultiplier={1.3}
      style={[styles.button, style]}
      contentStyle={kind === 'main' || kind === 'danger' ? styles.tall : styles.content}
      labelStyle={[styles.label, kind !== 'text' && !icon && !busy && styles.snug]}
    >
      {label}
    </Button>
  );
});

const styles = StyleSheet.create({
  button: { borderRadius: corner.pill, borderColor: palette.line },
  content: { minHeight: measure.touch },
  tall: { minHeight: 54 },
  label: typeScale.body,
  snug: { marginHorizontal: gap.medium },
});
