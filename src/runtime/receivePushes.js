import { world } from '../services/world.js';
import { invalidateSubject } from '../stores/freshness.js';
import useClockStore, {
  serviceNow,
  syncClock,
} from '../stores/useClockStore.js';
import useRequestsStore, {
  dropExpired,
  receiveRequest,
} from '../stores/useRequestsStore.js';
import { onResume } from '../utils/appState.js';

function handlePush(message) {
  if (message.type === 'notice') {
    world.notifications.showNotice(message.notice);
    return;
  }
  syncClock(message);
  receiveRequest(message.request);
  invalidateSubject('logins');
}

/** Requests leave on time even when the service cannot say so. */
function expireOnTime() {
  let timer;
  const stops = [
    useRequestsStore.subscribe(({ waiting }) => {
      clearTimeout(timer);
      if (waiting.length > 0) {
        const deadlines = waiting.map(each => Date.parse(each.expiresAt));
        timer = setTimeout(dropExpired, Math.min(...deadlines) - serviceNow());
      }
    }),
    useClockStore.subscribe(dropExpired),
    // Timers stand still while the app is suspended.
    onResume(dropExpired),
    () => clearTimeout(timer),
  ];
  return () => stops.forEach(stop => stop());
}

async function registerDevice() {
  const { model, os } = world.deviceInfo;
  const pushToken = await world.pushChannel.register();
  await world.api.registerDevice({ model, os, pushToken });
}

/** Keeps the waiting requests true to the push channel. Returns its stop. */
export default function receivePushes() {
  const stops = [
    world.pushChannel.onMessage(handlePush),
    world.socket.onState(state => {
      if (state === 'open') {
        // The next connection tries again.
        registerDevice().catch(() => {});
      }
    }),
    expireOnTime(),
  ];
  return () => stops.forEach(stop => stop());
}
