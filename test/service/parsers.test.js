import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { printable } from '../../common/inputRules.js';
import { parseLogEntry } from '../../server/gates/backlog.js';
import {
  formatAnswer,
  formatLines,
  parseLines,
} from '../../server/gates/lines.js';
import { parseAddress } from '../../server/trust/addresses.js';
import { forAll } from '../support/property.js';
import { logEntry } from '../support/service/gateClient.js';

const anyText = fc
  .array(
    fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.constantFrom('\n', '\r', '=', ' ', '%', '\u2028', '\nstatus=approved'),
    ),
  )
  .map(parts => parts.join(''));

test('lines carry any value, with only its control characters replaced', () =>
  forAll(anyText, fc.array(anyText), (user, log) => {
    const parsed = parseLines(formatLines({ user, log }), ['log']);
    assert.deepEqual(parsed, {
      user: printable(user),
      log: log.map(printable),
    });
  }));

test('no value adds a line to an answer', () =>
  forAll(anyText, name => {
    assert.deepEqual(Object.keys(parseLines(formatAnswer({ name }), [])), [
      'shellnod',
      'result',
      'name',
      'end',
    ]);
  }));

test('a log entry keeps any user name whole', () =>
  forAll(anyText, fc.nat(), (user, age) => {
    const entry = parseLogEntry(logEntry({ user, age }));
    assert.deepEqual([entry.user, entry.ageSec], [user, age]);
  }));

test('a log entry with any one part spoilt is skipped', () => {
  const part = fc.constantFrom(
    'id',
    'age',
    'status',
    'method',
    'reason',
    'approver',
    'type',
    'address',
  );
  forAll(part, anyText, (name, text) => {
    assert.equal(parseLogEntry(logEntry({ [name]: `?${text}` })), undefined);
    assert.equal(parseLogEntry(text), undefined);
  });
});

test('an IPv4 address is the same inside IPv6', () =>
  forAll(fc.ipV4(), address => {
    assert.equal(parseAddress(address).text, address);
    assert.deepEqual(parseAddress(`::FFFF:${address}`), parseAddress(address));
  }));

test('an IPv6 address has one spelling, which names the same 128 bits', () =>
  forAll(fc.ipV6(), address => {
    const { text } = parseAddress(address);
    const asHost = ip =>
      new URL(`http://[${ip.includes(':') ? ip : `::ffff:${ip}`}]`).host;
    assert.equal(asHost(text), asHost(address));
    assert.equal(
      parseAddress(asHost(address).slice(1, -1).toUpperCase()).text,
      text,
    );
  }));

test('a host name or a shorthand is no address', () => {
  for (const sent of [
    '',
    'localhost',
    '127.1',
    '0x7f.0.0.1',
    '010.0.0.1',
    '1.2.3.4 ',
    '::1%',
    '::1%a%b',
  ]) {
    assert.equal(parseAddress(sent), undefined, sent);
  }
});
