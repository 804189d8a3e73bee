import Screen from '../components/Screen.jsx';
import CredentialsForm from '../components/signIn/CredentialsForm.jsx';
import Text from '../components/Text.jsx';
import useAccountForm from '../hooks/useAccountForm.js';
import { world } from '../services/world.js';

export default function SignUpScreen() {
  const { form, submission } = useAccountForm({
    openTicket: credentials => world.api.signUp(credentials),
    next: 'MailedCode',
  });
  return (
    <Screen>
      <Text tone="muted">
        Your servers belong to your account, so you can always carry on from a
        new phone.
      </Text>
      <CredentialsForm
        isNew
        form={form}
        submission={submission}
        action="Continue"
      />
    </Screen>
  );
}
