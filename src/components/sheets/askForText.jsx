import { useForm } from 'react-hook-form';
import useSubmit from '../../hooks/useSubmit.js';
import { openSheet } from '../../stores/useSheetStore.js';
import Button from '../Button.jsx';
import Field from '../Field.jsx';
import SubmitButton from '../SubmitButton.jsx';
import Sheet from './Sheet.jsx';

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
    <Sheet title={title} message={message}>
      <Field
        control={form.control}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => submission.submit()}
        {...field}
      />
      <SubmitButton title={submitTitle} submission={submission} />
      <Button kind="plain" title="Cancel" onPress={close} />
    </Sheet>
  );
}

/**
 * A form of one `field`. It stays open until `save(text)` succeeds, and
 * resolves to what that returned.
 */
export default function askForText(question) {
  return openSheet(TextSheet, question);
}
