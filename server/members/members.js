import { randomUUID } from 'node:crypto';
import { ROLES } from '../../common/vocabulary.js';
import { reviseGroups } from '../groups/revisions.js';
import { notFound } from '../http/refusals.js';
import * as is from '../http/schemas.js';
import { announceChange } from '../realtime/announcements.js';

export const MEMBER = is.object({
  id: is.id,
  email: is.text,
  role: is.oneOf(ROLES),
  status: is.oneOf(['invited', 'active']),
  self: is.flag,
});

const present = (vault, row, viewerId) => ({
  id: row.id,
  email: vault.open('memberships', row.id, row.sealed).email,
  role: row.role,
  status: row.account_id ? 'active' : 'invited',
  self: row.account_id === viewerId,
});

export async function listMembers({ db, vault }, groupId, viewerId) {
  const rows = await db.rows`
    SELECT * FROM memberships WHERE group_id = ${groupId} ORDER BY position`;
  return rows.map(row => present(vault, row, viewerId));
}

export async function addMembership({ db, vault }, groupId, member) {
  const { accountId, email, role } = member;
  const id = randomUUID();
  const row = await db.row`
    INSERT INTO memberships (id, group_id, account_id, email_lookup, role, sealed)
    VALUES (${id}, ${groupId}, ${accountId}, ${vault.lookup('email', email)},
            ${role}, ${vault.seal('memberships', id, { email })})
    RETURNING *`;
  return present(vault, row);
}

export const acceptInvites = ({ db, vault }, { id, email }) => db.run`
  UPDATE memberships SET account_id = ${id}
  WHERE email_lookup = ${vault.lookup('email', email)} AND account_id IS NULL`;

/** Ends a membership or an invitation, and the trust that the member started. */
export async function removeMembership(tx, groupId, memberId) {
  const removed = await tx.db.row`
    DELETE FROM memberships
    WHERE id = ${memberId} AND group_id = ${groupId} AND role <> 'owner'
    RETURNING account_id`;
  if (!removed) {
    throw notFound('member');
  }
  const accountId = removed.account_id;
  if (!accountId) {
    announceChange(tx, { groupId }, 'groups');
    return;
  }
  await tx.db.run`
    DELETE FROM trust WHERE group_id = ${groupId} AND account_id = ${accountId}`;
  await reviseGroups(tx, [groupId]);
  announceChange(tx, { accountId }, 'groups', 'servers', 'requests');
}
