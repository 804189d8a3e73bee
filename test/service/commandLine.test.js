import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { runProgram } from '../../dev/program.js';
import { readSettings } from '../../server/settings.js';
import {
  approvedLogin,
  assertHas,
  bodyOf,
  DEVICE,
  refused,
  serviceForThisFile,
} from './support/fixture.js';

const service = await serviceForThisFile();

const cli = (...args) =>
  runProgram([process.execPath, 'server/cli.js', ...args], {
    env: { ...process.env, ...service.env },
  });

const recoveryKey = async ({ email }) =>
  /Recovery key: (\S+)/.exec(await cli('recover', email.toUpperCase()))[1];

async function reset({ email }, emergencyKey) {
  const { ticket } = await bodyOf(service.auth('forgot', { email }));
  const proofs = { code: service.mailedCode(email), emergencyKey };
  return service.auth('reset', {
    ticket,
    ...proofs,
    newPassword: 'a new password',
    device: DEVICE,
  });
}

test('make-key prints a key that the settings take', async () => {
  const { dataKeys } = readSettings({
    ...service.env,
    DATA_KEYS: await cli('make-key', '2'),
  });
  assert.equal(dataKeys[0].version, 2);
});

test('a mistyped command or address fails, and says why', async () => {
  await assert.rejects(cli('finish-restore', '--help'), /Usage:/);
  await assert.rejects(cli('recover', 'nobody@example.com'), /No account/);
});

test('server/openapi.json is what the schemas give', async () => {
  const isCurrent =
    (await cli('openapi')) === readFileSync('server/openapi.json', 'utf8');
  assert.ok(isCurrent, 'Run: node server/cli.js openapi > server/openapi.json');
});

test('finishing a restore voids phones, keys and trust, and keeps gates, logs and accounts', async () => {
  const { phone, gate } = await service.enrolled('permissive');
  await phone.makeKeys();
  await approvedLogin({ phone, gate });
  const { revision } = await gate.sync();
  await cli('finish-restore');

  await refused(phone.call('GET', '/v1/account'), 401, 'unauthorized');
  const login = await gate.login({ revision });
  assertHas(login, {
    status: 'pending',
    mode: 'permissive',
    device: [],
    keys: [],
  });
  const again = await service.signIn(phone);
  assert.deepEqual(await again.get('/v1/emergency-keys'), {
    unused: 0,
    setCreatedAt: null,
  });
  await again.approve(login.id);
  assertHas(await gate.wait(login.id), { status: 'approved' });
  assert.equal((await again.logs()).length, 2);
});

test('a recovery key resets the password once, and never reaches a gate', async () => {
  const { phone, gate } = await service.enrolled();
  const key = await recoveryKey(phone);
  assert.deepEqual((await gate.sync()).keys, []);
  assertHas((await bodyOf(reset(phone, key))).account, {
    id: phone.account.id,
  });
  await refused(reset(phone, key), 400, 'wrongKey');
  assert.equal(
    (await service.mailsTo(phone, /recovery key was made/)).length,
    1,
  );
});

test('a recovery key lapses after a day', async () => {
  const phone = await service.signUp();
  const key = await recoveryKey(phone);
  service.clock.advance({ days: 1 });
  await refused(reset(phone, key), 400, 'wrongKey');
});
