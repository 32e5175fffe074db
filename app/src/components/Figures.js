import { StyleSheet, View } from 'react-native';
import { corner, gap, palette } from '../constants/theme.js';
import Text from './Text.js';

/** Tiles of `[label, value]`. A long value widens its tile, and the others wrap. */
export default function Figures({ figures }) {
  const minWidth = figures.length === 3 ? '31%' : '48%';
  return (
    <View style={styles.tiles}>
      {figures.map(([label, value]) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label} ${value}`}
          style={[styles.tile, { minWidth }]}
        >
          <Text size="small" tone="quiet">
            {label}
          </Text>
          <Text
            size={figures.some(([, text]) => text.length > 9) ? 'title' : 'figure'}
            weight="bold"
          >
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: gap.small },
  tile: {
    flexGrow: 1,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: corner.card,
    backgroundColor: palette.card,
  },
});
