import { useEffect, useReducer } from 'react';
import useClockStore from '../stores/useClockStore.js';
import useInFront from './useInFront.js';

/** Whole seconds until `expiresAt`, by the service's clock. */
export default function useSecondsLeft(expiresAt) {
  const offsetMs = useClockStore(clock => clock.offsetMs);
  const inFront = useInFront();
  const [, tick] = useReducer(ticks => ticks + 1, 0);
  const leftMs = Math.max(0, new Date(expiresAt) - Date.now() - offsetMs);

  useEffect(() => {
    if (leftMs === 0 || !inFront) {
      return undefined;
    }
    const timer = setTimeout(tick, leftMs % 1000 || 1000);
    return () => clearTimeout(timer);
  });

  return Math.ceil(leftMs / 1000);
}
