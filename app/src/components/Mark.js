import { Path, Rect, Svg } from 'react-native-svg';
import { MARK } from '../constants/mark.js';
import { palette } from '../constants/theme.js';

export default function Mark() {
  return (
    <Svg width={64} height={64} viewBox="0 0 100 100" aria-hidden>
      <Rect width={100} height={100} rx={28} fill={palette.brand} />
      <Path
        d={MARK.path}
        stroke={palette.card}
        strokeWidth={MARK.strokeWidth}
        strokeLinecap="round"
      />
    </Svg>
  );
}
