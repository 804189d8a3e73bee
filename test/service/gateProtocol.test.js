import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { connect } from 'node:net';
import { test } from 'node:test';
import {
  assertHas,
  callAsGate,
  waitUntil,
  freshEmail,
  serviceForThisFile,
  times,
} from './support/fixture.js';

const service = await serviceForThisFile();

test('a malformed request is answered with an error that names the key', async () => {
  const { phone, gate } = await service.enrolled();
  const faults = {
    id: 'x',
    address: '10.1',
    type: 'scp',
    left_ms: 'soon',
    user: undefined,
  };
  for (const [key, value] of Object.entries(faults)) {
    const { result, message } = await gate.login({ [key]: value });
    assert.equal(result, 'error');
    assert.match(message, new RegExp(`malformed: ${key} `));
  }
  assertHas(await gate.code(randomUUID(), { response: '12345678' }), {
    result: 'error',
  });
  assert.deepEqual(await phone.logs(), []);
});

test('a secret that the service does not know is an error, never a release', async () => {
  const answer = await callAsGate(
    service,
    'sync',
    {},
    { token: 'f'.repeat(64) },
  );
  assertHas(answer, { result: 'error', token: undefined });
});

test('one HTTP/1.0 connection carries several requests, with any bytes in a name', async t => {
  const { phone, gate } = await service.enrolled();
  const socket = connect(service.port, '127.0.0.1');
  t.after(() => socket.destroy());
  let received = '';
  socket.on('data', data => (received += data));
  for (const count of [1, 2]) {
    const body = `id=${randomUUID()}\nuser=M\xfcller\x1b\naddress=::1\ntype=shell\nleft_ms=120000\nnovel=1\n`;
    const head = [
      'POST /gate/v1/login HTTP/1.0',
      'Connection: keep-alive',
      `Authorization: Bearer ${gate.enrollment.secret}`,
      'Content-Type: text/plain',
      `Content-Length: ${body.length}`,
    ];
    socket.write(`${head.join('\r\n')}\r\n\r\n${body}`, 'latin1');
    await waitUntil(() =>
      assert.equal(received.match(/status=pending/g)?.length, count),
    );
  }
  assertHas(await phone.nextRequest(), { unixUser: 'M\ufffdller\ufffd' });
});

test('the state is sent only to a gate that holds another revision', async () => {
  const { gate } = await service.enrolled();
  const { revision, mode, window } = await gate.sync();
  assert.deepEqual([mode, window], ['strict', '60']);
  assertHas(await gate.login({ revision }), {
    revision,
    mode: undefined,
    device: [],
  });
});

test('the revision changes with the state, and with nothing else', async () => {
  const { phone, gate } = await service.enrolled();
  const guest = await service.signUp();
  const group = `/v1/groups/${phone.groupId}`;
  const steps = [
    [true, () => phone.setMode('disabled')],
    [true, () => phone.patch(group, { offlineWindowSec: 90 })],
    [true, () => phone.invite(guest)],
    [true, () => service.signIn(guest)],
    [true, () => guest.post('/v1/auth/sign-out')],
    [true, async () => (await service.signIn(guest)).post(`${group}/leave`)],
    [false, () => phone.patch(group, { name: 'Renamed' })],
    [false, () => phone.invite({ email: 'newcomer@example.com' })],
    [true, () => service.signUp({ email: 'newcomer@example.com' })],
    [false, () => service.signIn(guest)],
  ];
  for (const [changes, step] of steps) {
    const { revision } = await gate.sync();
    await step();
    assert.equal(
      (await gate.sync({ revision })).revision !== revision,
      changes,
      `${step}`,
    );
  }
});

test('an invitation that races a sign-up or a sign-out leaves the gate with the true state', async () => {
  const { phone, gate } = await service.enrolled();
  const leavers = await times(5, () => service.signUp());
  let held = await gate.sync();
  const sync = async () => {
    const answer = await gate.sync({ revision: held.revision });
    held = answer.mode ? answer : held;
  };
  const invite = email =>
    phone.post(`/v1/groups/${phone.groupId}/members`, {
      email,
      role: 'member',
    });
  for (const leaver of leavers) {
    const email = freshEmail();
    await Promise.all([service.signUp({ email }), invite(email)]);
    await Promise.all([
      invite(leaver.email).then(sync),
      leaver.post('/v1/auth/sign-out'),
    ]);
    await sync();
    assert.deepEqual(held, await gate.sync());
  }
  assert.equal(held.device.length, 1 + leavers.length);
});
