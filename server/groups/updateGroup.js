import {
  cleanName,
  groupNameProblem,
  offlineWindowProblem,
} from '../../common/inputRules.js';
import { weakens } from '../../common/permissions.js';
import { requirePassword } from '../accounts/passwords.js';
import { transact } from '../database/transact.js';
import { Refusal, refuseProblem } from '../http/refusals.js';
import { announceChange } from '../realtime/announcements.js';
import { requireMember } from './access.js';
import { readGroup } from './groups.js';
import { reviseGroups } from './revisions.js';

const ACTION_OF = {
  name: 'rename',
  mode: 'setPolicy',
  offlineWindowSec: 'setPolicy',
};

async function plan(context, { device, params, body }) {
  const actions = Object.keys(ACTION_OF)
    .filter(field => field in body)
    .map(field => ACTION_OF[field]);
  await requireMember(context, device, params.id, ...actions);
  const before = await readGroup(context, device.accountId, params.id);
  const { name, mode, offlineWindowSec } = { ...before, ...body };
  refuseProblem('name', groupNameProblem(name));
  refuseProblem('offlineWindowSec', offlineWindowProblem(offlineWindowSec));
  return {
    group: { ...before, name: cleanName(name), mode, offlineWindowSec },
    needsPassword: weakens(before.mode, mode),
    altersGates:
      mode !== before.mode || offlineWindowSec !== before.offlineWindowSec,
  };
}

async function save(tx, { group, altersGates }) {
  const { id, name, createdAt } = group;
  await tx.db.run`
    UPDATE groups SET mode = ${group.mode},
      offline_window_sec = ${group.offlineWindowSec},
      sealed = ${tx.vault.seal('groups', id, { name, createdAt })}
    WHERE id = ${id}`;
  if (altersGates) {
    await reviseGroups(tx, [id]);
  } else {
    announceChange(tx, { groupId: id }, 'groups');
  }
  return group;
}

// A password takes too long to check inside a transaction, so the change is
// planned before it and again within it.
export async function updateGroup(context, request) {
  const { needsPassword } = await plan(context, request);
  if (needsPassword) {
    await requirePassword(context, request);
  }
  return transact(context, async tx => {
    const change = await plan(tx, request);
    if (change.needsPassword && !needsPassword) {
      throw new Refusal('conflict', 'The mode has just changed. Try again.');
    }
    return save(tx, change);
  });
}
