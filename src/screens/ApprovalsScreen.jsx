import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { Platform, View } from 'react-native';
import AccountBanners from '../components/AccountBanners.jsx';
import Button from '../components/Button.jsx';
import DeliveryBanner from '../components/DeliveryBanner.jsx';
import OfflineBanner from '../components/OfflineBanner.jsx';
import NoRequests from '../components/requests/NoRequests.jsx';
import RequestRow from '../components/requests/RequestRow.jsx';
import SeveralWaitingBanner from '../components/requests/SeveralWaitingBanner.jsx';
import Screen from '../components/Screen.jsx';
import useRemote from '../hooks/useRemote.js';
import useConnectionStore from '../stores/useConnectionStore.js';
import useRequestsStore from '../stores/useRequestsStore.js';

function OfflineCodeButton() {
  const navigation = useNavigation();
  return (
    <Button
      kind="plain"
      title="Offline code"
      onPress={() => navigation.navigate('OfflineCode')}
    />
  );
}

const tabOptions = count => ({
  headerRight: () => <OfflineCodeButton />,
  tabBarBadge: count || undefined,
  // VoiceOver reads only a tab's label, not its badge.
  tabBarAccessibilityLabel:
    count && Platform.OS === 'ios'
      ? `Approvals, tab, ${count} waiting`
      : undefined,
});

export default function ApprovalsScreen({ navigation }) {
  const remote = useRemote(useRequestsStore);
  const offline = useConnectionStore(connection => connection.offline);
  const { waiting } = remote;

  useLayoutEffect(() => {
    navigation.setOptions(tabOptions(waiting.length));
  }, [navigation, waiting.length]);

  return (
    <Screen onRefresh={remote.refresh}>
      <OfflineBanner />
      {waiting.length > 0 ? (
        <View>
          {waiting.map((request, place) => (
            <RequestRow
              // A row that has moved is mounted anew, and ignores taps again.
              key={[request.id, place, offline].join()}
              request={request}
            />
          ))}
        </View>
      ) : (
        <NoRequests remote={remote} />
      )}
      <SeveralWaitingBanner />
      <DeliveryBanner />
      <AccountBanners />
    </Screen>
  );
}
