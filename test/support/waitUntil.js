import { setTimeout as sleep } from 'node:timers/promises';

/**
 * Polls `check` until it does not throw, and returns its result. Rethrows its
 * last error after `timeoutMs`.
 */
export async function waitUntil(check, { timeoutMs = 20_000 } = {}) {
  const deadline = performance.now() + timeoutMs;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (performance.now() > deadline) {
        throw error;
      }
      await sleep(25);
    }
  }
}
