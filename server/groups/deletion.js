import { Refusal } from '../http/refusals.js';
import { announceChange } from '../realtime/announcements.js';

/** Takes an empty group from everyone. A job then erases it and its log. */
export async function abandonGroup(tx, groupId) {
  const { db } = tx;
  if (await db.row`SELECT FROM servers WHERE group_id = ${groupId} LIMIT 1`) {
    throw new Refusal(
      'conflict',
      'This group still holds servers. Move or remove them first.',
    );
  }
  await db.run`UPDATE groups SET owner_id = NULL WHERE id = ${groupId}`;
  const members = await db.rows`
    DELETE FROM memberships WHERE group_id = ${groupId} RETURNING account_id`;
  for (const { account_id: accountId } of members) {
    announceChange(tx, { accountId }, 'groups', 'servers', 'requests');
  }
  tx.publish('erasure');
}

const eraseSomeLogins = ({ db }, groupId) => db.row`
  DELETE FROM logins
  WHERE id IN (SELECT id FROM logins WHERE group_id = ${groupId} LIMIT 5000)
  RETURNING true`;

export async function eraseAbandonedGroups(context, signal) {
  const { db } = context;
  const abandoned = await db.rows`SELECT id FROM groups WHERE owner_id IS NULL`;
  for (const { id } of abandoned) {
    while (await eraseSomeLogins(context, id)) {
      signal.throwIfAborted();
    }
    await db.run`DELETE FROM trust WHERE group_id = ${id}`;
    await db.run`DELETE FROM approved_addresses WHERE group_id = ${id}`;
    await db.run`DELETE FROM groups WHERE id = ${id}`;
  }
}
