import { FEW_KEYS_BELOW } from '../../common/limits.js';

const NO_KEYS = {
  title: 'You have no emergency keys',
  message: 'Without one, losing this phone can lock you out.',
  action: 'Get new keys',
};

const NOT_ON_PAPER = {
  title: 'Are your newest keys on paper?',
  message: 'Test one to be sure. If it fails, generate a new set.',
  action: 'Test a key',
};

const fewKeys = unused => ({
  title: `Only ${unused} emergency ${unused === 1 ? 'key' : 'keys'} left`,
  message: 'Generate a new set before you need it.',
  action: 'Get new keys',
});

/** What is wrong with the account's emergency keys, or null. */
export default function keysWarning({ data, awaitsPaper }) {
  if (data === null) {
    return null;
  }
  if (data.unused < FEW_KEYS_BELOW) {
    return data.unused === 0 ? NO_KEYS : fewKeys(data.unused);
  }
  return awaitsPaper ? NOT_ON_PAPER : null;
}
