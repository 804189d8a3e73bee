import fc from 'fast-check';
import untrusted from '../../src/utils/untrusted.js';
import { forAll } from '../support/property.js';

const anyText = fc.string({ unit: 'binary', maxLength: 200, size: 'max' });

test.each(['deploy', 'web-1.example.com', 'Büro 東京', '2001:db8::1', 'خادم'])(
  '%s is shown as it is',
  name => expect(untrusted(name)).toBe(name),
);

test.each([
  ['a line end', '\n', '000A'],
  ['an escape', '\u001b', '001B'],
  ['a right-to-left override', '\u202e', '202E'],
  ['a direction isolate', '\u2067', '2067'],
  ['a zero-width space', '\u200b', '200B'],
  ['a no-break space', '\u00a0', '00A0'],
  ['a line separator', '\u2028', '2028'],
  ['a blank Hangul filler', '\u3164', '3164'],
  ['a tag character', '\u{e0041}', 'E0041'],
  ['half a surrogate pair', '\ud800', 'D800'],
])('%s is spelled out', (_, character, hex) => {
  expect(untrusted(`ro${character}ot`)).toBe(`ro<U+${hex}>ot`);
});

test('a long name is cut between characters, and says so', () => {
  expect(untrusted('😀'.repeat(64))).toBe('😀'.repeat(64));
  expect(untrusted('😀'.repeat(65))).toBe(`${'😀'.repeat(64)}…`);
});

test('no text keeps a control or format character, or grows past the cap', () => {
  forAll(anyText, text => {
    const shown = untrusted(text);
    expect(shown).not.toMatch(/[\p{Cc}\p{Cf}]/u);
    expect([...shown].length).toBeLessThanOrEqual(65);
  });
});
