import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { outputOf, startProgram } from '../../dev/program.js';
import { CTRL_C } from '../support/ssh.js';
import {
  approve,
  assertTurnedAway,
  closeResult,
  guardedHost,
} from './support/approving.js';
import { describeWithStack } from './support/describeWithStack.js';
import { waitForLogRow } from './support/logsTab.js';
import { assertAdmitted, loginAtPrompt } from './support/recovery.js';

/** Logs in, and fails if the phone was asked on the way to this log row. */
async function assertUnprompted({ host, phone }, row) {
  const statuses = [];
  const socketOpened = phone.page.waitForEvent('websocket');
  await phone.restart();
  const socket = await socketOpened;
  socket.on('framereceived', ({ payload }) =>
    statuses.push(JSON.parse(payload).request?.status),
  );
  await phone.sees('No logins waiting.');

  await assertAdmitted(host.ssh({ command: 'echo opened-$((6*7))' }));
  await waitForLogRow(phone.page, row);
  assert.ok(!statuses.includes('pending'));
  assert.equal(await phone.notifications.count(), 0);
}

describeWithStack('approving on the phone', stack => {
  test('acceptance check 3: in Strict mode, Approve opens the shell', async () => {
    const { host, phone } = await guardedHost(stack);
    const ssh = host.ssh({ terminal: true });
    await phone.tap('Review');
    for (const fact of [
      await ssh.reference(),
      host.user,
      '127.0.0.1',
      'New address',
    ]) {
      await phone.sees(fact);
    }
    await phone.tap('Approve');
    await closeResult(phone, 'Approved');

    await ssh.waitFor(/approved/i);
    ssh.type('echo opened-$((6*7)); exit\r');
    await assertAdmitted(ssh);
    await waitForLogRow(phone.page, {
      outcome: 'Approved',
      type: 'shell',
      device: phone.model,
    });
  });

  test('acceptance check 3: the notification opens its own request', async () => {
    const { host, phone } = await guardedHost(stack);
    await phone.openTab('Settings');
    const other = await loginAtPrompt(host);
    const mine = await loginAtPrompt(host);

    await phone.notifications
      .filter({ hasText: `${await mine.reference()} · ` })
      .click();
    await phone.sees('2 logins are waiting at once');
    await phone.tap('Approve');
    await assertAdmitted(mine);
    assert.ok(other.isRunning());
    await closeResult(phone, 'Approved');
    await waitForLogRow(phone.page, {
      outcome: 'Approved',
      device: phone.model,
    });
  });

  test('acceptance check 4: Deny closes the session, and the log names this phone', async () => {
    const { host, phone } = await guardedHost(stack);
    const ssh = await loginAtPrompt(host);
    await phone.tap('Later');
    await phone.tap(new RegExp(`^${host.user}@`));
    await phone.tap('Deny');
    await phone.sees(`Someone passed SSH authentication as ${host.user}`);
    await closeResult(phone, 'Denied');

    await assertTurnedAway(ssh);
    await waitForLogRow(phone.page, { outcome: 'Denied', device: phone.model });
  });

  test('acceptance check 6: in Permissive mode, an address approved two hours ago is not asked again', async () => {
    const { owner, host, phone } = await guardedHost(stack);
    await owner.setMode('permissive');
    const first = await loginAtPrompt(host);
    await approve(phone);
    await assertAdmitted(first);

    stack.service.clock.advance({ hours: 2 });
    await assertUnprompted(
      { host, phone },
      { outcome: 'Auto-approved', method: 'Permissive mode' },
    );
  });

  test('acceptance check 7: in Disabled mode, a login is logged without a prompt', async () => {
    const { owner, host, phone } = await guardedHost(stack);
    await owner.setMode('disabled');
    await assertUnprompted({ host, phone }, { outcome: 'Logged only' });
  });

  test('acceptance check 8: an approved sftp session transfers a file, and the log says sftp', async t => {
    const { host, phone } = await guardedHost(stack);
    const [source, target] = ['sent', 'received'].map(name =>
      join(stack.service.dir, name),
    );
    const bytes = randomBytes(300_000);
    await writeFile(source, bytes);
    const sftp = startProgram(
      ['sftp', '-F', host.sshConfig, '-b', '-', 'demo'],
      {
        input: `put "${source}" "${target}"\n`,
      },
    );
    t.after(() => sftp.kill());

    await approve(phone);
    await outputOf(sftp);
    assert.ok(bytes.equals(await readFile(target)));
    await waitForLogRow(phone.page, { outcome: 'Approved', type: 'sftp' });
  });

  test('Ctrl-C at the terminal withdraws the open request and its notification', async () => {
    const { host, phone } = await guardedHost(stack);
    const ssh = await loginAtPrompt(host);
    await phone.tap('Review');
    await phone.notifications.waitFor();

    ssh.type(CTRL_C);
    await closeResult(phone, 'Withdrawn');
    await phone.notifications.waitFor({ state: 'detached' });
  });

  test('a second phone is told which one decided', async () => {
    const { owner, host, phone } = await guardedHost(stack);
    const session = await stack.service.signIn(owner, 'iPhone 16');
    const second = await stack.openPhone({ session });
    const ssh = await loginAtPrompt(host);
    await phone.tap('Review');

    await approve(second);
    await closeResult(phone, 'Already decided by iPhone 16');
    await assertAdmitted(ssh);
  });

  test('a waiting login can be approved after the service restarts', async () => {
    const { host, phone } = await guardedHost(stack);
    const ssh = await loginAtPrompt(host);
    await phone.tap('Review');

    await stack.service.stop();
    try {
      await phone.sees('No connection — use offline code');
      assert.ok(await phone.button('Approve').isDisabled());
    } finally {
      await stack.service.start();
    }
    await phone.tap('Approve');
    await assertAdmitted(ssh);
  });
});
