import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { after, afterEach, before, describe, test } from 'node:test';
import { dropDatabase } from '../../dev/database.js';
import { buildGate } from '../../dev/gateBuild.js';
import { outputOf } from '../../dev/program.js';
import { waitUntil } from '../support/waitUntil.js';
import { startSsh } from '../support/ssh.js';
import { makeCheckout } from './support/devCommand.js';
import { needsHost } from './support/stack.js';

const DEV = ['npm', 'run', '--silent', 'dev'];
const AS_MACOS =
  "data:text/javascript,import os from 'node:os'; os.type = () => 'Darwin'";

async function approveNext(client) {
  const id = await waitUntil(
    async () => (await client.get('/v1/requests')).requests[0].id,
  );
  await client.post(`/v1/requests/${id}/decision`, { decision: 'approve' });
}

async function assertFreshDemo({ demo, client }) {
  const { group } = await client.get(`/v1/groups/${demo.groupId}`);
  assert.deepEqual([group.mode, group.serverCount], ['strict', 1]);
  assert.equal((await client.get('/v1/account')).email, demo.email);
  assert.match(demo.offlineSecret, /^[0-9a-f]{64}$/);
  assert.equal(new Set(demo.emergencyKeys).size, 10);
  assert.equal((await client.get('/v1/emergency-keys')).unused, 10);
  const key = demo.emergencyKeys[0];
  assert.ok((await client.post('/v1/emergency-keys/test', { key })).valid);
}

describe('npm run dev', { skip: needsHost }, () => {
  let checkout;
  const runDev = () => checkout.untilReady(checkout.start(DEV));
  const logIn = () =>
    startSsh({ sshConfig: checkout.inDev('ssh_config'), command: 'echo in' });

  before(async () => {
    await buildGate();
    checkout = await makeCheckout();
  });
  afterEach(() => checkout.stopAll());
  after(() => checkout.close());

  test('serves the app and a guarded sshd until Ctrl-C', async () => {
    const run = await runDev();
    const { appUrl, apiUrl, email, password } = run.demo;
    await assertFreshDemo(run);
    assert.match(`${appUrl} ${apiUrl}`, /^http:\/\/127\S+ https:\/\/127/);
    for (const fact of [appUrl, email, password, '-F .dev/ssh_config demo']) {
      await run.waitFor(fact);
    }
    assert.match(await (await fetch(appUrl)).text(), /Shellnod/);
    const [, mailUrl] = await run.waitFor(/Mail inbox +(\S+)/);
    assert.match(await (await fetch(mailUrl)).text(), /\d{3} \d{3}/);

    const second = await checkout.start(DEV).exit;
    assert.match(second.stderr, /already runs in this folder/);
    const ssh = logIn();
    await approveNext(run.client);
    assert.equal((await ssh.exit).stdout, 'in\n');

    assert.equal((await run.pressCtrlC()).stderr, '');
    await assert.rejects(fetch(appUrl));
    assert.ok(existsSync(checkout.inDev()));
  });

  test('enrollDemoHost.js moves the demo host to the group of the given code', async () => {
    const { demo, client } = await runDev();
    const { group } = await client.post('/v1/groups', { name: 'Other' });
    const { code } = await client.post(
      `/v1/groups/${group.id}/enrollment-codes`,
      { password: demo.password },
    );
    await outputOf(checkout.start(['node', 'dev/enrollDemoHost.js', code]));

    const { servers } = await client.get('/v1/servers');
    const server = servers.find(({ groupId }) => groupId === group.id);
    assert.equal(server.guard, 'ok');
  });

  test('stops on SIGTERM, and mends what was changed when it runs again', async () => {
    const { demo, client, kill } = await runDev();
    const { groupId, password } = demo;
    await client.patch(`/v1/groups/${groupId}`, { mode: 'disabled', password });
    await client.post('/v1/auth/sign-out', {});
    assert.equal((await kill('SIGTERM')).stderr, '');
    await assertFreshDemo(await runDev());
  });

  test('runs again without .dev/, the old password, or the database', async () => {
    const { demo, client } = await runDev();
    const passwords = {
      password: demo.password,
      newPassword: 'another password',
    };
    await client.post('/v1/account/password', passwords);
    await checkout.stopAll();
    await rm(checkout.inDev(), { recursive: true });
    await assertFreshDemo(await runDev());

    await checkout.stopAll();
    await dropDatabase(checkout.databaseUrl);
    await assertFreshDemo(await runDev());
  });

  test('offers a simulated login where the gate cannot run', async () => {
    const run = checkout.start(['node', '--import', AS_MACOS, 'dev/start.js']);
    const { client } = await checkout.untilReady(run);
    const [, offer] = await run.waitFor(/only on Linux[^]*(node \S+)\n/);
    const login = checkout.start(offer.split(' '));
    await approveNext(client);
    assert.match((await login.exit).stdout, /Outcome: approved/);
  });

  test('with no database, says what to set and leaves no stale demo.json', async () => {
    await mkdir(checkout.inDev(), { recursive: true });
    await writeFile(checkout.inDev('demo.json'), '{}');
    const DATABASE_URL = `postgresql:///shellnod?host=${checkout.inDev()}`;
    const { code, output } = await checkout.start(DEV, { DATABASE_URL }).exit;
    assert.equal(code, 1);
    assert.match(output, /^.*set DATABASE_URL.*\n$/);
    assert.equal(existsSync(checkout.inDev('demo.json')), false);
  });
});
