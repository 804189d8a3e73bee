/** The `key=value` lines of docs/gate-protocol.md. */
import { printable } from '../../common/inputRules.js';

const REPEATING_KEYS = ['finding', 'spent', 'log', 'sessions'];
const LINE = /^([a-z][a-z_]*)=(.*?)\r?$/s;

export function parseLines(text, repeatingKeys = REPEATING_KEYS) {
  const fields = Object.fromEntries(repeatingKeys.map(key => [key, []]));
  for (const line of text.split('\n')) {
    const [, key, value] = LINE.exec(line) ?? [];
    if (repeatingKeys.includes(key)) {
      fields[key].push(value);
    } else if (key) {
      fields[key] = value;
    }
  }
  return fields;
}

/** An array repeats its key. Null and undefined leave it out. */
export function formatLines(fields) {
  let text = '';
  for (const [key, values] of Object.entries(fields)) {
    for (const value of [].concat(values ?? [])) {
      text += `${key}=${printable(String(value))}\n`;
    }
  }
  return text;
}

export const formatAnswer = fields =>
  formatLines({ shellnod: 1, result: 'ok', ...fields, end: 1 });
