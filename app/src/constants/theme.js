/** Every colour, size and typeface. LOOK.md says how they are used. */
import { DefaultTheme } from '@react-navigation/native';
import { MD3LightTheme } from 'react-native-paper';

export const palette = {
  brand: '#0F5C4A',
  tint: '#E3F1EC',
  picked: '#ECF6F1',
  page: '#F6F7F5',
  card: '#FFFFFF',
  line: '#E2E6E3',
  outline: '#7F8A86',
  text: '#16201D',
  quiet: '#56625E',
  scrim: 'rgba(22, 32, 29, 0.45)',
};

/** Ink, and the ground that it is drawn on. */
export const tones = {
  plain: { ink: palette.text, ground: palette.card },
  quiet: { ink: palette.quiet, ground: palette.page },
  brand: { ink: palette.brand, ground: palette.tint },
  solid: { ink: palette.card, ground: palette.brand },
  low: { ink: '#8A4B00', ground: '#FFF0D6' },
  error: { ink: '#B3261E', ground: '#FCE8E6' },
  pending: { ink: '#1D4F91', ground: '#E6EFFB' },
  beer: { ink: '#7A5800', ground: '#FBF0D0' },
  wine: { ink: '#8C2445', ground: '#F8E3EA' },
  spirits: { ink: '#7A4219', ground: '#F3E7DC' },
  other: { ink: '#3D5566', ground: '#E6EDF1' },
};

export const gap = { tiny: 4, small: 8, medium: 16, large: 24, huge: 32 };

export const corner = { field: 12, card: 18, sheet: 26, pill: 999 };

export const measure = { touch: 48, readable: 640, wide: 768, cartPane: 360 };

export const typeScale = {
  caption: { fontSize: 12, lineHeight: 16 },
  small: { fontSize: 14, lineHeight: 20 },
  body: { fontSize: 16, lineHeight: 22 },
  title: { fontSize: 20, lineHeight: 26 },
  figure: { fontSize: 26, lineHeight: 32 },
  heading: { fontSize: 34, lineHeight: 42 },
  total: { fontSize: 42, lineHeight: 50 },
};

export const faces = {
  regular: 'Inter_400Regular',
  strong: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const raised = { boxShadow: '0 -2px 12px rgba(22, 32, 29, 0.1)' };

// Each weight is a font file of its own; a fontWeight on top would be faked or ignored.
const paperFonts = Object.entries(MD3LightTheme.fonts).map(([variant, font]) => [
  variant,
  {
    ...font,
    fontFamily: font.fontWeight === '500' ? faces.strong : faces.regular,
    fontWeight: 'normal',
    letterSpacing: 0,
  },
]);

const accent = (name, Name) => ({
  [name]: palette.brand,
  [`on${Name}`]: palette.card,
  [`${name}Container`]: palette.tint,
  [`on${Name}Container`]: palette.brand,
});

export const paperTheme = {
  ...MD3LightTheme,
  fonts: Object.fromEntries(paperFonts),
  colors: {
    ...MD3LightTheme.colors,
    ...accent('primary', 'Primary'),
    ...accent('secondary', 'Secondary'),
    ...accent('tertiary', 'Tertiary'),
    background: palette.page,
    onBackground: palette.text,
    surface: palette.card,
    onSurface: palette.text,
    surfaceVariant: palette.line,
    onSurfaceVariant: palette.quiet,
    surfaceDisabled: palette.line,
    onSurfaceDisabled: palette.quiet,
    outline: palette.outline,
    outlineVariant: palette.line,
    inverseSurface: palette.text,
    inverseOnSurface: palette.card,
    inversePrimary: palette.tint,
    error: tones.error.ink,
    errorContainer: tones.error.ground,
    backdrop: palette.scrim,
    elevation: {
      level0: 'transparent',
      level1: palette.card,
      level2: palette.card,
      level3: palette.card,
      level4: palette.card,
      level5: palette.card,
    },
  },
};

export const navigationTheme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: palette.brand,
    background: palette.page,
    card: palette.card,
    text: palette.text,
    border: palette.line,
  },
};
