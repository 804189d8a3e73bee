import { View } from 'react-native';
import { may } from '../../common/permissions.js';
import Fact from '../components/Fact.jsx';
import ModeBadge from '../components/groups/ModeBadge.jsx';
import NameTitle from '../components/NameTitle.jsx';
import OfflineBanner from '../components/OfflineBanner.jsx';
import Row from '../components/Row.jsx';
import Screen from '../components/Screen.jsx';
import Section from '../components/Section.jsx';
import {
  moveServer,
  removeServer,
  renameServer,
} from '../components/servers/serverActions.js';
import ServerHealth from '../components/servers/ServerHealth.jsx';
import Text from '../components/Text.jsx';
import useFreshFleet from '../hooks/useFreshFleet.js';
import useLeaveWhenGone from '../hooks/useLeaveWhenGone.js';
import { dateAndTime, timeAgo } from '../utils/times.js';
import untrusted from '../utils/untrusted.js';

export default function ServerScreen({ route }) {
  const fleet = useFreshFleet();
  const { groups = [], servers = [] } = fleet.data ?? {};
  const server = servers.find(({ id }) => id === route.params.id);
  const group = groups.find(({ id }) => id === server?.groupId);
  useLeaveWhenGone(!server);
  if (!group) {
    return <Screen />;
  }

  return (
    <Screen onRefresh={fleet.refresh}>
      <OfflineBanner serverId={server.id} />
      <NameTitle name={untrusted(server.name)} />
      <ServerHealth server={server} />
      <View>
        <Fact label="Hostname" mono value={untrusted(server.hostname)} />
        <Fact label="Group" value={group.name}>
          <ModeBadge mode={group.mode} />
        </Fact>
        <Fact label="Last contact" value={timeAgo(server.lastContactAt)} />
        <Fact
          label="Phones and keys"
          value={server.upToDate ? 'Up to date' : 'Waiting for its next sync'}
        />
        <Fact label="Enrolled" value={dateAndTime(server.enrolledAt)} />
      </View>
      {may(group.role, 'manageServers') ? (
        <Section icon="tune" title="Manage">
          <Row
            icon="pencil-outline"
            title="Rename"
            onPress={() => renameServer(server)}
          />
          <Row
            icon="folder-move-outline"
            title="Move to another group"
            onPress={() => moveServer(server, groups)}
          />
          <Row
            icon="trash-can-outline"
            title="Remove server"
            tone="danger"
            trailing={null}
            onPress={() => removeServer(server)}
          />
        </Section>
      ) : (
        <Text variant="detail">
          Only {group.ownerEmail} can rename, move or remove this server.
        </Text>
      )}
    </Screen>
  );
}
