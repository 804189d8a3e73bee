import { useForm } from 'react-hook-form';
import Screen from '../components/Screen.jsx';
import PasswordField from '../components/signIn/PasswordField.jsx';
import SubmitButton from '../components/SubmitButton.jsx';
import Text from '../components/Text.jsx';
import useSubmit from '../hooks/useSubmit.js';
import { world } from '../services/world.js';
import { toast } from '../utils/toasts.js';

export default function ChangePasswordScreen({ navigation }) {
  const form = useForm({ defaultValues: { password: '', newPassword: '' } });
  const submission = useSubmit(async passwords => {
    await world.api.changePassword(passwords);
    toast('Password changed');
    navigation.goBack();
  }, form);

  return (
    <Screen>
      <Text tone="muted">
        Your devices stay signed in. If one is lost, revoke it under Devices
        too.
      </Text>
      <PasswordField
        control={form.control}
        label="Current password"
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
      <SubmitButton title="Save" submission={submission} />
    </Screen>
  );
}
