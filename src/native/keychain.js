import * as Keychain from 'react-native-keychain';

// Items are told apart by service. The library insists on a user name too.
const USER = 'shellnod';
const OWNER_CHECK = 'ownerCheck';

/** Null only when the item is absent. A keychain that can't be read rejects. */
export async function readSecret(name) {
  const item = await Keychain.getGenericPassword({ service: name });
  return item ? item.password : null;
}

/** The item never leaves this phone, and can be read while it is locked. */
export async function writeSecret(name, text) {
  await Keychain.setGenericPassword(USER, text, {
    service: name,
    accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
}

export async function removeSecret(name) {
  await Keychain.resetGenericPassword({ service: name });
}

export async function removeAllSecrets() {
  const names = await Keychain.getAllGenericPasswordServices({
    skipUIAuth: true,
  });
  await Promise.all(names.map(removeSecret));
}

/**
 * For iOS, which asks at every read of a guarded item. The item is written
 * anew each time, because turning the passcode off deletes it.
 */
export const keychainOwnerCheck = {
  canConfirmOwner: () => Keychain.isPasscodeAuthAvailable(),

  async confirmOwner(title) {
    await Keychain.setGenericPassword(USER, OWNER_CHECK, {
      service: OWNER_CHECK,
      accessible: Keychain.ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
      accessControl: Keychain.ACCESS_CONTROL.USER_PRESENCE,
    });
    const item = await Keychain.getGenericPassword({
      service: OWNER_CHECK,
      authenticationPrompt: { title },
    });
    return item.password === OWNER_CHECK;
  },
};
