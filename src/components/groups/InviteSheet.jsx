import { useController, useForm } from 'react-hook-form';
import { cleanEmail } from '../../../common/inputRules.js';
import { optionsFrom, ROLE_TERMS } from '../../data/groupTerms.js';
import useSubmit from '../../hooks/useSubmit.js';
import { world } from '../../services/world.js';
import { toast } from '../../utils/toasts.js';
import Choice from '../Choice.jsx';
import FormSheet from '../sheets/FormSheet.jsx';
import EmailField from '../signIn/EmailField.jsx';
import { saveChange } from './saveChange.js';

const ROLES = optionsFrom(ROLE_TERMS, ['member', 'manager']);

export default function InviteSheet({ title, groupId, close }) {
  const form = useForm({ defaultValues: { email: '', role: 'member' } });
  const { field: role } = useController({
    control: form.control,
    name: 'role',
  });
  const submission = useSubmit(async values => {
    const invitation = { ...values, email: cleanEmail(values.email) };
    await saveChange(password =>
      world.api.invite(groupId, { ...invitation, password }),
    );
    close();
    toast('Invitation sent');
  }, form);

  return (
    <FormSheet
      title={title}
      message="They will be able to approve any login to its servers."
      submitTitle="Send invitation"
      submission={submission}
      isDirty={form.formState.isDirty}
      close={close}
    >
      <EmailField
        control={form.control}
        autoFocus
        autoComplete="off"
        textContentType="none"
        returnKeyType="done"
      />
      <Choice
        label="Role"
        options={ROLES}
        value={role.value}
        onChange={role.onChange}
      />
    </FormSheet>
  );
}
