import { useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet, TextInput } from 'react-native';
import { corner, faces, measure, palette, tones, typeScale } from '../constants/theme.js';

/**
 * An integer input that selects its text on focus. On iOS, `returnKeyType` adds its key above the
 * number pad.
 */
export default function NumberField({
  ref,
  label,
  value,
  placeholder,
  invalid,
  onFocus,
  style,
  ...props
}) {
  const inputRef = useRef(null);
  const [isFocused, setIsFocused] = useState(false);
  useImperativeHandle(ref, () => inputRef.current, []);
  const showsPlaceholder = value === '' && !isFocused;

  function handleFocus(event) {
    // selectTextOnFocus is deferred on Android (to the next layout) and on the web (by a timer).
    // It can then select the first digit typed, which the second digit replaces.
    if (Platform.OS === 'android') inputRef.current.setSelection(0, value.length);
    if (Platform.OS === 'web') event.target.select();
    setIsFocused(true);
    onFocus?.();
  }

  return (
    <TextInput
      ref={inputRef}
      aria-label={label}
      aria-invalid={invalid}
      value={value}
      placeholder={showsPlaceholder ? placeholder : undefined}
      placeholderTextColor={palette.quiet}
      inputMode="numeric"
      returnKeyType="done"
      autoComplete="off"
      selectTextOnFocus={Platform.OS === 'ios'}
      maxFontSizeMultiplier={1.2}
      {...props}
      onFocus={handleFocus}
      onBlur={() => setIsFocused(false)}
      style={[
        styles.box,
        value.length > 4 && styles.long,
        showsPlaceholder && styles.placeholder,
        isFocused && styles.focused,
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
  placeholder: { fontFamily: faces.regular, fontSize: typeScale.small.fontSize },
  focused: { borderWidth: 2, borderColor: palette.brand },
  invalid: { borderWidth: 2, borderColor: tones.error.ink, color: tones.error.ink },
});
