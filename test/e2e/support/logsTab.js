import assert from 'node:assert/strict';
import { waitUntil } from '../../support/waitUntil.js';

// The list recycles its rows, so their order in the page says nothing.
const textsFromTheTop = rows =>
  rows
    .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
    .map(row => row.innerText.replace(/[\s\p{Private_Use}]+/gu, ' ').trim());

const openLogs = page => page.getByRole('tab', { name: 'Logs' }).click();

const drawnRows = page =>
  page.getByTestId('log-row').evaluateAll(textsFromTheTop);

/**
 * Opens the Logs tab and reads the rows in view, newest first. A row reads
 * `deploy@web-1 09:41:07 shell from 127.0.0.1 Denied · Phone · Pixel 9`.
 */
export async function readLogRows(page) {
  await openLogs(page);
  const empty = page.getByText(/^No login/).filter({ hasNotText: 'waiting' });
  await page.getByTestId('log-row').or(empty).first().waitFor();
  return drawnRows(page);
}

/** Opens the Logs tab, and returns the newest row that has all these facts. */
export async function waitForLogRow(
  page,
  { outcome, user, server, type, method, device },
) {
  const wanted = [
    outcome && ` ${outcome}`,
    user && `${user}@`,
    server && `@${server} `,
    type && ` ${type} from `,
    method && ` · ${method}`,
    device && ` · ${device}`,
  ].filter(Boolean);
  await openLogs(page);
  return waitUntil(async () => {
    const rows = await drawnRows(page);
    const row = rows.find(text => wanted.every(part => text.includes(part)));
    assert.ok(row, `No log row has “${wanted}” among:\n${rows.join('\n')}`);
    return row;
  });
}
