import { setImmediate as nextTurn } from 'node:timers/promises';

const MAX_BATCH = 500;

/**
 * Turns `runBatch(items)` into a function of one item. One batch runs at a
 * time, so a crowd costs one connection. A caller never joins a batch that has
 * begun, so it sees all that was committed before it asked. `runBatch` may
 * return a Map from item to result.
 */
export function batched(runBatch) {
  const queue = [];
  let running = false;

  async function drain() {
    running = true;
    await nextTurn();
    while (queue.length > 0) {
      const calls = queue.splice(0, MAX_BATCH);
      try {
        const items = new Set(calls.map(call => call.item));
        const results = await runBatch([...items]);
        calls.forEach(call => call.resolve(results?.get(call.item)));
      } catch (error) {
        calls.forEach(call => call.reject(error));
      }
    }
    running = false;
  }

  return item =>
    new Promise((resolve, reject) => {
      queue.push({ item, resolve, reject });
      if (!running) {
        drain();
      }
    });
}
