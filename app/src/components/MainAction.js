import { usePrompts } from '../context/PromptContext.js';
import ActionButton from './ActionButton.js';
import Notice from './Notice.js';

const messageOf = (error) => error.message;

/** The button for a `useAction`, with its failure, in the words of `explain`, just above it. */
export default function MainAction({ action, explain = messageOf, ...props }) {
  const { blockDoubleTap } = usePrompts();

  function handlePress() {
    blockDoubleTap();
    action.run();
  }

  return (
    <>
      <Notice text={action.error && explain(action.error)} />
      <ActionButton busy={action.busy} onPress={handlePress} {...props} />
    </>
  );
}
