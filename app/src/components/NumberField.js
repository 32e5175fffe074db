import { useState } from 'react';
import { Platform, StyleSheet, TextInput } from 'react-native';
import { corner, faces, measure, palette, tones, typeScale } from '../constants/theme.js';

const inBrowser = Platform.OS === 'web';

/** A small box for a whole number. On iOS, `returnKeyType` adds its key above the number pad. */
export default function NumberField({ label, invalid, onFocus, style, ...props }) {
  const [focused, setFocused] = useState(false);
  return (
    <TextInput
      aria-label={label}
      aria-invalid={invalid}
      inputMode="numeric"
      returnKeyType="done"
      autoComplete="off"
      selectTextOnFocus={!inBrowser}
      maxFontSizeMultiplier={1.2}
      {...props}
      onFocus={(event) => {
        // The browser's selectTextOnFocus acts a moment late, and a quick first digit is lost.
        if (inBrowser) event.target.select();
        setFocused(true);
        onFocus?.();
      }}
      onBlur={() => setFocused(false)}
      style={[
        styles.box,
        props.value.length > 4 && styles.long,
        focused && styles.focused,
        invalid && styles.invalid,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  box: {
    width: 68,
    minHeight: measure.touch,
    padding: 0,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: corner.field,
    backgroundColor: palette.card,
    color: palette.text,
    fontFamily: faces.strong,
    fontSize: typeScale.title.fontSize,
    textAlign: 'center',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  long: { fontSize: typeScale.small.fontSize },
  focused: { borderWidth: 2, borderColor: palette.brand },
  invalid: { borderWidth: 2, borderColor: tones.error.ink, color: tones.error.ink },
});
