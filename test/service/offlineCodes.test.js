import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deriveServerSecret } from '../../common/offlineCode.js';
import { hmacHex } from '../../server/sealing/secrets.js';
import { assertHas, serviceForThisFile } from './support/fixture.js';

const service = await serviceForThisFile();
const { typedResponse, clock } = service;
const { phone, gate } = await service.enrolled();

const tryOnNewLogin = async typed =>
  (await gate.code((await gate.login()).id, typed)).code;

test('a response approves its login, may be repeated there, and works nowhere else', async () => {
  const { id } = await gate.login();
  const typed = typedResponse(phone, gate);
  const accepted = {
    code: 'accepted',
    status: 'approved',
    approver: phone.deviceId,
  };
  assertHas(await gate.code(id, typed), accepted);
  assertHas(await gate.code(id, typed), accepted);
  assertHas(await phone.request(id), {
    method: 'offline',
    decidedDeviceModel: 'Pixel 8',
  });
  assert.equal(await tryOnNewLogin(typed), 'used');
});

test('the previous window counts, but not the one before it nor the next', async () => {
  clock.advance({ seconds: 60 - clock.now().getUTCSeconds() });
  const from = windowsAgo =>
    tryOnNewLogin(typedResponse(phone, gate, { windowsAgo }));
  assert.deepEqual(
    [await from(1), await from(2), await from(-1)],
    ['accepted', 'wrong', 'wrong'],
  );
});

test('a response for another server is refused', async () => {
  const sibling = await phone.enrollGate();
  assert.equal(await tryOnNewLogin(typedResponse(phone, sibling)), 'wrong');
});

test("a member's response works only while they are a member", async () => {
  const guest = await service.signUp();
  await phone.invite(guest);
  assert.equal(await tryOnNewLogin(typedResponse(guest, gate)), 'accepted');
  await guest.post(`/v1/groups/${phone.groupId}/leave`);
  assert.equal(await tryOnNewLogin(typedResponse(guest, gate)), 'wrong');
});

test('a login has three tries, and a repeated request costs none', async () => {
  async function afterGuesses(responses) {
    const { id } = await gate.login();
    const typed = typedResponse(phone, gate);
    for (const response of responses) {
      assertHas(await gate.code(id, { ...typed, response }), {
        code: 'wrong',
        status: 'pending',
      });
    }
    return (await gate.code(id, typed)).code;
  }
  assert.equal(
    await afterGuesses(['00000001', '00000002', '00000002']),
    'accepted',
  );
  assert.equal(
    await afterGuesses(['00000001', '00000002', '00000003']),
    'wrong',
  );
});

test('a response does not undo a denial', async () => {
  const { id } = await gate.login();
  await phone.deny(id);
  assertHas(await gate.code(id, typedResponse(phone, gate)), {
    code: 'wrong',
    status: 'denied',
  });
});

test("a gate is given the secret for its own server, never the phone's", async () => {
  const secret = deriveServerSecret(
    hmacHex,
    phone.offlineSecret,
    gate.serverId,
  );
  assert.deepEqual((await gate.sync()).device, [`${phone.deviceId} ${secret}`]);
});
