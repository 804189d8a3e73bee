import { cleanEmail } from '../../common/inputRules.js';
import { findAccount } from '../accounts/accounts.js';
import { drawKeySet } from '../keys/keySets.js';
import { mailNotice } from '../realtime/announcements.js';

/** Returns a key that stands in for an emergency key in the app, never at a gate. */
export async function issueRecoveryKey(context, typedEmail) {
  const account = await findAccount(context, cleanEmail(typedEmail));
  if (!account) {
    throw new Error('No account has that e-mail address.');
  }
  await context.db.run`
    DELETE FROM key_sets WHERE account_id = ${account.id} AND state = 'recovery'`;
  const wanted = { state: 'recovery', size: 1 };
  const { keys } = await drawKeySet(context, account.id, wanted);
  await mailNotice(context, account.email, {
    title: 'A recovery key was made for your account',
    body: "The service's operator made a recovery key for your account.",
    advice: 'If you did not ask for one, tell the operator now.',
  });
  return keys[0];
}
