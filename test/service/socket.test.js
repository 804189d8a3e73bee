import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  MAX_SOCKET_MESSAGE_BYTES,
  MAX_SOCKET_MESSAGES_PER_BEAT,
  MAX_SOCKETS_PER_DEVICE,
} from '../../server/limits.js';
import { connectSocket } from '../support/service/socket.js';
import { assertHas, serviceForThisFile, times } from './support/fixture.js';

const service = await serviceForThisFile();
const phone = await service.signUp();

test("hello gets a push token, and ping gets the service's time", async () => {
  service.clock.advance({ hours: 1 });
  const before = service.clock.now();
  const socket = await phone.openSocket();
  assert.ok(socket.messages[0].pushToken);
  socket.send({ type: 'ping' });
  const { now } = await socket.waitFor(({ type }) => type === 'pong');
  assert.ok(new Date(now) >= before);
});

test('anything but a good hello first closes the socket as unauthorized', async () => {
  for (const first of [
    '{"type":"hello","token":"x"}',
    '{"type":"hello","token":{}}',
    '{"type":"ping"}',
    'null',
    '<',
  ]) {
    const socket = await connectSocket(service);
    socket.ws.send(first);
    assert.deepEqual(await socket.closed, {
      code: 4401,
      reason: 'unauthorized',
    });
    assert.deepEqual(socket.messages, []);
  }
});

test('a revoked phone that comes back is told that it is revoked', async () => {
  const lost = await service.signIn(phone);
  await phone.revoke(lost);
  const socket = await connectSocket(service);
  socket.send({ type: 'hello', token: lost.token });
  assert.deepEqual(await socket.closed, {
    code: 4401,
    reason: 'deviceRevoked',
  });
});

test('a message that is too large closes the socket', async () => {
  const socket = await phone.openSocket();
  socket.ws.send('x'.repeat(MAX_SOCKET_MESSAGE_BYTES + 1));
  assertHas(await socket.closed, { code: 1009 });
});

test('a flood of messages closes the socket', async () => {
  const socket = await phone.openSocket();
  await times(MAX_SOCKET_MESSAGES_PER_BEAT, () =>
    socket.send({ type: 'ping' }),
  );
  assert.deepEqual(await socket.closed, { code: 1008, reason: 'tooMany' });
});

test("a phone's stale sockets give way to its newest", async () => {
  const other = await service.enrolled();
  const oldest = await other.phone.openSocket();
  const [newer] = await times(MAX_SOCKETS_PER_DEVICE, other.phone.openSocket);
  await oldest.closed;
  const { id } = await other.gate.login();
  assertHas(await newer.waitForRequest(id), { id });
});

test('a request made while the socket is down is listed, and its end is pushed', async () => {
  const gate = await phone.enrollGate();
  const { id } = await gate.login();
  await service.stop();
  await service.start();
  const socket = await phone.openSocket();
  assertHas(await phone.nextRequest(), { id });
  await gate.withdraw(id);
  await socket.waitForRequest(id, 'expired');
});
