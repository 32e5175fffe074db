import { StyleSheet, View } from 'react-native';
import { gap } from '../constants/theme.js';

/** Its children side by side. */
export default function Line({ style, ...props }) {
  return <View {...props} style={[styles.line, style]} />;
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: gap.small },
});
