import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_PENDING_PER_ADDRESS } from '../../server/limits.js';
import {
  approvedLogin,
  assertHas,
  OTHER_ADDRESS,
  serviceForThisFile,
  statusOfLogin,
  times,
} from './support/fixture.js';

const service = await serviceForThisFile();

test('after three denials or expiries an address is quiet for ten minutes, but listed', async () => {
  const { phone, gate } = await service.enrolled();
  const next = async fields => phone.request((await gate.login(fields)).id);
  for (const end of [phone.deny, gate.withdraw, phone.deny]) {
    const { id, quiet } = await next();
    assert.equal(quiet, false);
    await end(id);
  }
  assertHas(await next(), { quiet: true, status: 'pending' });
  assert.equal((await phone.requests()).length, 1);
  assertHas(await next({ address: OTHER_ADDRESS }), { quiet: false });
  service.clock.advance({ minutes: 10 });
  assertHas(await next(), { quiet: false });
});

test('after 15 abandoned logins the 16th works', async () => {
  const { phone, gate } = await service.enrolled();
  await times(15, () => gate.login());
  assertHas(await gate.wait(await approvedLogin({ phone, gate })), {
    status: 'approved',
  });
});

test('the cap on waiting logins stops neither another address, another server nor a code', async () => {
  const { phone, gate } = await service.enrolled();
  await times(MAX_PENDING_PER_ADDRESS, () => gate.login());
  const capped = await gate.login();
  assertHas(capped, { result: 'ok', status: 'expired', reason: 'tooMany' });

  assert.equal(
    await statusOfLogin(gate, { address: OTHER_ADDRESS }),
    'pending',
  );
  assert.equal(await statusOfLogin(await phone.enrollGate()), 'pending');
  assertHas(await gate.code(capped.id, service.typedResponse(phone, gate)), {
    code: 'accepted',
    status: 'approved',
    reason: undefined,
  });
});

test('a capped login takes no code after its 120 s, and the address is free again', async () => {
  const { phone, gate } = await service.enrolled();
  await times(MAX_PENDING_PER_ADDRESS, () => gate.login());
  const { id } = await gate.login();
  service.clock.advance({ seconds: 120 });
  assertHas(await gate.code(id, service.typedResponse(phone, gate)), {
    code: 'wrong',
    status: 'expired',
  });
  assert.equal(await statusOfLogin(gate), 'pending');
});
