import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import ActionButton from '../../components/ActionButton.js';
import Card from '../../components/Card.js';
import Text from '../../components/Text.js';
import { gap, measure, palette } from '../../constants/theme.js';
import { countText } from '../../utils/words.js';

const FIRST_ROWS = 10;
const MORE_ROWS = 50;
const LEAST_LABEL_WIDTH = 112;
const DIGIT_WIDTH = 9.2;

/** A table from `reportTables`. The labels stay put while figures that do not fit scroll. */
export default function ReportTable({ table, sideBySide }) {
  const { title, head, rows, foot } = table;
  const { width, fontScale } = useWindowDimensions();
  const [shown, setShown] = useState(FIRST_ROWS);

  const body = [...rows.slice(0, shown), ...(foot ? [foot] : [])];
  const lines = [head, ...body];
  const scale = Math.min(fontScale, 2);
  const columnWidths = head.slice(1).map((_, i) => {
    const longest = Math.max(sideBySide ? 8 : 6, ...body.map((cells) => cells[i + 1].length));
    return Math.ceil(longest * DIGIT_WIDTH * scale) + 20;
  });
  const room =
    Math.min(width, measure.readable) -
    2 * gap.medium -
    columnWidths.reduce((sum, each) => sum + each);
  const overflows = room < LEAST_LABEL_WIDTH;

  const column = (index, style) => (
    <View key={index} style={style}>
      {lines.map((cells, i) => (
        <View
          key={i}
          style={[
            styles.cell,
            { height: measure.touch * scale },
            i > 0 && styles.ruled,
            index === 0 ? styles.label : styles.figure,
          ]}
        >
          <Text
            size="small"
            weight={cells === foot || cells === head ? 'strong' : 'regular'}
            tone={cells === head ? 'quiet' : 'plain'}
            figures={index > 0}
            numberOfLines={2}
            style={index > 0 && styles.right}
            accessibilityHint={index > 0 && i > 0 ? `${cells[0]}, ${head[index]}` : undefined}
          >
            {cells[index]}
          </Text>
        </View>
      ))}
    </View>
  );

  return (
    <Card title={overflows ? `${title} · swipe for more →` : title}>
      <View role="group" aria-label={title} style={styles.table}>
        {column(0, overflows ? styles.narrowLabels : styles.wideLabels)}
        <ScrollView
          horizontal
          scrollEnabled={overflows}
          tabIndex={overflows ? 0 : undefined}
          style={overflows ? undefined : styles.fixed}
        >
          {columnWidths.map((each, i) => column(i + 1, { width: each }))}
        </ScrollView>
      </View>
      {rows.length > shown && (
        <ActionButton
          kind="text"
          label={`Show more (${countText(rows.length - shown)} left)`}
          onPress={() => setShown(shown + MORE_ROWS)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  table: { flexDirection: 'row' },
  wideLabels: { flex: 1 },
  narrowLabels: { width: LEAST_LABEL_WIDTH, borderRightWidth: 1, borderRightColor: palette.line },
  fixed: { flexGrow: 0, flexShrink: 0 },
  cell: { justifyContent: 'center' },
  ruled: { borderTopWidth: 1, borderTopColor: palette.line },
  label: { paddingLeft: 14 },
  figure: { paddingRight: 14 },
  right: { textAlign: 'right' },
});
