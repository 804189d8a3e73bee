import { useState } from 'react';
import useRemote from '../hooks/useRemote.js';
import useServersStore from '../stores/useServersStore.js';
import { dateAndTime, timeAgo } from '../utils/times.js';
import untrusted from '../utils/untrusted.js';
import Banner from './Banner.jsx';
import Button from './Button.jsx';
import Row from './Row.jsx';
import Section from './Section.jsx';

const NAMED = { atFirst: 5, perTap: 50 };

/**
 * How many servers have synced since the last change, and which have not.
 * `whenAll` and `whenBehind` say what that means on this screen.
 */
export default function ServerCoverage({ whenAll, whenBehind }) {
  const { data: servers, stale, loadedAt } = useRemote(useServersStore);
  const [named, setNamed] = useState(NAMED.atFirst);
  if (!servers?.length) {
    return null;
  }
  const total = servers.length;
  const behind = servers.filter(server => !server.upToDate);
  const noun = total === 1 ? 'server' : 'servers';

  return (
    <Section
      icon="server"
      title="On your servers"
      detail={stale && `Last known on ${dateAndTime(loadedAt)}.`}
    >
      <Banner
        tone={behind.length > 0 ? 'warning' : 'success'}
        title={`${total - behind.length} of ${total} ${noun} up to date`}
        message={behind.length > 0 ? whenBehind : !stale && whenAll}
      />
      {behind.slice(0, named).map(({ id, name, lastContactAt }) => (
        <Row
          key={id}
          icon="sync-alert"
          title={untrusted(name)}
          detail={`Last contact ${timeAgo(lastContactAt)}`}
        />
      ))}
      {behind.length > named && (
        <Button
          kind="plain"
          title={`Show more (${behind.length - named})`}
          onPress={() => setNamed(named + NAMED.perTap)}
        />
      )}
    </Section>
  );
}
