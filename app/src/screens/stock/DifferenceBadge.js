import Badge from '../../components/Badge.js';
import { signedText } from '../../utils/words.js';

export default function DifferenceBadge({ difference }) {
  if (difference === 0) return <Badge tone="brand" label="Match" />;
  return <Badge tone={difference < 0 ? 'error' : 'low'} label={signedText(difference)} />;
}
