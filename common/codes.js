/** How codes are spelled, shown, and read back from what people type. */

const DIGITS = '0123456789';
const CROCKFORD = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

const numeric = (name, length) => ({
  name,
  length,
  alphabet: DIGITS,
  unit: 'digits',
  separator: ' ',
});

const lettered = (name, length) => ({
  name,
  length,
  alphabet: CROCKFORD,
  unit: 'characters',
  separator: '-',
});

export const CHALLENGE = numeric('A challenge', 6);
export const MAILED_CODE = numeric('The mailed code', 6);
export const OFFLINE_RESPONSE = numeric('A response', 8);
export const ENROLLMENT_CODE = lettered('An enrollment code', 8);
export const EMERGENCY_KEY = lettered('An emergency key', 10);

/** Drops spaces and dashes of any kind, and folds case and look-alikes. */
export function cleanCode(typed) {
  return typed
    .replace(/[\s\u00ad\u200b\u2010-\u2015\u2212-]/g, '')
    .toUpperCase()
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

/** Says why `typed` is no code of this kind, or returns undefined. */
export function codeProblem(kind, typed) {
  const characters = [...cleanCode(typed)];
  const stray = characters.find(each => !kind.alphabet.includes(each));
  if (stray) {
    return `${kind.name} never contains “${stray}”.`;
  }
  if (characters.length !== kind.length) {
    return `${kind.name} has ${kind.length} ${kind.unit}.`;
  }
  return undefined;
}

/** Splits a clean code in two halves: `123 456`, `XXXXX-XXXXX`. */
export function showCode(kind, code) {
  const half = kind.length / 2;
  return code.slice(0, half) + kind.separator + code.slice(half);
}

/** Draws a clean code. `randomInt(n)` must be uniform over 0 to n - 1. */
export function drawCode(kind, randomInt) {
  const draw = () => kind.alphabet[randomInt(kind.alphabet.length)];
  return Array.from({ length: kind.length }, draw).join('');
}

/**
 * The four characters that terminal and phone both show for a login: the first
 * 20 bits of its id, so the gate knows them before the service answers.
 */
export function referenceOf(loginId) {
  const bits = parseInt(loginId.slice(0, 5), 16);
  return [...bits.toString(32).padStart(4, '0')]
    .map(digit => CROCKFORD[parseInt(digit, 32)])
    .join('');
}
