/**
 * The real API, socket and push channel, with stand-ins for the phone's own
 * services. The page's query sets the phone up: `?model=…&notifications=denied`.
 */
import { version } from '../../package.json';
import { createApi } from '../../src/services/apiService.js';
import { createPushChannel } from '../../src/services/pushChannelService.js';
import { createSocket } from '../../src/services/socketService.js';
import { createFakeSystemSettings } from '../fakes/deviceServices.js';
import { createFakeNotifications } from '../fakes/notifications.js';
import { createFakeCache, createFakeSecureStore } from '../fakes/storage.js';
import DatePicker from './DatePicker.jsx';
import hmac from './hmac.js';
import storedEntries from './storedEntries.js';

const query = new URLSearchParams(window.location.search);
const socket = createSocket(WebSocket);
const notifications = createFakeNotifications();
notifications.status = query.get('notifications') ?? 'granted';

function onConnectivityChange(listener) {
  const report = () => listener(navigator.onLine);
  const listening = new AbortController();
  for (const event of ['online', 'offline']) {
    window.addEventListener(event, report, { signal: listening.signal });
  }
  report();
  return () => listening.abort();
}

// As if the user had allowed notifications there and come back to the app.
async function openNotificationSettings() {
  notifications.status = 'granted';
  document.dispatchEvent(new Event('visibilitychange'));
}

export default {
  api: createApi(),
  socket,
  pushChannel: createPushChannel({ socket, notifications }),
  notifications,
  secureStore: {
    ...createFakeSecureStore(storedEntries('secure:')),
    // eslint-disable-next-line no-alert
    confirmOwner: async title => window.confirm(title),
  },
  cache: createFakeCache(storedEntries('cache:')),
  hmac,
  connectivity: { onChange: onConnectivityChange },
  clipboard: {
    copy: text => navigator.clipboard.writeText(text),
    paste: () => navigator.clipboard.readText(),
  },
  deviceInfo: {
    model: query.get('model') ?? 'Browser',
    os: 'Web',
    appVersion: version,
  },
  datePicker: DatePicker,
  systemSettings: { ...createFakeSystemSettings(), openNotificationSettings },
};
