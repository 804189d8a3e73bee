import { useNavigation } from '@react-navigation/native';
import useRemote from '../hooks/useRemote.js';
import useDevicesStore from '../stores/useDevicesStore.js';
import useKeysStore from '../stores/useKeysStore.js';
import keysWarning from '../utils/keysWarning.js';
import untrusted from '../utils/untrusted.js';
import Banner from './Banner.jsx';

function KeysBanner() {
  const navigation = useNavigation();
  const warning = keysWarning(useRemote(useKeysStore));
  const onPress = () => navigation.navigate('EmergencyKeys');
  return (
    warning && (
      <Banner
        icon="key-alert-outline"
        title={warning.title}
        message={warning.message}
        actions={[{ title: warning.action, onPress }]}
      />
    )
  );
}

// Includes newer devices, because a disconnected phone misses their notice.
function OtherDevicesBanner() {
  const navigation = useNavigation();
  const { data: devices, keptDeviceIds } = useRemote(useDevicesStore);
  const unreviewedDevices = (devices ?? []).filter(
    ({ id, current }) => !current && !keptDeviceIds.includes(id),
  );
  if (unreviewedDevices.length === 0) {
    return null;
  }
  const isSingle = unreviewedDevices.length === 1;
  const keepDevices = () =>
    useDevicesStore.setState({ keptDeviceIds: devices.map(({ id }) => id) });
  return (
    <Banner
      tone="primary"
      icon="cellphone-link"
      title={
        isSingle
          ? `${untrusted(unreviewedDevices[0].model)} can also approve logins`
          : `${unreviewedDevices.length} other devices can also approve logins`
      }
      message="Revoke any phone that is lost, replaced or not yours."
      actions={[
        {
          title: 'Review',
          label: 'Review devices',
          onPress: () => navigation.navigate('Devices'),
        },
        { title: isSingle ? 'Keep it' : 'Keep them', onPress: keepDevices },
      ]}
    />
  );
}

/** Warnings about the account's emergency keys and other devices. */
export default function AccountBanners() {
  return (
    <>
      <KeysBanner />
      <OtherDevicesBanner />
    </>
  );
}
