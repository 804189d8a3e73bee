import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BUDGETS } from '../../server/limits.js';
import {
  assertHas,
  callAsGate,
  OTHER_ADDRESS,
  serviceForThisFile,
  times,
} from './support/fixture.js';

const service = await serviceForThisFile();
const owner = await service.signUp();

const enroll = (code, from) =>
  callAsGate(service, 'enroll', { code, hostname: 'db-1' }, { from });

async function assertRefused(answer, message) {
  assertHas(await answer, { result: 'error', secret: undefined });
  assert.match((await answer).message, message);
}

test('a code typed in any way enrolls the server, and the phone hears of it', async () => {
  const phone = await service.signUp();
  const socket = await phone.openSocket();
  const code = (await phone.enrollmentCode()).toLowerCase();
  const answer = await enroll(` ${code.slice(0, 4)}-${code.slice(4)} `);
  assertHas(answer, { result: 'ok', name: 'db-1', group: 'My servers' });
  await socket.waitFor(({ subject }) => subject === 'servers');
  const { servers } = await phone.get('/v1/servers');
  assertHas(servers[0], {
    id: answer.server,
    groupId: phone.groupId,
    hostname: 'db-1',
    guard: null,
  });
});

test('a code enrolls one server, however many try it at once', async () => {
  const code = await owner.enrollmentCode();
  const answers = await times(6, () => enroll(code));
  assert.equal(answers.filter(({ result }) => result === 'ok').length, 1);
  await assertRefused(enroll(code), /has already been used/);
});

test('many servers can enroll at once', async () => {
  const phone = await service.signUp();
  const path = `/v1/groups/${phone.groupId}/enrollment-codes`;
  await times(40, async index =>
    enroll((await phone.post(path)).code, `192.0.2.${index}`),
  );
  assert.equal((await phone.get('/v1/servers')).servers.length, 40);
});

test('a malformed, wrong or expired code says which it is', async () => {
  const code = await owner.enrollmentCode();
  await assertRefused(enroll('ABC'), /has 8 characters/);
  await assertRefused(enroll('AAAAAAAA'), /is wrong/);
  service.clock.advance({ minutes: 10 });
  await assertRefused(enroll(code), /has expired/);
});

test('a code dies with the phone that asked for it', async () => {
  const lost = await service.signIn(owner);
  const code = await lost.enrollmentCode();
  await owner.revoke(lost);
  await assertRefused(enroll(code), /is wrong/);
});

test('guessing stops only the network that guesses', async () => {
  const code = await owner.enrollmentCode();
  await times(BUDGETS.enrollments.size, () =>
    enroll('AAAAAAAA', OTHER_ADDRESS),
  );
  await assertRefused(enroll(code, OTHER_ADDRESS), /Too many/);
  assertHas(await enroll(code), { result: 'ok' });
});
