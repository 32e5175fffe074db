import { usePrompts } from '../../context/PromptContext.js';
import { useTill } from '../../context/TillContext.js';

/** Saves and mails an invite. Rejects if only the mail failed, so that it can be sent again. */
export function useSendInvite() {
  const { account } = useTill();
  const { tell } = usePrompts();

  return async (invite) => {
    const { memberships, mailed } = await account.call((backend) => backend.invite(invite));
    if (memberships.every((member) => member.status === 'active')) {
      return tell(`${invite.email} has joined${mailed ? '' : ', but could not be e-mailed'}`);
    }
    if (!mailed)
      throw new Error(
        'The invite is saved, but its e-mail could not be sent. Check the address and send it again',
      );
    tell(`Invite sent to ${invite.email}`);
  };
}
