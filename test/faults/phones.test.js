import assert from 'node:assert/strict';
import { test } from 'node:test';
import { waitUntil } from '../support/waitUntil.js';
import { actAsPhone } from '../support/service/phone.js';
import { connectAll, insertPhones } from './support/crowd.js';
import {
  assertAdmitted,
  assertLog,
  startSite,
  WITH_GATE,
} from './support/site.js';

test(
  'a phone that stops reading delays no other, and is dropped',
  WITH_GATE,
  async t => {
    const { first, phone, login } = await startSite(t);
    const { ws: stalled } = await (await first.signIn(phone)).openSocket();
    stalled.pause();
    const live = await phone.openSocket();

    const noisy = await phone.enrollGate({ hostname: '🔊'.repeat(64) });
    const { revision } = await noisy.sync();
    async function pushTwoLargeMessages() {
      const { id } = await noisy.login({ revision, user: '🔊'.repeat(256) });
      await noisy.withdraw(id);
    }
    await waitUntil(
      async () => {
        await Promise.all(Array.from({ length: 40 }, pushTwoLargeMessages));
        // Only a write shows a paused socket that its peer has gone.
        stalled.ping();
        assert.notEqual(stalled.readyState, stalled.OPEN);
      },
      { timeoutMs: 180_000 },
    );

    const ssh = login();
    const { request } = await live.waitFor(
      message => message.request?.sourceIp === '127.0.0.1',
    );
    await phone.approve(request.id);
    await assertAdmitted(ssh);
    assert.equal((await phone.logs({ serverId: request.serverId })).length, 1);
  },
);

test(
  '10,000 phones reconnect at once, and a login that waits meanwhile is approved',
  WITH_GATE,
  async t => {
    const site = await startSite(t);
    const { account } = await site.first.signUp();
    const tokens = await insertPhones(site.env, account.id, 10_000);
    const second = await site.addProcess();
    const phone = await actAsPhone(second, site.phone);
    await connectAll(site.first, tokens);
    const ssh = site.login();
    await ssh.reference();

    site.proxy.forwardTo(second);
    await site.first.program.kill('SIGKILL');
    const [greetings] = await Promise.all([
      connectAll(second, tokens),
      phone.nextRequest().then(({ id }) => phone.approve(id)),
    ]);
    assert.equal(greetings.filter(type => type === 'ready').length, 10_000);
    await assertAdmitted(ssh);
    await assertLog(phone, ['approved']);
    assert.doesNotMatch(second.program.output(), /failed/);
  },
);
