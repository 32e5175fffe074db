import { checkInput } from '@corktally/rules/fields';
import { codeInput } from '@corktally/rules/inputs';
import MainAction from '../../components/MainAction.js';
import Page from '../../components/Page.js';
import { CodeField } from '../../components/TextField.js';
import { usePrompts } from '../../context/PromptContext.js';
import { useTill, useTillValue } from '../../context/TillContext.js';
import { useAction } from '../../hooks/useAction.js';
import { useForm } from '../../hooks/useForm.js';

export default function JoinForm({ intro, onJoined, children }) {
  const till = useTill();
  const { tell } = usePrompts();
  const email = useTillValue(({ account }) => account.user()?.email);
  const form = useForm({
    initial: { code: '' },
    check: (values) => checkInput(codeInput, values),
    save: ({ code }) => till.change((backend) => backend.verifyCode(code)).then(onJoined),
  });
  const resend = useAction(async () => {
    await till.account.call((backend) => backend.requestCode());
    tell('A new code is on its way');
  });

  return (
    <Page footer={<MainAction label="Join shop" action={form.submit} />}>
      {intro}
      <CodeField
        hint={`It has 8 digits, and is in the invite sent to ${email}.`}
        {...form.field('code', 'submit')}
      />
      <MainAction kind="text" label="Send a new code" action={resend} />
      {children}
    </Page>
  );
}
