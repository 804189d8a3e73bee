import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  CHALLENGE,
  EMERGENCY_KEY,
  ENROLLMENT_CODE,
  OFFLINE_RESPONSE,
  cleanCode,
  codeProblem,
  referenceOf,
  showCode,
} from '../../common/codes.js';
import { forAll } from '../support/property.js';

const LOOK_ALIKES = { 0: 'oO', 1: 'iIlL' };
const padding = fc.constantFrom('', ' ', '-', '\u2013', '\u00a0', '\r\n');

const typedCharacter = clean =>
  fc
    .tuple(
      fc.constantFrom(
        clean,
        clean.toLowerCase(),
        ...(LOOK_ALIKES[clean] ?? ''),
      ),
      padding,
    )
    .map(parts => ({ clean, typed: parts.join('') }));

const typedCode = ({ alphabet, length }) =>
  fc.array(fc.constantFrom(...alphabet).chain(typedCharacter), {
    minLength: length,
    maxLength: length,
  });

for (const kind of [
  CHALLENGE,
  OFFLINE_RESPONSE,
  ENROLLMENT_CODE,
  EMERGENCY_KEY,
]) {
  test(`${kind.name} reads the same however it is typed or shown`, () => {
    forAll(typedCode(kind), characters => {
      const clean = characters.map(each => each.clean).join('');
      const typed = characters.map(each => each.typed).join('');
      assert.equal(codeProblem(kind, typed), undefined);
      assert.equal(cleanCode(typed), clean);
      assert.equal(cleanCode(showCode(kind, clean)), clean);
    });
  });
}

test('a bad code is refused with its cause', () => {
  assert.equal(codeProblem(CHALLENGE, '123 45'), 'A challenge has 6 digits.');
  assert.equal(
    codeProblem(EMERGENCY_KEY, 'abcde-fghju'),
    'An emergency key never contains “U”.',
  );
});

test('a reference is the first twenty bits of the id', () => {
  assert.equal(referenceOf('00000fff-4455-4677-8899-aabbccddeeff'), '0000');
  assert.equal(referenceOf('08864000-4455-4677-8899-aabbccddeeff'), '1234');
  assert.equal(referenceOf('fffff000-4455-4677-8899-aabbccddeeff'), 'ZZZZ');
});
