import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { ensureDatabase } from '../../dev/database.js';
import { readSettings } from '../../server/settings.js';

const KEY = 'ab'.repeat(32);
const ENV = {
  DATABASE_URL: 'postgresql://db.example.com/shellnod',
  DATA_KEYS: `1:${KEY}`,
  SMTP_URL: 'smtps://mail.example.com',
  MAIL_FROM: 'shellnod@example.com',
  TRUSTED_PROXIES: '127.0.0.1',
};

test('nothing that matters has a default, and every missing setting is named', () => {
  assert.throws(
    () => readSettings({}),
    /DATABASE_URL.*\n.*DATA_KEYS.*\n.*SMTP_URL.*\n.*MAIL_FROM/,
  );
});

test('a bad setting is named, and its value is not repeated', () => {
  const faults = {
    DATA_KEYS: `1:${KEY}0`,
    SMTP_URL: 'user:secret@host',
    PORT: 'https',
  };
  for (const [name, value] of Object.entries(faults)) {
    assert.throws(
      () => readSettings({ ...ENV, [name]: value }),
      ({ message }) =>
        message.startsWith(`Set ${name} `) && !message.includes(value),
    );
  }
  assert.throws(
    () => readSettings({ ...ENV, DATA_KEYS: `1:${KEY},1:${KEY}` }),
    /version/,
  );
});

test('the service speaks plain HTTP only behind a named proxy', () => {
  assert.throws(
    () => readSettings({ ...ENV, TRUSTED_PROXIES: ' ' }),
    /TLS_CERT_FILE/,
  );
  assert.throws(
    () => readSettings({ ...ENV, TLS_CERT_FILE: 'cert.pem' }),
    /TLS_KEY_FILE/,
  );
});

test('lists may hold spaces and capitals', () => {
  const { dataKeys } = readSettings({
    ...ENV,
    DATA_KEYS: ` 1:${KEY.toUpperCase()}, 2:${KEY}\n`,
  });
  assert.deepEqual(dataKeys, [
    { version: 1, hex: KEY },
    { version: 2, hex: KEY },
  ]);
});

test('an unreachable development database gives one message that says what to set', async t => {
  const empty = await mkdtemp(join(tmpdir(), 'shellnod-'));
  t.after(() => rm(empty, { recursive: true }));
  await assert.rejects(ensureDatabase(`postgresql:///shellnod?host=${empty}`), {
    message: /^PostgreSQL cannot be used .* set DATABASE_URL .*$/,
  });
});
