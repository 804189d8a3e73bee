import {
  cleanName,
  groupNameProblem,
  offlineWindowProblem,
} from '../../../common/inputRules.js';
import { OFFLINE_WINDOW_SEC } from '../../../common/limits.js';
import { MODE_TERMS } from '../../data/groupTerms.js';
import { world } from '../../services/world.js';
import { attempt } from '../../utils/toasts.js';
import askForText from '../sheets/askForText.jsx';
import { saveChange, saveIfConfirmed } from './saveChange.js';

const NAME_FIELD = {
  name: 'name',
  label: 'Name',
  problem: groupNameProblem,
  autoCapitalize: 'sentences',
};

const update = (id, changes) => password =>
  world.api.updateGroup(id, { ...changes, password });

/** Resolves to the new group's id. */
export async function createGroup() {
  const reply = await askForText({
    title: 'New group',
    message:
      'A group’s servers share one mode and the same approvers. It starts as Strict.',
    field: NAME_FIELD,
    submitTitle: 'Create group',
    save: typed =>
      saveChange(() => world.api.createGroup({ name: cleanName(typed) })),
  });
  return reply?.group.id;
}

export const renameGroup = ({ id, name }) =>
  askForText({
    title: 'Rename group',
    field: NAME_FIELD,
    initial: name,
    save: typed => saveChange(update(id, { name: cleanName(typed) })),
  });

export function setMode({ id, name }, mode) {
  const call = update(id, { mode });
  const done = `Mode set to ${MODE_TERMS[mode].label}`;
  return mode === 'disabled'
    ? saveIfConfirmed(call, {
        title: 'Stop asking for approval?',
        message: `Anyone who passes SSH will get into the servers of ${name}.`,
        confirmTitle: 'Disable approval',
        done,
      })
    : attempt(() => saveChange(call), done);
}

export const setOfflineWindow = ({ id, offlineWindowSec }) =>
  askForText({
    title: 'Offline window',
    message:
      'An offline code works in its own window and the next. A longer one forgives slow typing and a drifting clock.',
    field: {
      name: 'offlineWindowSec',
      label: 'Seconds',
      hint: `From ${OFFLINE_WINDOW_SEC.min} to ${OFFLINE_WINDOW_SEC.max}.`,
      problem: offlineWindowProblem,
      inputMode: 'numeric',
    },
    initial: String(offlineWindowSec),
    save: typed => saveChange(update(id, { offlineWindowSec: Number(typed) })),
  });

export const endTrust = (group, trust) =>
  attempt(
    () => saveChange(() => world.api.endTrust(group.id, trust.id)),
    'That address needs approval again',
  );

export const revokeMember = (group, { id, email, status }) =>
  saveIfConfirmed(
    password => world.api.revokeMember(group.id, id, { password }),
    {
      title: `Revoke ${email}?`,
      message:
        status === 'invited'
          ? 'The invitation will no longer count when that address signs up.'
          : 'They lose this group’s requests and logs at once. A server that is cut off takes their offline codes and emergency keys until it next syncs.',
      confirmTitle: 'Revoke access',
      done: 'Access revoked',
    },
  );

export const leaveGroup = ({ id, name }) =>
  saveIfConfirmed(() => world.api.leaveGroup(id), {
    title: `Leave ${name}?`,
    message:
      'You will no longer get its requests, and your codes will stop opening its servers. Only its owner can invite you back.',
    confirmTitle: 'Leave',
    done: 'You left the group',
  });

export const deleteGroup = ({ id, name }) =>
  saveIfConfirmed(() => world.api.deleteGroup(id), {
    title: `Delete ${name}?`,
    message: 'Its logs go with it, for every member. This cannot be undone.',
    confirmTitle: 'Delete',
    done: 'Group deleted',
  });
