import { useNavigation } from '@react-navigation/native';
import useSessionStore from '../../stores/useSessionStore.js';
import Banner from '../Banner.jsx';

/** Says why the user is signed out, unless that was their own doing. */
export default function SignedOutBanner() {
  const navigation = useNavigation();
  const endedBy = useSessionStore(session => session.endedBy);
  const hasSecret = useSessionStore(session => Boolean(session.offlineSecret));

  if (endedBy === 'deviceRevoked') {
    return (
      <Banner
        icon="cellphone-remove"
        title="This phone was revoked"
        message="Sign in again to approve logins with it."
      />
    );
  }
  const onPress = () => navigation.navigate('OfflineCode');
  return (
    hasSecret && (
      <Banner
        tone="primary"
        title="You were signed out"
        message="Sign in again to get requests. This phone can still make offline codes."
        actions={[{ title: 'Use offline code', onPress }]}
      />
    )
  );
}
