import { hash, verify } from '@node-rs/argon2';
import { Refusal } from '../http/refusals.js';
import { BUDGETS } from '../limits.js';
import { mailNotice } from '../realtime/announcements.js';
import { chargeIfWrong } from '../throttles/budgets.js';
import { addSeconds, MINUTE } from '../time.js';
import { readAccount } from './accounts.js';

// The library's default algorithm is argon2id.
const COST = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

// Keyboards differ in how they compose an accented letter.
const normalized = password => password.normalize('NFKC');

export const hashPassword = password => hash(normalized(password), COST);

export const passwordCountsUntil = clock => addSeconds(clock.now(), 5 * MINUTE);

/** Takes as long when there is no such account. */
export async function isPasswordOf(account, password) {
  if (!account) {
    await hashPassword(password);
    return false;
  }
  return verify(account.passwordHash, normalized(password));
}

/** Guesses count against the phone, so a thief cannot use up the owner's. */
export const checkPassword = (context, device, password) =>
  chargeIfWrong(context, BUDGETS.passwords, device.id, async () => {
    const account = await readAccount(context, device.accountId);
    if (!(await isPasswordOf(account, password))) {
      throw new Refusal('wrongPassword', 'That password is not right.', {
        field: 'password',
      });
    }
    return account;
  });

/** Refuses unless the password is given now, or was lately on this phone. */
export async function requirePassword(context, { device, body }) {
  const { db, clock } = context;
  if (body.password) {
    await checkPassword(context, device, body.password);
    await db.run`
      UPDATE devices SET password_counts_until = ${passwordCountsUntil(clock)}
      WHERE id = ${device.id}`;
  } else if (!(device.passwordCountsUntil > clock.now())) {
    throw new Refusal('passwordRequired', 'Enter your password to go on.');
  }
}

export async function setPassword(tx, account, passwordHash) {
  const sealed = tx.vault.seal('accounts.password', account.id, passwordHash);
  await tx.db.run`
    UPDATE accounts SET sealed_password = ${sealed} WHERE id = ${account.id}`;
  await tx.db.run`
    UPDATE devices SET password_counts_until = NULL
    WHERE account_id = ${account.id}`;
  await mailNotice(tx, account.email, {
    title: 'Your password was changed',
    body: 'The password of your Shellnod account was changed.',
    advice:
      'If that was not you, choose "Forgot password" in the app and have an emergency key at hand.',
  });
}
