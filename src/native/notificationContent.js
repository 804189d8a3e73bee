import { AndroidImportance, AndroidVisibility } from '@notifee/react-native';

export const CHANNELS = {
  requests: {
    id: 'requests',
    name: 'Logins waiting',
    importance: AndroidImportance.HIGH,
    sound: 'default',
  },
  quietRequests: {
    id: 'quietRequests',
    name: 'Logins waiting, silent',
    description: 'Already on screen, or from an address that keeps trying.',
    importance: AndroidImportance.LOW,
    vibration: false,
  },
  notices: {
    id: 'notices',
    name: 'Account and server notices',
    importance: AndroidImportance.DEFAULT,
    sound: 'default',
  },
};

const HTML = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '\n': '<br>' };

// On Android, notifee reads titles and bodies as HTML.
const asHtml = text => text.replace(/[&<>\n]/g, character => HTML[character]);

/**
 * Android shows a PRIVATE notification whole on the lock screen unless the user
 * has said otherwise. So details are SECRET, and a request that finds the phone
 * locked is announced without them.
 */
export function forAndroid(
  { id, title, body, data, channel, timeoutMs },
  isLocked,
) {
  const isRequest = channel !== CHANNELS.notices;
  const bare = isRequest && isLocked;
  return {
    id,
    data,
    title: bare ? 'A login is waiting' : asHtml(title),
    body: bare ? 'Tap to review it.' : asHtml(body),
    android: {
      channelId: channel.id,
      // Android 7 has no channels, and reads these two here.
      importance: channel.importance,
      ...(channel.sound && { sound: channel.sound }),
      // Notifee throws on a time-out of zero.
      timeoutAfter: isRequest ? Math.max(1, Math.ceil(timeoutMs)) : undefined,
      visibility: bare ? AndroidVisibility.PUBLIC : AndroidVisibility.SECRET,
      smallIcon: 'ic_notification',
      onlyAlertOnce: true,
      showTimestamp: true,
      pressAction: { id: 'default' },
    },
  };
}

export function forIos({ id, title, body, data, channel }) {
  const { sound } = channel;
  const silent = { foregroundPresentationOptions: { banner: false } };
  return { id, title, body, data, ios: sound ? { sound } : silent };
}
