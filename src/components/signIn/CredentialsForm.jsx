import SubmitButton from '../SubmitButton.jsx';
import EmailField from './EmailField.jsx';
import PasswordField from './PasswordField.jsx';
import ServiceAddressField from './ServiceAddressField.jsx';

export default function CredentialsForm({ form, submission, action, isNew }) {
  return (
    <>
      <ServiceAddressField form={form} />
      <EmailField
        control={form.control}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        isNew={isNew}
        control={form.control}
        onSubmitEditing={() => submission.submit()}
      />
      <SubmitButton title={action} submission={submission} />
    </>
  );
}
