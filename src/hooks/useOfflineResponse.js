import { useEffect, useReducer, useState } from 'react';
import { offlineResponse, windowNumber } from '../../common/offlineCode.js';
import { world } from '../services/world.js';
import useClockStore from '../stores/useClockStore.js';
import useSessionStore from '../stores/useSessionStore.js';
import useInFront from './useInFront.js';

/**
 * The response for the current window, and when that ends on the service's
 * clock. Once it has changed, `previous` is the one before, which still works.
 */
export default function useOfflineResponse({
  serverId,
  challenge,
  windowSec,
  isCorrected,
}) {
  const offlineSecret = useSessionStore(session => session.offlineSecret);
  const offsetMs = useClockStore(clock => clock.offsetMs);
  const inFront = useInFront();
  const [, redraw] = useReducer(count => count + 1, 0);

  const correctionMs = isCorrected ? offsetMs : 0;
  const current = windowNumber(Date.now() + correctionMs, windowSec);
  const endsAt = (current + 1) * windowSec * 1000 - correctionMs;
  const [first] = useState(current);

  useEffect(() => {
    const timer = inFront && setTimeout(redraw, endsAt - Date.now());
    return () => clearTimeout(timer);
  });

  const responseIn = window =>
    offlineResponse(world.hmac, { offlineSecret, serverId, challenge, window });
  return {
    response: responseIn(current),
    previous: current > first ? responseIn(current - 1) : null,
    expiresAt: endsAt + offsetMs,
  };
}
