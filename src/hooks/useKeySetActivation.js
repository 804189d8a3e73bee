import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { world } from '../services/world.js';
import { refreshSubjects } from '../stores/freshness.js';
import useConnectionStore from '../stores/useConnectionStore.js';
import useKeysStore from '../stores/useKeysStore.js';
import useInFront from './useInFront.js';

/**
 * Tells the service that a new set is on screen, which ends the old one. It
 * waits until the user can see it, and tries again when the connection returns.
 */
export default function useKeySetActivation(setId) {
  const isFocused = useIsFocused();
  const inFront = useInFront();
  const offline = useConnectionStore(connection => connection.offline);
  const [isActive, setActive] = useState(false);
  const [error, setError] = useState(null);

  const activate = useCallback(async () => {
    useKeysStore.setState({ awaitsPaper: true });
    try {
      useKeysStore.setState({ data: await world.api.confirmKeys({ setId }) });
      setActive(true);
      refreshSubjects('keys', 'servers');
    } catch (failure) {
      setError(failure);
    }
  }, [setId]);

  const isDue = isFocused && inFront && !offline && !isActive;
  useEffect(() => {
    if (isDue) {
      activate();
    }
  }, [isDue, activate]);

  const isStuck = !isActive && (offline || error !== null);
  return { isActive, isStuck, error, activate };
}
