import { StyleSheet } from 'react-native';
import { checkInput } from '@corktally/rules/fields';
import { signInInput } from '@corktally/rules/inputs';
import ActionButton from '../../components/ActionButton.js';
import Line from '../../components/Line.js';
import Notice from '../../components/Notice.js';
import Page from '../../components/Page.js';
import Text from '../../components/Text.js';
import { EmailField, PasswordField } from '../../components/TextField.js';
import { gap } from '../../constants/theme.js';
import { useTill, useTillValue } from '../../context/TillContext.js';
import { useForm } from '../../hooks/useForm.js';
import WaitingSalesNotice from '../sell/WaitingSalesNotice.js';
import Welcome, { BelowStatusBar } from './Welcome.js';

export default function SignInScreen({ navigation }) {
  const till = useTill();
  const reason = useTillValue(({ account }) => account.signOutReason());
  const form = useForm({
    initial: { email: '', password: '' },
    check: (values) => checkInput(signInInput, values),
    save: (credentials) => till.signIn((backend) => backend.signIn(credentials)),
  });
  const goTo = (screen) => () => navigation.navigate(screen, { email: form.values.email });

  return (
    <BelowStatusBar>
      <Page>
        <Welcome title="Corktally" message="Sales and stock for your liquor shop" />
        <Notice tone="low" text={reason} />
        <WaitingSalesNotice />
        <EmailField {...form.field('email', 'password')} />
        <PasswordField {...form.field('password', 'submit')} />
        <Notice text={form.submit.error?.message} />
        <ActionButton
          kind="text"
          label="Forgot password?"
          onPress={goTo('Reset')}
          style={styles.forgot}
        />
        <ActionButton label="Sign in" busy={form.submit.busy} onPress={form.submit.run} />
        <Line style={styles.newHere}>
          <Text tone="quiet">New here?</Text>
          <ActionButton kind="text" label="Create an account" onPress={goTo('SignUp')} />
        </Line>
      </Page>
    </BelowStatusBar>
  );
}

const styles = StyleSheet.create({
  forgot: { alignSelf: 'flex-end', marginVertical: -gap.small },
  newHere: { justifyContent: 'center', flexWrap: 'wrap', gap: 0, marginTop: -gap.small },
});
