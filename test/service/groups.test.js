import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  approvedLogin,
  assertHas,
  bodyOf,
  waitUntil,
  freshEmail,
  refused,
  serviceForThisFile,
} from './support/fixture.js';

const service = await serviceForThisFile();

const membersOf = async owner =>
  (await owner.get(`/v1/groups/${owner.groupId}`)).members;

test('a name or a window out of bounds is refused by field, and changes nothing', async () => {
  const phone = await service.signUp();
  const path = `/v1/groups/${phone.groupId}`;
  const { group } = await phone.patch(path, {
    name: '🔑'.repeat(40),
    offlineWindowSec: 30,
  });
  for (const [field, value, message] of [
    ['name', 'x'.repeat(41), /at most 40 characters/],
    ['offlineWindowSec', 29, /from 30 to 300/],
    ['offlineWindowSec', 301, /from 30 to 300/],
    ['offlineWindowSec', 45.5, /whole number/],
    ['mode', 'lax', /allowed values/],
  ]) {
    const reply = phone.call('PATCH', path, {
      mode: 'disabled',
      [field]: value,
    });
    const refusal = await refused(reply, 400, 'invalid');
    assert.equal(refusal.field, field);
    assert.match(refusal.message, message);
  }
  assert.deepEqual((await phone.get(path)).group, group);
});

test('a group can be deleted once it is empty, and its log goes with it', async () => {
  const { phone, gate } = await service.enrolled();
  const id = await approvedLogin({ phone, gate });
  const remove = () => phone.call('DELETE', `/v1/groups/${phone.groupId}`);
  await refused(remove(), 409, 'conflict');
  await phone.post(`/v1/servers/${gate.serverId}/remove`);
  await bodyOf(remove());
  assert.deepEqual(await phone.get('/v1/groups'), { groups: [] });
  await waitUntil(async () => {
    const { rowCount } = await service.pool.query(
      'SELECT FROM logins WHERE id = $1',
      [id],
    );
    assert.equal(rowCount, 0);
  });
});

test('a member is told, is prompted with the owner named, and can decide', async () => {
  const { phone, gate } = await service.enrolled();
  const guest = await service.signUp({ model: 'Fairphone 5' });
  const socket = await guest.openSocket();
  assertHas(await phone.invite(guest), {
    status: 'active',
    role: 'member',
    self: false,
  });
  assert.match((await socket.waitForNotice('invited')).body, /My servers/);

  const { id } = await gate.login();
  assertHas(await socket.waitForRequest(id), { ownerEmail: phone.email });
  await guest.approve(id);
  assertHas((await phone.logs())[0], { decidedDeviceModel: 'Fairphone 5' });
});

test('an invitation goes by mail, and attaches only when that address is verified', async () => {
  const owner = await service.signUp();
  const email = freshEmail();
  await owner.invite({ email: ` ${email.toUpperCase()}` }, 'manager');
  assert.equal((await service.mailsTo({ email }, /shared with you/)).length, 1);
  await bodyOf(service.auth('sign-up', { email, password: 'never verified' }));
  assertHas((await membersOf(owner))[1], { email, status: 'invited' });

  const guest = await service.signUp({ email });
  assertHas((await membersOf(owner))[1], { email, status: 'active' });
  const { groups } = await guest.get('/v1/groups');
  assertHas(groups[1], {
    id: owner.groupId,
    role: 'manager',
    memberCount: 2,
    ownerEmail: owner.email,
  });
});

test('a repeated invitation is refused, as is one to the owner or as an owner', async () => {
  const owner = await service.signUp();
  const { email } = await owner.invite({ email: freshEmail() });
  const invite = body =>
    owner.call('POST', `/v1/groups/${owner.groupId}/members`, body);
  for (const again of [email, owner.email]) {
    assertHas(
      await refused(invite({ email: again, role: 'member' }), 409, 'conflict'),
      { field: 'email' },
    );
  }
  await refused(invite({ email: freshEmail(), role: 'owner' }), 400, 'invalid');
});

test('the owner cannot be revoked', async () => {
  const owner = await service.signUp();
  const [self] = await membersOf(owner);
  assertHas(self, { role: 'owner', self: true });
  await refused(
    owner.call('POST', `/v1/groups/${owner.groupId}/members/${self.id}/revoke`),
    403,
    'forbidden',
  );
});

test('a revoked member gets no more prompts', async () => {
  const { phone, gate } = await service.enrolled();
  const guest = await service.enrolled();
  const member = await phone.invite(guest.phone);
  const socket = await guest.phone.openSocket();
  await phone.post(`/v1/groups/${phone.groupId}/members/${member.id}/revoke`);
  const { id } = await gate.login();
  await socket.waitForRequest((await guest.gate.login()).id);
  assert.ok(socket.messages.every(({ request }) => request?.id !== id));
});
