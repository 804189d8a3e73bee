import createKeychainModule from './support/keychainModule.js';
import { loadAdapter, startPhone } from './support/phone.js';

function start(os) {
  const keychain = createKeychainModule();
  const phone = startPhone(os, { RNKeychainManager: keychain });
  return { secureStore: loadAdapter('secureStore'), keychain, phone };
}

test('keeps each secret under its own name until it is removed', async () => {
  const { secureStore } = start('ios');
  await secureStore.set('token', 'one');
  await secureStore.set('secret', 'two');
  await secureStore.remove('token');
  expect(await secureStore.get('token')).toBeNull();
  expect(await secureStore.get('secret')).toBe('two');
});

test('a secret stays on this phone, and can be read while it is locked', async () => {
  const { secureStore, keychain } = start('android');
  await secureStore.set('token', 'one');
  expect(keychain.setGenericPasswordForOptions.mock.lastCall[0]).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('a failed read is not mistaken for an absent secret', async () => {
  const { secureStore, keychain } = start('ios');
  keychain.getGenericPasswordForOptions.mockRejectedValue(new Error('locked'));
  await expect(secureStore.get('token')).rejects.toThrow('locked');
});

describe('confirming the owner on iOS', () => {
  test('reads an item that demands their presence, each time', async () => {
    const { secureStore, keychain } = start('ios');
    expect(await secureStore.confirmOwner('First')).toBe(true);
    expect(await secureStore.confirmOwner('Second')).toBe(true);

    const { service, accessControl } =
      keychain.setGenericPasswordForOptions.mock.lastCall[0];
    expect(accessControl).toBe('UserPresence');
    expect(keychain.getGenericPasswordForOptions.mock.calls).toMatchObject([
      [{ service, authenticationPrompt: { title: 'First' } }],
      [{ service, authenticationPrompt: { title: 'Second' } }],
    ]);
  });

  test('fails when the prompt is cancelled or the item has vanished', async () => {
    const { secureStore, keychain } = start('ios');
    keychain.getGenericPasswordForOptions
      .mockRejectedValueOnce(new Error('User canceled the operation.'))
      .mockResolvedValueOnce(false);
    expect(await secureStore.confirmOwner('Approve')).toBe(false);
    expect(await secureStore.confirmOwner('Approve')).toBe(false);
  });

  test('is possible only with a passcode', async () => {
    const { secureStore, keychain } = start('ios');
    expect(await secureStore.canConfirmOwner()).toBe(true);
    keychain.isPasscodeAuthAvailable.mockResolvedValue(false);
    expect(await secureStore.canConfirmOwner()).toBe(false);
  });
});

describe('confirming the owner on Android', () => {
  test('shows the system prompt each time, and gives its answer', async () => {
    const { secureStore, phone } = start('android');
    expect(await secureStore.confirmOwner('First')).toBe(true);
    phone.confirmOwner.mockResolvedValue(false);
    expect(await secureStore.confirmOwner('Second')).toBe(false);
    expect(phone.confirmOwner.mock.calls).toEqual([['First'], ['Second']]);
  });

  test('is possible only with a screen lock', async () => {
    const { secureStore, phone } = start('android');
    phone.canConfirmOwner.mockResolvedValue(false);
    expect(await secureStore.canConfirmOwner()).toBe(false);
  });
});
