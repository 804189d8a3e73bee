import assert from 'node:assert/strict';
import { hostname } from 'node:os';
import { test } from 'node:test';
import { approve } from './support/approving.js';
import { describeWithStack } from './support/describeWithStack.js';
import { waitForLogRow } from './support/logsTab.js';
import { loginAtPrompt, openSetting } from './support/recovery.js';

async function assertAdmitsWithNotice(host) {
  const { code, stdout, stderr } = await host.ssh({ command: 'echo in' }).exit;
  assert.deepEqual({ code, stdout }, { code: 0, stdout: 'in\n' });
  assert.match(stderr, /server was removed/);
}

describeWithStack('adding and removing servers', stack => {
  test('acceptance check 2: an enrolled server appears in its group, and its code works only once', async () => {
    const phone = await stack.openPhone({
      session: await stack.service.signUp(),
    });
    await phone.openTab('Servers');
    await phone.tap('New group');
    await phone.type('Name', 'Production');
    await phone.tap('Create group');
    await phone.tap('Add server');
    await phone.tap(/^Production Strict ·/);
    const code = await phone.text(/^\w{4}-\w{4}$/).innerText();

    const host = await stack.startHost();
    await host.enroll(code);
    await phone.sees(`${hostname()} is enrolled`);
    await phone.tap('Done');
    await phone.button('Production Strict 1 server').waitFor();
    await phone.sees(hostname());

    const another = await stack.startHost();
    await assert.rejects(another.enroll(code), /already (been )?used/);

    await loginAtPrompt(host);
    await approve(phone);
    await waitForLogRow(phone.page, {
      outcome: 'Approved',
      server: hostname(),
    });
  });

  test('a removed server admits with a notice', async () => {
    const owner = await stack.service.signUp();
    const host = await stack.startHost(owner);
    const phone = await stack.openPhone({ session: owner });
    await phone.openTab('Servers');
    await phone.tap(/Last contact/);
    await phone.tap('Remove server');
    await phone.tap('Remove');
    await phone.sees('No servers yet.');
    await assertAdmitsWithNotice(host);
  });

  test('deleting the data signs every phone out and releases the servers that it named', async () => {
    const owner = await stack.service.signUp();
    const host = await stack.startHost(owner);
    const phone = await stack.openPhone({ session: owner });
    const spare = await stack.openPhone({
      session: await stack.service.signIn(owner),
    });
    await spare.sees('No logins waiting.');

    await openSetting(phone, 'Delete my data');
    await phone.sees('1 server will stop being protected');
    await phone.sees(hostname());
    await phone.type('Type your e-mail to confirm', owner.email);
    await phone.tap('Delete everything');

    for (const { page } of [phone, spare]) {
      await page.getByLabel('Password', { exact: true }).waitFor();
      const stored = JSON.stringify(await page.context().storageState());
      assert.doesNotMatch(stored, /offlineSecret|@example\.com|My servers/);
    }
    await assertAdmitsWithNotice(host);
  });
});
