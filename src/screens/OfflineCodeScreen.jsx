import { useState } from 'react';
import EmptyState from '../components/EmptyState.jsx';
import OfflineCodeForm from '../components/offline/OfflineCodeForm.jsx';
import ServerSelect from '../components/offline/ServerSelect.jsx';
import Screen from '../components/Screen.jsx';
import Text from '../components/Text.jsx';
import useOfflineServers from '../hooks/useOfflineServers.js';
import useSessionStore from '../stores/useSessionStore.js';

export default function OfflineCodeScreen({ route }) {
  const hasSecret = useSessionStore(session => Boolean(session.offlineSecret));
  const servers = useOfflineServers();
  const [selectedId, setSelectedId] = useState(route.params?.serverId);
  const server =
    servers.length === 1
      ? servers[0]
      : servers.find(({ id }) => id === selectedId);

  if (!hasSecret || servers.length === 0) {
    return (
      <Screen>
        <EmptyState
          icon="server-off"
          title="No servers on this phone yet"
          message="Offline codes work for servers that the app has seen while online. For any other, type an emergency key at its prompt."
        />
      </Screen>
    );
  }
  return (
    <Screen>
      <ServerSelect
        servers={servers}
        selected={server}
        onChange={setSelectedId}
      />
      <OfflineCodeForm server={server} />
      <Text variant="detail">
        Refused? A server that was cut off before you signed in here doesn’t
        know this phone. The same prompt takes an emergency key.
      </Text>
    </Screen>
  );
}
