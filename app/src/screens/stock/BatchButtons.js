import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';
import ActionButton from '../../components/ActionButton.js';
import { usePrompts } from '../../context/PromptContext.js';
import { useTillValue } from '../../context/TillContext.js';
import { plural } from '../../utils/words.js';
import { tallyOf } from './batchFilters.js';
import { BATCH_NAMES } from './useBatch.js';

export function ReviewButton({ draft, onMistakes }) {
  const navigation = useNavigation();
  const { entered, wrong } = useTillValue(() => tallyOf(draft));
  if (wrong > 0)
    return (
      <ActionButton
        kind="danger"
        label={`Fix ${plural(wrong, 'row')} first`}
        onPress={onMistakes}
      />
    );

  function review() {
    Keyboard.dismiss();
    navigation.navigate('Review', { mode: draft.mode });
  }

  const what =
    draft.mode === 'receive' && entered > 0 ? plural(entered, 'product') : BATCH_NAMES[draft.mode];
  return <ActionButton label={`Review ${what}`} disabled={entered === 0} onPress={review} />;
}

export function ClearDraftButton({ draft }) {
  const { ask } = usePrompts();
  const hasRows = useTillValue(() => draft.rows().length > 0);

  async function clear() {
    const title = `Clear this ${BATCH_NAMES[draft.mode]}?`;
    const message = 'Every number you typed here is removed. Stock does not change.';
    if (await ask({ title, message, confirm: 'Clear all', cancel: 'Keep it', danger: true }))
      draft.restart();
  }

  return hasRows && <ActionButton kind="text" label="Clear" onPress={clear} />;
}
