import { sql } from '../database/sql.js';
import { addSeconds, MINUTE } from '../time.js';
import { releaseCovered, trustDeadline } from '../trust/trustedAddresses.js';

const NOISE_LIFETIME_SEC = 10 * MINUTE;

/** The assignments that record who decided a login, and when. */
export function decidedBy({ vault }, loginId, approver, time) {
  const { id, accountId, model } = approver;
  return sql`
    expires_at = NULL, decided_by = ${accountId}, approver_id = ${id},
    sealed_decided = ${vault.seal('logins.decided', loginId, time)},
    sealed_model = ${model && vault.seal('logins.model', loginId, model)}`;
}

/**
 * Runs `ending`, which writes the outcome of `logins l`, and in that same
 * statement draws what follows from it for trust and noise. `time` is when it
 * happened. Returns the logins that it ended.
 */
export async function settle(context, ending, time) {
  const ended = await context.db.rows`
    WITH ended AS (
      ${ending}
      RETURNING l.id, l.server_id, l.group_id, l.address_lookup, l.trust_scope,
        l.status, l.end_reason, l.decided_by, l.approver_id
    ), approved AS (
      SELECT * FROM ended WHERE status = 'approved' AND trust_scope IS NOT NULL
    ), denied AS (
      SELECT * FROM ended WHERE status = 'denied' AND trust_scope IS NOT NULL
    ), remember_address AS (
      INSERT INTO approved_addresses (address_lookup, group_id)
      SELECT address_lookup, group_id FROM approved ON CONFLICT DO NOTHING
    ), start_trust AS (
      INSERT INTO trust AS t (address_lookup, scope, group_id, login_id,
        server_id, account_id, approver_id, expires_at)
      SELECT address_lookup, trust_scope, group_id, id,
        server_id, decided_by, approver_id, ${trustDeadline(time)}
      FROM approved a
      WHERE approver_id IS NOT NULL AND NOT EXISTS (
        SELECT FROM distrust d WHERE d.address_lookup = a.address_lookup
          AND d.expires_at > ${trustDeadline(time)})
      ON CONFLICT (address_lookup, scope) DO UPDATE SET
        login_id = excluded.login_id, server_id = excluded.server_id,
        account_id = excluded.account_id, approver_id = excluded.approver_id,
        expires_at = excluded.expires_at
      WHERE t.expires_at <= excluded.expires_at
    ), end_trust AS (
      DELETE FROM trust t USING denied d WHERE t.address_lookup = d.address_lookup
    ), remember_denial AS (
      INSERT INTO distrust (address_lookup, expires_at)
      SELECT address_lookup, ${trustDeadline(time)} FROM denied
    ), count_noise AS (
      INSERT INTO noise (address_lookup, expires_at)
      SELECT address_lookup, ${addSeconds(time, NOISE_LIFETIME_SEC)}
      FROM ended WHERE status IN ('denied', 'expired')
    )
    SELECT e.id, e.status, e.end_reason, e.approver_id, e.address_lookup,
      (SELECT mode FROM groups WHERE id = e.group_id)
    FROM ended e`;
  for (const login of ended) {
    if (login.status === 'approved' && login.mode === 'permissive') {
      await releaseCovered(context, login.address_lookup);
    }
  }
  return ended;
}

/** Settles logins that phones have seen, and wakes the phones and the gate. */
export async function settleAndTell(context, ending, time) {
  const ended = await settle(context, ending, time);
  ended.forEach(({ id }) => context.publish('login', id));
  return ended;
}
