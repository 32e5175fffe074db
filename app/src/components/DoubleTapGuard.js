import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_MS = 500;

/** Blocks touches on its parent for DOUBLE_TAP_MS after mounting, to absorb a second tap. */
export default function DoubleTapGuard() {
  const [isFresh, setFresh] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setFresh(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return isFresh && <View collapsable={false} style={[StyleSheet.absoluteFill, styles.guard]} />;
}

const styles = StyleSheet.create({ guard: { userSelect: 'none' } });
