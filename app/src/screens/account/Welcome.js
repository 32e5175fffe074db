import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import Mark from '../../components/Mark.js';
import Text from '../../components/Text.js';
import { gap } from '../../constants/theme.js';
import { useIsShort } from '../../hooks/useRoom.js';

/** The top of a screen that has no header. */
export default function Welcome({ title, message }) {
  const isShort = useIsShort();
  return (
    <View style={[styles.welcome, !isShort && styles.roomy]}>
      <Mark />
      <Text size={title.length > 12 ? 'figure' : 'heading'} weight="bold" role="heading">
        {title}
      </Text>
      <Text tone="quiet">{message}</Text>
    </View>
  );
}

export function BelowStatusBar({ children }) {
  return (
    <SafeAreaView edges={['top']} style={styles.fill}>
      {children}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  welcome: { gap: gap.small },
  roomy: { paddingTop: gap.huge * 1.5, paddingBottom: gap.small },
});
