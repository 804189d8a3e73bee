import { CHECK_GATE, SSHD_LINE } from '../../data/gateCommands.js';
import CopyableCode from '../CopyableCode.jsx';
import Text from '../Text.jsx';
import Step from './Step.jsx';

export default function SwitchOnStep({ icon = 'power' }) {
  return (
    <Step
      icon={icon}
      title="Switch it on"
      detail="Add this as the last line of /etc/ssh/sshd_config, then reload sshd."
    >
      <CopyableCode small label="Line for sshd" code={SSHD_LINE} />
      <Text variant="detail">
        Run the check, and keep your session open until a new login has worked.
      </Text>
      <CopyableCode small label="Check command" code={CHECK_GATE} />
    </Step>
  );
}
