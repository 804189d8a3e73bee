import assert from 'node:assert/strict';
import { test } from 'node:test';
import { freshEmail, PASSWORD } from '../support/service/client.js';
import { describeWithStack } from './support/describeWithStack.js';
import { waitForLogRow } from './support/logsTab.js';
import {
  assertAdmitted,
  assertRefuses,
  assertTakes,
  loginAtPrompt,
  openSetting,
  responseTo,
} from './support/recovery.js';

describeWithStack('a new phone', stack => {
  async function enter(phone, { email, password }, button) {
    await phone.type('E-mail', email);
    await phone.type('Password', password);
    await phone.tap(button);
    await phone.sees('Mailed code');
    await phone.type('Mailed code', stack.service.mailedCode(email));
    await phone.tap('Verify');
  }

  async function replacePhone(owner) {
    const phone = await stack.openPhone({ model: 'Phone B' });
    await enter(phone, owner, 'Sign in');
    await phone.sees('Phone A can also approve logins');
    await phone.tap('Review devices');
    await phone.tap('Revoke Phone A');
    await phone.tap('Revoke');
    await phone.stopsSeeing('Phone A');
    return phone;
  }

  test('acceptance check 1: signing up registers the phone and shows ten emergency keys', async () => {
    const phone = await stack.openPhone({ model: 'Fairphone 5' });
    await phone.tap('Create account');
    await phone.sees('Continue');
    await enter(phone, { email: freshEmail(), password: PASSWORD }, 'Continue');

    await phone.sees('Write down your emergency keys');
    await phone.tap('Show my keys');
    await phone.sees('Copy all');
    const keys = await phone.page.getByText(/^\w{5}-\w{5}$/).allInnerTexts();
    assert.equal(new Set(keys).size, 10);

    await phone.tap('I have written them down');
    await phone.type('A key from your paper', keys[6].toLowerCase());
    await phone.tap('Test key');
    await phone.sees('This key works');
    await phone.tap('Done');
    await phone.sees('10 of 10 unused');

    await phone.tap('Continue');
    await phone.openTab('Logs');
    await phone.sees('No login attempts recorded yet.');
    await openSetting(phone, 'Devices');
    await phone.sees('Fairphone 5');
    await phone.sees('This phone');
  });

  test('acceptance check 12: after phone A is revoked, a login prompts only phone B', async () => {
    const owner = await stack.service.signUp({ model: 'Phone A' });
    const host = await stack.startHost(owner);
    const phoneA = await stack.openPhone({ session: owner });
    await phoneA.sees('No logins waiting.');

    const phoneB = await replacePhone(owner);
    await phoneA.sees('This phone was revoked');

    const ssh = await loginAtPrompt(host);
    const prompt = { hasText: await ssh.reference() };
    await phoneB.notifications.filter(prompt).click();
    assert.equal(await phoneA.notifications.filter(prompt).count(), 0);
    await phoneB.tap('Approve');
    await assertAdmitted(ssh);
    await phoneB.tap('Done');
    await phoneB.tap('Back');
    await waitForLogRow(phoneB.page, {
      outcome: 'Approved',
      device: 'Phone B',
    });
  });

  test('a server that has learnt of a revocation takes only the new phone’s codes', async t => {
    const owner = await stack.service.signUp({ model: 'Phone A' });
    const host = await stack.startHost(owner);
    const [server] = (await owner.get('/v1/servers')).servers;

    const phoneB = await replacePhone(owner);
    await phoneB.sees('0 of 1 server up to date');
    await phoneB.sees(server.name);
    await host.sync();
    await phoneB.sees('1 of 1 server up to date');
    await phoneB.tap('Back');

    await stack.service.stop();
    t.after(() => stack.service.start());
    const thief = await loginAtPrompt(host);
    const challenge = await thief.challenge();
    await assertRefuses(
      thief,
      owner.offlineResponse({ serverId: server.id, challenge }),
    );
    const ssh = await loginAtPrompt(host);
    await assertTakes(ssh, await responseTo(phoneB, await ssh.challenge()));
  });
});
