import {
  BUILD_GATE,
  enrollGate,
  INSTALL_GATE,
} from '../../data/gateCommands.js';
import useSessionStore from '../../stores/useSessionStore.js';
import CopyableCommand from './CopyableCommand.jsx';
import Step from './Step.jsx';
import SwitchOnStep from './SwitchOnStep.jsx';

export default function EnrollmentSteps() {
  const baseUrl = useSessionStore(session => session.baseUrl ?? '');
  return (
    <>
      <Step
        icon="numeric-1-circle-outline"
        title="Install the gate"
        detail="On the server, as root, in a copy of Shellnod’s source:"
      >
        <CopyableCommand label="Build command" command={BUILD_GATE} />
        <CopyableCommand label="Install command" command={INSTALL_GATE} />
      </Step>
      <Step
        icon="numeric-2-circle-outline"
        title="Enroll it"
        detail="Type the code above when it asks."
      >
        <CopyableCommand label="Enroll command" command={enrollGate(baseUrl)} />
      </Step>
      <SwitchOnStep icon="numeric-3-circle-outline" />
    </>
  );
}
