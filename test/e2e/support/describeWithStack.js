import { after, afterEach, before, describe } from 'node:test';
import { needsStack, startStack } from './stack.js';

/** A suite whose tests share one stack, and leave no phone or host to the next. */
export function describeWithStack(name, defineTests) {
  describe(name, { skip: needsStack }, () => {
    const stack = {};
    before(async () => Object.assign(stack, await startStack()));
    afterEach(() => stack.tidy());
    after(() => stack.close?.());
    defineTests(stack);
  });
}
