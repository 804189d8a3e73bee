import { useState } from 'react';
import { View } from 'react-native';
import DeviceRow from '../components/DeviceRow.jsx';
import Loadable from '../components/Loadable.jsx';
import Screen from '../components/Screen.jsx';
import ServerCoverage from '../components/ServerCoverage.jsx';
import confirm from '../components/sheets/confirm.jsx';
import withPassword from '../components/sheets/withPassword.jsx';
import Text from '../components/Text.jsx';
import useRemote from '../hooks/useRemote.js';
import { world } from '../services/world.js';
import { refreshSubjects } from '../stores/freshness.js';
import useDevicesStore from '../stores/useDevicesStore.js';
import { forgetAccount } from '../stores/useSessionStore.js';
import { attempt } from '../utils/toasts.js';
import untrusted from '../utils/untrusted.js';

const refresh = () => refreshSubjects('devices', 'servers');

const askToRevoke = ({ current, model }) =>
  confirm({
    title: `Revoke ${current ? 'this phone' : untrusted(model)}?`,
    message:
      'It is signed out and gets no more requests. Its offline codes stop working, and addresses that it approved must ask again.',
    confirmTitle: current ? 'Revoke and sign out' : 'Revoke',
    destructive: true,
  });

async function revoke({ id, current }) {
  await withPassword(password => world.api.revokeDevice(id, { password }));
  await (current ? forgetAccount('deviceRevoked') : refresh());
}

const thisPhoneFirst = devices =>
  [...devices].sort((one, other) => other.current - one.current);

export default function DevicesScreen() {
  const remote = useRemote(useDevicesStore);
  const [revokingId, setRevokingId] = useState(null);

  async function offerToRevoke(device) {
    if (await askToRevoke(device)) {
      setRevokingId(device.id);
      await attempt(() => revoke(device), `${untrusted(device.model)} revoked`);
      setRevokingId(null);
    }
  }

  return (
    <Screen onRefresh={refresh}>
      <Loadable remote={remote}>
        {devices => (
          <>
            <Text tone="muted">
              Each of these can approve logins. Revoke any that you no longer
              hold.
            </Text>
            <View>
              {thisPhoneFirst(devices).map(device => (
                <DeviceRow
                  key={device.id}
                  device={device}
                  busy={device.id === revokingId}
                  onRevoke={() => offerToRevoke(device)}
                />
              ))}
            </View>
            <ServerCoverage
              whenAll="Every server has learnt of each device that you added or revoked."
              whenBehind="The servers below have not learnt of the latest change. While cut off from the service, they may still take a revoked phone’s offline codes. Servers sync every five minutes."
            />
          </>
        )}
      </Loadable>
    </Screen>
  );
}
