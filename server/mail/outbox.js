/** Mail that nobody waits for. It is stored first, so it survives an outage. */
import { randomUUID } from 'node:crypto';
import { logFailure } from '../logFailure.js';
import { addSeconds, DAY, MINUTE } from '../time.js';

const RETRY_AFTER_SEC = 2 * MINUTE;
const GIVE_UP_AFTER_SEC = 3 * DAY;

export async function queueMail({ db, vault, clock, publish }, mail) {
  const id = randomUUID();
  await db.run`
    INSERT INTO outbox (id, email_lookup, expires_at, sealed)
    VALUES (${id}, ${vault.lookup('email', mail.to)},
            ${addSeconds(clock.now(), GIVE_UP_AFTER_SEC)},
            ${vault.seal('outbox', id, mail)})`;
  publish('mail');
}

const claimNext = ({ db, clock }) => db.row`
  UPDATE outbox SET retry_at = ${addSeconds(clock.now(), RETRY_AFTER_SEC)}
  WHERE id = (
    SELECT id FROM outbox WHERE retry_at <= ${clock.now()}
    ORDER BY retry_at, expires_at LIMIT 1 FOR UPDATE SKIP LOCKED)
  RETURNING id, sealed`;

export async function sendQueuedMail(context, signal) {
  const { db, vault, mailer, log } = context;
  let row;
  while (!signal.aborted && (row = await claimNext(context))) {
    try {
      await mailer.send(vault.open('outbox', row.id, row.sealed));
      await db.run`DELETE FROM outbox WHERE id = ${row.id}`;
    } catch (error) {
      logFailure(log, 'mail', error);
    }
  }
}
