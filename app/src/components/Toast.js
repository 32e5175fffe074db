import { Pressable, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { corner, measure } from '../constants/theme.js';

// The height of the tab bar and a main button above it.
const BOTTOM_CLEARANCE = 140;

/** Covers neither the header nor the main button. A tap dismisses it, and reaches nothing below. */
export default function Toast({ message, onDone }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={onDone}
      style={[styles.place, { bottom: bottom + BOTTOM_CLEARANCE }]}
    >
      <Snackbar
        visible
        duration={2500}
        onDismiss={onDone}
        wrapperStyle={styles.wrapper}
        style={styles.bar}
      >
        {message}
      </Snackbar>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    width: '100%',
    maxWidth: measure.readable,
    alignSelf: 'center',
  },
  wrapper: { position: 'relative', paddingBottom: 0 },
  bar: { borderRadius: corner.field },
});
