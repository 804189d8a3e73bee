import { logFailure } from '../logFailure.js';

/** Runs `job(signal)` at an interval and on demand, never twice at once. */
export function repeat(log, name, everyMs, job) {
  const stopper = new AbortController();
  const { signal } = stopper;
  let latest = Promise.resolve();
  let isQueued = false;

  async function runOnce() {
    isQueued = false;
    try {
      signal.throwIfAborted();
      await job(signal);
    } catch (error) {
      if (!signal.aborted) {
        logFailure(log, name, error);
      }
    }
  }

  function run() {
    if (!isQueued) {
      isQueued = true;
      latest = latest.then(runOnce);
    }
    return latest;
  }

  const timer = setInterval(run, everyMs);

  function stop() {
    clearInterval(timer);
    stopper.abort();
    return latest;
  }

  return { run, stop };
}
