import { randomBytes, randomInt, randomUUID } from 'node:crypto';
import { drawCode, EMERGENCY_KEY, showCode } from '../../common/codes.js';
import { reviseGroupsOf } from '../groups/revisions.js';
import { notFound } from '../http/refusals.js';
import { announceChange } from '../realtime/announcements.js';
import { addSeconds, DAY } from '../time.js';
import { hashOfProof, lookupOfProof, proofOf } from './proofs.js';

const prove = (context, accountId, key, salt) =>
  context.inHashingLane(accountId, () => proofOf(key, salt));

/** Stores a draft or a recovery set. Either lapses after a day. */
export async function drawKeySet(context, accountId, { state, size }) {
  const { db, vault, clock } = context;
  const id = randomUUID();
  const salt = randomBytes(16).toString('hex');
  const keys = Array.from({ length: size }, () =>
    showCode(EMERGENCY_KEY, drawCode(EMERGENCY_KEY, randomInt)),
  );
  const proofs = await Promise.all(
    keys.map(key => prove(context, accountId, key, salt)),
  );
  const lookups = proofs.map(proof => lookupOfProof(vault, proof));
  const createdAt = clock.now();
  const facts = { salt, hashes: proofs.map(hashOfProof), createdAt };
  await db.run`
    WITH new_set AS (
      INSERT INTO key_sets (id, account_id, state, expires_at, sealed)
      VALUES (${id}, ${accountId}, ${state}, ${addSeconds(createdAt, DAY)},
              ${vault.seal('key_sets', id, facts)})
    )
    INSERT INTO emergency_keys (lookup, set_id, place)
    SELECT lookup, ${id}, number - 1
    FROM unnest(${lookups}::bytea[]) WITH ORDINALITY k (lookup, number)`;
  return { setId: id, keys };
}

/** Puts a draft in force in place of the current set. */
export async function confirmKeySet(tx, accountId, setId) {
  const { db } = tx;
  const set = await db.row`
    SELECT state FROM key_sets
    WHERE id = ${setId} AND account_id = ${accountId} AND state <> 'recovery'`;
  if (!set) {
    throw notFound('set of keys');
  }
  if (set.state === 'draft') {
    await db.run`
      DELETE FROM key_sets WHERE account_id = ${accountId}
        AND id <> ${setId} AND state <> 'recovery'`;
    await db.run`
      UPDATE key_sets SET state = 'current', expires_at = NULL
      WHERE id = ${setId}`;
    await reviseGroupsOf(tx, accountId);
    announceChange(tx, { accountId }, 'keys');
  }
}

export async function summarizeKeys({ db, vault }, accountId) {
  const set = await db.row`
    SELECT s.id, s.sealed, (
      SELECT count(*)::int FROM emergency_keys
      WHERE set_id = s.id AND uses = '{}') AS unused
    FROM key_sets s WHERE s.account_id = ${accountId} AND s.state = 'current'`;
  if (!set) {
    return { unused: 0, setCreatedAt: null };
  }
  const { createdAt } = vault.open('key_sets', set.id, set.sealed);
  return { unused: set.unused, setCreatedAt: createdAt };
}

/** Finds `{lookup, used}` among the account's sets that are in these states. */
export async function findTypedKey(context, accountId, typed, states) {
  const { db, vault, clock } = context;
  const sets = await db.rows`
    SELECT id, sealed FROM key_sets
    WHERE account_id = ${accountId} AND state = ANY(${states})
      AND (expires_at IS NULL OR expires_at > ${clock.now()})`;
  for (const set of sets) {
    const { salt } = vault.open('key_sets', set.id, set.sealed);
    const proof = await prove(context, accountId, typed, salt);
    const key = await db.row`
      SELECT lookup, uses <> '{}' AS used FROM emergency_keys
      WHERE lookup = ${lookupOfProof(vault, proof)} AND set_id = ${set.id}`;
    if (key) {
      return key;
    }
  }
  return undefined;
}
