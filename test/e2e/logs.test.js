import assert from 'node:assert/strict';
import { test } from 'node:test';
import { waitUntil } from '../support/waitUntil.js';
import { logEntry } from '../support/service/gateClient.js';
import { describeWithStack } from './support/describeWithStack.js';
import { readLogRows, waitForLogRow } from './support/logsTab.js';

const UNATTENDED = { status: 'loggedOnly', method: 'unattended' };

describeWithStack('the Logs tab', stack => {
  async function openLogOf(entries, phoneOptions) {
    const session = await stack.service.signUp();
    const gate = await session.enrollGate();
    await gate.sync({
      log: entries.map(entry => logEntry({ ...UNATTENDED, ...entry })),
    });
    const phone = await stack.openPhone({ session, ...phoneOptions });
    await waitForLogRow(phone.page, { method: 'Unattended key' });
    return phone;
  }

  test('scrolling reads on to the oldest login', async () => {
    const entries = Array.from({ length: 100 }, (_, index) => ({
      user: `job${index}`,
      age: 100 - index,
    }));
    const { page } = await openLogOf(entries);
    await page.getByTestId('log-row').first().hover();
    await waitUntil(async () => {
      await page.mouse.wheel(0, 2000);
      assert.equal(await page.getByText('job0@web-1').count(), 1);
    });
  });

  test('a day is a day in the phone’s time zone', async () => {
    const day = new Date(Date.now() - 3 * 86_400_000)
      .toISOString()
      .slice(0, 10);
    const ageAt = time =>
      Math.round((Date.now() - Date.parse(`${day}T${time}Z`)) / 1000);
    const phone = await openLogOf(
      [
        { user: 'evening', age: ageAt('14:30') },
        { user: 'night', age: ageAt('15:30') },
      ],
      { timezoneId: 'Asia/Tokyo' },
    );
    await phone.tap('Dates: all');
    await phone.tap(/^End date/);
    await phone.type('End date', day);
    await phone.tap('OK');
    await phone.tap('Apply');
    const rows = await readLogRows(phone.page);
    assert.equal(rows.length, 1);
    assert.match(rows[0], /^evening@web-1 23:/);
  });

  test('while the service is down, the last page shows marked stale', async () => {
    const phone = await openLogOf([{ user: 'backup' }]);
    await stack.service.stop();
    await phone.restart();
    await waitForLogRow(phone.page, { user: 'backup' });
    await phone.sees(/^Stale/);
    await stack.service.start();
    await phone.stopsSeeing(/^Stale/);
  });
});
