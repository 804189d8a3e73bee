import { randomUUID } from 'node:crypto';
import { OFFLINE_WINDOW_SEC } from '../../common/limits.js';
import { notFound, Refusal } from '../http/refusals.js';
import { MAX_GROUPS_PER_OWNER } from '../limits.js';
import { addMembership } from '../members/members.js';
import { announceChange } from '../realtime/announcements.js';

/** The account's groups, or one of them, in the order that it joined them. */
export async function listGroups({ db, vault }, accountId, groupId = null) {
  const rows = await db.rows`
    SELECT g.*, m.role, a.sealed AS sealed_owner,
      (SELECT count(*)::int FROM servers WHERE group_id = g.id) AS servers,
      (SELECT count(account_id)::int FROM memberships
       WHERE group_id = g.id) AS members
    FROM memberships m
    JOIN groups g ON g.id = m.group_id
    JOIN accounts a ON a.id = g.owner_id
    WHERE m.account_id = ${accountId}
      AND m.group_id = coalesce(${groupId}, m.group_id)
    ORDER BY m.role <> 'owner', m.position`;
  return rows.map(row => ({
    ...vault.open('groups', row.id, row.sealed),
    id: row.id,
    mode: row.mode,
    offlineWindowSec: row.offline_window_sec,
    role: row.role,
    ownerEmail: vault.open('accounts', row.owner_id, row.sealed_owner).email,
    serverCount: row.servers,
    memberCount: row.members,
  }));
}

export async function readGroup(context, accountId, groupId) {
  const [group] = await listGroups(context, accountId, groupId);
  if (!group) {
    throw notFound('group');
  }
  return group;
}

/** Returns the id of a new Strict group. */
export async function createGroup(tx, owner, name) {
  const { db, vault, clock } = tx;
  const id = randomUUID();
  await db.run`
    INSERT INTO groups (id, owner_id, offline_window_sec, sealed)
    VALUES (${id}, ${owner.id}, ${OFFLINE_WINDOW_SEC.default},
            ${vault.seal('groups', id, { name, createdAt: clock.now() })})`;
  const member = { accountId: owner.id, email: owner.email, role: 'owner' };
  await addMembership(tx, id, member);
  announceChange(tx, { groupId: id }, 'groups');
  return id;
}

export async function requireRoomForGroup({ db }, ownerId) {
  const { owned } = await db.row`
    SELECT count(*)::int AS owned FROM groups WHERE owner_id = ${ownerId}`;
  if (owned >= MAX_GROUPS_PER_OWNER) {
    throw new Refusal(
      'conflict',
      `An account can own at most ${MAX_GROUPS_PER_OWNER} groups.`,
    );
  }
}
