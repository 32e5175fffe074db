import { ScrollView, StyleSheet, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { corner, gap } from '../constants/theme.js';
import ActionButton from './ActionButton.js';
import DoubleTapGuard from './DoubleTapGuard.js';
import Text from './Text.js';

/** A question with `confirm` and `cancel` buttons; without `cancel`, a message to acknowledge. */
export default function ConfirmDialog({
  title,
  message,
  confirm = 'OK',
  cancel,
  danger,
  onAnswer,
  children,
}) {
  return (
    <Portal>
      {/* A tap outside does nothing, so that a double tap cannot dismiss it unread. */}
      <Dialog
        visible
        dismissable={false}
        dismissableBackButton
        onDismiss={() => onAnswer(false)}
        style={styles.dialog}
      >
        <View role="alertdialog" aria-label={title} style={styles.body}>
          <Text size="title" weight="bold" role="heading">
            {title}
          </Text>
          <ScrollView tabIndex={0}>
            <Text tone="quiet">{message}</Text>
            {children}
          </ScrollView>
          <View style={styles.buttons}>
            <ActionButton
              kind={danger ? 'danger' : 'main'}
              label={confirm}
              onPress={() => onAnswer(true)}
            />
            {cancel && <ActionButton kind="text" label={cancel} onPress={() => onAnswer(false)} />}
            <DoubleTapGuard />
          </View>
        </View>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: '90%',
    maxWidth: 400,
    maxHeight: '90%',
    alignSelf: 'center',
    marginHorizontal: 0,
    borderRadius: corner.sheet,
  },
  body: {
    flexShrink: 1,
    marginTop: 0,
    padding: gap.large,
    paddingBottom: gap.medium,
    gap: gap.small,
  },
  buttons: { paddingTop: gap.small, gap: gap.tiny },
});
