import { useEffect, useEffectEvent, useState } from 'react';
import Button from '../components/Button.jsx';
import EmptyState from '../components/EmptyState.jsx';
import Screen from '../components/Screen.jsx';
import EnrollmentCode from '../components/servers/EnrollmentCode.jsx';
import EnrollmentSteps from '../components/servers/EnrollmentSteps.jsx';
import SwitchOnStep from '../components/servers/SwitchOnStep.jsx';
import withPassword from '../components/sheets/withPassword.jsx';
import SubmitButton from '../components/SubmitButton.jsx';
import Text from '../components/Text.jsx';
import useAnnouncement from '../hooks/useAnnouncement.js';
import useFleet from '../hooks/useFleet.js';
import useSubmit from '../hooks/useSubmit.js';
import { world } from '../services/world.js';
import untrusted from '../utils/untrusted.js';

function Enrolled({ server, onDone }) {
  const title = `${untrusted(server.name)} is enrolled`;
  const isOn = ['ok', 'gaps'].includes(server.guard);
  useAnnouncement(title);
  return (
    <Screen footer={<Button title="Done" onPress={onDone} />}>
      <EmptyState
        icon="check"
        tone="success"
        title={title}
        message={
          isOn
            ? 'Its SSH logins now pass through the gate.'
            : 'One step is left before it guards logins.'
        }
      />
      {!isOn && <SwitchOnStep />}
    </Screen>
  );
}

export default function AddServerScreen({ navigation, route }) {
  const { groupId } = route.params;
  const { groups = [], servers = [] } = useFleet().data ?? {};
  const [issued, setIssued] = useState(null);
  const issue = useSubmit(async () => {
    const reply = await withPassword(password =>
      world.api.createEnrollmentCode(groupId, { password }),
    );
    setIssued({ ...reply, earlier: new Set(servers.map(({ id }) => id)) });
  });
  const issueFirstCode = useEffectEvent(issue.submit);
  useEffect(() => {
    issueFirstCode();
  }, []);

  const arrival =
    issued &&
    servers.find(
      server => server.groupId === groupId && !issued.earlier.has(server.id),
    );
  if (arrival) {
    return <Enrolled server={arrival} onDone={navigation.goBack} />;
  }
  return (
    <Screen>
      <Text tone="muted">
        This code adds one server to{' '}
        <Text bold>{groups.find(({ id }) => id === groupId)?.name}</Text>.
      </Text>
      {issued ? (
        <EnrollmentCode {...issued} renewal={issue} />
      ) : (
        <SubmitButton title="Get a code" submission={issue} />
      )}
      <EnrollmentSteps />
    </Screen>
  );
}
