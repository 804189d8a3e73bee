import createStore from './createStore.js';

// Smaller differences are network delay, and would make countdowns stutter.
const TOLERANCE_MS = 750;

/** How far the service's clock is ahead of the phone's. */
const useClockStore = createStore(
  {
    until: 'never',
    cache: { name: 'clock', version: 1, fields: ['offsetMs'] },
  },
  () => ({ offsetMs: 0 }),
);

export const serviceNow = () => Date.now() + useClockStore.getState().offsetMs;

/** Takes any reply or socket message, and uses its `now` if it has one. */
export function syncClock({ now }) {
  if (now && Math.abs(Date.parse(now) - serviceNow()) > TOLERANCE_MS) {
    useClockStore.setState({ offsetMs: Date.parse(now) - Date.now() });
  }
}

export default useClockStore;
