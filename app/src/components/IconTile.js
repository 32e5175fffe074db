import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, tones } from '../constants/theme.js';
import Icon from './Icon.js';

export default memo(function IconTile({ icon, tone = 'brand', size = 44, round, children }) {
  const shape = { width: size, height: size, borderRadius: round ? corner.pill : corner.field };
  return (
    <View style={[styles.tile, shape, { backgroundColor: tones[tone].ground }]}>
      <Icon name={icon} tone={tone} size={Math.round(size * 0.54)} />
      {children}
    </View>
  );
});

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
