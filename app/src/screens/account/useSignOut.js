import { usePrompts } from '../../context/PromptContext.js';
import { useTill } from '../../context/TillContext.js';
import { useAction } from '../../hooks/useAction.js';
import { plural } from '../../utils/words.js';

function getDialogProps({ pendingCount, isOffline }) {
  if (pendingCount > 0) {
    return {
      title: `${plural(pendingCount, 'sale')} not sent yet`,
      message: 'Sales stay safe on this phone, but are only sent when you sign in on it again.',
      confirm: 'Sign out anyway',
    };
  }
  if (isOffline) {
    return {
      title: 'You are offline',
      message: 'Nobody can sign in and sell on this phone until it is back online.',
      confirm: 'Sign out anyway',
    };
  }
  return {
    title: 'Sign out?',
    message: 'You will need your password and a connection to sign in again.',
    confirm: 'Sign out',
  };
}

/** Tries to send pending sales, then asks for confirmation. */
export function useSignOut() {
  const { account, sales, sync } = useTill();
  const { ask } = usePrompts();

  return useAction(async () => {
    if (sales.pendingCount() > 0) await sync.run();
    const dialogProps = getDialogProps({
      pendingCount: sales.pendingCount(),
      isOffline: sync.status().link === 'offline',
    });
    const isConfirmed = await ask({ ...dialogProps, cancel: 'Stay signed in', danger: true });
    if (isConfirmed) await account.signOut();
  });
}
