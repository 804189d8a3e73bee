import {
  cleanCode,
  codeProblem,
  EMERGENCY_KEY,
  showCode,
} from '../../../common/codes.js';
import { KEYS_PER_SET } from '../../../common/limits.js';
import { check, found, requirePassword } from './guards.js';
import { newCode, newId } from './state.js';

const showKeys = ({ keySet }) => ({
  unused: keySet ? keySet.keys.length - keySet.used.length : 0,
  setCreatedAt: keySet?.createdAt ?? null,
});

function keyState(account, typed) {
  const key = cleanCode(typed);
  if (!account?.keySet?.keys.includes(key)) {
    return 'unknown';
  }
  return account.keySet.used.includes(key) ? 'used' : 'valid';
}

/** Returns whether the key was good. */
export function spendKey(state, account, typed) {
  const isValid = keyState(account, typed) === 'valid';
  if (isValid) {
    account.keySet.used.push(cleanCode(typed));
    state.tell(account.email, { type: 'changed', subject: 'keys' });
  }
  return isValid;
}

export function draftKeys(state, account) {
  const keys = Array.from({ length: KEYS_PER_SET }, () =>
    newCode(EMERGENCY_KEY),
  );
  account.draftSet = { id: newId(), keys, used: [], createdAt: state.now() };
  return {
    setId: account.draftSet.id,
    keys: keys.map(key => showCode(EMERGENCY_KEY, key)),
  };
}

export const keyCalls = {
  getKeys: ({ account }) => showKeys(account),

  generateKeys(caller, { password } = {}) {
    requirePassword(caller, password);
    return draftKeys(caller.state, caller.account);
  },

  confirmKeys({ state, account }, { setId }) {
    const sets = [account.draftSet, account.keySet];
    account.keySet = found(sets.find(set => set?.id === setId));
    state.tell(account.email, { type: 'changed', subject: 'keys' });
    return showKeys(account);
  },

  testKey({ account }, { key }) {
    check('key', codeProblem(EMERGENCY_KEY, key));
    const state = keyState(account, key);
    return { valid: state === 'valid', state };
  },
};
