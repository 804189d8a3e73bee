import {
  createCipheriv,
  createDecipheriv,
  createSecretKey,
  randomFillSync,
} from 'node:crypto';

// A sealed value: format (1 byte), key version (2), nonce (12), text, tag (16).
const FORMAT = 1;
const NONCE_START = 3;
const HEADER_BYTES = 15;
const TAG_BYTES = 16;
const ALGORITHM = 'aes-256-gcm';

const binding = (place, rowId) => Buffer.from(`${place}:${rowId}`);

/**
 * Seals JSON values under the last of `dataKeys`, and opens them under any.
 * `place` names the table, and the column if the table has several.
 */
export function createCipher(dataKeys) {
  const keys = new Map(
    dataKeys.map(({ version, hex }) => [version, createSecretKey(hex, 'hex')]),
  );
  const sealingVersion = dataKeys.at(-1).version;

  function seal(place, rowId, value) {
    const header = randomFillSync(Buffer.allocUnsafe(HEADER_BYTES));
    header.writeUInt8(FORMAT, 0);
    header.writeUInt16BE(sealingVersion, 1);
    const nonce = header.subarray(NONCE_START);
    const cipher = createCipheriv(ALGORITHM, keys.get(sealingVersion), nonce);
    cipher.setAAD(binding(place, rowId));
    const text = cipher.update(JSON.stringify(value));
    return Buffer.concat([header, text, cipher.final(), cipher.getAuthTag()]);
  }

  function open(place, rowId, sealed) {
    if (sealed === null) {
      return null;
    }
    const key = keys.get(sealed.readUInt16BE(1));
    if (sealed[0] !== FORMAT || !key) {
      throw new Error('A sealed value has an unknown format or key version.');
    }
    const nonce = sealed.subarray(NONCE_START, HEADER_BYTES);
    const decipher = createDecipheriv(ALGORITHM, key, nonce, {
      authTagLength: TAG_BYTES,
    });
    decipher.setAAD(binding(place, rowId));
    decipher.setAuthTag(sealed.subarray(-TAG_BYTES));
    const text = decipher.update(sealed.subarray(HEADER_BYTES, -TAG_BYTES));
    decipher.final();
    return JSON.parse(text);
  }

  return { seal, open };
}
