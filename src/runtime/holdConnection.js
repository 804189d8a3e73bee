import { world } from '../services/world.js';
import {
  invalidateSubject,
  refreshAllStores,
  refreshFailedStores,
  refreshSubjects,
} from '../stores/freshness.js';
import { ageOf, syncClock } from '../stores/useClockStore.js';
import useConnectionStore, {
  setOffline,
} from '../stores/useConnectionStore.js';
import { endSession } from '../stores/useSessionStore.js';
import { isInFront, onFrontChange, onResume } from '../utils/appState.js';

const POLL_INTERVAL_MS = 4_000;
const MAX_MESSAGE_AGE_MS = 5_000;

/**
 * Keeps the socket to `target` open, and polls while it is closed. To save
 * battery, the poll timer runs only in the foreground: in the background each
 * reconnect attempt or heartbeat triggers a poll. Returns a cleanup function.
 */
export default function holdConnection(target) {
  const { socket, connectivity } = world;
  let isOpen = false;
  let hasNetwork = null;
  let pollTimer;

  function pollService() {
    const { offline } = useConnectionStore.getState();
    if (isOpen && !offline) {
      refreshFailedStores();
    } else if (hasNetwork !== false) {
      refreshSubjects('requests');
    }
  }

  function updatePollTimer() {
    clearInterval(pollTimer);
    if (isInFront()) {
      pollTimer = setInterval(pollService, POLL_INTERVAL_MS);
    }
  }

  function resyncState() {
    socket.wake();
    refreshAllStores();
  }

  function handleSocketState(state) {
    const wasOpen = isOpen;
    isOpen = state === 'open';
    if (isOpen) {
      refreshAllStores();
    } else if (state !== 'closed') {
      endSession(state);
    } else if (wasOpen || !isInFront()) {
      pollService();
    }
  }

  function handleMessage(message) {
    syncClock(message);
    if (message.type === 'changed') {
      invalidateSubject(message.subject);
    } else if (ageOf(message.now) > MAX_MESSAGE_AGE_MS) {
      // The message was delayed, or the phone's clock jumped. A request with a
      // measured round trip tells which.
      invalidateSubject('requests');
    } else if (message.type === 'pong' && !isInFront()) {
      pollService();
    }
  }

  function handleNetworkChange(isConnected) {
    if (!isConnected) {
      setOffline(true);
    } else if (hasNetwork !== null) {
      // Includes Wi-Fi to mobile, where the old socket gets no close event.
      resyncState();
    }
    hasNetwork = isConnected;
  }

  // Once HTTP works again, the socket need not wait out its backoff.
  function handleOfflineChange({ offline }, previous) {
    if (previous.offline && !offline && !isOpen) {
      socket.wake();
    }
  }

  const unsubscribers = [
    socket.onState(handleSocketState),
    socket.onMessage(handleMessage),
    connectivity.onChange(handleNetworkChange),
    useConnectionStore.subscribe(handleOfflineChange),
    onFrontChange(updatePollTimer),
    onResume(resyncState),
  ];
  updatePollTimer();
  socket.open(target);

  return () => {
    clearInterval(pollTimer);
    unsubscribers.forEach(unsubscribe => unsubscribe());
    socket.close();
  };
}
