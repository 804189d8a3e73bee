import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeWithStack } from './support/describeWithStack.js';
import { waitForLogRow } from './support/logsTab.js';
import { assertAdmitted, loginAtPrompt } from './support/recovery.js';

describeWithStack('sharing a group', stack => {
  test('acceptance check 11: a second account gets a shared group’s prompts, but cannot delete it', async () => {
    const { service } = stack;
    const email = 'member@example.com';
    const owner = await service.signUp();
    const host = await stack.startHost(owner);
    const ownerPhone = await stack.openPhone({ session: owner });
    await ownerPhone.openTab('Servers');
    await ownerPhone.tap(/^My servers/);
    await ownerPhone.tap('Invite');
    await ownerPhone.type('E-mail', email);
    await ownerPhone.tap('Send invitation');
    await ownerPhone.sees(/has not signed up yet/);
    await service.inbox.waitFor(
      ({ to, text }) => to === email && text.includes(owner.email),
    );

    const member = await service.signUp({ email, model: 'iPhone 16' });
    await ownerPhone.stopsSeeing(/has not signed up yet/);
    const phone = await stack.openPhone({ session: member });
    await phone.sees('No logins waiting.');
    const ssh = await loginAtPrompt(host);
    await phone.notifications.click();
    await phone.tap('Approve');
    await assertAdmitted(ssh);
    await phone.tap('Done');
    await waitForLogRow(phone.page, {
      outcome: 'Approved',
      device: 'iPhone 16',
    });

    await phone.openTab('Servers');
    await phone.tap(/shared by/);
    await phone.sees('Leave group');
    assert.equal(await phone.text('Delete group').count(), 0);
    const deletion = await member.call('DELETE', `/v1/groups/${owner.groupId}`);
    assert.equal(deletion.body.code, 'forbidden');

    await ownerPhone.tap(`Revoke ${email}`);
    await ownerPhone.tap('Revoke access');
    await phone.sees('No servers yet.');
    await phone.openTab('Logs');
    await phone.sees('No login attempts recorded yet.');
  });
});
