import { createHmac } from 'node:crypto';
import { createPushChannel } from '../../src/services/pushChannelService.js';
import { createFakeApi } from './api.js';
import {
  createFakeClipboard,
  createFakeConnectivity,
  createFakeDatePicker,
  createFakeSystemSettings,
} from './deviceServices.js';
import { createFakeNetwork } from './network.js';
import { createFakeNotifications } from './notifications.js';
import { createFakeService } from './service.js';
import { createFakeSocket } from './socket.js';
import { createFakeCache, createFakeSecureStore } from './storage.js';

const hmac = (keyHex, text) =>
  createHmac('sha256', Buffer.from(keyHex, 'hex')).update(text).digest('hex');

/**
 * One phone in memory, for `<App world>`, plus its `service` and `network`.
 * Hand in an earlier world's service, cache and secure store to restart it.
 */
export function createFakeWorld({
  service = createFakeService(),
  network = createFakeNetwork(),
  notifications = createFakeNotifications(),
  ...parts
} = {}) {
  const socket = createFakeSocket(service, network);
  return {
    service,
    network,
    api: createFakeApi(service, network),
    socket,
    pushChannel: createPushChannel({ socket, notifications }),
    notifications,
    secureStore: createFakeSecureStore(),
    cache: createFakeCache(),
    hmac,
    connectivity: createFakeConnectivity(network),
    clipboard: createFakeClipboard(),
    deviceInfo: { model: 'Pixel 9', os: 'Android 16', appVersion: '0.1.0' },
    datePicker: createFakeDatePicker(),
    systemSettings: createFakeSystemSettings(),
    ...parts,
  };
}
