import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  cleanEmail,
  dateRangeProblem,
  emailProblem,
  groupNameProblem,
  offlineWindowProblem,
  printable,
} from '../../common/inputRules.js';
import { forAll } from '../support/property.js';

test('an address matches whatever its case or surrounding spaces', () => {
  forAll(fc.emailAddress(), email => {
    const typed = ` ${email.toUpperCase()}\r\n`;
    assert.equal(emailProblem(typed), undefined);
    assert.equal(cleanEmail(typed), email);
  });
});

test('an address cannot carry a second recipient or header', () => {
  const joiner = fc.constantFrom(',', ';', ' ', '\r\nBcc: ', '><');
  forAll(fc.emailAddress(), joiner, fc.emailAddress(), (...parts) => {
    assert.match(emailProblem(parts.join('')), /Enter an e-mail address/);
  });
});

test('a group name has 1 to 40 characters, not counting the padding', () => {
  assert.equal(groupNameProblem(` ${'🔑'.repeat(40)} `), undefined);
  assert.match(groupNameProblem('x'.repeat(41)), /at most 40.*has 41/);
  assert.equal(groupNameProblem(' \t'), 'Enter a name.');
  assert.match(groupNameProblem('a\u001b[2J'), /control characters/);
});

test('the offline window is a whole number from 30 to 300', () => {
  forAll(fc.integer({ min: -50, max: 400 }), seconds => {
    const accepted = offlineWindowProblem(` ${seconds} `) === undefined;
    assert.equal(accepted, seconds >= 30 && seconds <= 300);
  });
  assert.match(offlineWindowProblem('60.5'), /whole number/);
});

test('a date range may be open or one instant, but not reversed', () => {
  assert.equal(dateRangeProblem('2027-01-02', undefined), undefined);
  assert.equal(dateRangeProblem('2027-01-02', '2027-01-02'), undefined);
  assert.match(dateRangeProblem('2027-01-03', '2027-01-02'), /after the end/);
});

test('unusual user names stay as they are, and controls do not', () => {
  for (const name of ['Müller', 'CORP\\tom', 'a b@corp']) {
    assert.equal(printable(name), name);
  }
  assert.equal(printable('a\n\u202eb'), 'a\ufffd\ufffdb');
});
