import Banner from '../components/Banner.jsx';
import Screen from '../components/Screen.jsx';
import EmailField from '../components/signIn/EmailField.jsx';
import ServiceAddressField from '../components/signIn/ServiceAddressField.jsx';
import SubmitButton from '../components/SubmitButton.jsx';
import Text from '../components/Text.jsx';
import useAccountForm from '../hooks/useAccountForm.js';
import { world } from '../services/world.js';

export default function ForgotPasswordScreen() {
  const { form, submission } = useAccountForm({
    openTicket: ({ email }) => world.api.forgotPassword({ email }),
    next: 'ResetPassword',
  });
  return (
    <Screen>
      <Text tone="muted">
        You need a code that we mail you, and one of your emergency keys. A
        mailbox alone must never open your servers.
      </Text>
      <ServiceAddressField form={form} />
      <EmailField
        control={form.control}
        returnKeyType="done"
        onSubmitEditing={() => submission.submit()}
      />
      <SubmitButton title="Continue" submission={submission} />
      <Banner
        tone="primary"
        icon="lifebuoy"
        title="No emergency key?"
        message="Ask whoever runs your Shellnod service for a recovery key, and type that in its place."
      />
    </Screen>
  );
}
