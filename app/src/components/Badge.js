import { StyleSheet } from 'react-native';
import { corner, gap, tones } from '../constants/theme.js';
import Text from './Text.js';

export default function Badge({ tone, label }) {
  return (
    <Text
      size="caption"
      weight="bold"
      tone={tone}
      style={[styles.badge, { backgroundColor: tones[tone].ground }]}
    >
      {label}
    </Text>
  );
}

export function StockBadge({ status }) {
  if (status === 'ok') return null;
  return status === 'low' ? <Badge tone="low" label="Low" /> : <Badge tone="error" label="Out" />;
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: gap.small,
    paddingVertical: 2,
    borderRadius: corner.field,
    overflow: 'hidden',
  },
});
