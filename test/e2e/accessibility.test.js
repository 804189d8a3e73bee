import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { basename } from 'node:path';
import { test } from 'node:test';
import axe from 'axe-core';
import { waitUntil } from '../support/waitUntil.js';
import { describeWithStack } from './support/describeWithStack.js';
import { visitEveryScreen } from './support/screenTour.js';

const FAILING_IMPACTS = ['serious', 'critical'];

// The browser entry point starts the runtime first, so it skips StartScreen.
const SCREEN_NAMES = readdirSync(new URL('../../src/screens', import.meta.url))
  .map(file => basename(file, '.jsx'))
  .filter(name => name !== 'StartScreen');

async function findViolations(page) {
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.evaluate(axe.source);
  }
  const { passes, violations } = await page.evaluate(() =>
    window.axe.run({ preload: false }),
  );
  // axe-core reports nothing for text under an overlay, even a transparent one.
  assert.ok(
    passes.some(({ id }) => id === 'color-contrast'),
    'The color-contrast rule measured no element.',
  );
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

// Retries, because a control has less contrast while it fades in or is pressed.
const assertNoViolations = (page, description) =>
  waitUntil(async () => {
    const violations = await findViolations(page);
    assert.equal(violations.length, 0, [description, ...violations].join('\n'));
  });

describeWithStack('accessibility', stack => {
  for (const colorScheme of ['light', 'dark']) {
    test(`axe-core finds no serious or critical violation on any ${colorScheme} screen`, async () => {
      // The viewport is tall so that no text is clipped out of the contrast check.
      const viewport = { width: 390, height: 1400 };
      const visitedNames = await visitEveryScreen(
        stack,
        { colorScheme, viewport },
        assertNoViolations,
      );
      const unvisitedNames = SCREEN_NAMES.filter(
        name => !visitedNames.has(name),
      );
      assert.deepEqual(unvisitedNames, []);
    });
  }
});
