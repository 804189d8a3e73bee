import { EMERGENCY_KEY } from '../../../common/codes.js';
import CodeField from '../CodeField.jsx';

export default function EmergencyKeyField(props) {
  return (
    <CodeField
      kind={EMERGENCY_KEY}
      name="emergencyKey"
      label="Emergency key"
      placeholder="XXXXX-XXXXX"
      {...props}
    />
  );
}
