import { createMMKV, deleteMMKV, existsMMKV } from 'react-native-mmkv';
import { randomBytes } from 'react-native-quick-crypto';

import { readSecret, removeAllSecrets, writeSecret } from './keychain.js';

const FILE = 'cache-v1';
const KEY_NAME = 'cacheKey-v1';
// MMKV takes its key as text of at most 32 bytes: 24 random ones in base64.
const KEY_BYTES = 24;

let storage;

async function startAfresh() {
  const key = randomBytes(KEY_BYTES).toString('base64');
  deleteMMKV(FILE);
  await writeSecret(KEY_NAME, key);
  return key;
}

async function findKey() {
  // Read first: a keychain that is failing must stop us before any removal.
  const key = await readSecret(KEY_NAME);
  if (!existsMMKV(FILE)) {
    // iOS keeps the keychain of a deleted app. Reinstalling must not bring back
    // its session, without the setting that asked for the owner before Approve.
    await removeAllSecrets();
    return startAfresh();
  }
  // A file whose key is absent came from another phone, and can never be read.
  return key ?? startAfresh();
}

export default {
  async open() {
    storage = createMMKV({
      id: FILE,
      encryptionKey: await findKey(),
      encryptionType: 'AES-256',
    });
  },
  get: key => storage.getString(key) ?? null,
  set: (key, text) => storage.set(key, text),
  remove: key => storage.remove(key),
  clear: () => storage.clearAll(),
};
