import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';
import ActionButton from '../../components/ActionButton.js';
import { usePrompts } from '../../context/PromptContext.js';
import { useTillValue } from '../../context/TillContext.js';
import { plural } from '../../utils/words.js';
import { BATCH_NAMES } from './useBatch.js';

function getReviewButtonProps(draft) {
  const { validCount, invalidCount } = draft.getTally();
  if (invalidCount > 0)
    return { kind: 'danger', label: `Fix ${plural(invalidCount, 'row')} first` };
  const showsCount = draft.mode === 'receive' && validCount > 0;
  const subject = showsCount ? plural(validCount, 'product') : BATCH_NAMES[draft.mode];
  return { kind: 'main', label: `Review ${subject}`, disabled: validCount === 0 };
}

export function ReviewButton({ draft, onMistakes }) {
  const navigation = useNavigation();
  const { blockDoubleTap } = usePrompts();
  const buttonProps = useTillValue(() => getReviewButtonProps(draft));

  function review() {
    blockDoubleTap();
    Keyboard.dismiss();
    navigation.navigate('Review', { mode: draft.mode });
  }

  return (
    <ActionButton {...buttonProps} onPress={buttonProps.kind === 'danger' ? onMistakes : review} />
  );
}

export function ClearDraftButton({ draft }) {
  const { ask } = usePrompts();
  const hasRows = useTillValue(() => draft.getTally().rowCount > 0);

  async function clear() {
    const title = `Clear this ${BATCH_NAMES[draft.mode]}?`;
    const message = 'Every number you typed here is removed. Stock does not change.';
    if (await ask({ title, message, confirm: 'Clear all', cancel: 'Keep it', danger: true }))
      draft.restart();
  }

  return hasRows && <ActionButton kind="text" label="Clear" onPress={clear} />;
}
