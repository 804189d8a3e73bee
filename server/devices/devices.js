import { randomUUID } from 'node:crypto';
import { cleanName } from '../../common/inputRules.js';
import { passwordCountsUntil } from '../accounts/passwords.js';
import { tamed } from '../foreignText.js';
import { reviseGroupsOf } from '../groups/revisions.js';
import { text } from '../http/schemas.js';
import { announceChange } from '../realtime/announcements.js';
import { drawSecret, fromHex, sha256Hex } from '../sealing/secrets.js';

const MAX_LABEL_LENGTH = 80;

export const PHONE = { model: text, os: text };

export const describePhone = ({ model, os }) => ({
  model: tamed(cleanName(model), MAX_LABEL_LENGTH) || 'Unknown phone',
  os: tamed(cleanName(os), MAX_LABEL_LENGTH),
});

export async function addDevice(tx, accountId, phone) {
  const { db, vault, clock } = tx;
  const id = randomUUID();
  const token = drawSecret();
  const offlineSecret = drawSecret();
  const facts = { ...describePhone(phone), createdAt: clock.now() };
  await db.run`
    INSERT INTO devices (id, account_id, token_hash, password_counts_until,
                         sealed, sealed_secret, sealed_seen)
    VALUES (${id}, ${accountId}, ${fromHex(sha256Hex(token))},
            ${passwordCountsUntil(clock)}, ${vault.seal('devices', id, facts)},
            ${vault.seal('devices.secret', id, offlineSecret)},
            ${vault.seal('devices.seen', id, facts.createdAt)})`;
  await reviseGroupsOf(tx, accountId);
  announceChange(tx, { accountId }, 'devices');
  return { deviceId: id, token, offlineSecret, model: facts.model };
}

/** Revokes one of the account's devices, or all. Returns how many. */
export async function revokeDevices(tx, accountId, deviceId = null) {
  const revoked = await tx.db.rows`
    WITH revoked AS (
      UPDATE devices SET revoked = true, sealed_secret = NULL
      WHERE account_id = ${accountId} AND NOT revoked
        AND id = coalesce(${deviceId}, id)
      RETURNING id, token_hash
    ), remembered AS (
      INSERT INTO revoked_tokens SELECT token_hash FROM revoked
    )
    SELECT id FROM revoked`;
  revoked.forEach(({ id }) => tx.publish('revocation', id));
  await reviseGroupsOf(tx, accountId);
  announceChange(tx, { accountId }, 'devices');
  return revoked.length;
}
