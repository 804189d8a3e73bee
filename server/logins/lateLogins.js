/** Logins that a gate settled by itself, and reports afterwards. */
import { REQUEST_LIFETIME_SEC } from '../../common/limits.js';
import { sql } from '../database/sql.js';
import { positionAfter } from '../logs/timeline.js';
import { addSeconds, dayOf } from '../time.js';
import { placeAddress } from '../trust/addresses.js';
import { isNewAddress, sealFacts } from './report.js';
import { decidedBy, settle, settleAndTell } from './settle.js';

/** Among the group's members only, so a gate cannot put a stranger in the log. */
async function findApprover({ db, vault }, server, { status, approverId }) {
  const row =
    status === 'approved' &&
    (await db.row`
      SELECT a.* FROM (
        SELECT id, account_id, sealed FROM devices
        UNION ALL SELECT id, account_id, NULL FROM key_sets) a
      JOIN memberships m ON m.account_id = a.account_id
      WHERE a.id = ${approverId} AND m.group_id = ${server.group_id}`);
  if (!row) {
    return {};
  }
  const model = vault.open('devices', row.id, row.sealed)?.model;
  return { id: row.id, accountId: row.account_id, model };
}

async function addUnknown(context, server, login) {
  const { vault } = context;
  const { id, approver, createdAt } = login;
  const { lookup, trustScope } = placeAddress(vault, server, login.address);
  const position = await positionAfter(context, createdAt);
  const insertion = sql`
    INSERT INTO logins AS l (id, server_id, group_id, day, position,
      address_lookup, trust_scope, new_address, status, method, end_reason,
      decided_by, approver_id, sealed, sealed_decided, sealed_model)
    VALUES (${id}, ${server.id}, ${server.group_id}, ${dayOf(createdAt)},
      coalesce(${position}, nextval('log_position')),
      ${lookup}, ${trustScope && server.id}, ${isNewAddress(lookup)},
      ${login.status}, ${login.method}, ${login.reason},
      ${approver.accountId}, ${approver.id}, ${sealFacts(vault, server, login)},
      ${vault.seal('logins.decided', id, login.decidedAt)},
      ${approver.model && vault.seal('logins.model', id, approver.model)})
    ON CONFLICT (id) DO NOTHING`;
  return (await settle(context, insertion, createdAt)).length > 0;
}

// The log must show who got in, so an admission replaces an expiry or a denial.
function correctKnown(context, server, login) {
  const replaces =
    login.status === 'expired' ? ['pending'] : ['pending', 'expired', 'denied'];
  const correction = sql`
    UPDATE logins l SET status = ${login.status}, method = ${login.method},
      end_reason = CASE WHEN status = 'denied'
        THEN 'deniedLate' ELSE ${login.reason} END,
      trust_scope = CASE WHEN status <> 'denied' AND trust_scope IS NOT NULL
        THEN server_id END,
      ${decidedBy(context, login.id, login.approver, login.decidedAt)}
    WHERE id = ${login.id} AND server_id = ${server.id}
      AND status = ANY(${replaces})`;
  return settleAndTell(context, correction, login.createdAt);
}

export async function recordLateLogin(context, server, entry) {
  const createdAt = addSeconds(context.clock.now(), -entry.ageSec);
  const login = {
    ...entry,
    createdAt,
    expiresAt: addSeconds(createdAt, REQUEST_LIFETIME_SEC),
    decidedAt: entry.status === 'approved' ? createdAt : null,
    approver: await findApprover(context, server, entry),
  };
  if (!(await addUnknown(context, server, login))) {
    await correctKnown(context, server, login);
  }
}

export const recordSessions = ({ db }, server, counts) => db.run`
  UPDATE logins l SET sessions = counted.total
  FROM (
    SELECT id, max(total) AS total
    FROM json_to_recordset(${JSON.stringify(counts)}) AS c (id uuid, total int)
    GROUP BY id) counted
  WHERE l.id = counted.id AND l.server_id = ${server.id}
    AND l.sessions < counted.total`;
