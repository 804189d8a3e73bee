import { tooMany } from '../http/refusals.js';

/**
 * Returns `inLane(caller, work)`, which lets each caller run `width` jobs at
 * once. A noisy caller then waits behind itself, and leaves the rest of the
 * connections and threads to the others.
 */
export function createLanes({ width, maxWaiting }) {
  const lanes = new Map();

  function leave(caller, lane) {
    if (lane.waiting.length > 0) {
      lane.waiting.shift()();
    } else if (--lane.running === 0) {
      lanes.delete(caller);
    }
  }

  return async function inLane(caller, work) {
    const lane = lanes.get(caller) ?? { running: 0, waiting: [] };
    lanes.set(caller, lane);
    if (lane.running < width) {
      lane.running += 1;
    } else if (lane.waiting.length < maxWaiting) {
      await new Promise(resolve => lane.waiting.push(resolve));
    } else {
      throw tooMany('requests at once', 1000);
    }
    try {
      return await work();
    } finally {
      leave(caller, lane);
    }
  };
}
