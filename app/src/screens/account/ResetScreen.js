import { checkInput } from '@corktally/rules/fields';
import { resetConfirmInput, resetInput } from '@corktally/rules/inputs';
import ActionButton from '../../components/ActionButton.js';
import MainAction from '../../components/MainAction.js';
import Notice from '../../components/Notice.js';
import Page from '../../components/Page.js';
import Text from '../../components/Text.js';
import { CodeField, EmailField, PasswordField } from '../../components/TextField.js';
import { useTill } from '../../context/TillContext.js';
import { useForm } from '../../hooks/useForm.js';

export default function ResetScreen({ route }) {
  const till = useTill();
  const form = useForm({
    // A draft, because the phone may close the app while its user reads their mail.
    draftName: 'reset',
    initial: { email: route.params.email, code: '', password: '', sent: false },
    check: (values) => checkInput(values.sent ? resetConfirmInput : resetInput, values),
    async save(reset) {
      if (form.values.sent) return till.signIn((backend) => backend.confirmReset(reset));
      await till.account.call((backend) => backend.requestReset(reset.email));
      form.reset({ email: reset.email, sent: true });
    },
  });
  const { email, sent } = form.values;

  return (
    <Page footer={<MainAction label={sent ? 'Save password' : 'Send code'} action={form.submit} />}>
      {sent ? (
        <>
          <Notice
            tone="pending"
            text={`If ${email} has an account, a code is on its way. It works for 30 minutes.`}
          />
          <CodeField {...form.field('code', 'password')} />
          <PasswordField isNew label="New password" {...form.field('password', 'submit')} />
          <ActionButton
            kind="text"
            label="Get another code"
            onPress={() => form.reset({ email })}
          />
        </>
      ) : (
        <>
          <Text tone="quiet">
            We will e-mail you a code, so that you can choose a new password.
          </Text>
          <EmailField {...form.field('email', 'submit')} />
        </>
      )}
    </Page>
  );
}
