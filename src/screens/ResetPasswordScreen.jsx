import { useForm } from 'react-hook-form';
import { cleanCode } from '../../common/codes.js';
import EmergencyKeyField from '../components/keys/EmergencyKeyField.jsx';
import Screen from '../components/Screen.jsx';
import MailedCodeField from '../components/signIn/MailedCodeField.jsx';
import PasswordField from '../components/signIn/PasswordField.jsx';
import TicketExpired from '../components/signIn/TicketExpired.jsx';
import SubmitButton from '../components/SubmitButton.jsx';
import Text from '../components/Text.jsx';
import useTicket from '../hooks/useTicket.js';
import { world } from '../services/world.js';

const reset = (claim, { code, emergencyKey, newPassword }) =>
  world.api.resetPassword({
    ...claim,
    code: cleanCode(code),
    emergencyKey: cleanCode(emergencyKey),
    newPassword,
  });

export default function ResetPasswordScreen({ route }) {
  const { email, ticket } = route.params;
  const form = useForm({
    defaultValues: { code: '', emergencyKey: '', newPassword: '' },
  });
  const { expiry, submission, resending } = useTicket(ticket, form, reset);

  if (expiry) {
    return <TicketExpired message={expiry} />;
  }
  return (
    <Screen>
      <Text tone="muted">
        If <Text bold>{email}</Text> has an account, we mailed it a code.
      </Text>
      <MailedCodeField
        form={form}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('emergencyKey')}
      />
      <EmergencyKeyField
        control={form.control}
        hint="This uses the key up, so cross it out."
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <PasswordField
        isNew
        control={form.control}
        name="newPassword"
        label="New password"
        onSubmitEditing={() => submission.submit()}
      />
      <Text variant="detail" tone="text">
        Resetting revokes all your other devices.
      </Text>
      <SubmitButton title="Reset password" submission={submission} />
      <SubmitButton
        kind="plain"
        title="Send a new code"
        submission={resending}
      />
    </Screen>
  );
}
