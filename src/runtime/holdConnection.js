import { world } from '../services/world.js';
import { reread, rereadAll, rereadFailed } from '../stores/freshness.js';
import { ageOf, syncClock } from '../stores/useClockStore.js';
import useConnectionStore, {
  setOffline,
} from '../stores/useConnectionStore.js';
import { endSession } from '../stores/useSessionStore.js';
import { onResume } from '../utils/appState.js';

const POLL_MS = 4_000;
const DOUBTFUL_AGE_MS = 5_000;

/** Keeps the socket open and polls while it is not. Returns its stop. */
export default function holdConnection(target) {
  const { socket, connectivity } = world;
  let isOpen = false;
  let hasNetwork = null;

  function catchUp() {
    socket.wake();
    rereadAll();
  }

  function followSocket(state) {
    const wasOpen = isOpen;
    isOpen = state === 'open';
    if (isOpen) {
      rereadAll();
    } else if (state !== 'closed') {
      endSession(state);
    } else if (wasOpen) {
      reread('requests');
    }
  }

  function followMessage(message) {
    syncClock(message);
    if (message.type === 'changed') {
      reread(message.subject);
    } else if (ageOf(message.now) > DOUBTFUL_AGE_MS) {
      // It came late, or the phone's clock has jumped. A timed call tells which.
      reread('requests');
    }
  }

  function followNetwork(isConnected) {
    if (!isConnected) {
      setOffline(true);
    } else if (hasNetwork !== null) {
      // Also from Wi-Fi to mobile, where the old socket dies without a word.
      catchUp();
    }
    hasNetwork = isConnected;
  }

  function poll() {
    const { offline } = useConnectionStore.getState();
    if (isOpen && !offline) {
      rereadFailed();
    } else if (hasNetwork !== false) {
      reread('requests');
    }
  }

  const polling = setInterval(poll, POLL_MS);
  const stops = [
    socket.onState(followSocket),
    socket.onMessage(followMessage),
    connectivity.onChange(followNetwork),
    onResume(catchUp),
  ];
  socket.open(target);

  return () => {
    clearInterval(polling);
    stops.forEach(stop => stop());
    socket.close();
  };
}
