/** Call these in the transaction that alters what a group's gates must hold. */
import { announceChange } from '../realtime/announcements.js';

export async function reviseGroups(tx, groupIds) {
  await tx.db.run`
    UPDATE groups SET revision = gen_random_uuid() WHERE id = ANY(${groupIds})`;
  for (const groupId of groupIds) {
    announceChange(tx, { groupId }, 'groups', 'servers');
  }
}

export async function reviseGroupsOf(tx, accountId) {
  const { ids } = await tx.db.row`
    SELECT array(
      SELECT group_id FROM memberships WHERE account_id = ${accountId}) AS ids`;
  await reviseGroups(tx, ids);
}
