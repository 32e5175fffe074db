import { useState } from 'react';
import { View } from 'react-native';
import { Text as Label, Rect, Svg } from 'react-native-svg';
import { formatMinorUnits } from '@corktally/rules/money';
import Card from '../../components/Card.js';
import Text from '../../components/Text.js';
import { faces, palette, typeScale } from '../../constants/theme.js';

const BAR_HEIGHT = 120;
const HEIGHT = BAR_HEIGHT + 20;

/** Revenue per day, as bars. The same figures stand in a table further down. */
export default function RevenueChart({ title, total, dayLabel }) {
  const [width, setWidth] = useState(0);
  const { days } = total;
  const best = days.reduce((top, day) => (day.revenue > top.revenue ? day : top));
  if (best.revenue === 0) return null;

  const slot = width / days.length;
  const caption = `Best day: ${dayLabel(best.date)}, ${formatMinorUnits(best.revenue, total)}`;
  return (
    <Card padded title={title}>
      <Text size="small" tone="quiet">
        {caption}
      </Text>
      <View
        accessible
        role="img"
        aria-label="Chart of revenue per day"
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <Svg width={width} height={HEIGHT}>
          {days.map(({ date, revenue }, i) => {
            const height = Math.max(2, (BAR_HEIGHT * revenue) / best.revenue);
            return (
              <Rect
                key={date}
                x={slot * (i + 0.15)}
                y={BAR_HEIGHT - height}
                width={slot * 0.7}
                height={height}
                rx={2}
                fill={revenue ? palette.brand : palette.line}
              />
            );
          })}
          {[1, 8, 15, 22, 28].map((day) => (
            <Label
              key={day}
              x={slot * (day - 0.5)}
              y={HEIGHT - 2}
              textAnchor="middle"
              fontFamily={faces.regular}
              fontSize={typeScale.caption.fontSize}
              fill={palette.quiet}
            >
              {day}
            </Label>
          ))}
        </Svg>
      </View>
    </Card>
  );
}
