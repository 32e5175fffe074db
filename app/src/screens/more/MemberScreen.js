import { useState } from 'react';
import Card from '../../components/Card.js';
import MainAction from '../../components/MainAction.js';
import Page from '../../components/Page.js';
import { usePrompts } from '../../context/PromptContext.js';
import { useTill } from '../../context/TillContext.js';
import { useAction } from '../../hooks/useAction.js';
import { useLeave } from '../../hooks/useLeave.js';
import RoleChoices from './RoleChoices.js';
import { MemberRow } from './StaffScreen.js';
import { useSendInvite } from './useSendInvite.js';

export default function MemberScreen({ route }) {
  const { member } = route.params;
  const till = useTill();
  const { ask, tell } = usePrompts();
  const leave = useLeave();
  const sendInvite = useSendInvite();
  const [role, setRole] = useState(member.role);
  const isInvite = member.status === 'invited';

  const saveRole = useAction(async () => {
    await till.change((backend) => backend.setRole(member.id, role));
    tell('Role saved');
    leave();
  });
  const resend = useAction(() =>
    sendInvite({ email: member.invitedEmail, role, shopIds: [member.shopId] }),
  );
  const revoke = useAction(async () => {
    const message = isInvite
      ? `${member.invitedEmail} will not be able to join this shop.`
      : `${member.displayName} will lose access to this shop. Sales still pending on their phone will be rejected.`;
    if (
      !(await ask({
        title: 'Revoke access?',
        message,
        confirm: 'Revoke',
        cancel: 'Keep access',
        danger: true,
      }))
    )
      return;
    await till.change((backend) => backend.revoke(member.id));
    tell('Access revoked');
    leave();
  });

  return (
    <Page
      footer={<MainAction label="Save role" action={saveRole} disabled={role === member.role} />}
    >
      <Card>
        <MemberRow member={member} />
      </Card>
      <RoleChoices value={role} onChange={setRole} />
      {isInvite && <MainAction kind="tonal" label="Send invite again" action={resend} />}
      <MainAction kind="caution" label="Revoke access" action={revoke} />
    </Page>
  );
}
