import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Line from '../components/Line.js';
import { gap, palette } from '../constants/theme.js';

export default function HeaderBar({ children }) {
  const { top } = useSafeAreaInsets();
  return <Line style={[styles.bar, { paddingTop: top + 6 }]}>{children}</Line>;
}

const styles = StyleSheet.create({
  bar: {
    gap: gap.tiny,
    paddingHorizontal: gap.tiny,
    paddingBottom: 6,
    backgroundColor: palette.card,
    borderBottomWidth: 1,
    borderBottomColor: palette.line,
  },
});
