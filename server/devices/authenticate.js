import { batched } from '../database/batched.js';
import { bindArray, sql } from '../database/sql.js';
import { Refusal } from '../http/refusals.js';
import { sha256Hex } from '../sealing/secrets.js';
import { DAY, isOlderThan, MINUTE } from '../time.js';

const TOKEN_IDLE_LIMIT_SEC = 90 * DAY;
const LAST_SEEN_STEP_SEC = 5 * MINUTE;

async function readByTokenHash({ db }, hashes) {
  const rows = await db.rows`
    SELECT hash, d.id, d.account_id, d.password_counts_until, d.sealed,
      d.sealed_seen, r.token_hash IS NOT NULL AS revoked
    FROM unnest(${bindArray(hashes, sql`text[]`)}) hash
    LEFT JOIN devices d ON d.token_hash = decode(hash, 'hex') AND NOT d.revoked
    LEFT JOIN revoked_tokens r ON r.token_hash = decode(hash, 'hex')`;
  return new Map(rows.map(row => [row.hash, row]));
}

async function writeLastSeen({ db, vault, clock }, ids) {
  const sealed = ids.map(id => vault.seal('devices.seen', id, clock.now()));
  await db.run`
    UPDATE devices d SET sealed_seen = seen.sealed
    FROM unnest(${ids}::uuid[], ${sealed}::bytea[]) seen (id, sealed)
    WHERE d.id = seen.id`;
}

/** Returns a function from a bearer token to its device, which may refuse. */
export function createPhoneAuthenticator(context) {
  const { vault, clock } = context;
  const read = batched(hashes => readByTokenHash(context, hashes));
  const markSeen = batched(ids => writeLastSeen(context, ids));

  return async token => {
    const row = await read(sha256Hex(token));
    if (row.revoked) {
      throw new Refusal('deviceRevoked', 'This phone has been signed out.');
    }
    const seen = vault.open('devices.seen', row.id, row.sealed_seen);
    if (!seen || isOlderThan(seen, TOKEN_IDLE_LIMIT_SEC, clock.now())) {
      throw new Refusal('unauthorized', 'Sign in again to go on.');
    }
    await context.countRequest(row.id);
    if (isOlderThan(seen, LAST_SEEN_STEP_SEC, clock.now())) {
      await markSeen(row.id);
    }
    return {
      id: row.id,
      accountId: row.account_id,
      passwordCountsUntil: row.password_counts_until,
      ...vault.open('devices', row.id, row.sealed),
    };
  };
}
