import { checkInput } from '@corktally/rules/fields';
import { inviteInput } from '@corktally/rules/inputs';
import Card from '../../components/Card.js';
import { ChoiceRow } from '../../components/ListRow.js';
import MainAction from '../../components/MainAction.js';
import Page from '../../components/Page.js';
import { EmailField, FieldError } from '../../components/TextField.js';
import { useShop, useTillValue } from '../../context/TillContext.js';
import { useForm } from '../../hooks/useForm.js';
import { useLeave } from '../../hooks/useLeave.js';
import RoleChoices from './RoleChoices.js';
import { useSendInvite } from './useSendInvite.js';

export default function InviteScreen() {
  const shop = useShop();
  const shops = useTillValue(({ account }) => account.shopsAllowing('manageStaff'));
  const sendInvite = useSendInvite();
  const leave = useLeave();
  const form = useForm({
    draftName: 'invite',
    initial: { email: '', role: 'salesman', shopIds: [shop.id] },
    check: (values) => checkInput(inviteInput, values),
    async save(invite) {
      await sendInvite(invite);
      form.reset();
      leave();
    },
  });
  const { role, shopIds } = form.values;
  const several = role !== 'salesman';

  function chooseRole(chosen) {
    form.set('role', chosen);
    if (chosen === 'salesman') form.set('shopIds', shopIds.slice(0, 1));
  }

  function toggleShop(id) {
    const others = shopIds.filter((other) => other !== id);
    if (!several) form.set('shopIds', [id]);
    else form.set('shopIds', shopIds.includes(id) ? others : [...others, id]);
  }

  return (
    <Page footer={<MainAction label="Send invite" action={form.submit} />}>
      <EmailField label="Their e-mail" autoComplete="off" {...form.field('email')} />
      <RoleChoices value={role} onChange={chooseRole} />
      <Card title={several ? 'Shops' : 'Shop'}>
        {shops.map(({ id, name }) => (
          <ChoiceRow
            key={id}
            title={name}
            several={several}
            picked={shopIds.includes(id)}
            onPress={() => toggleShop(id)}
          />
        ))}
      </Card>
      <FieldError error={form.errors.shopIds} />
    </Page>
  );
}
