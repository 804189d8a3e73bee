import { emailProblem } from '../../../common/inputRules.js';
import Field from '../Field.jsx';

export default function EmailField(props) {
  return (
    <Field
      name="email"
      label="E-mail"
      problem={emailProblem}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      returnKeyType="next"
      {...props}
    />
  );
}
