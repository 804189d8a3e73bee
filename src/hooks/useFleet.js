import { useMemo } from 'react';
import { flagsOf } from '../data/serverFlags.js';
import { refreshSubjects } from '../stores/freshness.js';
import useClockStore from '../stores/useClockStore.js';
import useGroupsStore from '../stores/useGroupsStore.js';
import useServersStore from '../stores/useServersStore.js';

const isShared = group => group.role !== 'owner';

const compareByOwnership = (a, b) => isShared(a) - isShared(b);

const refresh = () => refreshSubjects('servers');

/** Combines the groups (own ones first) and the servers with their status flags. */
export default function useFleet() {
  const groups = useGroupsStore();
  const servers = useServersStore();
  const readAtMs = servers.loadedAt + useClockStore(clock => clock.offsetMs);

  const data = useMemo(
    () =>
      groups.data &&
      servers.data && {
        groups: [...groups.data].sort(compareByOwnership),
        servers: servers.data.map(server => ({
          ...server,
          flags: flagsOf(server, readAtMs),
        })),
      },
    [groups.data, servers.data, readAtMs],
  );
  return { data, error: groups.error ?? servers.error, refresh };
}
