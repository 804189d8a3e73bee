import { useState } from 'react';
import useRemote from '../hooks/useRemote.js';
import useServersStore from '../stores/useServersStore.js';
import { timeAgo } from '../utils/times.js';
import untrusted from '../utils/untrusted.js';
import Banner from './Banner.jsx';
import Button from './Button.jsx';
import Row from './Row.jsx';
import Section from './Section.jsx';

const INITIAL_ROW_COUNT = 5;
const PAGE_SIZE = 50;

function Coverage({ servers, whenAll, whenBehind }) {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const total = servers.length;
  const unsyncedServers = servers.filter(server => !server.upToDate);
  const noun = total === 1 ? 'server' : 'servers';
  return (
    <>
      <Banner
        tone={unsyncedServers.length > 0 ? 'warning' : 'success'}
        title={`${
          total - unsyncedServers.length
        } of ${total} ${noun} up to date`}
        message={unsyncedServers.length > 0 ? whenBehind : whenAll}
      />
      {unsyncedServers.slice(0, rowCount).map(({ id, name, lastContactAt }) => (
        <Row
          key={id}
          mono
          icon="sync-alert"
          title={untrusted(name)}
          detail={`Last contact ${timeAgo(lastContactAt)}`}
        />
      ))}
      {unsyncedServers.length > rowCount && (
        <Button
          kind="plain"
          title={`Show more (${unsyncedServers.length - rowCount})`}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}

/**
 * How many servers have synced since the last change, and which have not.
 * `whenAll` and `whenBehind` say what that means on this screen.
 */
export default function ServerCoverage(messages) {
  const { data: servers, stale, refresh } = useRemote(useServersStore);
  if (!servers?.length) {
    return null;
  }
  return (
    <Section icon="server-outline" title="On your servers">
      {stale ? (
        <Banner
          icon="cloud-off-outline"
          message="Your servers could not be checked."
          actions={[{ title: 'Try again', onPress: refresh }]}
        />
      ) : (
        <Coverage servers={servers} {...messages} />
      )}
    </Section>
  );
}
