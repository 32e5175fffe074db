import { ScrollView, StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { gap } from '../constants/theme.js';
import { useIsShort } from '../hooks/useRoom.js';
import { isOffline } from '../services/BackendError.js';
import ActionButton from './ActionButton.js';
import IconTile from './IconTile.js';
import Text from './Text.js';

/** `action` holds an ActionButton's props. */
export function EmptyState({ icon, tone, title, message, action }) {
  return (
    <ScrollView
      contentContainerStyle={styles.centre}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
    >
      <IconTile icon={icon} tone={tone} size={useIsShort() ? 48 : 88} round />
      <View style={styles.words}>
        <Text size="title" weight="strong" centred>
          {title}
        </Text>
        <Text tone="quiet" centred>
          {message}
        </Text>
      </View>
      {action && <ActionButton {...action} style={styles.words} />}
    </ScrollView>
  );
}

export function LoadingState() {
  return (
    <View style={styles.centre}>
      <ActivityIndicator size="large" aria-label="Loading" />
    </View>
  );
}

export function FailedState({ error, onRetry }) {
  const look = isOffline(error)
    ? {
        icon: 'cloud-off-outline',
        tone: 'pending',
        title: 'Needs connection',
        message: 'Check your signal or Wi-Fi.',
      }
    : {
        icon: 'alert-circle-outline',
        tone: 'error',
        title: 'Could not load this',
        message: error.message,
      };
  return <EmptyState {...look} action={{ kind: 'tonal', label: 'Try again', onPress: onRetry }} />;
}

/** What to show in place of a `useServer` query that has no data yet. */
export function QueryState({ query }) {
  return query.error ? (
    <FailedState error={query.error} onRetry={query.refetch} />
  ) : (
    <LoadingState />
  );
}

const styles = StyleSheet.create({
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: gap.medium,
    padding: gap.medium,
  },
  words: { width: '100%', maxWidth: 340, gap: gap.small },
});
