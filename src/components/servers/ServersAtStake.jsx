import { useState } from 'react';
import countOf from '../../utils/countOf.js';
import untrusted from '../../utils/untrusted.js';
import Banner from '../Banner.jsx';

const NAMED_AT_FIRST = 8;

/** Names the servers that lose their protection when the account goes. */
export default function ServersAtStake({ groups, servers }) {
  const [showsAll, setShowsAll] = useState(false);
  const own = new Set(
    groups.filter(({ role }) => role === 'owner').map(({ id }) => id),
  );
  const names = servers
    .filter(({ groupId }) => own.has(groupId))
    .map(({ name }) => untrusted(name));
  if (names.length === 0) {
    return (
      <Banner
        tone="primary"
        message="You own no servers, so none loses its protection."
      />
    );
  }
  const shown = showsAll ? names : names.slice(0, NAMED_AT_FIRST);
  const hidden = names.length - shown.length;
  const showAll = {
    title: `Show ${hidden} more`,
    onPress: () => setShowsAll(true),
  };
  return (
    <Banner
      icon="shield-off-outline"
      title={`${countOf(names.length, 'server')} will stop being protected`}
      message={shown.join(', ')}
      actions={hidden > 0 ? [showAll] : []}
    />
  );
}
