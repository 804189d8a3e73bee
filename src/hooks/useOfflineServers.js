import { useMemo } from 'react';
import { OFFLINE_WINDOW_SEC } from '../../common/limits.js';
import useGroupsStore from '../stores/useGroupsStore.js';
import useServersStore from '../stores/useServersStore.js';
import untrusted from '../utils/untrusted.js';

const describe = ({ id, name, hostname }, group) => ({
  id,
  name: untrusted(name),
  whereabouts: [group?.name, hostname !== name && hostname]
    .filter(Boolean)
    .map(each => untrusted(each))
    .join(' · '),
  windowSec: group?.offlineWindowSec ?? OFFLINE_WINDOW_SEC.default,
});

const byName = (one, other) =>
  one.name.toLowerCase() < other.name.toLowerCase() ? -1 : 1;

/** The servers that this phone last knew of, with no call to the service. */
export default function useOfflineServers() {
  const servers = useServersStore(store => store.data);
  const groups = useGroupsStore(store => store.data);
  return useMemo(() => {
    const groupsById = new Map(groups?.map(group => [group.id, group]));
    return (servers ?? [])
      .map(server => describe(server, groupsById.get(server.groupId)))
      .sort(byName);
  }, [servers, groups]);
}
