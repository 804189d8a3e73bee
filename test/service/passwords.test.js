import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  bodyOf,
  DEVICE,
  freshEmail,
  PASSWORD,
  refused,
  serviceForThisFile,
  times,
} from './support/fixture.js';

const service = await serviceForThisFile();
const newPassword = 'a brand new password';

async function beginReset(email) {
  const { ticket } = await bodyOf(service.auth('forgot', { email }));
  return proofs =>
    service.auth('reset', { ticket, newPassword, device: DEVICE, ...proofs });
}

test('a reset takes the mailed code and a key, and revokes the other phones', async () => {
  const phone = await service.signUp();
  const { email } = phone;
  const [emergencyKey] = (await phone.makeKeys()).keys;
  const reset = await beginReset(email);
  const code = service.mailedCode(email);
  const wrongCode = code === '000 000' ? '111111' : '000000';
  await refused(reset({ code: wrongCode, emergencyKey }), 400, 'wrongCode');
  await bodyOf(reset({ code, emergencyKey }));

  await refused(phone.call('GET', '/v1/account'), 401, 'deviceRevoked');
  await refused(
    service.auth('sign-in', { email, password: PASSWORD }),
    400,
    'wrongCredentials',
  );
  const next = await service.signIn({ email, password: newPassword });
  assert.equal((await next.get('/v1/emergency-keys')).unused, 9);
});

test('a reset for an unknown address goes like one with a wrong code', async () => {
  const reset = await beginReset(freshEmail());
  await refused(
    reset({ code: '123456', emergencyKey: 'AAAAA-AAAAA' }),
    400,
    'wrongCode',
  );
});

test('a change takes the old password, and voids sign-ins begun with it', async () => {
  const phone = await service.signUp();
  const { email, password } = phone;
  const { ticket } = await bodyOf(service.auth('sign-in', { email, password }));
  const change = body => phone.call('POST', '/v1/account/password', body);
  await refused(
    change({ password: 'a guess', newPassword }),
    403,
    'wrongPassword',
  );
  await refused(change({ password, newPassword: 'short' }), 400, 'invalid');
  await bodyOf(change({ password, newPassword }));

  const code = service.mailedCode(email);
  await refused(
    service.auth('verify', { ticket, code, device: DEVICE }),
    400,
    'ticketExpired',
  );
  await service.signIn({ email, password: newPassword });
  assert.equal(
    (await service.mailsTo(phone, /password was changed/)).length,
    1,
  );
});

test('an accented password matches however the keyboard composes it', async () => {
  const password = 'crème brûlée forever';
  const { email } = await service.signUp({
    password: password.normalize('NFC'),
  });
  await bodyOf(
    service.auth('sign-in', { email, password: password.normalize('NFD') }),
  );
});

test('each weighty change asks for the password again', async () => {
  const { phone, gate } = await service.enrolled();
  const second = await service.signIn(phone);
  const member = await phone.invite({ email: freshEmail() });
  const { group: spare } = await phone.post('/v1/groups', { name: 'Spare' });
  const group = `/v1/groups/${phone.groupId}`;
  const server = `/v1/servers/${gate.serverId}`;
  service.clock.advance({ minutes: 5 });
  for (const [method, path, body] of [
    ['POST', `/v1/devices/${second.deviceId}/revoke`],
    ['POST', '/v1/emergency-keys'],
    ['POST', `${group}/members`, { email: freshEmail(), role: 'member' }],
    ['POST', `${group}/members/${member.id}/revoke`],
    ['PATCH', group, { mode: 'permissive' }],
    ['POST', `${group}/enrollment-codes`],
    ['PATCH', server, { groupId: spare.id }],
    ['POST', `${server}/remove`],
    ['POST', '/v1/account/deletion', { email: phone.email }],
  ]) {
    await refused(phone.call(method, path, body), 403, 'passwordRequired');
    await refused(
      phone.call(method, path, { ...body, password: 'a guess' }),
      403,
      'wrongPassword',
    );
  }
});

test('a password counts for five minutes, on the phone that gave it', async () => {
  const phone = await service.signUp();
  const second = await service.signIn(phone);
  const setMode = (by, mode) =>
    by.call('PATCH', `/v1/groups/${phone.groupId}`, { mode });
  service.clock.advance({ minutes: 5 });
  await phone.setMode('permissive');
  service.clock.advance({ minutes: 4 });
  await refused(setMode(second, 'disabled'), 403, 'passwordRequired');
  await bodyOf(setMode(phone, 'disabled'));
  service.clock.advance({ minutes: 1 });
  await bodyOf(setMode(phone, 'strict'));
  await refused(setMode(phone, 'disabled'), 403, 'passwordRequired');
});

test("a thief's guesses on one phone leave the owner able to revoke it", async () => {
  const stolen = await service.signUp();
  const guess = () =>
    stolen.call('POST', '/v1/emergency-keys', { password: 'a guess' });
  await times(10, () => refused(guess(), 403, 'wrongPassword'));
  await refused(guess(), 429, 'tooMany');
  await (await service.signIn(stolen)).revoke(stolen);
  await refused(guess(), 401, 'deviceRevoked');
});
