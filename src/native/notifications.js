import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';

import android from './android.js';
import { CHANNELS, forAndroid, forIos } from './notificationContent.js';

const openListeners = new Set();
let unheardTap = null;
let lastTap = null;
let hasAsked = false;
let lastChange = Promise.resolve();

const requestIdOf = notification => notification?.data?.requestId;

function reportTap(notification) {
  const requestId = requestIdOf(notification);
  // The tap that starts the app can arrive both as an event and as the initial
  // notification.
  if (!requestId || requestId === lastTap) {
    return;
  }
  lastTap = requestId;
  unheardTap = openListeners.size === 0 ? requestId : null;
  openListeners.forEach(listener => listener(requestId));
}

async function handleEvent({ type, detail }) {
  if (type === EventType.PRESS) {
    reportTap(detail.notification);
  }
}

notifee.onForegroundEvent(handleEvent);
notifee.onBackgroundEvent(handleEvent);
notifee
  .getInitialNotification()
  .then(initial => reportTap(initial?.notification));

async function permissionFrom({ authorizationStatus }) {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  if (authorizationStatus === AuthorizationStatus.DENIED) {
    // Android says "denied" before it has ever asked. Asking tells them apart.
    return android && !hasAsked ? 'undetermined' : 'denied';
  }
  const blocked = await notifee.isChannelBlocked(CHANNELS.requests.id);
  return blocked ? 'denied' : 'granted';
}

// Showing takes several native calls, and a dismissal must not overtake them.
function inOrder(change) {
  lastChange = lastChange.then(change, change);
  return lastChange;
}

function show(content) {
  return inOrder(async () => {
    await notifee.createChannel(content.channel);
    await notifee.displayNotification(
      android ? forAndroid(content, await android.isLocked()) : forIos(content),
    );
  });
}

export default {
  permission: () => notifee.getNotificationSettings().then(permissionFrom),

  requestPermission() {
    hasAsked = true;
    return notifee
      .requestPermission({ badge: false, carPlay: false })
      .then(permissionFrom);
  },

  showRequest: ({ quiet, ...request }) =>
    show({
      ...request,
      data: { requestId: request.id },
      channel: quiet ? CHANNELS.quietRequests : CHANNELS.requests,
    }),

  showNotice: notice =>
    show({ ...notice, data: {}, channel: CHANNELS.notices }),

  dismiss: id => inOrder(() => notifee.cancelDisplayedNotification(id)),

  dismissAll: () => inOrder(() => notifee.cancelDisplayedNotifications()),

  async shownRequestIds() {
    const shown = await inOrder(() => notifee.getDisplayedNotifications());
    return shown.map(item => requestIdOf(item.notification)).filter(Boolean);
  },

  onOpen(listener) {
    const requestId = unheardTap;
    unheardTap = null;
    openListeners.add(listener);
    if (requestId) {
      listener(requestId);
    }
    return () => {
      openListeners.delete(listener);
    };
  },

  listensInBackground: Boolean(android),
  startListening: async () => android?.setListening(true),
  stopListening: async () => android?.setListening(false),
};
