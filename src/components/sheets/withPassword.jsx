import { useForm } from 'react-hook-form';
import useSubmit from '../../hooks/useSubmit.js';
import { openSheet } from '../../stores/useSheetStore.js';
import SilentError from '../../utils/SilentError.js';
import PasswordField from '../signIn/PasswordField.jsx';
import FormSheet from './FormSheet.jsx';

const RETRYABLE_ERROR_CODES = ['offline', 'tooMany', 'unavailable'];

function PasswordSheet({ call, close }) {
  const form = useForm({ defaultValues: { password: '' } });
  const submission = useSubmit(async ({ password }) => {
    try {
      close({ reply: await call(password) });
    } catch (error) {
      if (error.code === 'wrongPassword') {
        form.setError('password', { message: error.message });
      } else if (RETRYABLE_ERROR_CODES.includes(error.code)) {
        throw error;
      } else {
        close({ error });
      }
    }
  }, form);

  return (
    <FormSheet
      title="Confirm your password"
      message="This change affects who can reach your servers."
      submitTitle="Confirm"
      submission={submission}
      close={close}
    >
      <PasswordField
        control={form.control}
        autoFocus
        onSubmitEditing={() => submission.submit()}
      />
    </FormSheet>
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
