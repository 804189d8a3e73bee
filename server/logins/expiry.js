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
  // ARRAY() evaluates the subquery once. With IN, a plan that expects few
  // pending rows repeats it for each one, which is quadratic during a burst.
  const overdue = sql`id = ANY(ARRAY(
    SELECT id FROM logins
    WHERE status = 'pending' AND expires_at <= ${context.clock.now()}
    LIMIT 5000 FOR UPDATE SKIP LOCKED))`;
  return expireLogins(context, 'timeout', overdue);
}
