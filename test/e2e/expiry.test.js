/** This waits out the real two minutes, so it runs beside the other files. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { REQUEST_LIFETIME_SEC } from '../../common/limits.js';
import {
  assertTurnedAway,
  closeResult,
  guardedHost,
} from './support/approving.js';
import { describeWithStack } from './support/describeWithStack.js';
import { waitForLogRow } from './support/logsTab.js';
import { loginAtPrompt } from './support/recovery.js';

const LIFETIME_MS = REQUEST_LIFETIME_SEC * 1000;

describeWithStack('an ignored request', stack => {
  test(
    'acceptance check 5: an ignored login closes after 120 s, and the log says expired',
    { timeout: 3 * LIFETIME_MS },
    async () => {
      const { host, phone } = await guardedHost(stack);
      const startedAt = Date.now();
      const ssh = await loginAtPrompt(host);
      await phone.tap('Review');

      await assertTurnedAway(ssh);
      assert.ok(
        Date.now() - startedAt >= LIFETIME_MS,
        'The session closed early.',
      );
      await closeResult(phone, 'Expired');
      await phone.sees('No logins waiting.');
      await phone.notifications.waitFor({ state: 'detached' });
      await waitForLogRow(phone.page, { outcome: 'Expired' });
    },
  );
});
