import { cleanName, serverNameProblem } from '../../../common/inputRules.js';
import { may } from '../../../common/permissions.js';
import { MODE_TERMS } from '../../data/groupTerms.js';
import { world } from '../../services/world.js';
import countOf from '../../utils/countOf.js';
import { attempt } from '../../utils/toasts.js';
import untrusted from '../../utils/untrusted.js';
import { createGroup } from '../groups/groupActions.js';
import { saveChange, saveIfConfirmed } from '../groups/saveChange.js';
import askForText from '../sheets/askForText.jsx';
import choose from '../sheets/choose.jsx';

const takesServers = group => may(group.role, 'manageServers');

const asOption = ({ id, name, mode, serverCount }) => ({
  value: id,
  label: name,
  detail: `${MODE_TERMS[mode].label} · ${countOf(serverCount, 'server')}`,
});

const chooseOrCreateGroup = (title, groups) =>
  groups.length === 0
    ? createGroup()
    : choose({ title, options: groups.map(asOption) });

/** Resolves to the id of the group that a new server should join. */
export async function groupForNewServer(groups) {
  const own = groups.filter(takesServers);
  return own.length === 1
    ? own[0].id
    : chooseOrCreateGroup('Add to which group?', own);
}

export const renameServer = ({ id, name }) =>
  askForText({
    title: 'Rename server',
    field: { name: 'name', label: 'Name', problem: serverNameProblem },
    initial: name,
    save: typed =>
      saveChange(() => world.api.updateServer(id, { name: cleanName(typed) })),
  });

export async function moveServer(server, groups) {
  const others = groups.filter(
    group => takesServers(group) && group.id !== server.groupId,
  );
  const groupId = await chooseOrCreateGroup('Move to which group?', others);
  if (groupId) {
    const move = password =>
      world.api.updateServer(server.id, { groupId, password });
    await attempt(() => saveChange(move), 'Server moved');
  }
}

export const removeServer = ({ id, name }) =>
  saveIfConfirmed(password => world.api.removeServer(id, { password }), {
    title: `Remove ${untrusted(name)}?`,
    message:
      'It stops being protected: its gate lets every SSH login through, with a notice. To guard it again you will have to enroll it anew.',
    confirmTitle: 'Remove',
    done: 'Server removed',
  });
