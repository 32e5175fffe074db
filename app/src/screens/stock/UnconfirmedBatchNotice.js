import { useNavigation } from '@react-navigation/native';
import Notice from '../../components/Notice.js';
import { useTillValue } from '../../context/TillContext.js';
import { BATCH_NAMES, useBatchDraft } from './useBatch.js';

/** Links to the draft of `mode`, if it has rows. They are not in the stock levels yet. */
export default function UnconfirmedBatchNotice({ mode, style }) {
  const navigation = useNavigation();
  const draft = useBatchDraft(mode);
  const hasRows = useTillValue(() => draft.getTally().rowCount > 0);
  if (!hasRows) return null;

  return (
    <Notice
      tone="low"
      icon="clock-outline"
      text={`Your ${BATCH_NAMES[mode]} is not confirmed yet`}
      action={{
        label: 'Continue',
        spokenLabel: `Continue the ${BATCH_NAMES[mode]}`,
        onPress: () => navigation.navigate('Batch', { mode }),
      }}
      style={style}
    />
  );
}
