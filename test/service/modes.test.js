import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  approvedLogin,
  assertHas,
  CLIENT_ADDRESS,
  OTHER_ADDRESS,
  serviceForThisFile,
  statusOfLogin,
} from './support/fixture.js';

const service = await serviceForThisFile();

test('Disabled only logs', async () => {
  const { phone, gate } = await service.enrolled('disabled');
  const { id, status } = await gate.login();
  assert.equal(status, 'loggedOnly');
  assertHas(await phone.request(id), { method: 'disabled' });
  await phone.setMode('permissive');
  assert.equal(await statusOfLogin(gate), 'pending');
});

test('an unattended key is only logged, and earns its address no trust', async () => {
  const { phone, gate } = await service.enrolled('permissive');
  const { id } = await gate.login({ unattended: 1 });
  assertHas(await phone.request(id), {
    status: 'loggedOnly',
    method: 'unattended',
  });
  assert.equal(await statusOfLogin(gate), 'pending');
});

test('Strict asks every time, and its approvals count once the group is Permissive', async () => {
  const { phone, gate } = await service.enrolled();
  await approvedLogin({ phone, gate });
  assert.equal(await statusOfLogin(gate), 'pending');
  await phone.setMode('permissive');
  assert.equal(await statusOfLogin(gate), 'autoApproved');
});

test('Permissive covers that address on every server of the group, with no push', async () => {
  const { phone, gate } = await service.enrolled('permissive');
  const sibling = await phone.enrollGate();
  await approvedLogin({ phone, gate });
  const socket = await phone.openSocket();
  const covered = await sibling.login({ user: 'root' });
  assertHas(covered, { status: 'autoApproved', approver: phone.deviceId });
  assertHas(await phone.request(covered.id), {
    method: 'permissive',
    decidedDeviceId: null,
  });

  await socket.waitForRequest(
    (
      await gate.login({ address: OTHER_ADDRESS })
    ).id,
  );
  assert.ok(socket.messages.every(({ request }) => request?.id !== covered.id));
});

test('Permissive does not cover another group', async () => {
  const { phone, gate } = await service.enrolled('permissive');
  const { group } = await phone.post('/v1/groups', { name: 'Other' });
  await phone.setMode('permissive', group.id);
  await approvedLogin({ phone, gate });
  assert.equal(
    await statusOfLogin(await phone.enrollGate({ groupId: group.id })),
    'pending',
  );
});

test('5 h 59 min is covered and slides the six hours, and 6 h 1 min is not', async () => {
  const { phone, gate } = await service.enrolled('permissive');
  await approvedLogin({ phone, gate });
  for (const [minutes, status] of [
    [359, 'autoApproved'],
    [359, 'autoApproved'],
    [361, 'pending'],
  ]) {
    service.clock.advance({ minutes });
    assert.equal(await statusOfLogin(gate), status);
  }
});

test('addresses compare parsed, and IPv6 on all its bits', async () => {
  const { phone, gate } = await service.enrolled('permissive');
  await approvedLogin({ phone, gate }, { address: `::ffff:${CLIENT_ADDRESS}` });
  await approvedLogin({ phone, gate }, { address: '2001:DB8:0:0::1' });
  assert.equal(await statusOfLogin(gate), 'autoApproved');
  assert.equal(
    await statusOfLogin(gate, { address: '2001:db8::1' }),
    'autoApproved',
  );
  assert.equal(
    await statusOfLogin(gate, { address: '2001:db8::2' }),
    'pending',
  );
});

test('loopback and link-local addresses match on their own server only', async () => {
  const { phone, gate } = await service.enrolled('permissive');
  const sibling = await phone.enrollGate();
  for (const address of ['127.0.0.1', '::1', '169.254.0.5', 'fe80::1%eth0']) {
    await approvedLogin({ phone, gate }, { address });
    assert.equal(await statusOfLogin(gate, { address }), 'autoApproved');
    assert.equal(await statusOfLogin(sibling, { address }), 'pending');
  }
});

test('an unknown address is never trusted', async () => {
  const { phone, gate } = await service.enrolled('permissive');
  await approvedLogin({ phone, gate }, { address: 'unknown' });
  assert.equal(await statusOfLogin(gate, { address: 'unknown' }), 'pending');
});

test('one approval releases the others from that address, in Permissive only', async () => {
  const { phone, gate } = await service.enrolled();
  const sibling = await phone.enrollGate();
  const waiting = await sibling.login();
  const left = [
    await gate.login({ address: OTHER_ADDRESS }),
    await gate.login({ test: 1 }),
  ];
  await approvedLogin({ phone, gate });
  assert.equal((await phone.requests()).length, 3);

  const { id } = await gate.login();
  await phone.setMode('permissive');
  const verdict = sibling.wait(waiting.id);
  await phone.approve(id);
  assertHas(await verdict, {
    status: 'autoApproved',
    approver: phone.deviceId,
  });
  assert.deepEqual(
    (await phone.requests()).map(each => each.id),
    left.map(each => each.id),
  );
});

test('a test login asks in every mode, and neither starts, uses nor ends trust', async () => {
  const { phone, gate } = await service.enrolled('disabled');
  await approvedLogin({ phone, gate }, { test: 1 });
  await phone.setMode('permissive');
  await approvedLogin({ phone, gate });
  const { id } = await gate.login({ test: 1 });
  assertHas((await phone.deny(id)).request, { test: true, status: 'denied' });
  assert.equal(await statusOfLogin(gate), 'autoApproved');
});

test('an address is new until a login from it has been approved in that group', async () => {
  const { phone, gate } = await service.enrolled();
  const isNew = async decide =>
    (await decide((await gate.login()).id)).request.newAddress;
  assert.equal(await isNew(phone.deny), true);
  assert.equal(await isNew(phone.approve), true);
  service.clock.advance({ days: 30 });
  assert.equal(await isNew(phone.approve), false);
});
