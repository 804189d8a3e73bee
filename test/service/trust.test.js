import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  approvedLogin,
  assertHas,
  bodyOf,
  CLIENT_ADDRESS,
  logEntry,
  serviceForThisFile,
  statusOfLogin,
} from './support/fixture.js';

const service = await serviceForThisFile();

async function twoServers() {
  const { phone, gate } = await service.enrolled('permissive');
  const trusted = async () =>
    (await phone.get(`/v1/groups/${phone.groupId}`)).trusted;
  return { phone, gate, sibling: await phone.enrollGate(), trusted };
}

test('the group lists a trusted address, and "End now" ends it', async () => {
  const { phone, gate, trusted } = await twoServers();
  await approvedLogin({ phone, gate });
  const [entry] = await trusted();
  assertHas(entry, {
    address: CLIENT_ADDRESS,
    serverId: null,
    approvedByModel: 'Pixel 8',
  });
  await bodyOf(
    phone.call('DELETE', `/v1/groups/${phone.groupId}/trusted/${entry.id}`),
  );
  assert.deepEqual(await trusted(), []);
  assert.equal(await statusOfLogin(gate), 'pending');
});

test('trust ends with the phone behind it, however often it has slid', async () => {
  const { phone, gate, trusted } = await twoServers();
  const lost = await service.signIn(phone);
  await approvedLogin({ phone: lost, gate });
  assert.equal(await statusOfLogin(gate), 'autoApproved');
  await phone.revoke(lost);
  assert.equal(await statusOfLogin(gate), 'pending');
  assert.deepEqual(await trusted(), []);
});

test('trust ends with the member behind it, and a new invitation does not revive it', async () => {
  const { phone, gate } = await twoServers();
  const guest = await service.signUp();
  const member = await phone.invite(guest);
  await approvedLogin({ phone: guest, gate });
  await phone.post(`/v1/groups/${phone.groupId}/members/${member.id}/revoke`);
  await phone.invite(guest);
  assert.equal(await statusOfLogin(gate), 'pending');
});

test('a denial ends the trust in that address, until the next approval', async () => {
  const { phone, gate } = await service.enrolled();
  await approvedLogin({ phone, gate });
  await phone.deny((await gate.login()).id);
  await phone.setMode('permissive');
  assert.equal(await statusOfLogin(gate), 'pending');
  await approvedLogin({ phone, gate });
  assert.equal(await statusOfLogin(gate), 'autoApproved');
});

test('an offline code covers its own server only', async () => {
  const { phone, gate, sibling, trusted } = await twoServers();
  const [first, second, elsewhere] = [
    await gate.login(),
    await gate.login(),
    await sibling.login(),
  ];
  await gate.code(first.id, service.typedResponse(phone, gate));
  assertHas(await phone.request(second.id), { status: 'autoApproved' });
  assertHas(await phone.request(elsewhere.id), { status: 'pending' });
  assert.equal(await statusOfLogin(gate), 'autoApproved');
  assert.equal(await statusOfLogin(sibling), 'pending');
  assertHas((await trusted())[0], {
    serverId: gate.serverId,
    serverName: 'web-1',
  });
});

test('an approval reported afterwards covers its own server, from when it happened', async () => {
  const { phone, gate, sibling } = await twoServers();
  const report = age =>
    gate.sync({ log: logEntry({ age, approver: phone.deviceId }) });
  await report(6 * 3600 + 60);
  const { id, status } = await gate.login();
  assert.equal(status, 'pending');
  await gate.sync({ log: logEntry({ id, approver: phone.deviceId }) });
  assert.equal(await statusOfLogin(gate), 'autoApproved');
  assert.equal(await statusOfLogin(sibling), 'pending');
});

test('an approval reported afterwards does not undo a later denial', async () => {
  const { phone, gate, sibling } = await twoServers();
  await phone.deny((await sibling.login()).id);
  await gate.sync({ log: logEntry({ age: 600, approver: phone.deviceId }) });
  assert.equal(await statusOfLogin(gate), 'pending');
});

test('trust ends when its server is moved, even if it comes back', async () => {
  const { phone, gate, sibling } = await twoServers();
  const { group } = await phone.post('/v1/groups', { name: 'Other' });
  await approvedLogin({ phone, gate });
  for (const groupId of [group.id, phone.groupId]) {
    await phone.patch(`/v1/servers/${gate.serverId}`, { groupId });
  }
  assert.equal(await statusOfLogin(sibling), 'pending');
});

test('trust ends when its server is removed', async () => {
  const { phone, gate, sibling } = await twoServers();
  await approvedLogin({ phone, gate });
  await phone.post(`/v1/servers/${gate.serverId}/remove`);
  assert.equal(await statusOfLogin(sibling), 'pending');
});
