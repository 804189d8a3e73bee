import { useMemo } from 'react';
import { flagsOf } from '../data/serverFlags.js';
import { refreshSubjects } from '../stores/freshness.js';
import useClockStore from '../stores/useClockStore.js';
import useGroupsStore from '../stores/useGroupsStore.js';
import useServersStore from '../stores/useServersStore.js';

const { compare } = new Intl.Collator(undefined, { numeric: true });

const byName = (a, b) => compare(a.name, b.name);

const isShared = group => group.role !== 'owner';

const ownFirst = (a, b) => isShared(a) - isShared(b) || byName(a, b);

const refresh = () => refreshSubjects('servers');

/** Groups and flagged servers, in the order in which they show, as one remote. */
export default function useFleet() {
  const groups = useGroupsStore();
  const servers = useServersStore();
  const readAtMs = servers.loadedAt + useClockStore(clock => clock.offsetMs);

  const data = useMemo(
    () =>
      groups.data &&
      servers.data && {
        groups: [...groups.data].sort(ownFirst),
        servers: servers.data
          .map(server => ({ ...server, flags: flagsOf(server, readAtMs) }))
          .sort(byName),
      },
    [groups.data, servers.data, readAtMs],
  );
  return { data, error: groups.error ?? servers.error, refresh };
}
