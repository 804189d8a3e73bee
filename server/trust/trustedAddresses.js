import { TRUST_LIFETIME_SEC } from '../../common/limits.js';
import { notFound } from '../http/refusals.js';
import * as is from '../http/schemas.js';
import { announceChange } from '../realtime/announcements.js';
import { addSeconds } from '../time.js';

export const TRUSTED = is.object({
  id: is.id,
  address: is.text,
  serverId: is.orNull(is.id),
  serverName: is.orNull(is.text),
  approvedByModel: is.orNull(is.text),
  expiresAt: is.time,
});

export const trustDeadline = from => addSeconds(from, TRUST_LIFETIME_SEC);

function present(vault, row) {
  const serverId = row.scope === row.server_id ? row.server_id : null;
  return {
    id: row.id,
    address: vault.open('logins', row.login_id, row.sealed).sourceIp,
    serverId,
    serverName:
      serverId && vault.open('servers', serverId, row.sealed_server).name,
    approvedByModel: vault.open('logins.model', row.login_id, row.sealed_model),
    expiresAt: row.expires_at,
  };
}

export async function listTrust({ db, vault, clock }, groupId) {
  const rows = await db.rows`
    SELECT t.*, l.sealed, l.sealed_model, s.sealed AS sealed_server
    FROM standing_trust t
    JOIN logins l ON l.id = t.login_id
    JOIN servers s ON s.id = t.server_id
    WHERE t.group_id = ${groupId} AND t.expires_at > ${clock.now()}
    ORDER BY t.expires_at DESC`;
  return rows.map(row => present(vault, row));
}

/** Ends all of the group's trust in that entry's address. */
export async function endTrust(context, groupId, trustId) {
  const ended = await context.db.row`
    WITH ended AS (
      DELETE FROM trust WHERE address_lookup = (
        SELECT address_lookup FROM trust
        WHERE id = ${trustId} AND group_id = ${groupId})
      RETURNING address_lookup
    )
    INSERT INTO distrust (address_lookup, expires_at)
    SELECT address_lookup, ${trustDeadline(context.clock.now())} FROM ended
    RETURNING true`;
  if (!ended) {
    throw notFound('trusted address');
  }
  announceChange(context, { groupId }, 'groups');
}

/** In a Permissive group, admits the waiting logins that trust now covers. */
export async function releaseCovered({ db, clock, publish }, addressLookup) {
  const now = clock.now();
  const released = await db.rows`
    WITH covered AS (
      SELECT l.id, t.account_id, t.approver_id
      FROM logins l
      JOIN groups g ON g.id = l.group_id AND g.mode = 'permissive'
      JOIN standing_trust t ON t.address_lookup = l.address_lookup
        AND t.scope IN (l.group_id, l.server_id) AND t.expires_at > ${now}
      WHERE l.address_lookup = ${addressLookup} AND l.trust_scope IS NOT NULL
        AND l.status = 'pending' AND l.expires_at > ${now}
      FOR UPDATE OF l SKIP LOCKED
    )
    UPDATE logins l SET status = 'autoApproved', method = 'permissive',
      expires_at = NULL, decided_by = c.account_id, approver_id = c.approver_id
    FROM covered c WHERE l.id = c.id
    RETURNING l.id`;
  released.forEach(({ id }) => publish('login', id));
}
