import { useForm } from 'react-hook-form';
import useSubmit from '../../hooks/useSubmit.js';
import { openSheet } from '../../stores/useSheetStore.js';
import SilentError from '../../utils/SilentError.js';
import Button from '../Button.jsx';
import Field from '../Field.jsx';
import SubmitButton from '../SubmitButton.jsx';
import Sheet from './Sheet.jsx';

const WORTH_ANOTHER_TRY = ['offline', 'tooMany', 'unavailable'];

function PasswordSheet({ call, close }) {
  const form = useForm({ defaultValues: { password: '' } });
  const submission = useSubmit(async ({ password }) => {
    try {
      close({ reply: await call(password) });
    } catch (error) {
      if (error.code === 'wrongPassword') {
        form.setError('password', { message: error.message });
      } else if (WORTH_ANOTHER_TRY.includes(error.code)) {
        throw error;
      } else {
        close({ error });
      }
    }
  }, form);

  return (
    <Sheet
      title="Confirm your password"
      message="This change affects who can reach your servers."
    >
      <Field
        control={form.control}
        name="password"
        label="Password"
        secret
        autoFocus
        autoComplete="current-password"
        returnKeyType="done"
        problem={typed => (typed ? undefined : 'Enter your password.')}
        onSubmitEditing={() => submission.submit()}
      />
      <SubmitButton title="Confirm" submission={submission} />
      <Button kind="plain" title="Cancel" onPress={close} />
    </Sheet>
  );
}

/** Makes `call()`, and repeats it as `call(password)` if the service asks. */
export default async function withPassword(call) {
  try {
    return await call();
  } catch (error) {
    if (error.code !== 'passwordRequired') {
      throw error;
    }
  }
  const outcome = await openSheet(PasswordSheet, { call });
  if (!outcome || outcome.error) {
    throw outcome?.error ?? new SilentError('No password was given.');
  }
  return outcome.reply;
}
