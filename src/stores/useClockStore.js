import createStore from './createStore.js';

// Smaller corrections would only make countdowns stutter.
const TOLERANCE_MS = 250;

/** How far the service's clock is ahead of the phone's. */
const useClockStore = createStore(
  {
    until: 'never',
    cache: { name: 'clock', version: 1, fields: ['offsetMs'] },
  },
  () => ({ offsetMs: 0 }),
);

export const serviceNow = () => Date.now() + useClockStore.getState().offsetMs;

/** How long ago, by the app's reckoning, the service's clock read `now`. */
export const ageOf = now => serviceNow() - Date.parse(now);

/**
 * Takes any reply or socket message. Its `now` is at most `maxAgeMs` old, which
 * can be hours if the app was suspended with it unread. So the offset moves only
 * as far as the message proves it wrong: offline codes depend on it.
 */
export function syncClock({ now }, maxAgeMs = Infinity) {
  const ageMs = now ? ageOf(now) : 0;
  const errorMs = ageMs - Math.max(0, Math.min(ageMs, maxAgeMs));
  if (Math.abs(errorMs) > TOLERANCE_MS) {
    useClockStore.setState(({ offsetMs }) => ({
      offsetMs: offsetMs - errorMs,
    }));
  }
}

export default useClockStore;
