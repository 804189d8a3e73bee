import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { cleanCode } from '../../common/codes.js';
import Banner from '../components/Banner.jsx';
import Button from '../components/Button.jsx';
import EmergencyKeyField from '../components/keys/EmergencyKeyField.jsx';
import Screen from '../components/Screen.jsx';
import MailedCodeField from '../components/signIn/MailedCodeField.jsx';
import TicketExpired from '../components/signIn/TicketExpired.jsx';
import SubmitButton from '../components/SubmitButton.jsx';
import Text from '../components/Text.jsx';
import useTicket from '../hooks/useTicket.js';
import { world } from '../services/world.js';

export default function MailedCodeScreen({ route }) {
  const { email, ticket, takesKey } = route.params;
  const [usesKey, setUsesKey] = useState(!ticket.mailed);
  const form = useForm({ defaultValues: { code: '', emergencyKey: '' } });
  const proof = usesKey ? 'emergencyKey' : 'code';
  const verify = (claim, typed) =>
    world.api.verify({ ...claim, [proof]: cleanCode(typed[proof]) });
  const { mailed, expiry, submission, resending } = useTicket(
    ticket,
    form,
    verify,
  );
  const submit = () => submission.submit();

  if (expiry) {
    return <TicketExpired message={expiry} />;
  }
  return (
    <Screen>
      {mailed ? (
        <Text tone="muted">
          {usesKey
            ? 'Enter an unused emergency key of '
            : 'We mailed a six-digit code to '}
          <Text bold>{email}</Text>.
        </Text>
      ) : (
        <Banner
          icon="email-off-outline"
          title="The code could not be mailed"
          message="Sign in with an emergency key, or ask for a new code later."
        />
      )}
      {usesKey ? (
        <EmergencyKeyField
          control={form.control}
          hint="This uses the key up, so cross it out."
          autoFocus
          onSubmitEditing={submit}
        />
      ) : (
        <MailedCodeField form={form} onSubmitEditing={submit} />
      )}
      <SubmitButton title="Verify" submission={submission} />
      <View>
        {!usesKey && (
          <SubmitButton
            kind="plain"
            title="Send a new code"
            submission={resending}
          />
        )}
        {takesKey && (
          <Button
            kind="plain"
            title={usesKey ? 'Use a mailed code' : 'Use an emergency key'}
            onPress={() => setUsesKey(!usesKey)}
          />
        )}
      </View>
    </Screen>
  );
}
