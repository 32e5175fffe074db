import { StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { corner, gap, measure, palette } from '../constants/theme.js';
import Line from './Line.js';
import RoundButton from './RoundButton.js';
import Text from './Text.js';

/** A panel over the bottom of the screen. Back, or a tap outside it, closes it. */
export default function Sheet({ title, action, tall, onClose, children }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onClose}
        overlayAccessibilityLabel="Dismiss"
        style={styles.overlay}
        contentContainerStyle={[styles.frame, tall && styles.tall]}
      >
        <View
          role="dialog"
          aria-label={title}
          style={[styles.sheet, { paddingBottom: 12 + bottom }]}
        >
          <Line style={styles.header}>
            <Text size="title" weight="bold" role="heading" numberOfLines={2} grow>
              {title}
            </Text>
            {action}
            <RoundButton icon="chevron-down" label="Close" onPress={onClose} />
          </Line>
          {children}
        </View>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'flex-end', marginBottom: 0, paddingTop: gap.medium },
  frame: {
    flexShrink: 1,
    width: '100%',
    maxWidth: measure.readable,
    maxHeight: '100%',
    alignSelf: 'center',
  },
  tall: { flex: 1 },
  sheet: {
    flexShrink: 1,
    flexGrow: 1,
    backgroundColor: palette.card,
    borderTopLeftRadius: corner.sheet,
    borderTopRightRadius: corner.sheet,
  },
  header: { paddingLeft: gap.medium, paddingRight: gap.small, paddingVertical: gap.tiny },
});
