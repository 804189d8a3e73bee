import { useMemo } from 'react';
import { OFFLINE_WINDOW_SEC } from '../../common/limits.js';
import useGroupsStore from '../stores/useGroupsStore.js';
import useServersStore from '../stores/useServersStore.js';
import untrusted from '../utils/untrusted.js';

const describeServer = ({ id, name, hostname }, group) => ({
  id,
  name: untrusted(name),
  detail: [group?.name, hostname !== name && hostname]
    .filter(Boolean)
    .map(untrusted)
    .join(' · '),
  windowSec: group?.offlineWindowSec ?? OFFLINE_WINDOW_SEC.default,
});

/** Returns the cached servers. It makes no API call. */
export default function useOfflineServers() {
  const servers = useServersStore(store => store.data);
  const groups = useGroupsStore(store => store.data);
  return useMemo(() => {
    const groupsById = new Map(groups?.map(group => [group.id, group]));
    return (servers ?? []).map(server =>
      describeServer(server, groupsById.get(server.groupId)),
    );
  }, [servers, groups]);
}
