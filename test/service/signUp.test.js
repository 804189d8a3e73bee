import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  assertHas,
  bodyOf,
  DEVICE,
  freshEmail,
  PASSWORD,
  refused,
  serviceForThisFile,
  times,
} from './support/fixture.js';

const service = await serviceForThisFile({
  env: { SIGN_UP_DOMAINS: 'Example.com, @example.org' },
});

async function begin(email = freshEmail(), from) {
  const body = { email, password: PASSWORD };
  const { ticket } = await bodyOf(service.auth('sign-up', body, from));
  const code = service.mailedCode(email.trim().toLowerCase());
  return {
    email,
    ticket,
    code,
    wrongCode: code === '000 000' ? '111111' : '000000',
    verify: typed =>
      service.auth('verify', { ticket, code: typed, device: DEVICE }),
  };
}

test('a new account has its phone, one Strict group and no keys yet', async () => {
  const phone = await service.signUp();
  assert.equal(phone.isNew, true);
  assert.match(phone.offlineSecret, /^[0-9a-f]{64}$/);
  assert.deepEqual(Object.keys(phone.account), ['id', 'email', 'createdAt']);
  assert.deepEqual(await phone.get('/v1/account'), phone.account);
  const { devices } = await phone.get('/v1/devices');
  assertHas(devices[0], { ...DEVICE, id: phone.deviceId, current: true });
  const { groups } = await phone.get('/v1/groups');
  assert.equal(groups.length, 1);
  assertHas(groups[0], { mode: 'strict', offlineWindowSec: 60, role: 'owner' });
  assert.deepEqual(await phone.get('/v1/emergency-keys'), {
    unused: 0,
    setCreatedAt: null,
  });
});

test('an address and a code count however they are typed', async () => {
  const { code, verify } = await begin('  Typed.Case@Example.COM ');
  const typed = ` ${code.replace(' ', '-').replaceAll('0', 'o')}\n`;
  const { account } = await bodyOf(verify(typed));
  assert.equal(account.email, 'typed.case@example.com');
});

test('bad input names its field', async () => {
  const cases = [
    [
      'email',
      { email: 'a@example.com\r\nBcc: b@example.com', password: PASSWORD },
    ],
    ['password', { email: freshEmail(), password: 'short' }],
    ['password', { email: freshEmail() }],
  ];
  for (const [field, body] of cases) {
    assertHas(await refused(service.auth('sign-up', body), 400, 'invalid'), {
      field,
    });
  }
});

test('only the chosen domains can sign up', async () => {
  await service.signUp({ email: 'admin@example.org' });
  for (const email of [
    'a@example.net',
    'a@sub.example.com',
    'a@notexample.com',
  ]) {
    const reply = service.auth('sign-up', { email, password: PASSWORD });
    const { message } = await refused(reply, 400, 'invalid');
    assert.match(message, /only addresses at example\.com, example\.org/);
  }
});

test('a code works once, also when it is sent twice at the same time', async () => {
  const { code, verify } = await begin();
  const replies = await times(2, () => verify(code));
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 400]);
});

test('a code has five tries, and a malformed one costs none', async () => {
  const { code, wrongCode, verify } = await begin();
  await refused(verify('12345'), 400, 'invalid');
  await times(5, () => refused(verify(wrongCode), 400, 'wrongCode'));
  await refused(verify(code), 400, 'ticketExpired');
});

test('a code lasts ten minutes', async () => {
  const [early, late] = [await begin(), await begin()];
  service.clock.advance({ minutes: 9 });
  await bodyOf(early.verify(early.code));
  service.clock.advance({ minutes: 1 });
  await refused(late.verify(late.code), 400, 'ticketExpired');
});

test('a code that is sent again lasts ten minutes from then', async () => {
  const { email, ticket, verify } = await begin();
  service.clock.advance({ minutes: 9 });
  assertHas(await bodyOf(service.auth('resend', { ticket })), {
    ticket,
    mailed: true,
  });
  service.clock.advance({ minutes: 9 });
  await bodyOf(verify(service.mailedCode(email)));
});

test('more tickets and networks give no more guesses at one address', async () => {
  const email = freshEmail();
  for (const network of [1, 2, 3, 4]) {
    const { wrongCode, verify } = await begin(email, `192.0.2.${network}`);
    await times(5, () => refused(verify(wrongCode), 400, 'wrongCode'));
  }
  const { wrongCode, verify } = await begin(email, '192.0.2.5');
  await refused(verify(wrongCode), 429, 'tooMany');
});

test('signing up with a known address looks the same, and tells only the mailbox', async () => {
  const owner = await service.signUp();
  const { code, verify } = await begin(owner.email);
  await refused(verify(code), 400, 'wrongCode');
  assert.equal((await service.mailsTo(owner, /already have/)).length, 1);
});

test('of two sign-ups for one address, the later cannot take the account', async () => {
  const first = await begin();
  const second = await begin(first.email);
  await bodyOf(first.verify(first.code));
  await refused(second.verify(second.code), 400, 'ticketExpired');
});
