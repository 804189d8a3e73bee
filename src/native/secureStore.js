import android from './android.js';
import {
  keychainOwnerCheck,
  readSecret,
  removeSecret,
  writeSecret,
} from './keychain.js';

// On Android the keychain library skips its prompt for five seconds after any
// unlock, and offers no passcode before Android 11.
const ownerCheck = android ?? keychainOwnerCheck;

export default {
  get: readSecret,
  set: writeSecret,
  remove: removeSecret,
  canConfirmOwner: () => ownerCheck.canConfirmOwner(),
  confirmOwner: title => ownerCheck.confirmOwner(title).catch(() => false),
};
