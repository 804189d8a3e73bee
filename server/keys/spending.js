/** A use is `{id, purpose}`: what spent a key, and how to tell its owner. */
import { reviseGroupsOf } from '../groups/revisions.js';
import { alertAccount, announceChange } from '../realtime/announcements.js';
import { summarizeKeys } from './keySets.js';

// A server that has seen a key could otherwise flood its owner with alerts.
const MAX_REPORTED_USES = 20;

export const loginUse = (server, loginId) => ({
  id: `${server.id}/${loginId}`,
  purpose: `to log in to ${server.name}`,
});

async function alertOwner(tx, { account_id: accountId, state, first }, use) {
  const { unused } = await summarizeKeys(tx, accountId);
  const key = state === 'recovery' ? 'A recovery key' : 'An emergency key';
  const used = first ? 'was used' : 'was used again';
  const why = first ? '' : ' The logs show whether that login got in.';
  await alertAccount(
    tx,
    { accountId },
    {
      kind: 'keyUsed',
      title: `${key} ${used}`,
      body: `${key} ${used} ${use.purpose}.${why} Unused keys: ${unused}.`,
      advice:
        'If that was not you, generate a new set in the app and read the logs.',
    },
  );
}

async function addUse(tx, lookup, use, maxUses) {
  const key = await tx.db.row`
    UPDATE emergency_keys k SET uses = array_append(uses, ${use.id})
    FROM key_sets s
    WHERE k.lookup = ${lookup} AND s.id = k.set_id
      AND ${use.id} <> ALL(uses) AND cardinality(uses) < ${maxUses}
    RETURNING s.account_id, s.state, cardinality(uses) = 1 AS first`;
  if (key?.first) {
    await reviseGroupsOf(tx, key.account_id);
    announceChange(tx, { accountId: key.account_id }, 'keys');
  }
  if (key) {
    await alertOwner(tx, key, use);
  }
}

/** Says whether this use is the one that has spent the key. */
export async function spendKey(tx, lookup, use) {
  await addUse(tx, lookup, use, 1);
  const spentHere = await tx.db.row`
    SELECT FROM emergency_keys WHERE lookup = ${lookup} AND uses[1] = ${use.id}`;
  return Boolean(spentHere);
}

/** For a key that a cut-off gate has already taken. */
export const recordSpentKey = (tx, lookup, use) =>
  addUse(tx, lookup, use, MAX_REPORTED_USES);
