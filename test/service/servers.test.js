import assert from 'node:assert/strict';
import { hash } from 'node:crypto';
import { test } from 'node:test';
import {
  approvedLogin,
  assertHas,
  refused,
  serviceForThisFile,
  times,
} from './support/fixture.js';

const service = await serviceForThisFile();

const firstServer = async phone => (await phone.get('/v1/servers')).servers[0];

test('a server keeps the name that it is given, whatever its hostname becomes', async () => {
  const { phone, gate } = await service.enrolled();
  const path = `/v1/servers/${gate.serverId}`;
  assertHas(
    await refused(phone.call('PATCH', path, { name: ' ' }), 400, 'invalid'),
    { field: 'name' },
  );
  await phone.patch(path, { name: '  Front  door ' });
  await gate.sync({ hostname: 'web-9' });
  assertHas(await firstServer(phone), {
    name: 'Front door',
    hostname: 'web-9',
  });
  assertHas(await phone.request((await gate.login()).id), {
    serverName: 'Front door',
  });
});

test("a moved server takes the new group's state, and the old group cannot decide for it", async () => {
  const { phone, gate } = await service.enrolled();
  const { group } = await phone.post('/v1/groups', { name: 'Lab' });
  await phone.setMode('disabled', group.id);
  const { id, revision } = await gate.login();
  await phone.patch(`/v1/servers/${gate.serverId}`, { groupId: group.id });
  assertHas(await gate.wait(id), { status: 'expired' });
  assertHas(await gate.login({ revision }), {
    mode: 'disabled',
    status: 'loggedOnly',
  });
});

test("a server cannot be moved into someone else's group", async () => {
  const { phone, gate } = await service.enrolled();
  const other = await service.signUp();
  const change = { name: 'Moved', groupId: other.groupId };
  const move = () =>
    phone.call('PATCH', `/v1/servers/${gate.serverId}`, change);
  await refused(move(), 404, 'notFound');
  await other.invite(phone, 'manager');
  await refused(move(), 403, 'forbidden');
  assertHas(await firstServer(phone), {
    name: 'web-1',
    groupId: phone.groupId,
  });
});

test('a removed server is given the token that it was promised, and stays in the log', async () => {
  const { phone, gate } = await service.enrolled();
  await approvedLogin({ phone, gate });
  await phone.post(`/v1/servers/${gate.serverId}/remove`);
  const { result, token } = await gate.login();
  assert.equal(result, 'released');
  assert.equal(
    hash('sha256', Buffer.from(token, 'hex')),
    gate.enrollment.release_hash,
  );
  assert.equal(await firstServer(phone), undefined);
  const logs = await phone.logs({ serverId: gate.serverId });
  assert.deepEqual(
    logs.map(({ serverName }) => serverName),
    ['web-1'],
  );
});

test('a sync or a login counts as contact', async () => {
  const { phone, gate } = await service.enrolled();
  for (const contact of [gate.sync, gate.login]) {
    service.clock.advance({ minutes: 5 });
    const before = service.clock.now();
    await contact();
    assert.ok(new Date((await firstServer(phone)).lastContactAt) >= before);
  }
});

test('a lost PAM line flags the server and mails the owner, once for each loss', async () => {
  const { phone, gate } = await service.enrolled();
  const socket = await phone.openSocket();
  const lost = { guard: 'pamMissing', finding: ['The PAM line is gone.'] };
  const mails = async () =>
    (await service.mailsTo(phone, /connection guard/)).length;
  await times(3, () => gate.sync(lost));
  await gate.sync();
  await gate.sync(lost);
  assertHas(await firstServer(phone), {
    guard: 'pamMissing',
    findings: lost.finding,
  });
  assert.match((await socket.waitForNotice('guardLost')).body, /web-1/);
  assert.equal(await mails(), 1);

  await gate.sync({ guard: 'ok' });
  assertHas(await firstServer(phone), { guard: 'ok', findings: [] });
  await gate.sync(lost);
  assert.equal(await mails(), 2);
});
