import { printable } from '../common/inputRules.js';

/** For text from a phone or a gate that must be kept, however odd it is. */
export const tamed = (text, maxLength) =>
  [...printable(text)].slice(0, maxLength).join('');
