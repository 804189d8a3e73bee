import { useForm } from 'react-hook-form';
import { cleanEmail } from '../../common/inputRules.js';
import Field from '../components/Field.jsx';
import Loadable from '../components/Loadable.jsx';
import Screen from '../components/Screen.jsx';
import ServersAtStake from '../components/servers/ServersAtStake.jsx';
import withPassword from '../components/sheets/withPassword.jsx';
import SubmitButton from '../components/SubmitButton.jsx';
import Text from '../components/Text.jsx';
import useFreshFleet from '../hooks/useFreshFleet.js';
import useSubmit from '../hooks/useSubmit.js';
import deleteAccount from '../stores/deleteAccount.js';
import useSessionStore from '../stores/useSessionStore.js';
import { toast } from '../utils/toasts.js';

export default function DeleteDataScreen() {
  const email = useSessionStore(session => session.account?.email);
  const fleet = useFreshFleet();
  const form = useForm({ defaultValues: { email: '' } });
  const submission = useSubmit(async () => {
    await withPassword(password => deleteAccount({ email, password }));
    toast('Your data is being erased');
  }, form);

  return (
    <Screen>
      <Loadable remote={fleet}>
        {data => (
          <>
            <Text>
              Every phone is signed out at once. Your account, your groups with
              their logs, and your emergency keys are erased within 30 days.{' '}
              <Text bold>This cannot be undone.</Text>
            </Text>
            <ServersAtStake {...data} />
            <Text variant="detail">
              In groups that others share with you, your decisions stay in the
              log without your identity.
            </Text>
            <Field
              control={form.control}
              name="email"
              label="Type your e-mail to confirm"
              hint={email}
              inputMode="email"
              autoComplete="off"
              problem={typed =>
                cleanEmail(typed) === email
                  ? undefined
                  : `Type ${email} to confirm.`
              }
            />
            <SubmitButton
              title="Delete everything"
              tone="danger"
              submission={submission}
            />
          </>
        )}
      </Loadable>
    </Screen>
  );
}
