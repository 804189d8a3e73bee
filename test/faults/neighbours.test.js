import assert from 'node:assert/strict';
import { test } from 'node:test';
import { refused } from '../support/service/http.js';
import { startMailOutage } from '../support/service/mailOutage.js';
import { actAsPhone } from '../support/service/phone.js';
import {
  assertAdmitted,
  assertLog,
  assertRefused,
  startSite,
  WITH_GATE,
} from './support/site.js';

test(
  'with SMTP down, logins are approved and an emergency key admits',
  WITH_GATE,
  async t => {
    const site = await startSite(t);
    const outage = await startMailOutage();
    t.after(outage.close);
    await site.first.program.kill();
    const service = await site.addProcess({ SMTP_URL: outage.smtpUrl });
    site.proxy.forwardTo(service);
    const phone = await actAsPhone(service, site.phone);
    await refused(
      service.auth('forgot', { email: phone.email }),
      503,
      'mailDown',
    );

    const tapped = site.login();
    await phone.approve((await phone.nextRequest()).id);
    await assertAdmitted(tapped);

    const { keys } = await phone.makeKeys();
    const typed = site.login({ terminal: true });
    await typed.challenge();
    typed.type(`${keys[0]}\r`);
    await assertAdmitted(typed);
    await assertLog(phone, ['approved', 'approved']);
    assert.equal((await phone.get('/v1/emergency-keys')).unused, 9);
  },
);

for (const status of [502, 200]) {
  test(
    `a proxy that answers ${status} with a web page admits nobody, and loses no login`,
    WITH_GATE,
    async t => {
      const { first, proxy, phone, sshd, login } = await startSite(t);
      const waiting = login();
      await waiting.reference();

      proxy.answerWithPage(status);
      await assertRefused(login(), /unreachable/);
      assert.ok(waiting.isRunning());

      proxy.forwardTo(first);
      await phone.approve((await phone.nextRequest()).id);
      await assertAdmitted(waiting);
      await sshd.gate(['sync']).exit;
      await assertLog(phone, ['approved', 'expired']);
    },
  );
}
