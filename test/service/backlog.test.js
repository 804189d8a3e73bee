import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import {
  approvedLogin,
  assertHas,
  CLIENT_ADDRESS,
  logEntry,
  OTHER_ADDRESS,
  serviceForThisFile,
  statusOfLogin,
  times,
} from './support/fixture.js';

const service = await serviceForThisFile();
const EXPIRED = { status: 'expired', method: '-', reason: 'withdrawn' };

test('a queued login is logged once, at the time when it happened', async () => {
  const { phone, gate } = await service.enrolled();
  const log = logEntry({
    age: 3600,
    approver: phone.deviceId,
    type: 'rsync',
    user: 'a b@corp',
  });
  await times(3, () => gate.sync({ log }));
  const [row, ...others] = await phone.logs();
  assert.deepEqual(others, []);
  assertHas(row, {
    status: 'approved',
    method: 'offline',
    unixUser: 'a b@corp',
    sessionType: 'rsync',
    decidedDeviceModel: 'Pixel 8',
  });
  assert.equal(
    Math.floor((service.clock.now() - new Date(row.createdAt)) / 60_000),
    60,
  );
});

test('malformed entries are skipped, and the rest is stored', async () => {
  const { phone, gate } = await service.enrolled();
  const faults = [
    { id: 'x' },
    { age: 'old' },
    { method: 'push' },
    { status: 'denied' },
    { address: 'host' },
  ];
  const log = ['', ...faults.map(logEntry), logEntry(EXPIRED)];
  assertHas(
    await gate.sync({ log, spent: 'x y', sessions: `${randomUUID()} 1e99` }),
    { result: 'ok' },
  );
  assert.deepEqual(
    (await phone.logs()).map(({ status }) => status),
    ['expired'],
  );
});

test('an entry ends a waiting login, but changes neither its user, address nor time', async () => {
  const { phone, gate } = await service.enrolled();
  const socket = await phone.openSocket();
  const { id } = await gate.login();
  const { createdAt } = await phone.request(id);
  await gate.sync({
    log: logEntry({ id, age: 99, user: 'root', address: OTHER_ADDRESS }),
  });
  assertHas(await socket.waitForRequest(id, 'approved'), {
    unixUser: 'deploy',
    sourceIp: CLIENT_ADDRESS,
    createdAt,
  });
});

test('an admission replaces an expiry, and an expiry replaces no decision', async () => {
  const { phone, gate } = await service.enrolled();
  const { id } = await gate.login();
  await gate.withdraw(id, 'timeout');
  const approved = await approvedLogin({ phone, gate });
  await gate.sync({
    log: [logEntry({ id }), logEntry({ ...EXPIRED, id: approved })],
  });
  assertHas(await phone.request(id), { status: 'approved', endReason: null });
  assertHas(await phone.request(approved), {
    status: 'approved',
    method: 'push',
  });
});

test('an admission after a denial is shown as such, and earns no trust', async () => {
  const { phone, gate } = await service.enrolled('permissive');
  const { id } = await gate.login();
  await phone.deny(id);
  await gate.sync({ log: logEntry({ id, approver: phone.deviceId }) });
  assertHas(await phone.request(id), {
    status: 'approved',
    endReason: 'deniedLate',
  });
  assert.equal(await statusOfLogin(gate), 'pending');
});

test('a report that arrives after its own withdrawal asks nobody', async () => {
  const { phone, gate } = await service.enrolled();
  const id = randomUUID();
  await gate.sync({ log: logEntry({ ...EXPIRED, id }) });
  assert.equal(await statusOfLogin(gate, { id }), 'expired');
  assert.deepEqual(await phone.requests(), []);
});

test("a revoked phone's code that a cut-off gate took is logged, and earns no trust", async () => {
  const { phone, gate } = await service.enrolled('permissive');
  const lost = await service.signIn(phone);
  await phone.revoke(lost);
  await gate.sync({ log: logEntry({ approver: lost.deviceId }) });
  assertHas((await phone.logs())[0], { decidedDeviceModel: lost.model });
  assert.equal(await statusOfLogin(gate), 'pending');
});

test("a gate cannot name a stranger's phone as the approver", async () => {
  const { phone, gate } = await service.enrolled();
  const stranger = await service.signUp();
  await gate.sync({ log: logEntry({ approver: stranger.deviceId }) });
  assertHas((await phone.logs())[0], {
    decidedDeviceId: null,
    decidedDeviceModel: null,
  });
});

test('a session count only grows', async () => {
  const { phone, gate } = await service.enrolled();
  const id = await approvedLogin({ phone, gate });
  await gate.sync({ sessions: [`${id} 40`, `${id} 78`] });
  await gate.login({ sessions: `${id} 2` });
  assertHas(await phone.request(id), { sessions: 78 });
});

test("nothing that one server sends touches another's login, even in the same group", async () => {
  const { phone, gate } = await service.enrolled();
  const sibling = await phone.enrollGate();
  const { id } = await gate.login();
  const before = await phone.request(id);
  await sibling.sync({
    log: logEntry({ id, approver: phone.deviceId }),
    sessions: `${id} 9`,
  });
  for (const answer of [
    await sibling.login({ id }),
    await sibling.wait(id),
    await sibling.withdraw(id),
    await sibling.code(id, service.typedResponse(phone, sibling)),
  ]) {
    assertHas(answer, { result: 'error', status: undefined });
  }
  assert.deepEqual(await phone.logs(), [before]);
});
