import { useForm } from 'react-hook-form';
import useSubmit from '../../hooks/useSubmit.js';
import { openSheet } from '../../stores/useSheetStore.js';
import Field from '../Field.jsx';
import FormSheet from './FormSheet.jsx';

function TextSheet({
  title,
  message,
  field,
  initial = '',
  submitTitle = 'Save',
  save,
  close,
}) {
  const form = useForm({ defaultValues: { [field.name]: initial } });
  const submission = useSubmit(
    async values => close(await save(values[field.name])),
    form,
  );
  return (
    <FormSheet
      title={title}
      message={message}
      submitTitle={submitTitle}
      submission={submission}
      isDirty={form.formState.isDirty}
      close={close}
    >
      <Field
        control={form.control}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => submission.submit()}
        {...field}
      />
    </FormSheet>
  );
}

/**
 * A form of one `field`. It stays open until `save(text)` succeeds, and
 * resolves to what that returned.
 */
export default function askForText(question) {
  return openSheet(TextSheet, question);
}
