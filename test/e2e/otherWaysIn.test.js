import { test } from 'node:test';
import { describeWithStack } from './support/describeWithStack.js';
import { waitForLogRow } from './support/logsTab.js';
import {
  assertRefuses,
  assertTakes,
  loginAtPrompt,
  openSetting,
  responseTo,
} from './support/recovery.js';

const BY_OFFLINE_CODE = { outcome: 'Approved', method: 'Offline code' };
const BY_EMERGENCY_KEY = { outcome: 'Approved', method: 'Emergency key' };

async function logInOnceByOfflineCode({ phone, host }) {
  await phone.setAirplaneMode(true);
  await phone.restart();
  await phone.sees('No connection — use offline code');
  const ssh = await loginAtPrompt(host);
  const response = await responseTo(phone, await ssh.challenge());
  await assertTakes(ssh, response);
  await assertRefuses(await loginAtPrompt(host), response);
  await phone.setAirplaneMode(false);
}

async function logInOnceByKey({ host, keys }) {
  await assertTakes(await loginAtPrompt(host), keys[3].toLowerCase());
  await assertRefuses(await loginAtPrompt(host), keys[3]);
}

async function assertKeyWasSpent({ phone }) {
  await phone.sees('9 of 10 unused');
  await phone.notifications.filter({ hasText: /emergency key/i }).waitFor();
  await phone.tap('Back');
  await waitForLogRow(phone.page, BY_EMERGENCY_KEY);
}

describeWithStack('the other ways in', stack => {
  /** An account with keys and a server, and its phone on the keys screen. */
  async function setUp() {
    const owner = await stack.service.signUp();
    const { keys } = await owner.makeKeys();
    const host = await stack.startHost(owner);
    const phone = await stack.openPhone({ session: owner });
    await openSetting(phone, 'Emergency keys');
    await phone.sees('10 of 10 unused');
    await phone.sees('Every server holds this set.');
    return { keys, host, phone };
  }

  async function withServiceStopped(logIn, setting) {
    await stack.service.stop();
    await logIn(setting).finally(() => stack.service.start());
    await setting.host.sync();
  }

  test('acceptance check 9: offline code', async () => {
    const setting = await setUp();
    await logInOnceByOfflineCode(setting);
    await waitForLogRow(setting.phone.page, BY_OFFLINE_CODE);
  });

  test('acceptance check 9: offline code, with the service stopped', async () => {
    const setting = await setUp();
    await withServiceStopped(logInOnceByOfflineCode, setting);
    await waitForLogRow(setting.phone.page, BY_OFFLINE_CODE);
  });

  test('acceptance check 10: emergency key', async () => {
    const setting = await setUp();
    await logInOnceByKey(setting);
    await assertKeyWasSpent(setting);
  });

  test('acceptance check 10: emergency key, with the service stopped', async () => {
    const setting = await setUp();
    await withServiceStopped(logInOnceByKey, setting);
    await assertKeyWasSpent(setting);
  });
});
