import { StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { corner, measure } from '../constants/theme.js';

/** At the top and deaf to taps, so that it never stands between a thumb and the main button. */
export default function Toast({ message, onDone }) {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.place, { top }]}>
      <Snackbar
        visible
        duration={2500}
        onDismiss={onDone}
        wrapperStyle={styles.wrapper}
        style={styles.bar}
      >
        {message}
      </Snackbar>
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    width: '100%',
    maxWidth: measure.readable,
    alignSelf: 'center',
    pointerEvents: 'none',
  },
  wrapper: { position: 'relative', paddingBottom: 0 },
  bar: { borderRadius: corner.field },
});
