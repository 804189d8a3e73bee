import {
  BUILD_GATE,
  enrollGate,
  INSTALL_GATE,
} from '../../data/gateCommands.js';
import useSessionStore from '../../stores/useSessionStore.js';
import CopyableCode from '../CopyableCode.jsx';
import Step from './Step.jsx';
import SwitchOnStep from './SwitchOnStep.jsx';

// A line that broke after a flag's dash would be typed with a space there.
const withWholeFlags = command => command.replaceAll(' -', ' -\u2060');

export default function EnrollmentSteps() {
  const baseUrl = useSessionStore(session => session.baseUrl ?? '');
  return (
    <>
      <Step
        icon="numeric-1-circle-outline"
        title="Install the gate"
        detail="On the server, as root, in a copy of Shellnod’s source:"
      >
        <CopyableCode
          small
          label="Build command"
          code={withWholeFlags(BUILD_GATE)}
          copyText={BUILD_GATE}
        />
        <CopyableCode small label="Install command" code={INSTALL_GATE} />
      </Step>
      <Step
        icon="numeric-2-circle-outline"
        title="Enroll it"
        detail="Type the code above when it asks."
      >
        <CopyableCode small label="Enroll command" code={enrollGate(baseUrl)} />
      </Step>
      <SwitchOnStep icon="numeric-3-circle-outline" />
    </>
  );
}
