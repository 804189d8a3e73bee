import { MAILED_CODE } from '../../../common/codes.js';
import { MAILED_CODE_LIFETIME_SEC } from '../../../common/limits.js';
import { world } from '../../services/world.js';
import findMailedCode from '../../utils/findMailedCode.js';
import { attempt } from '../../utils/toasts.js';
import Button from '../Button.jsx';
import CodeField from '../CodeField.jsx';

export default function MailedCodeField({ form, ...props }) {
  // The clipboard often holds the password here, which must not come on screen.
  async function paste() {
    const code = findMailedCode(await world.clipboard.paste());
    if (code) {
      form.setValue('code', code, { shouldValidate: true });
    } else {
      form.setError('code', { message: 'Copy the code from the mail first.' });
    }
  }

  return (
    <CodeField
      kind={MAILED_CODE}
      control={form.control}
      name="code"
      label="Mailed code"
      hint={`It works for ${
        MAILED_CODE_LIFETIME_SEC / 60
      } minutes. No mail? Look in spam.`}
      autoComplete="one-time-code"
      autoFocus
      accessory={
        <Button kind="plain" title="Paste" onPress={() => attempt(paste)} />
      }
      {...props}
    />
  );
}
