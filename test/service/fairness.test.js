import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { batched } from '../../server/database/batched.js';
import { createLanes } from '../../server/throttles/lanes.js';

test('a caller waits behind its own work, is refused past a limit, and delays no other', async () => {
  const inLane = createLanes({ width: 1, maxWaiting: 1 });
  const order = [];
  let fail;
  const stuck = inLane(
    'noisy',
    () => new Promise((_, reject) => (fail = reject)),
  );
  const waiting = inLane('noisy', () => order.push('noisy'));
  await assert.rejects(inLane('noisy', assert.fail), { code: 'tooMany' });
  await inLane('quiet', () => order.push('quiet'));
  fail(new Error('The first job failed.'));
  await Promise.allSettled([stuck, waiting]);
  assert.deepEqual(order, ['quiet', 'noisy']);
});

test('a crowd shares one batch, and a latecomer is never given its older answer', async () => {
  const batches = [];
  const read = batched(async items => {
    const number = batches.push(items);
    await nextTurn();
    return new Map(items.map(item => [item, number]));
  });
  const crowd = ['a', 'b', 'a'].map(read);
  await nextTurn();
  assert.deepEqual(await Promise.all([...crowd, read('a')]), [1, 1, 1, 2]);
  assert.deepEqual(batches, [['a', 'b'], ['a']]);
});

test('a batch that fails does not stop the next', async () => {
  const read = batched(async ([item]) => new Map([[item, JSON.parse(item)]]));
  await assert.rejects(read('{'), SyntaxError);
  assert.equal(await read('1'), 1);
});
