import assert from 'node:assert/strict';
import { test } from 'node:test';
import { referenceOf } from '../../common/codes.js';
import {
  assertHas,
  CLIENT_ADDRESS,
  refused,
  serviceForThisFile,
  times,
} from './support/fixture.js';

const service = await serviceForThisFile();

const tap = (phone, id, decision) =>
  phone.call('POST', `/v1/requests/${id}/decision`, { decision });

test('a Strict login reaches the phone, and its approval reaches the gate', async () => {
  const { phone, gate } = await service.enrolled();
  const socket = await phone.openSocket();
  const { id, status } = await gate.login({
    user: 'CORP\\Müller b',
    type: 'sftp',
  });
  const verdict = gate.wait(id);
  assert.equal(status, 'pending');

  const request = await socket.waitForRequest(id);
  assertHas(request, {
    reference: referenceOf(id),
    serverName: 'web-1',
    groupName: 'My servers',
    ownerEmail: null,
    unixUser: 'CORP\\Müller b',
    sourceIp: CLIENT_ADDRESS,
    sessionType: 'sftp',
  });
  assert.equal(
    Date.parse(request.expiresAt) - Date.parse(request.createdAt),
    120_000,
  );
  assert.deepEqual(await phone.requests(), [request]);

  await phone.approve(id);
  assertHas(await verdict, { status: 'approved', approver: phone.deviceId });
  assertHas(await socket.waitForRequest(id, 'approved'), {
    method: 'push',
    decidedDeviceModel: 'Pixel 8',
  });
  assert.deepEqual(await phone.requests(), []);
});

test('the winner may repeat its decision, and anyone else learns who won', async () => {
  const { phone, gate } = await service.enrolled();
  const second = await service.signIn(phone);
  const { id } = await gate.login();
  const { request } = await phone.deny(id);
  assert.deepEqual((await phone.deny(id)).request, request);
  for (const late of [tap(second, id, 'deny'), tap(phone, id, 'approve')]) {
    assertHas(await refused(late, 409, 'alreadyDecided'), {
      message: 'Already decided by Pixel 8',
      request,
    });
  }
  assertHas(await gate.wait(id), { status: 'denied', approver: undefined });
});

test('opposite taps from two phones yield one winner, in 1,000 races', async () => {
  const { phone, gate } = await service.enrolled();
  const second = await service.signIn(phone);

  async function race(address, [approver, denier]) {
    const { id } = await gate.login({ address });
    const [verdict, ...replies] = await Promise.all([
      gate.wait(id),
      tap(approver, id, 'approve'),
      tap(denier, id, 'deny'),
    ]);
    const expected = verdict.status === 'approved' ? [200, 409] : [409, 200];
    assert.deepEqual(
      replies.map(({ status }) => status),
      expected,
    );
    assert.equal(replies[0].body.request.status, verdict.status);
    assert.deepEqual(replies[0].body.request, replies[1].body.request);
  }

  await times(10, async lane => {
    for (let round = 0; round < 100; round += 1) {
      await race(
        `192.0.2.${lane % 3}`,
        round % 2 ? [phone, second] : [second, phone],
      );
    }
  });
  assert.doesNotMatch(service.logLines.join(), /failed/);
});

test('a repeated report is the same login, and changes nothing in it', async () => {
  const { phone, gate } = await service.enrolled();
  const { id } = await gate.login();
  await times(5, () => gate.login({ id, user: 'root' }));
  await phone.approve(id);
  assertHas(await gate.login({ id }), {
    status: 'approved',
    approver: phone.deviceId,
  });
  assert.deepEqual(
    (await phone.logs()).map(({ unixUser }) => unixUser),
    ['deploy'],
  );
});

test('a withdrawn login leaves the phone and cannot be approved', async () => {
  const { phone, gate } = await service.enrolled();
  const socket = await phone.openSocket();
  const { id } = await gate.login();
  assertHas(await gate.withdraw(id), {
    status: 'expired',
    reason: 'withdrawn',
  });
  assertHas(await socket.waitForRequest(id, 'expired'), {
    endReason: 'withdrawn',
  });
  const { message } = await refused(
    tap(phone, id, 'approve'),
    409,
    'alreadyDecided',
  );
  assert.match(message, /withdrawn/);
});

test('withdrawing does not undo a decision', async () => {
  const { phone, gate } = await service.enrolled();
  const { id } = await gate.login();
  await phone.approve(id);
  assertHas(await gate.withdraw(id, 'timeout'), { status: 'approved' });
});

test('a login expires after 120 s, also when its gate has vanished', async () => {
  const { phone, gate } = await service.enrolled();
  const socket = await phone.openSocket();
  const { id } = await gate.login({ left_ms: 999_999 });
  service.clock.advance({ seconds: 121 });
  const { message } = await refused(
    tap(phone, id, 'approve'),
    409,
    'alreadyDecided',
  );
  assert.match(message, /expired/);
  assert.deepEqual(await phone.requests(), []);
  assertHas(await gate.wait(id), { status: 'expired', reason: 'timeout' });
  await socket.waitForRequest(id, 'expired');
  assert.equal((await phone.logs({ status: 'expired' })).length, 1);
});

test('a login that is reported late has only the time that its gate has left', async () => {
  const { phone, gate } = await service.enrolled();
  await gate.login({ left_ms: 30_000 });
  service.clock.advance({ seconds: 30 });
  assert.deepEqual(await phone.requests(), []);
});
