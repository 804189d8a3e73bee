import { useCallback, useState } from 'react';
import Banner from '../components/Banner.jsx';
import EmptyState from '../components/EmptyState.jsx';
import ListTools from '../components/ListTools.jsx';
import Loadable from '../components/Loadable.jsx';
import LogFilters from '../components/logs/LogFilters.jsx';
import LogList from '../components/logs/LogList.jsx';
import Screen from '../components/Screen.jsx';
import useRemote from '../hooks/useRemote.js';
import useRemoteCall from '../hooks/useRemoteCall.js';
import { world } from '../services/world.js';
import useConnectionStore from '../stores/useConnectionStore.js';
import useLogsStore, { LOG_SUBJECTS } from '../stores/useLogsStore.js';
import { MAX_BAR_FONT_SCALE } from '../theme/metrics.js';
import { dateAndTime } from '../utils/times.js';

function Logs({ remote, ...listProps }) {
  const offline = useConnectionStore(connection => connection.offline);
  if (remote.data === null) {
    return (
      <Screen>
        <Loadable remote={remote} />
      </Screen>
    );
  }
  return (
    <>
      {(offline || remote.stale) && (
        <ListTools>
          <Banner
            icon="cloud-off-outline"
            title={`Stale: saved ${dateAndTime(remote.loadedAt)}`}
            message={
              offline
                ? 'No connection. Newer logins may be missing.'
                : remote.error.message
            }
            maxFontScale={MAX_BAR_FONT_SCALE}
          />
        </ListTools>
      )}
      <LogList
        firstPage={remote.data}
        onRefresh={remote.refresh}
        {...listProps}
      />
    </>
  );
}

function AllLogs() {
  return (
    <Logs
      remote={useRemote(useLogsStore)}
      empty={
        <EmptyState
          icon="text-box-outline"
          title="No login attempts recorded yet."
          message="Every SSH login to a guarded server will show here, whatever its outcome."
        />
      }
    />
  );
}

function FilteredLogs({ filters }) {
  const load = useCallback(() => world.api.listLogs(filters), [filters]);
  return (
    <Logs
      remote={useRemoteCall(load, ...LOG_SUBJECTS)}
      filters={filters}
      empty={
        <EmptyState
          icon="filter-outline"
          title="No logins match."
          message="Widen the filters, or clear them."
        />
      }
    />
  );
}

export default function LogsScreen() {
  const [filters, setFilters] = useState({});
  return (
    <Screen scroll={false}>
      <LogFilters filters={filters} onChange={setFilters} />
      {Object.keys(filters).length === 0 ? (
        <AllLogs />
      ) : (
        <FilteredLogs key={JSON.stringify(filters)} filters={filters} />
      )}
    </Screen>
  );
}
