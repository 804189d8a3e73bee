import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  assertHas,
  bodyOf,
  refused,
  serviceForThisFile,
} from './support/fixture.js';

const service = await serviceForThisFile();

test('revoking ends the token, the socket, the pushes and the offline secret', async () => {
  const { phone: lost, gate } = await service.enrolled();
  const phone = await service.signIn(lost);
  const [lostSocket, socket] = [
    await lost.openSocket(),
    await phone.openSocket(),
  ];
  await phone.revoke(lost);

  const { id, device } = await gate.login();
  await socket.waitForRequest(id);
  assert.deepEqual(await lostSocket.closed, {
    code: 4401,
    reason: 'deviceRevoked',
  });
  assert.ok(lostSocket.messages.every(({ type }) => type !== 'request'));
  await refused(lost.call('GET', '/v1/requests'), 401, 'deviceRevoked');
  assert.deepEqual(
    device.map(line => line.split(' ')[0]),
    [phone.deviceId],
  );
  assertHas(await gate.code(id, service.typedResponse(lost, gate)), {
    code: 'wrong',
    status: 'pending',
  });
  assert.equal((await phone.get('/v1/devices')).devices.length, 1);
});

test('a server is up to date only once it says that it holds the new state', async () => {
  const { phone: lost, gate } = await service.enrolled();
  const phone = await service.signIn(lost);
  const isUpToDate = async () =>
    (await phone.get('/v1/servers')).servers[0].upToDate;
  const before = await gate.sync();
  await gate.sync({ revision: before.revision });
  assert.equal(await isUpToDate(), true);

  await phone.revoke(lost);
  const { revision } = await gate.sync({ revision: before.revision });
  assert.equal(await isUpToDate(), false);
  await gate.sync({ revision });
  assert.equal(await isUpToDate(), true);
});

test('signing out revokes this phone, with no password', async () => {
  const phone = await service.signUp();
  service.clock.advance({ minutes: 5 });
  await phone.post('/v1/auth/sign-out');
  await refused(phone.call('GET', '/v1/account'), 401, 'deviceRevoked');
});

test('registering keeps an odd model printable and short, and rewrites no log row', async () => {
  const { phone, gate } = await service.enrolled();
  const { id } = await gate.login();
  await phone.deny(id);
  const odd = {
    model: `\x1b[2J${'x'.repeat(500)}`,
    os: 'iOS 18',
    pushToken: null,
  };
  await bodyOf(phone.call('PUT', '/v1/devices/current', odd));
  const [{ model, os }] = (await phone.get('/v1/devices')).devices;
  assert.match(model, /^\ufffd\[2Jx{76}$/);
  assert.equal(os, 'iOS 18');
  assert.equal((await phone.request(id)).decidedDeviceModel, 'Pixel 8');
});

test('a token lapses after 90 idle days, but its offline codes go on working', async () => {
  const { phone: idle, gate } = await service.enrolled();
  const listening = await service.signIn(idle);
  const socket = await listening.openSocket();
  service.clock.advance({ days: 89 });
  socket.send({ type: 'ping' });
  await socket.waitFor(({ type }) => type === 'pong');
  service.clock.advance({ days: 1 });

  await refused(idle.call('GET', '/v1/account'), 401, 'unauthorized');
  const [first] = (await listening.get('/v1/devices')).devices;
  assertHas(first, { id: idle.deviceId, lastSeenAt: first.createdAt });
  const { id } = await gate.login();
  assertHas(await gate.code(id, service.typedResponse(idle, gate)), {
    code: 'accepted',
  });
});
