import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  MAX_APP_BODY_BYTES,
  MAX_GATE_BODY_BYTES,
  REQUEST_RATE,
} from '../../server/limits.js';
import {
  approvedLogin,
  assertHas,
  bodyOf,
  logEntry,
  OTHER_ADDRESS,
  refused,
  serviceForThisFile,
  times,
} from './support/fixture.js';

const service = await serviceForThisFile();

// A slow machine could not fill the real window before it ends.
async function flood(send) {
  Object.assign(REQUEST_RATE, { points: 100, duration: 600 });
  await service.stop();
  await service.start();
  await times(REQUEST_RATE.points, send);
}

test('a body past the limit is refused', async () => {
  const { phone, gate } = await service.enrolled();
  await refused(
    phone.call('POST', '/v1/groups', { name: 'x'.repeat(MAX_APP_BODY_BYTES) }),
    413,
    'tooLarge',
  );
  const { body } = await service.call('POST', '/gate/v1/sync', {
    token: gate.enrollment.secret,
    body: '',
    headers: { 'content-length': MAX_GATE_BODY_BYTES + 1 },
  });
  assert.match(body, /message=The request is too large/);
  assertHas(await gate.sync({ log: await times(101, () => logEntry()) }), {
    result: 'error',
  });
});

test('malformed JSON, a bad path and an unknown route get a clear refusal', async () => {
  const { token } = await service.signUp();
  const headers = { 'content-type': 'application/json' };
  for (const body of ['{', '[]', '{"__proto__":{"name":"x"}}', '{"name":{}}']) {
    await refused(
      service.call('POST', '/v1/groups', { token, body, headers }),
      400,
      'invalid',
    );
  }
  await refused(
    service.call('GET', '/v1/groups/%zz', { token }),
    400,
    'invalid',
  );
  await refused(
    service.call('GET', '/v1/groups/1', { token }),
    404,
    'notFound',
  );
  await refused(service.call('GET', '/v1/nothing', { token }), 404, 'notFound');
});

test('an empty body counts as {}, and no reply may be cached', async () => {
  const { token, groupId } = await service.signUp();
  const reply = await service.call(
    'POST',
    `/v1/groups/${groupId}/enrollment-codes`,
    {
      token,
      headers: { 'content-type': 'application/json' },
    },
  );
  assert.deepEqual(
    [reply.status, reply.headers['cache-control']],
    [200, 'no-store'],
  );
});

test("a phone that floods is refused, and the account's other phone is not", async () => {
  const noisy = await service.signUp();
  const other = await service.signIn(noisy);
  const poll = phone => phone.call('GET', '/v1/account');
  await flood(() => bodyOf(poll(noisy)));
  const { status, headers } = await poll(noisy);
  assert.equal(status, 429);
  assert.ok(Number(headers['retry-after']) <= REQUEST_RATE.duration);
  await bodyOf(poll(other));
});

test('an address that floods a server stops neither another address nor a code', async () => {
  const { phone, gate } = await service.enrolled();
  const { id, revision } = await gate.login();
  await flood(() => gate.login({ id, revision }));
  assert.match((await gate.login()).message, /Too many requests/);
  await approvedLogin({ phone, gate }, { address: OTHER_ADDRESS });
  assertHas(await gate.code(id, service.typedResponse(phone, gate)), {
    code: 'accepted',
  });
  assertHas(await gate.sync(), { result: 'ok' });
});
