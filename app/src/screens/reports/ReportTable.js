import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { sumOf } from '@corktally/rules/sales';
import ActionButton from '../../components/ActionButton.js';
import Card from '../../components/Card.js';
import Text from '../../components/Text.js';
import { gap, measure, palette } from '../../constants/theme.js';
import { countText } from '../../utils/words.js';

const FIRST_ROWS = 10;
const MORE_ROWS = 50;
const LEAST_LABEL_WIDTH = 108;
const DIGIT_WIDTH = 9;

/** A table from `reportTables`. The labels stay put while figures that do not fit scroll. */
export default function ReportTable({ table, sideBySide }) {
  const { title, head, rows, foot } = table;
  const { width, fontScale } = useWindowDimensions();
  const [shown, setShown] = useState(FIRST_ROWS);

  const body = [...rows.slice(0, shown), ...(foot ? [foot] : [])];
  const scale = Math.min(fontScale, 2);
  const widths = head.slice(1).map((_, i) => {
    const longest = Math.max(
      sideBySide ? 8 : 4,
      ...body.map((cells) => cells[i + 1].length),
      sideBySide ? 0 : head[i + 1].length,
    );
    return Math.ceil(longest * DIGIT_WIDTH * scale) + 18;
  });
  const overflows =
    Math.min(width, measure.readable) - 2 * gap.medium - sumOf(widths, Number) < LEAST_LABEL_WIDTH;

  const column = (index, style) => (
    <View key={index} style={style}>
      {[head, ...body].map((cells, i) => (
        <Cell
          key={i}
          text={cells[index]}
          // Rows have set heights, since each column is laid out on its own.
          height={(cells[0].includes('\n') ? 64 : 44) * scale}
          isHead={cells === head}
          isFoot={cells === foot}
          figureOf={index > 0 ? `${cells[0]}, ${head[index]}` : undefined}
        />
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
          {widths.map((each, i) => column(i + 1, { width: each }))}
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

/** A second line of `text`, such as a size, is drawn small and is never cut off. */
function Cell({ text, height, isHead, isFoot, figureOf }) {
  const [main, detail] = text.split('\n');
  return (
    <View
      style={[
        styles.cell,
        { height },
        !isHead && styles.ruled,
        figureOf ? styles.figure : styles.label,
      ]}
    >
      <Text
        size="small"
        weight={isHead || isFoot ? 'strong' : 'regular'}
        tone={isHead ? 'quiet' : 'plain'}
        figures={Boolean(figureOf)}
        numberOfLines={2}
        accessibilityHint={figureOf}
        style={figureOf && styles.right}
      >
        {main}
      </Text>
      {Boolean(detail) && (
        <Text size="caption" tone="quiet">
          {detail}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { flexDirection: 'row' },
  wideLabels: { flex: 1 },
  narrowLabels: { width: '40%', borderRightWidth: 1, borderRightColor: palette.line },
  fixed: { flexGrow: 0, flexShrink: 0 },
  cell: { justifyContent: 'center' },
  ruled: { borderTopWidth: 1, borderTopColor: palette.line },
  label: { paddingLeft: 14 },
  figure: { paddingRight: 14 },
  right: { textAlign: 'right' },
});
