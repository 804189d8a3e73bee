import { may } from '../../../common/permissions.js';
import Row from '../Row.jsx';
import Section from '../Section.jsx';
import {
  deleteGroup,
  leaveGroup,
  renameGroup,
  setOfflineWindow,
} from './groupActions.js';

function DeleteRow({ group }) {
  const row = {
    icon: 'trash-can-outline',
    title: 'Delete group',
    trailing: null,
  };
  return group.serverCount > 0 ? (
    <Row {...row} tone="muted" detail="Move or remove its servers first." />
  ) : (
    <Row {...row} tone="danger" onPress={() => deleteGroup(group)} />
  );
}

export default function ManageGroupSection({ group }) {
  const can = action => may(group.role, action);
  return (
    <Section icon="tune" title="Manage">
      <Row
        icon="timer-outline"
        title="Offline window"
        detail={`${group.offlineWindowSec} seconds`}
        onPress={can('setPolicy') ? () => setOfflineWindow(group) : undefined}
      />
      {can('rename') && (
        <Row
          icon="pencil-outline"
          title="Rename"
          onPress={() => renameGroup(group)}
        />
      )}
      {can('delete') && <DeleteRow group={group} />}
      {can('leave') && (
        <Row
          icon="exit-to-app"
          title="Leave group"
          tone="danger"
          trailing={null}
          onPress={() => leaveGroup(group)}
        />
      )}
    </Section>
  );
}
