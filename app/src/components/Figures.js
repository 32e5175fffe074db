import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { corner, gap, measure, palette, typeScale } from '../constants/theme.js';
import Text from './Text.js';

// The width of a bold digit, as a share of its font size.
const DIGIT_SHARE = 0.6;
const TILE_PADDING = 12;

/** Tiles of `[label, value]`, as many across as their values leave room for. */
export default function Figures({ figures }) {
  const { width, fontScale } = useWindowDimensions();
  const fits = (row, size) => {
    const room =
      (Math.min(width, measure.readable) - gap.large) / row.length - gap.small - 2 * TILE_PADDING;
    return row.every(
      ([, value]) => value.length * typeScale[size].fontSize * DIGIT_SHARE * fontScale <= room,
    );
  };

  const size = pairs(figures).every((row) => fits(row, 'figure')) ? 'figure' : 'title';
  const inOneRow = figures.length <= 3 && fontScale < 1.2 && fits(figures, size);
  const rows = inOneRow
    ? [figures]
    : pairs(figures).flatMap((row) => (fits(row, size) ? [row] : row.map((one) => [one])));

  return (
    <View style={styles.tiles}>
      {rows.map((row) => (
        <View key={row[0][0]} style={[styles.tiles, styles.row]}>
          {row.map(([label, value]) => (
            <View
              key={label}
              accessible
              role="group"
              aria-label={`${label} ${value}`}
              style={styles.tile}
            >
              <Text size="small" tone="quiet">
                {label}
              </Text>
              <Text size={size} weight="bold">
                {value}
              </Text>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

/** In twos, with the first on its own if the number is odd. */
function pairs(figures) {
  return figures.length <= 2 ? [figures] : [...pairs(figures.slice(0, -2)), figures.slice(-2)];
}

const styles = StyleSheet.create({
  tiles: { gap: gap.small },
  row: { flexDirection: 'row' },
  tile: {
    flex: 1,
    padding: TILE_PADDING,
    borderRadius: corner.card,
    backgroundColor: palette.card,
  },
});
