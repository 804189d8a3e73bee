import EmptyState from '../components/EmptyState.jsx';
import Loadable from '../components/Loadable.jsx';
import OfflineBanner from '../components/OfflineBanner.jsx';
import PendingRequest from '../components/requests/PendingRequest.jsx';
import RequestResult from '../components/requests/RequestResult.jsx';
import Screen from '../components/Screen.jsx';
import useDecision from '../hooks/useDecision.js';
import useRequest from '../hooks/useRequest.js';
import useSessionStore from '../stores/useSessionStore.js';

const OPPOSITE_OF = { approve: 'denied', deny: 'approved' };

function Request({ login, prompted }) {
  const decision = useDecision(login);
  const deviceId = useSessionStore(session => session.deviceId);
  if (login.status === 'pending') {
    return <PendingRequest request={login} decision={decision} />;
  }
  const { choice } = decision;
  const wasPrompted = prompted || choice !== null;
  const isOwnDecision =
    login.decidedDeviceId === deviceId && login.status !== OPPOSITE_OF[choice];
  const byPhone = login.method === 'push' && login.decidedDeviceModel !== null;
  return (
    <RequestResult
      login={login}
      wasPrompted={wasPrompted}
      wasDecidedElsewhere={wasPrompted && byPhone && !isOwnDecision}
      wasDenyPressed={choice === 'deny'}
    />
  );
}

/** One login, from question to result. `prompted`: the user came to answer it. */
export default function RequestScreen({ navigation, route }) {
  const { id, prompted } = route.params;
  const remote = useRequest(id);

  if (remote.error?.code === 'notFound') {
    return (
      <Screen>
        <EmptyState
          icon="eye-off-outline"
          title="This login is no longer available"
          message="Its server was removed, or its group is no longer shared with you."
          action={{ title: 'Done', onPress: navigation.goBack }}
        />
      </Screen>
    );
  }
  return remote.data ? (
    <Request login={remote.data} prompted={prompted} />
  ) : (
    <Screen>
      <OfflineBanner />
      <Loadable remote={remote} />
    </Screen>
  );
}
