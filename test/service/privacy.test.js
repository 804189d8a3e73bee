import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startMailOutage } from '../support/service/mailOutage.js';
import { needs } from '../support/tools.js';
import {
  approvedLogin,
  assertHas,
  bodyOf,
  CLIENT_ADDRESS,
  waitUntil,
  logEntry,
  refused,
  serviceForThisFile,
} from './support/fixture.js';

const service = await serviceForThisFile();
const skip = needs('pg_dump');

function assertAbsent(text, values) {
  for (const value of values) {
    assert.ok(value.length > 5, `${value} is too short to search for.`);
    for (const form of [value, Buffer.from(value).toString('hex')]) {
      assert.ok(!text.includes(form), `${value} is in the clear.`);
    }
  }
}

test(
  "neither a dump nor the service's log holds anything personal or secret",
  { skip },
  async t => {
    const phone = await service.signUp({ model: 'Telltale Phone' });
    const gate = await phone.enrollGate({ hostname: 'telltale-host' });
    await phone.patch(`/v1/groups/${phone.groupId}`, {
      name: 'Telltale group',
    });
    const { keys, setId } = await phone.makeKeys();
    const proof = await gate.prove(keys[0], setId);
    const user = 'telltale-user';
    const login = await phone.request(
      await approvedLogin({ phone, gate }, { user }),
    );
    await gate.code((await gate.login({ user })).id, { proof });
    const state = await gate.sync({
      log: logEntry({ user }),
      guard: 'gaps',
      finding: user,
    });
    const { email, password } = phone;
    const { ticket } = await bodyOf(
      service.auth('sign-in', { email, password }, CLIENT_ADDRESS),
    );
    const enrollmentCode = await phone.enrollmentCode();

    const outage = await startMailOutage();
    t.after(outage.close);
    await service.stop();
    await service.start({ smtpUrl: outage.smtpUrl });
    await phone.invite({ email: 'telltale@example.com' });
    await refused(service.auth('forgot', { email }), 503, 'mailDown');
    await service.stop();
    const stored = (await service.dump()) + service.logLines.join();
    await service.start();

    assert.ok(stored.includes(login.id) && stored.includes('"task":"mail"'));
    assertAbsent(stored, [
      ...['elltale', 'example.com', CLIENT_ADDRESS, 'argon2', password, ticket],
      ...[
        phone.token,
        phone.offlineSecret,
        gate.enrollment.secret,
        enrollmentCode,
      ],
      ...[service.mailedCode(email), proof, keys[1], keys[1].replace('-', '')],
      ...state.keys[0].split(' ').slice(1),
      ...[login.createdAt, login.decidedAt].map(time => time.slice(11, -1)),
    ]);
  },
);

test('deletion takes the e-mail of the account, however it is typed', async () => {
  const phone = await service.signUp();
  const ask = email => phone.call('POST', '/v1/account/deletion', { email });
  assertHas(await refused(ask('other@example.com'), 400, 'invalid'), {
    field: 'email',
  });
  await bodyOf(ask(` ${phone.email.toUpperCase()} `));
  assert.notEqual(
    (await service.signUp({ email: phone.email })).account.id,
    phone.account.id,
  );
});

test(
  "erasure leaves nothing of the account, and its decisions in others' logs",
  { skip },
  async () => {
    const { phone, gate } = await service.enrolled();
    const second = await service.signIn(phone);
    const host = await service.enrolled('permissive');
    const member = await host.phone.invite(phone);
    await phone.invite(host.phone);
    const own = await approvedLogin({ phone, gate });
    const decided = await approvedLogin({ phone, gate: host.gate });
    await host.gate.login();
    const { rows } = await service.pool.query(
      "SELECT encode(email_lookup, 'hex') AS lookup FROM accounts WHERE id = $1",
      [phone.account.id],
    );
    const socket = await second.openSocket();
    await phone.post('/v1/account/deletion', { email: phone.email });

    const traces = [
      phone.account.id,
      rows[0].lookup,
      phone.deviceId,
      second.deviceId,
    ];
    await waitUntil(async () =>
      assertAbsent(await service.dump(), [
        ...traces,
        phone.groupId,
        gate.serverId,
        member.id,
        own,
      ]),
    );
    assertHas(await socket.closed, { reason: 'deviceRevoked' });
    await refused(second.call('GET', '/v1/account'), 401, 'deviceRevoked');
    assertHas(await gate.sync(), { result: 'released' });
    assertHas(await host.phone.request(decided), {
      status: 'approved',
      method: 'push',
      decidedDeviceModel: null,
    });
    assertHas(await host.gate.login(), { status: 'pending' });
    assert.equal((await host.phone.get('/v1/groups')).groups.length, 1);
  },
);
