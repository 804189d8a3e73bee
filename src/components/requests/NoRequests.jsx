import { useNavigation } from '@react-navigation/native';
import useSubmit from '../../hooks/useSubmit.js';
import { world } from '../../services/world.js';
import useConnectionStore from '../../stores/useConnectionStore.js';
import useServersStore from '../../stores/useServersStore.js';
import EmptyState from '../EmptyState.jsx';
import Loadable from '../Loadable.jsx';

function AllClear() {
  const navigation = useNavigation();
  const hasNoServer = useServersStore(({ data }) => data?.length === 0);
  const invitation = hasNoServer
    ? 'Add your first server, and its SSH logins will ask for approval here.'
    : 'Log in to a server by SSH, and its request appears here.';
  const condition = world.notifications.listensInBackground
    ? ''
    : ' On this phone, Shellnod must be open to receive requests.';
  return (
    <EmptyState
      icon="shield-check-outline"
      title="No logins waiting."
      message={invitation + condition}
      action={
        hasNoServer && {
          title: 'Go to Servers',
          onPress: () => navigation.navigate('Servers'),
        }
      }
    />
  );
}

/** Says that nothing waits only when the service has said so. */
export default function NoRequests({ remote }) {
  const offline = useConnectionStore(connection => connection.offline);
  const retry = useSubmit(remote.refresh);
  if (!offline && !remote.error) {
    return <Loadable remote={remote}>{() => <AllClear />}</Loadable>;
  }
  return (
    <EmptyState
      icon="cloud-off-outline"
      tone="muted"
      title="Requests cannot reach this phone"
      message={
        offline
          ? 'Shellnod keeps trying. Until it is back, the terminal takes an offline code or an emergency key.'
          : remote.error.message
      }
      action={{ title: 'Try again', onPress: retry.submit, busy: retry.busy }}
    />
  );
}
