import { useCallback } from 'react';
import { View } from 'react-native';
import groupSummary from '../components/groups/groupSummary.js';
import ManageGroupSection from '../components/groups/ManageGroupSection.jsx';
import MembersSection from '../components/groups/MembersSection.jsx';
import ModeSection from '../components/groups/ModeSection.jsx';
import TrustedSection from '../components/groups/TrustedSection.jsx';
import Loadable from '../components/Loadable.jsx';
import OfflineBanner from '../components/OfflineBanner.jsx';
import Screen from '../components/Screen.jsx';
import Text from '../components/Text.jsx';
import useLeaveWhenGone from '../hooks/useLeaveWhenGone.js';
import useRemoteCall from '../hooks/useRemoteCall.js';
import { world } from '../services/world.js';

export default function GroupScreen({ route }) {
  const { id } = route.params;
  const load = useCallback(() => world.api.getGroup(id), [id]);
  const remote = useRemoteCall(load, 'groups', 'servers', 'logins');
  useLeaveWhenGone(remote.error?.code === 'notFound');

  return (
    <Screen onRefresh={remote.refresh}>
      <OfflineBanner />
      <Loadable remote={remote}>
        {({ group, members, trusted }) => (
          <>
            <View>
              <Text variant="title">{group.name}</Text>
              <Text variant="detail">{groupSummary(group)}</Text>
            </View>
            <ModeSection group={group} />
            {group.mode === 'permissive' && (
              <TrustedSection group={group} trusted={trusted} />
            )}
            <MembersSection group={group} members={members} />
            <ManageGroupSection group={group} />
          </>
        )}
      </Loadable>
    </Screen>
  );
}
