import { batched } from '../database/batched.js';
import { bindArray, sql } from '../database/sql.js';
import { Refusal } from '../http/refusals.js';
import { sha256Hex } from '../sealing/secrets.js';

async function readBySecretHash({ db }, hashes) {
  const rows = await db.rows`
    SELECT hash, s.id, s.group_id, s.held_revision, s.guard, s.sealed,
      s.sealed_report, s.sealed_contact, g.mode, g.revision, g.owner_id,
      r.sealed AS sealed_release
    FROM unnest(${bindArray(hashes, sql`text[]`)}) hash
    LEFT JOIN servers s ON s.secret_hash = decode(hash, 'hex')
    LEFT JOIN groups g ON g.id = s.group_id
    LEFT JOIN released_servers r ON r.secret_hash = decode(hash, 'hex')`;
  return new Map(rows.map(row => [row.hash, row]));
}

/**
 * Returns a function from a gate's secret to `{server}`, or to `{releaseToken}`
 * if that server was deliberately removed. It refuses any other secret.
 */
export function createGateAuthenticator(context) {
  const { vault } = context;
  const read = batched(hashes => readBySecretHash(context, hashes));

  return async secret => {
    const { hash, sealed_release, ...row } = await read(sha256Hex(secret));
    if (row.id) {
      const { name } = vault.open('servers', row.id, row.sealed);
      return { server: { ...row, name } };
    }
    const releaseToken = vault.open('released_servers', hash, sealed_release);
    if (!releaseToken) {
      throw new Refusal(
        'unauthorized',
        'The service does not know this server.',
      );
    }
    return { releaseToken };
  };
}
