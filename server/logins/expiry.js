import { sql } from '../database/sql.js';
import { settleAndTell } from './settle.js';

/** Ends the pending logins that match `filter`. */
export function expireLogins(context, reason, filter) {
  const ending = sql`
    UPDATE logins l
    SET status = 'expired', end_reason = ${reason}, expires_at = NULL
    WHERE status = 'pending' AND ${filter}`;
  return settleAndTell(context, ending, context.clock.now());
}

export function expireOverdue(context) {
  const overdue = sql`id IN (
    SELECT id FROM logins
    WHERE status = 'pending' AND expires_at <= ${context.clock.now()}
    LIMIT 5000 FOR UPDATE SKIP LOCKED)`;
  return expireLogins(context, 'timeout', overdue);
}
