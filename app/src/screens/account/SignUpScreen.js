import { checkInput } from '@corktally/rules/fields';
import { signUpInput } from '@corktally/rules/inputs';
import MainAction from '../../components/MainAction.js';
import Page from '../../components/Page.js';
import TextField, { EmailField, PasswordField } from '../../components/TextField.js';
import { useTill } from '../../context/TillContext.js';
import { useForm } from '../../hooks/useForm.js';

export default function SignUpScreen({ route }) {
  const till = useTill();
  const form = useForm({
    draftName: 'signUp',
    initial: { displayName: '', email: route.params.email, password: '' },
    check: (values) => checkInput(signUpInput, values),
    save: (account) => till.signIn((backend) => backend.signUp(account)),
  });

  return (
    <Page footer={<MainAction label="Create account" action={form.submit} />}>
      <TextField
        label="Your name"
        autoComplete="name"
        autoCapitalize="words"
        {...form.field('displayName', 'email')}
      />
      <EmailField
        hint="Invited to a shop? Use the address that the invite came to."
        {...form.field('email', 'password')}
      />
      <PasswordField isNew {...form.field('password', 'submit')} />
    </Page>
  );
}
