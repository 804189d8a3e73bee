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

function EarlierDevicesBanner() {
  const navigation = useNavigation();
  const { data: devices, keepsEarlier } = useRemote(useDevicesStore);
  const addedAt = devices?.find(device => device.current)?.createdAt;
  const earlier = devices?.filter(device => device.createdAt < addedAt);
  if (keepsEarlier || !earlier?.length) {
    return null;
  }
  const isOne = earlier.length === 1;
  return (
    <Banner
      tone="primary"
      icon="cellphone-link"
      title={
        isOne
          ? `${untrusted(earlier[0].model)} can still approve logins`
          : `${earlier.length} other devices can still approve logins`
      }
      message="Revoke any phone that you have lost or replaced."
      actions={[
        {
          title: 'Review',
          label: 'Review devices',
          onPress: () => navigation.navigate('Devices'),
        },
        {
          title: isOne ? 'Keep it' : 'Keep them',
          onPress: () => useDevicesStore.setState({ keepsEarlier: true }),
        },
      ]}
    />
  );
}

/** What could lock the user out, or let a lost phone in. */
export default function AccountBanners() {
  return (
    <>
      <KeysBanner />
      <EarlierDevicesBanner />
    </>
  );
}
