import useInFront from './useInFront.js';
import useLasting from './useLasting.js';

// Longer than a double tap, and than it takes to stop a finger on its way down.
const ARMING_MS = 600;

/**
 * Whether a control has been in view for long enough that a tap on it was meant
 * for it, and not for what stood there before.
 */
export default function useArmed(inView = true) {
  return useLasting(useInFront() && inView, ARMING_MS);
}
