import { loadAdapter, startPhone } from './phone.js';

export const REQUEST = {
  id: 'request-1',
  title: 'deploy on web-1',
  body: 'From 203.0.113.7',
  timeoutMs: 90_000,
  quiet: false,
};

function createNotifeeModule(tray) {
  return {
    ANDROID_API_LEVEL: 36,
    addListener() {},
    removeListeners() {},
    createChannel: jest.fn(async () => {}),
    isChannelBlocked: jest.fn(async () => false),
    getInitialNotification: async () => null,
    displayNotification: async shown => tray.set(shown.id, shown),
    cancelDisplayedNotification: async id => tray.delete(id),
    cancelDisplayedNotifications: async () => tray.clear(),
    cancelAllNotificationsWithIds: async ([id]) => tray.delete(id),
    getDisplayedNotifications: async () =>
      [...tray].map(([id, notification]) => ({ id, notification })),
  };
}

/** The adapter over notifee's own validators, with `tray` as what is shown. */
export function startNotifications(os, overrides) {
  const tray = new Map();
  const notifee = { ...createNotifeeModule(tray), ...overrides };
  const phone = startPhone(os, { NotifeeApiModule: notifee });
  return { notifications: loadAdapter('notifications'), notifee, phone, tray };
}
