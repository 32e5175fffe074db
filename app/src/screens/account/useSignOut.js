import { usePrompts } from '../../context/PromptContext.js';
import { useTill } from '../../context/TillContext.js';
import { useAction } from '../../hooks/useAction.js';
import { plural } from '../../utils/words.js';

/** Tries to send pending sales first, and warns if it cannot. */
export function useSignOut() {
  const { account, sales, sync } = useTill();
  const { ask } = usePrompts();

  function warning() {
    const pending = sales.pendingCount();
    if (pending > 0) {
      return {
        title: `${plural(pending, 'sale')} not sent yet`,
        message: 'Sales stay safe on this phone, but are only sent when you sign in on it again.',
      };
    }
    return (
      sync.status().link === 'offline' && {
        title: 'You are offline',
        message: 'Nobody can sign in and sell on this phone until it is back online.',
      }
    );
  }

  return useAction(async () => {
    if (sales.pendingCount() > 0) await sync.run();
    const question = warning();
    if (
      question &&
      !(await ask({
        ...question,
        confirm: 'Sign out anyway',
        cancel: 'Stay signed in',
        danger: true,
      }))
    )
      return;
    await account.signOut();
  });
}
