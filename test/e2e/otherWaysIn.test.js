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
  await phone.tap('Back');
  await waitForLogRow(phone.page, BY_EMERGENCY_KEY);
}

describeWithStack('the other ways in', stack => {
  /** An account with keys and a server, and its phone on the keys screen. */
  async function createFixture() {
    const owner = await stack.service.signUp();
    const { keys } = await owner.makeKeys();
    const host = await stack.startHost(owner);
    const phone = await stack.openPhone({ session: owner });
    await openSetting(phone, 'Emergency keys');
    await phone.sees('10 of 10 unused');
    await phone.sees('Every server holds this set.');
    return { owner, keys, host, phone };
  }

  async function withServiceStopped(logIn, fixture) {
    await stack.service.stop();
    await logIn(fixture).finally(() => stack.service.start());
    await fixture.host.sync();
  }

  test('acceptance check 9: an offline response is accepted once', async () => {
    const fixture = await createFixture();
    await logInOnceByOfflineCode(fixture);
    await waitForLogRow(fixture.phone.page, BY_OFFLINE_CODE);
  });

  test('acceptance check 9: with the service stopped, an offline response is accepted once', async () => {
    const fixture = await createFixture();
    await withServiceStopped(logInOnceByOfflineCode, fixture);
    await waitForLogRow(fixture.phone.page, BY_OFFLINE_CODE);
  });

  test('acceptance check 10: an emergency key admits once, and the unused count drops', async () => {
    const fixture = await createFixture();
    await logInOnceByKey(fixture);
    await fixture.phone.notifications
      .filter({ hasText: 'An emergency key was used' })
      .waitFor();
    await assertKeyWasSpent(fixture);
  });

  test('acceptance check 10: with the service stopped, an emergency key admits once', async () => {
    const fixture = await createFixture();
    await withServiceStopped(logInOnceByKey, fixture);
    // A notice reaches only connected phones, and the gate can sync before this
    // one has reconnected. The mail is delivered either way.
    await stack.service.inbox.waitFor(
      ({ to, subject }) =>
        to === fixture.owner.email &&
        subject.includes('An emergency key was used'),
    );
    await assertKeyWasSpent(fixture);
  });
});
