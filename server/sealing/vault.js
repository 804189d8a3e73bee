import { createHmac, createSecretKey } from 'node:crypto';
import { transact } from '../database/transact.js';
import { createCipher } from './cipher.js';
import { drawSecret } from './secrets.js';

function openLookupKey(dataKeys, { version, sealed }) {
  if (!dataKeys.some(key => key.version === version)) {
    throw new Error(
      `DATA_KEYS lacks key ${version}, which this database uses.`,
    );
  }
  try {
    return createCipher(dataKeys).open('data_keys', version, sealed);
  } catch {
    throw new Error(
      `Key ${version} in DATA_KEYS is not the one that sealed this database.`,
    );
  }
}

// Lookups must survive a change of data key, so they have a key of their own.
// It is stored under every data key, which also shows up a wrong one at start.
async function loadLookupKey({ db }, dataKeys) {
  await db.run`LOCK TABLE data_keys IN EXCLUSIVE MODE`;
  const stored = await db.rows`SELECT version, sealed FROM data_keys`;
  const [lookupKey = drawSecret()] = stored.map(row =>
    openLookupKey(dataKeys, row),
  );
  for (const key of dataKeys) {
    const { seal } = createCipher([key]);
    await db.run`
      INSERT INTO data_keys (version, sealed)
      VALUES (${key.version}, ${seal('data_keys', key.version, lookupKey)})
      ON CONFLICT DO NOTHING`;
  }
  return createSecretKey(lookupKey, 'hex');
}

/** Rejects unless `dataKeys` open all that this database holds. */
export async function openVault(pool, dataKeys) {
  const lookupKey = await transact({ pool }, tx => loadLookupKey(tx, dataKeys));
  return {
    ...createCipher(dataKeys),
    lookup: (...parts) =>
      createHmac('sha256', lookupKey).update(JSON.stringify(parts)).digest(),
  };
}
