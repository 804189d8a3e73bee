import assert from 'node:assert/strict';
import { hash, randomUUID, scryptSync } from 'node:crypto';
import { test } from 'node:test';
import {
  assertHas,
  OTHER_ADDRESS,
  refused,
  serviceForThisFile,
  statusOfLogin,
} from './support/fixture.js';

const service = await serviceForThisFile();
const { phone, gate } = await service.enrolled();
const sibling = await phone.enrollGate({ hostname: 'web-2' });
let set = await phone.makeKeys();

const unused = async () => (await phone.get('/v1/emergency-keys')).unused;
const stateOf = async key =>
  (await phone.post('/v1/emergency-keys/test', { key })).state;

async function takeKey() {
  const key = set.keys.pop();
  return { key, proof: await gate.prove(key, set.setId) };
}

const typeAt = async (where, proof, fields) =>
  where.code((await where.login(fields)).id, { proof });

test('a set is ten keys, of which a gate gets only the hashes of their scrypt', async () => {
  assert.equal(new Set(set.keys).size, 10);
  set.keys.forEach(key =>
    assert.match(key, /^[0-9A-HJKMNP-TV-Z]{5}-[0-9A-HJKMNP-TV-Z]{5}$/),
  );
  const [setId, salt, ...hashes] = (await gate.sync()).keys[0].split(' ');
  const cost = { N: 2 ** 15, r: 8, p: 3, maxmem: 2 ** 26 };
  const proof = scryptSync(
    set.keys[0].replace('-', ''),
    Buffer.from(salt, 'hex'),
    32,
    cost,
  );
  assert.deepEqual(
    [setId, hashes.length, hashes[0]],
    [set.setId, 10, hash('sha256', proof)],
  );
});

test('testing a key takes any spelling and spends nothing', async () => {
  const before = await unused();
  const typed = ` ${set.keys[0]
    .toLowerCase()
    .replace('-', ' ')
    .replaceAll('1', 'l')}`;
  assert.deepEqual(
    await phone.post('/v1/emergency-keys/test', { key: typed }),
    { valid: true, state: 'valid' },
  );
  await refused(
    phone.call('POST', '/v1/emergency-keys/test', { key: 'ABC' }),
    400,
    'invalid',
  );
  assert.equal(await unused(), before);
});

test('a key admits one login, leaves every gate, and its owner is told', async () => {
  const socket = await phone.openSocket();
  const before = await unused();
  const { key, proof } = await takeKey();
  const { id, revision } = await gate.login();
  const accepted = {
    code: 'accepted',
    status: 'approved',
    approver: set.setId,
  };
  assertHas(await gate.code(id, { proof }), accepted);
  assertHas(await gate.code(id, { proof }), accepted);
  assertHas(await typeAt(sibling, proof), { code: 'used', status: 'pending' });

  assertHas(await phone.request(id), {
    method: 'emergency',
    decidedDeviceId: null,
  });
  assert.deepEqual([await unused(), await stateOf(key)], [before - 1, 'used']);
  const { keys } = await sibling.sync({ revision });
  assert.equal(keys[0].split(' ').slice(2).length, before - 1);
  assert.match((await socket.waitForNotice('keyUsed')).body, /web-1/);
  assert.equal((await service.mailsTo(phone, /key was used$/)).length, 1);
});

test('one key typed in two terminals at once admits one', async () => {
  const { proof } = await takeKey();
  const answers = await Promise.all([
    typeAt(gate, proof),
    typeAt(sibling, proof),
  ]);
  assert.deepEqual(answers.map(({ status }) => status).sort(), [
    'approved',
    'pending',
  ]);
});

test('the synced hash can neither open a login nor burn a key', async () => {
  const before = await unused();
  const synced = (await gate.sync()).keys[0].split(' ')[2];
  assertHas(await typeAt(gate, synced), { code: 'wrong' });
  await gate.sync({ spent: `${randomUUID()} ${synced}` });
  assert.equal(await unused(), before);
});

test('a key is not spent on a login that was denied, nor outside its groups', async () => {
  const { key, proof } = await takeKey();
  const { id } = await gate.login();
  await phone.deny(id);
  assertHas(await gate.code(id, { proof }), {
    code: 'wrong',
    status: 'denied',
  });
  const other = await service.enrolled();
  assertHas(await typeAt(other.gate, proof), { code: 'wrong' });
  assert.equal(await stateOf(key), 'valid');

  await other.phone.invite(phone);
  assertHas(await typeAt(other.gate, proof), { code: 'accepted' });
});

test('a key that a sync has spent for a login still admits that login', async () => {
  const { proof } = await takeKey();
  const { id, revision } = await gate.login();
  const state = await gate.sync({ revision, spent: `${id} ${proof}` });
  assert.notEqual(state.revision, revision);
  assertHas(await gate.code(id, { proof }), {
    code: 'accepted',
    status: 'approved',
  });
});

test('a key that two cut-off servers took tells its owner, once', async () => {
  const { proof } = await takeKey();
  const spent = `${randomUUID()} ${proof}`;
  for (const each of [gate, gate, sibling, sibling]) {
    assertHas(await each.sync({ spent }), { result: 'ok' });
  }
  const mails = await service.mailsTo(phone, /used again/);
  assert.equal(mails.length, 1);
  assert.match(mails[0].text, /web-2/);
});

test('a new set replaces the old one, and its trust, only when it is confirmed', async () => {
  const [first, second] = [await takeKey(), await takeKey()];
  const from = { address: OTHER_ADDRESS };
  await phone.setMode('permissive');
  const draft = await phone.post('/v1/emergency-keys');
  assert.equal(await stateOf(draft.keys[0]), 'unknown');
  assertHas(await typeAt(gate, first.proof, from), { code: 'accepted' });
  assert.equal(await statusOfLogin(sibling, from), 'autoApproved');

  const confirm = ({ setId }) =>
    phone.call('POST', '/v1/emergency-keys/confirm', { setId });
  assertHas((await confirm(draft)).body, { unused: 10 });
  assertHas((await confirm(draft)).body, { unused: 10 });
  await refused(confirm(set), 404, 'notFound');
  set = draft;
  assert.equal(await stateOf(second.key), 'unknown');
  assertHas(await typeAt(gate, second.proof, from), {
    code: 'wrong',
    status: 'pending',
  });
  assertHas(await typeAt(gate, (await takeKey()).proof, from), {
    code: 'accepted',
  });
});
