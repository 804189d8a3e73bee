import { useEffect } from 'react';
import AccountBanners from '../components/AccountBanners.jsx';
import DeliveryBanner from '../components/DeliveryBanner.jsx';
import OfflineBanner from '../components/OfflineBanner.jsx';
import NoRequests from '../components/requests/NoRequests.jsx';
import RequestList from '../components/requests/RequestList.jsx';
import Screen from '../components/Screen.jsx';
import useRemote from '../hooks/useRemote.js';
import useRequestsStore from '../stores/useRequestsStore.js';
import useSessionStore from '../stores/useSessionStore.js';

const warnings = (
  <>
    <AccountBanners />
    <DeliveryBanner />
  </>
);

export default function ApprovalsScreen({ navigation }) {
  const remote = useRemote(useRequestsStore);
  const isNewAccount = useSessionStore(session => session.isNew);

  useEffect(() => {
    if (isNewAccount) {
      useSessionStore.setState({ isNew: false });
      navigation.navigate('EmergencyKeys', { isOnboarding: true });
    }
  }, [isNewAccount, navigation]);

  if (remote.waiting.length > 0) {
    return (
      <Screen scroll={false}>
        <RequestList
          requests={remote.waiting}
          footer={warnings}
          onRefresh={remote.refresh}
        />
      </Screen>
    );
  }
  return (
    <Screen onRefresh={remote.refresh}>
      <OfflineBanner />
      {warnings}
      <NoRequests remote={remote} />
    </Screen>
  );
}
