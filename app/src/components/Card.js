import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { corner, gap, palette } from '../constants/theme.js';
import Text from './Text.js';

export function Heading({ children }) {
  return (
    <Text
      size="small"
      weight="strong"
      tone="quiet"
      role="heading"
      aria-level={2}
      style={styles.heading}
    >
      {children}
    </Text>
  );
}

/** A white card under an optional heading. Unless `padded`, its children are rows, ruled apart. */
export default function Card({ title, padded, children }) {
  const rows = Children.toArray(children);
  if (rows.length === 0) return null;
  return (
    <View>
      {title && <Heading>{title}</Heading>}
      <View style={[styles.card, padded && styles.padded]}>
        {rows.map((row, i) => (
          <Fragment key={row.key}>
            {i > 0 && !padded && <Divider bold />}
            {row}
          </Fragment>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: gap.tiny, paddingBottom: gap.small },
  card: { backgroundColor: palette.card, borderRadius: corner.card, overflow: 'hidden' },
  padded: { padding: gap.medium, gap: gap.small },
});
