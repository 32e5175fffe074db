import { addNetworkStateListener } from 'expo-network';
import { AppState, Platform } from 'react-native';

/** Reports changes of connection and foreground until the returned function is called. */
export function watchPhone({ onConnection, onForeground }) {
  const subscriptions = [
    addNetworkStateListener(({ isConnected }) => onConnection(isConnected)),
    // A hidden browser tab keeps running, so it may as well keep sending its sales.
    AppState.addEventListener('change', (state) =>
      onForeground(state === 'active' || Platform.OS === 'web'),
    ),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
