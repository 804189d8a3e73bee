import { addSeconds, DAY } from '../time.js';

/** A deadline that stayed behind would tell when something happened. */
export async function forgetPassedDeadlines({ db, clock }) {
  const now = clock.now();
  await db.run`DELETE FROM trust WHERE expires_at <= ${now}`;
  await db.run`DELETE FROM distrust WHERE expires_at <= ${now}`;
  await db.run`DELETE FROM noise WHERE expires_at <= ${now}`;
  await db.run`DELETE FROM used_responses WHERE expires_at <= ${now}`;
  await db.run`DELETE FROM tickets WHERE expires_at <= ${now}`;
  await db.run`DELETE FROM budgets WHERE expires_at <= ${now}`;
  await db.run`DELETE FROM outbox WHERE expires_at <= ${now}`;
  await db.run`DELETE FROM key_sets WHERE expires_at <= ${now}`;
  await db.run`
    UPDATE devices SET password_counts_until = NULL
    WHERE password_counts_until <= ${now}`;
  // Kept for a day, to tell an expired code from a mistyped one.
  await db.run`
    DELETE FROM enrollment_codes WHERE expires_at <= ${addSeconds(now, -DAY)}`;
}
