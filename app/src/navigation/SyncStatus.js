import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';
import Icon from '../components/Icon.js';
import Line from '../components/Line.js';
import Text from '../components/Text.js';
import { corner, measure, tones } from '../constants/theme.js';
import { useTillValue } from '../context/TillContext.js';
import { countText, dotted } from '../utils/words.js';

/** `[label, tone, icon]`. With no icon, a spinner shows that the phone is sending. */
function statusOf({ account, catalogue, queue, sales, sync }) {
  const { link } = sync.status();
  const pending = sales.pendingCount() > 0 && `${countText(sales.pendingCount())} pending`;
  const rejected = sales.unseenRefusals().length;

  if (rejected > 0) return [`${countText(rejected)} rejected`, 'error', 'alert-circle-outline'];
  if (sales.hasUnseenDamage())
    return [`${countText(queue.damagedCount())} damaged`, 'error', 'alert-circle-outline'];
  if (link === 'offline') return [dotted('Offline', pending), 'pending', 'cloud-off-outline'];
  if (link === 'failing') return [pending || 'Not synced', 'low', 'cloud-alert-outline'];
  const isFetching = link === 'connecting' || (account.shop() && !catalogue.isLoaded());
  if (pending || isFetching) return [pending || 'Syncing', 'pending'];
  return ['Synced', 'brand', 'cloud-check-outline'];
}

export default function SyncStatus({ onPress }) {
  const [label, tone, icon] = useTillValue(statusOf);
  return (
    <Pressable
      role="button"
      aria-label={`${label}. Open My sales`}
      onPress={onPress}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <Line style={[styles.pill, { backgroundColor: tones[tone].ground }]}>
        {icon ? (
          <Icon name={icon} tone={tone} size={16} />
        ) : (
          <ActivityIndicator color={tones[tone].ink} aria-hidden style={styles.spinner} />
        )}
        <Text size="caption" weight="bold" tone={tone} maxFontSizeMultiplier={1.3}>
          {label}
        </Text>
      </Line>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: measure.touch, justifyContent: 'center', paddingRight: 12 },
  pressed: { opacity: 0.6 },
  // Scaled, since iOS supports no numeric size.
  spinner: { width: 16, height: 16, transform: [{ scale: 0.7 }] },
  pill: { gap: 6, paddingHorizontal: 10, paddingVertical: 7, borderRadius: corner.field },
});
