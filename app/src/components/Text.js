import { memo } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';
import { faces, tones, typeScale } from '../constants/theme.js';

const sheetOf = (tokens, styleOf) =>
  StyleSheet.create(
    Object.fromEntries(Object.entries(tokens).map(([name, token]) => [name, styleOf(token)])),
  );

/** `figures` gives digits one width, for numbers in columns. */
export default memo(function Text({
  size = 'body',
  weight = 'regular',
  tone = 'plain',
  figures,
  centred,
  grow,
  style,
  ...props
}) {
  return (
    <NativeText
      maxFontSizeMultiplier={typeScale[size].fontSize > typeScale.body.fontSize ? 1.3 : 2}
      {...props}
      style={[
        sizes[size],
        weights[weight],
        inks[tone],
        figures && styles.figures,
        centred && styles.centred,
        grow && styles.grow,
        style,
      ]}
    />
  );
});

const sizes = sheetOf(typeScale, (size) => ({ ...size }));
const weights = sheetOf(faces, (fontFamily) => ({ fontFamily }));
const inks = sheetOf(tones, ({ ink }) => ({ color: ink }));
const styles = StyleSheet.create({
  figures: { fontVariant: ['tabular-nums'] },
  centred: { textAlign: 'center' },
  grow: { flex: 1, minWidth: 0 },
});
