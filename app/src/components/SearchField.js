import { useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { corner, faces, gap, measure, palette, typeScale } from '../constants/theme.js';
import Icon from './Icon.js';
import Line from './Line.js';
import RoundButton from './RoundButton.js';

/** Enter closes the keyboard, unless `onEnter(text)` returns true to keep it for the next scan. */
export default function SearchField({
  ref,
  label = 'Search name or barcode',
  value,
  onChangeText,
  onEnter,
  onFocus,
}) {
  const input = useRef(null);
  const [focused, setFocused] = useState(false);
  useImperativeHandle(ref, () => input.current);

  function handleFocus() {
    setFocused(true);
    onFocus?.();
  }

  return (
    <Line style={[styles.pill, focused && styles.focused]}>
      <Icon name="magnify" tone="quiet" size={24} />
      <TextInput
        ref={input}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.quiet}
        value={value}
        onChangeText={onChangeText}
        onSubmitEditing={({ nativeEvent }) => onEnter?.(nativeEvent.text) || input.current.blur()}
        onFocus={handleFocus}
        onBlur={() => setFocused(false)}
        blurOnSubmit={false}
        returnKeyType="search"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        maxFontSizeMultiplier={1.5}
        style={styles.input}
      />
      {value !== '' && (
        <RoundButton icon="close" label="Clear search" onPress={() => onChangeText('')} />
      )}
    </Line>
  );
}

const styles = StyleSheet.create({
  pill: {
    paddingLeft: gap.medium,
    borderWidth: 1,
    borderColor: palette.line,
    borderRadius: corner.pill,
    backgroundColor: palette.card,
  },
  focused: { borderColor: palette.brand },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: measure.touch,
    fontFamily: faces.regular,
    fontSize: typeScale.body.fontSize,
    color: palette.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
