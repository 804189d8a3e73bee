import { tooMany } from '../http/refusals.js';
import { addSeconds } from '../time.js';

const lookupOf = (vault, budget, holder) =>
  vault.lookup('budget', budget.name, holder);

/** Takes one unit from `holder`'s budget, or refuses. */
export async function charge({ db, vault, clock }, budget, holder) {
  const now = clock.now();
  const { used, expires_at } = await db.row`
    INSERT INTO budgets AS b (lookup, used, expires_at)
    VALUES (${lookupOf(vault, budget, holder)}, 1,
            ${addSeconds(now, budget.seconds)})
    ON CONFLICT (lookup) DO UPDATE SET
      used = CASE WHEN b.expires_at > ${now} THEN b.used + 1 ELSE 1 END,
      expires_at = CASE WHEN b.expires_at > ${now}
        THEN b.expires_at ELSE excluded.expires_at END
    RETURNING used, expires_at`;
  if (used > budget.size) {
    throw tooMany(budget.name, expires_at - now);
  }
}

/**
 * Charges only if `guess` throws. The unit is taken first and given back, so
 * guesses sent side by side cannot overdraw the budget.
 */
export async function chargeIfWrong(context, budget, holder, guess) {
  await charge(context, budget, holder);
  const result = await guess();
  await context.db.run`
    UPDATE budgets SET used = used - 1
    WHERE lookup = ${lookupOf(context.vault, budget, holder)} AND used > 0`;
  return result;
}
