import { useController, useForm } from 'react-hook-form';
import { cleanEmail, emailProblem } from '../../../common/inputRules.js';
import { optionsFrom, ROLE_TERMS } from '../../data/groupTerms.js';
import useSubmit from '../../hooks/useSubmit.js';
import { world } from '../../services/world.js';
import { toast } from '../../utils/toasts.js';
import Button from '../Button.jsx';
import Choice from '../Choice.jsx';
import Field from '../Field.jsx';
import Sheet from '../sheets/Sheet.jsx';
import SubmitButton from '../SubmitButton.jsx';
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
    <Sheet
      title={title}
      message="They will be able to approve any login to its servers."
    >
      <Field
        control={form.control}
        name="email"
        label="E-mail"
        autoFocus
        inputMode="email"
        returnKeyType="done"
        problem={emailProblem}
      />
      <Choice
        label="Role"
        options={ROLES}
        value={role.value}
        onChange={role.onChange}
      />
      <SubmitButton title="Send invitation" submission={submission} />
      <Button kind="plain" title="Cancel" onPress={close} />
    </Sheet>
  );
}
