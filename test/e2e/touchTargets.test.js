import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeWithStack } from './support/describeWithStack.js';
import { visitEveryScreen } from './support/screenTour.js';

const MIN_TARGET_SIZE = 44;
const CONTROL_ROLES = [
  'button',
  'link',
  'radio',
  'searchbox',
  'switch',
  'tab',
  'textbox',
];

const measureElements = elements =>
  elements.map(element => ({
    name: element.ariaLabel ?? element.innerText,
    width: element.offsetWidth,
    height: element.offsetHeight,
  }));

async function assertTargetSizes(page, description) {
  const controlsByRole = await Promise.all(
    CONTROL_ROLES.map(role =>
      page.getByRole(role).evaluateAll(measureElements),
    ),
  );
  const controls = controlsByRole.flat();
  assert.ok(controls.length > 0, `${description} has no controls.`);
  for (const { name, width, height } of controls) {
    assert.ok(
      Math.min(width, height) >= MIN_TARGET_SIZE,
      `${description}: "${name}" is ${width} x ${height}.`,
    );
  }
}

describeWithStack('touch targets', stack => {
  test('every control is at least 44 points wide and high on a 320-point screen', async () => {
    const viewport = { width: 320, height: 568 };
    await visitEveryScreen(stack, { viewport }, assertTargetSizes);
  });
});
