import createKeychainModule from './support/keychainModule.js';
import { loadAdapter, startPhone } from './support/phone.js';

const mockFiles = new Map();

jest.mock('react-native-quick-crypto', () => require('node:crypto'));

// Like MMKV, this empties a file that is opened with the wrong key.
jest.mock('react-native-mmkv', () => ({
  existsMMKV: id => mockFiles.has(id),
  deleteMMKV: id => mockFiles.delete(id),
  createMMKV(config) {
    if (mockFiles.get(config.id)?.encryptionKey !== config.encryptionKey) {
      mockFiles.set(config.id, { ...config, values: new Map() });
    }
    const { values } = mockFiles.get(config.id);
    return {
      getString: key => values.get(key),
      set: (key, text) => values.set(key, text),
      remove: key => values.delete(key),
      clearAll: () => values.clear(),
    };
  },
}));

let keychain;

async function launch() {
  startPhone('ios', { RNKeychainManager: keychain });
  const cache = loadAdapter('cache');
  await cache.open();
  return cache;
}

const file = () => [...mockFiles.values()][0];

beforeEach(() => {
  mockFiles.clear();
  keychain = createKeychainModule();
});

test('keeps text from one launch to the next, until it is removed', async () => {
  const first = await launch();
  ['logs', 'theme', 'servers'].forEach(key => first.set(key, `my ${key}`));
  first.remove('logs');

  const second = await launch();
  expect([second.get('logs'), second.get('theme')]).toEqual([null, 'my theme']);
  second.clear();
  expect(second.get('servers')).toBeNull();
});

test('is encrypted with the longest key that MMKV takes, from the keychain', async () => {
  await launch();
  expect(file().encryptionType).toBe('AES-256');
  expect(Buffer.byteLength(file().encryptionKey)).toBe(32);
  expect([...keychain.items.values()]).toEqual([file().encryptionKey]);
});

test('an ordinary launch leaves the other secrets alone', async () => {
  await launch();
  keychain.items.set('session', 'token');
  await launch();
  expect(keychain.items.get('session')).toBe('token');
});

test('a keychain that fails to read costs neither the key nor the data', async () => {
  (await launch()).set('servers', 'web-1');
  keychain.getGenericPasswordForOptions.mockRejectedValueOnce(
    new Error('locked'),
  );
  await expect(launch()).rejects.toThrow('locked');
  expect((await launch()).get('servers')).toBe('web-1');
});

test('no file is made under a key that could not be saved', async () => {
  keychain.setGenericPasswordForOptions.mockRejectedValueOnce(
    new Error('full'),
  );
  await expect(launch()).rejects.toThrow('full');
  expect(mockFiles.size).toBe(0);
});

test('a reinstall drops what the deleted app left in the keychain', async () => {
  await launch();
  keychain.items.set('session', 'token');
  const oldKey = file().encryptionKey;
  mockFiles.clear();

  await launch();
  expect(keychain.items.has('session')).toBe(false);
  expect(file().encryptionKey).not.toBe(oldKey);
  expect(keychain.getAllGenericPasswordServices).toHaveBeenLastCalledWith({
    skipUIAuth: true,
  });
});

test('a file that came from another phone starts empty, and then works', async () => {
  (await launch()).set('servers', 'web-1');
  keychain.items.clear();

  const restored = await launch();
  expect(restored.get('servers')).toBeNull();
  restored.set('servers', 'web-2');
  expect((await launch()).get('servers')).toBe('web-2');
});
