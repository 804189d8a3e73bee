import { startNotifications } from './support/notifications.js';

const [NOT_DETERMINED, DENIED, AUTHORIZED] = [-1, 0, 1];

function start(os, authorizationStatus) {
  const answer = async () => ({ authorizationStatus });
  return startNotifications(os, {
    getNotificationSettings: answer,
    requestPermission: answer,
  });
}

test.each([
  [NOT_DETERMINED, 'undetermined'],
  [DENIED, 'denied'],
  [AUTHORIZED, 'granted'],
])('on iOS, status %i is %s', async (status, permission) => {
  expect(await start('ios', status).notifications.permission()).toBe(
    permission,
  );
});

test('on Android, "denied" is believed only after asking', async () => {
  const { notifications } = start('android', DENIED);
  expect(await notifications.permission()).toBe('undetermined');
  expect(await notifications.requestPermission()).toBe('denied');
  expect(await notifications.permission()).toBe('denied');
});

test('on Android, switching off the channel for requests counts as denied', async () => {
  const { notifications, notifee } = start('android', AUTHORIZED);
  expect(await notifications.permission()).toBe('granted');
  notifee.isChannelBlocked.mockImplementation(async id => id === 'requests');
  expect(await notifications.permission()).toBe('denied');
});
