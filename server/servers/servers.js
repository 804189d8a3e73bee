import { sql } from '../database/sql.js';
import { requireMember } from '../groups/access.js';
import { notFound } from '../http/refusals.js';
import { expireLogins } from '../logins/expiry.js';
import { announceChange } from '../realtime/announcements.js';

function present(vault, row) {
  const { name, enrolledAt } = vault.open('servers', row.id, row.sealed);
  return {
    id: row.id,
    groupId: row.group_id,
    name,
    enrolledAt,
    ...vault.open('servers.report', row.id, row.sealed_report),
    lastContactAt: vault.open('servers.contact', row.id, row.sealed_contact),
    guard: row.guard,
    upToDate: row.held_revision === row.revision,
  };
}

export async function listServers(
  { db, vault },
  accountId,
  filter = sql`true`,
) {
  const rows = await db.rows`
    SELECT s.*, g.revision
    FROM memberships m
    JOIN groups g ON g.id = m.group_id
    JOIN servers s ON s.group_id = g.id
    WHERE m.account_id = ${accountId} AND ${filter}
    ORDER BY s.position`;
  return rows.map(row => present(vault, row));
}

export async function readOwnServer(context, device, id) {
  const [server] = await listServers(
    context,
    device.accountId,
    sql`s.id = ${id}`,
  );
  if (!server) {
    throw notFound('server');
  }
  await requireMember(context, device, server.groupId, 'manageServers');
  return server;
}

export async function renameServer(tx, { id, groupId }, name) {
  const { db, vault } = tx;
  const { sealed } = await db.row`SELECT sealed FROM servers WHERE id = ${id}`;
  const facts = { ...vault.open('servers', id, sealed), name };
  await db.run`
    UPDATE servers SET sealed = ${vault.seal('servers', id, facts)}
    WHERE id = ${id}`;
  announceChange(tx, { groupId }, 'servers');
}

/** A group keeps no say over servers that have left it. */
async function detach(tx, groupId, serverIds) {
  await expireLogins(tx, 'withdrawn', sql`server_id = ANY(${serverIds})`);
  await tx.db.run`
    DELETE FROM trust
    WHERE group_id = ${groupId} AND server_id = ANY(${serverIds})`;
  announceChange(tx, { groupId }, 'servers', 'groups');
}

export async function moveServer(tx, server, groupId) {
  await tx.db.run`
    UPDATE servers SET group_id = ${groupId} WHERE id = ${server.id}`;
  await detach(tx, server.groupId, [server.id]);
  announceChange(tx, { groupId }, 'servers', 'groups');
}

/** Removes one of a group's servers, or all, and lets their gates stand down. */
export async function releaseServers(tx, groupId, serverId = null) {
  const { db, vault } = tx;
  const removed = await db.rows`
    DELETE FROM servers
    WHERE group_id = ${groupId} AND id = coalesce(${serverId}, id)
    RETURNING id, encode(secret_hash, 'hex') AS hash, sealed`;
  for (const { id, hash, sealed } of removed) {
    const { releaseToken } = vault.open('servers', id, sealed);
    await db.run`
      INSERT INTO released_servers (secret_hash, sealed)
      VALUES (decode(${hash}, 'hex'),
              ${vault.seal('released_servers', hash, releaseToken)})`;
  }
  const serverIds = removed.map(({ id }) => id);
  await detach(tx, groupId, serverIds);
}
