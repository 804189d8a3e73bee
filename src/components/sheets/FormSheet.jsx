import SubmitButton from '../SubmitButton.jsx';
import confirm from './confirm.jsx';
import Sheet from './Sheet.jsx';

const DISCARD_QUESTION = {
  title: 'Discard what you typed?',
  confirmTitle: 'Discard',
  cancelTitle: 'Keep editing',
  destructive: true,
};

/** A sheet with a submit button. While `isDirty`, dismissing it asks first. */
export default function FormSheet({
  submitTitle,
  submission,
  isDirty = false,
  close,
  children,
  ...sheetProps
}) {
  async function handleDismiss() {
    if (!isDirty || (await confirm(DISCARD_QUESTION))) {
      close();
    }
  }

  return (
    <Sheet onCancel={close} onDismiss={handleDismiss} {...sheetProps}>
      {children}
      <SubmitButton title={submitTitle} submission={submission} />
    </Sheet>
  );
}
