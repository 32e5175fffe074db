import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo } from 'react';
import { tones } from '../constants/theme.js';

/** Decoration only: whatever holds it carries the label. */
export default memo(function Icon({ name, size = 22, tone = 'plain', color = tones[tone].ink }) {
  return <MaterialCommunityIcons name={name} size={size} color={color} aria-hidden />;
});
