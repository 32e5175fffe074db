import { useState } from 'react';
import Notice from '../../components/Notice.js';
import { useTill, useTillValue } from '../../context/TillContext.js';
import { momentText } from '../../utils/dates.js';
import { BATCH_NAMES } from './useBatch.js';

const OLD_MS = 60 * 60_000;

/** Says so when the numbers on screen were left over from long ago, and never confirmed. */
export default function OldDraftNotice({ draft }) {
  const [openedAt] = useState(useTill().clock.now);
  const startedAt = useTillValue(() => Math.min(draft.getTally().startedAt, openedAt));
  if (openedAt - startedAt < OLD_MS) return null;
  return (
    <Notice
      tone="low"
      icon="clock-outline"
      text={`This ${BATCH_NAMES[draft.mode]} is not confirmed yet. Started: ${momentText(startedAt, openedAt)}.`}
    />
  );
}
