import useLasting from './useLasting.js';

const SLOW_MS = 4_000;

/** Whether a call has taken so long that a spinner no longer says enough. */
export default function useSlow(busy) {
  return useLasting(busy, SLOW_MS);
}
