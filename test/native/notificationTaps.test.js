import { startNotifications } from './support/notifications.js';
import { emitNativeEvent, promisesSettled } from './support/phone.js';

const FOREGROUND = 'app.notifee.notification-event';
const BACKGROUND = 'app.notifee.notification-event-background';
const [DISMISSED, PRESS] = [0, 1];

const detailOf = requestId => ({ notification: { data: { requestId } } });
const tap = (requestId, event = FOREGROUND) =>
  emitNativeEvent(event, { type: PRESS, detail: detailOf(requestId) });

function listen(notifications) {
  const opened = [];
  const stop = notifications.onOpen(id => opened.push(id));
  return { opened, stop };
}

test('a tap opens its request, from the foreground or the background', () => {
  const { opened } = listen(startNotifications('ios').notifications);
  tap('first', FOREGROUND);
  tap('second', BACKGROUND);
  expect(opened).toEqual(['first', 'second']);
});

test('swiping a request away, or tapping a notice, opens none', () => {
  const { opened } = listen(startNotifications('android').notifications);
  emitNativeEvent(FOREGROUND, { type: DISMISSED, detail: detailOf('first') });
  tap(undefined);
  expect(opened).toEqual([]);
});

test('the tap that started the app opens its request once', async () => {
  const { notifications } = startNotifications('android', {
    getInitialNotification: async () => detailOf('first'),
  });
  await promisesSettled();
  const { opened } = listen(notifications);
  expect(opened).toEqual(['first']);
  tap('first');
  expect(opened).toEqual(['first']);
});

test('a tap while no screen listens is kept for the next one only', () => {
  const { notifications } = startNotifications('android');
  const gone = listen(notifications);
  gone.stop();
  tap('first');
  expect(listen(notifications).opened).toEqual(['first']);
  expect(listen(notifications).opened).toEqual([]);
  expect(gone.opened).toEqual([]);
});
