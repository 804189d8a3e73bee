import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import WebSocket from 'ws';
import { createPool } from '../../../server/database/pool.js';
import { queriesOn } from '../../../server/database/sql.js';
import { createCipher } from '../../../server/sealing/cipher.js';
import { drawSecret, sha256Hex } from '../../../server/sealing/secrets.js';
import { readSettings } from '../../../server/settings.js';
import { waitUntil } from '../../support/waitUntil.js';

/** Returns the tokens of `length` new phones. Signing each in would take minutes. */
export async function insertPhones(env, accountId, length) {
  const { databaseUrl, dataKeys } = readSettings(env);
  const { seal } = createCipher(dataKeys);
  const ids = Array.from({ length }, () => randomUUID());
  const tokens = ids.map(drawSecret);
  const sealAll = (place, value) => ids.map(id => seal(place, id, value));
  const facts = { model: 'Pixel 8', os: 'Android 15', createdAt: new Date() };
  const pool = createPool(databaseUrl);
  await queriesOn(pool).run`
    INSERT INTO devices (account_id, token_hash, id, sealed, sealed_secret, sealed_seen)
    SELECT ${accountId}, * FROM unnest(
      ${tokens.map(token => `\\x${sha256Hex(token)}`)}::bytea[], ${ids}::uuid[],
      ${sealAll('devices', facts)}::bytea[],
      ${sealAll('devices.secret', drawSecret())}::bytea[],
      ${sealAll('devices.seen', facts.createdAt)}::bytea[])`;
  await pool.end();
  return tokens;
}

async function greet(url, token) {
  const ws = new WebSocket(`${url}/v1/socket`, { handshakeTimeout: 20_000 });
  await once(ws, 'open');
  ws.on('error', () => {}).send(JSON.stringify({ type: 'hello', token }));
  return new Promise((resolve, reject) => {
    ws.once('message', data => resolve(JSON.parse(data).type));
    ws.once('close', code => reject(new Error(`Closed with ${code}.`)));
  });
}

/**
 * Connects all at once, and gives the type of each first message. Like the app,
 * a phone tries again if the kernel's queue had no room for it.
 */
export const connectAll = ({ url }, tokens) =>
  Promise.all(
    tokens.map(token =>
      waitUntil(() => greet(url, token), { timeoutMs: 120_000 }),
    ),
  );
