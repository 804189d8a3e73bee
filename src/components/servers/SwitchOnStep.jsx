import { RELOAD_SSHD, SSHD_LINE, TEST_GATE } from '../../data/gateCommands.js';
import Text from '../Text.jsx';
import CopyableCommand from './CopyableCommand.jsx';
import Step from './Step.jsx';

export default function SwitchOnStep({ icon = 'power' }) {
  return (
    <Step
      icon={icon}
      title="Switch it on"
      detail="First send this phone a test request, and approve it."
    >
      <CopyableCommand label="Test command" command={TEST_GATE} />
      <Text variant="detail">
        Add this as the last line of /etc/ssh/sshd_config. It also closes
        tunnels, agent and X11 forwarding.
      </Text>
      <CopyableCommand label="Line for sshd" command={SSHD_LINE} />
      <Text variant="detail">
        Check and reload (the unit is sshd on some systems). Keep your session
        open until a new login has worked.
      </Text>
      <CopyableCommand label="Reload command" command={RELOAD_SSHD} />
    </Step>
  );
}
