import { sql } from '../database/sql.js';
import { notFound, Refusal } from '../http/refusals.js';
import { presentLogin } from './present.js';
import { decidedBy, settleAndTell } from './settle.js';

export async function readRequest(context, { accountId }, id) {
  const row = await context.db.row`
    SELECT l.* FROM login_details l
    JOIN memberships m ON m.group_id = l.group_id
    WHERE l.id = ${id} AND m.account_id = ${accountId}`;
  if (!row) {
    throw notFound('request');
  }
  return presentLogin(context, row, accountId);
}

function whyTooLate({ status, method, endReason, decidedDeviceModel }) {
  if (status === 'expired') {
    return endReason === 'withdrawn'
      ? 'This login was withdrawn.'
      : 'This login has expired.';
  }
  const decider =
    method === 'emergency' ? 'an emergency key' : decidedDeviceModel;
  return decider ? `Already decided by ${decider}` : 'Already decided';
}

/** The first decision wins. The winner may repeat it; anyone else is refused. */
export async function decide(context, device, id, status) {
  const now = context.clock.now();
  const ending = sql`
    UPDATE logins l SET status = ${status}, method = 'push',
      ${decidedBy(context, id, device, now)}
    WHERE l.id = ${id} AND l.expires_at > ${now} AND EXISTS (
      SELECT FROM group_devices d
      WHERE d.id = ${device.id} AND d.group_id = l.group_id)`;
  const [won] = await settleAndTell(context, ending, now);
  if (won) {
    return presentLogin(context, await context.feed.read(id), device.accountId);
  }
  const request = await readRequest(context, device, id);
  if (request.decidedDeviceId !== device.id || request.status !== status) {
    throw new Refusal('alreadyDecided', whyTooLate(request), { request });
  }
  return request;
}
