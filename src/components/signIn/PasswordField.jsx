import { passwordProblem } from '../../../common/inputRules.js';
import { PASSWORD_LENGTH } from '../../../common/limits.js';
import Field from '../Field.jsx';

const CURRENT = {
  autoComplete: 'current-password',
  problem: typed => (typed ? undefined : 'Enter your password.'),
};

const NEW = {
  autoComplete: 'new-password',
  hint: `At least ${PASSWORD_LENGTH.min} characters, and not your SSH password.`,
  problem: passwordProblem,
};

export default function PasswordField({ isNew, ...props }) {
  return (
    <Field
      name="password"
      label="Password"
      secret
      returnKeyType="done"
      {...(isNew ? NEW : CURRENT)}
      {...props}
    />
  );
}
