import { View } from 'react-native';
import { METHOD_LABELS } from '../../data/outcomes.js';
import { clockTime, exactTime } from '../../utils/times.js';
import untrusted from '../../utils/untrusted.js';
import Fact from '../Fact.jsx';
import NewAddressBadge from './NewAddressBadge.jsx';

/** PendingRequest shows a pending login's address and reference in its header. */
export default function LoginFacts({ login }) {
  const { ownerEmail, method, decidedDeviceModel, sessions } = login;
  const isPending = login.status === 'pending';
  const formatTime = isPending ? clockTime : exactTime;
  return (
    <View>
      {!isPending && (
        <Fact label="Source IP" value={untrusted(login.sourceIp)} mono>
          {login.newAddress && <NewAddressBadge />}
        </Fact>
      )}
      <Fact label="Unix user" value={untrusted(login.unixUser)} mono />
      <Fact label="Server" value={untrusted(login.serverName)} mono />
      <Fact label="Group" value={untrusted(login.groupName)} />
      {ownerEmail && <Fact label="Shared by" value={ownerEmail} />}
      <Fact label="Session type" value={login.sessionType} />
      {sessions > 1 && <Fact label="Sessions" value={sessions} />}
      <Fact label="Time" value={formatTime(login.createdAt)} />
      {!isPending && <Fact label="Reference" value={login.reference} mono />}
      {method && <Fact label="Method" value={METHOD_LABELS[method]} />}
      {decidedDeviceModel && (
        <Fact label="Device" value={untrusted(decidedDeviceModel)} />
      )}
    </View>
  );
}
