import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startMailOutage } from '../support/service/mailOutage.js';
import {
  assertHas,
  bodyOf,
  DEVICE,
  freshEmail,
  OTHER_ADDRESS,
  PASSWORD,
  refused,
  serviceForThisFile,
  times,
} from './support/fixture.js';

const service = await serviceForThisFile();
const owner = await service.signUp();
const { keys } = await owner.makeKeys();
const UNKNOWN_KEY = 'AAAAA-AAAAA';

const begin = async (step, { email, password }) =>
  (await bodyOf(service.auth(step, { email, password }))).ticket;

const verify = (ticket, proof) =>
  service.auth('verify', { ticket, device: DEVICE, ...proof });

const countPhones = async () => (await owner.get('/v1/devices')).devices.length;

test('a new phone has the servers at once, and its offline codes work', async () => {
  const { phone, gate } = await service.enrolled();
  const second = await service.signIn(phone);
  assert.equal(second.isNew, false);
  assert.notEqual(second.offlineSecret, phone.offlineSecret);
  assert.equal((await second.get('/v1/servers')).servers[0].id, gate.serverId);
  const { id } = await gate.login();
  assertHas(await gate.code(id, service.typedResponse(second, gate)), {
    code: 'accepted',
  });
});

test('the other phones and the mailbox hear of a new phone', async () => {
  const phone = await service.signUp();
  const socket = await phone.openSocket();
  await service.signIn(phone, 'Galaxy S24');
  assert.match((await socket.waitForNotice('newDevice')).body, /Galaxy S24/);
  const [mail] = await service.mailsTo(phone, /new phone/);
  assert.match(mail.text, /Galaxy S24/);
});

test('a password alone adds no phone', async () => {
  const before = await countPhones();
  const ticket = await begin('sign-in', owner);
  await refused(verify(ticket, {}), 400, 'invalid');
  await refused(
    verify(ticket, { code: null, emergencyKey: null }),
    400,
    'invalid',
  );
  await refused(verify(ticket, { emergencyKey: UNKNOWN_KEY }), 400, 'wrongKey');
  await refused(
    service.call('GET', '/v1/account', { token: ticket }),
    401,
    'unauthorized',
  );
  assert.equal(await countPhones(), before);
});

test('a mailbox alone adds no phone', async () => {
  const before = await countPhones();
  const ticket = await begin('forgot', owner);
  const code = service.mailedCode(owner.email);
  await refused(verify(ticket, { code }), 400, 'ticketExpired');
  const body = { ticket, code, newPassword: PASSWORD, device: DEVICE };
  const reset = emergencyKey =>
    service.auth('reset', { ...body, emergencyKey });
  await refused(reset(''), 400, 'invalid');
  await refused(reset(UNKNOWN_KEY), 400, 'wrongKey');
  assert.equal(await countPhones(), before);
});

test('an emergency key alone adds no phone', async () => {
  const [emergencyKey] = keys;
  const stranger = { email: owner.email, password: 'any other password' };
  await refused(
    verify(await begin('sign-up', stranger), { emergencyKey }),
    400,
    'wrongKey',
  );
  await refused(
    verify(await begin('forgot', stranger), { emergencyKey }),
    400,
    'ticketExpired',
  );
});

test('an emergency key stands in for the mailed code, once, and for its own account', async () => {
  const emergencyKey = keys.pop();
  const other = await service.signUp();
  await refused(
    verify(await begin('sign-in', other), { emergencyKey }),
    400,
    'wrongKey',
  );
  await bodyOf(verify(await begin('sign-in', owner), { emergencyKey }));
  const again = verify(await begin('sign-in', owner), { emergencyKey });
  assert.match(
    (await refused(again, 400, 'wrongKey')).message,
    /already been used/,
  );
});

test('a wrong password and an unknown address get the same reply', async () => {
  const guess = email =>
    refused(
      service.auth('sign-in', { email, password: 'a guess' }),
      400,
      'wrongCredentials',
    );
  assert.deepEqual(await guess(owner.email), await guess(freshEmail()));
});

test("guessing stops the guesser's network for a while, and never the owner", async () => {
  const { email, password } = await service.signUp();
  const from = index => `2001:db8::${index + 1}`;
  const replies = await times(15, index =>
    service.auth('sign-in', { email, password: 'a guess' }, from(index)),
  );
  const stopped = replies.filter(({ status }) => status === 429);
  assert.equal(stopped.length, 5);
  assert.ok(Number(stopped[0].headers['retry-after']) > 0);
  await bodyOf(service.auth('sign-in', { email, password }, OTHER_ADDRESS));
  service.clock.advance({ minutes: 15 });
  await bodyOf(service.auth('sign-in', { email, password }, from(0)));
});

test('with mail down, a key still signs in, no address is revealed, and notices follow later', async t => {
  const outage = await startMailOutage();
  t.after(outage.close);
  const mailsBefore = (await service.mailsTo(owner, /new phone/)).length;
  await service.stop();
  await service.start({ smtpUrl: outage.smtpUrl });

  for (const step of ['sign-up', 'forgot']) {
    const reply = email =>
      refused(
        service.auth(step, { email, password: PASSWORD }),
        503,
        'mailDown',
      );
    assert.deepEqual(await reply(owner.email), await reply(freshEmail()));
  }
  const credentials = { email: owner.email, password: PASSWORD };
  const { ticket, mailed } = await bodyOf(service.auth('sign-in', credentials));
  assert.equal(mailed, false);
  await bodyOf(verify(ticket, { emergencyKey: keys.pop() }));

  await service.stop();
  service.clock.advance({ minutes: 3 });
  await service.start();
  assert.equal(
    (await service.mailsTo(owner, /new phone/)).length,
    mailsBefore + 1,
  );
});
