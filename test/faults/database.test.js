import assert from 'node:assert/strict';
import { test } from 'node:test';
import { queryOnce, siblingUrl } from '../../dev/database.js';
import { bodyOf, refused } from '../support/service/http.js';
import { actAsPhone } from '../support/service/phone.js';
import {
  assertAdmitted,
  assertLog,
  assertRefused,
  startSite,
  WITH_GATE,
} from './support/site.js';

/** Ends the service's connections and takes no new ones. Returns how to undo it. */
async function cutOff(url) {
  const [{ name }] = await queryOnce(url, 'SELECT current_database() AS name');
  const administer = text => queryOnce(siblingUrl(url, 'postgres'), text);
  await administer(`ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
  await administer(`
    SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity
    WHERE datname = '${name}' AND application_name = 'shellnod'`);
  return () => administer(`ALTER DATABASE ${name} ALLOW_CONNECTIONS true`);
}

// With this schema first on its search path, a process's wake-ups go nowhere.
const MUTE = `
  CREATE SCHEMA mute CREATE TABLE lost (payload text);
  CREATE FUNCTION mute.pg_notify(text, text) RETURNS void
    LANGUAGE sql AS 'INSERT INTO mute.lost VALUES ($2)'`;

test(
  'with the database cut nobody is admitted, and a waiting login is approved afterwards',
  WITH_GATE,
  async t => {
    const { databaseUrl, first, phone, sshd, login } = await startSite(t);
    const socket = await phone.openSocket();
    const waiting = login();
    await waiting.reference();
    const { id } = await phone.nextRequest();

    const reconnect = await cutOff(databaseUrl);
    await refused(first.call('GET', '/health'), 503, 'unavailable');
    await refused(
      phone.call('POST', `/v1/requests/${id}/decision`, {
        decision: 'approve',
      }),
      503,
      'unavailable',
    );
    await assertRefused(login(), /unreachable/);
    assert.ok(waiting.isRunning());

    await reconnect();
    await bodyOf(first.call('GET', '/health'));
    await phone.approve(id);
    await assertAdmitted(waiting);
    await socket.waitForRequest(id, 'approved');
    await sshd.gate(['sync']).exit;
    await assertLog(phone, ['approved', 'expired']);
  },
);

test(
  'with every wake-up lost, the phone is still prompted and the gate still hears',
  WITH_GATE,
  async t => {
    const site = await startSite(t);
    await queryOnce(site.databaseUrl, MUTE);
    const muted = { PGOPTIONS: '-c search_path=mute,pg_catalog,public' };
    site.proxy.forwardTo(await site.addProcess(muted));
    const phone = await actAsPhone(await site.addProcess(muted), site.phone);
    const socket = await phone.openSocket();

    const ssh = site.login();
    const { request } = await socket.waitFor(({ type }) => type === 'request');
    await ssh.reference();
    await phone.approve(request.id);
    await assertAdmitted(ssh);
    await assertLog(phone, ['approved']);
    const lost = await queryOnce(
      site.databaseUrl,
      'SELECT payload FROM mute.lost',
    );
    assert.ok(lost.some(({ payload }) => payload.includes(request.id)));
  },
);
