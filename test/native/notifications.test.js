import { REQUEST, startNotifications } from './support/notifications.js';

const NOTICE = {
  id: 'notice-1',
  title: 'New phone',
  body: 'Pixel 9 signed in',
};
const [SECRET, PUBLIC] = [-1, 1];
const [LOW, HIGH] = [2, 4];

describe.each(['android', 'ios'])('notifications on %s', os => {
  test('lists shown requests, without notices or dismissed ones', async () => {
    const { notifications } = startNotifications(os);
    await notifications.showRequest(REQUEST);
    await notifications.showRequest({ ...REQUEST, id: 'request-2' });
    await notifications.showNotice(NOTICE);
    await notifications.dismiss(REQUEST.id);
    expect(await notifications.shownRequestIds()).toEqual(['request-2']);
  });

  test('dismissAll removes requests and notices', async () => {
    const { notifications, tray } = startNotifications(os);
    await notifications.showRequest(REQUEST);
    await notifications.showNotice(NOTICE);
    await notifications.dismissAll();
    expect(tray.size).toBe(0);
  });

  test('a request decided at once elsewhere leaves nothing behind', async () => {
    const { notifications, tray } = startNotifications(os);
    await Promise.all([
      notifications.showRequest(REQUEST),
      notifications.dismiss(REQUEST.id),
    ]);
    expect(tray.size).toBe(0);
  });

  test('one that fails to show does not hold up the next', async () => {
    const { notifications, tray } = startNotifications(os);
    await expect(
      notifications.showRequest({ ...REQUEST, id: '' }),
    ).rejects.toThrow();
    await notifications.showRequest(REQUEST);
    expect([...tray.keys()]).toEqual([REQUEST.id]);
  });
});

describe('notifications on Android', () => {
  async function show(request, { locked = false } = {}) {
    const { notifications, notifee, phone, tray } =
      startNotifications('android');
    phone.isLocked.mockResolvedValue(locked);
    await notifications.showRequest({ ...REQUEST, ...request });
    return {
      ...tray.get(REQUEST.id),
      channel: notifee.createChannel.mock.lastCall[0],
    };
  }

  test('a request sounds, ends with its login, and can only open the app', async () => {
    const { android, channel, title } = await show();
    expect(title).toBe(REQUEST.title);
    expect(channel).toMatchObject({ importance: HIGH, sound: 'default' });
    expect(android).toMatchObject({
      channelId: channel.id,
      timeoutAfter: 90_000,
      pressAction: { launchActivity: 'default' },
    });
    expect(android.actions).toBeUndefined();
  });

  test('a quiet request neither sounds nor vibrates', async () => {
    const { android, channel } = await show({ quiet: true });
    expect(channel).toMatchObject({ importance: LOW, vibration: false });
    expect([channel.sound, android.sound]).toEqual([undefined, undefined]);
  });

  test('a request with no time left is no error', async () => {
    const { android } = await show({ timeoutMs: 0 });
    expect(android.timeoutAfter).toBe(1);
  });

  test('markup in a name stays text', async () => {
    const { title, body } = await show({
      title: '<b>root</b>',
      body: 'a&b\n<!--',
    });
    expect(title).toBe('&lt;b&gt;root&lt;/b&gt;');
    expect(body).toBe('a&amp;b<br>&lt;!--');
  });

  test('details leave the screen when the phone locks', async () => {
    expect((await show()).android.visibility).toBe(SECRET);
  });

  test('a locked phone says only that a login is waiting', async () => {
    const shown = await show({}, { locked: true });
    expect(shown).toMatchObject({
      title: 'A login is waiting',
      android: { visibility: PUBLIC },
    });
    expect(JSON.stringify(shown)).not.toMatch(/deploy|web-1|203\.0/);
  });

  test('a notice stays off the lock screen', async () => {
    const { notifications, phone, tray } = startNotifications('android');
    phone.isLocked.mockResolvedValue(true);
    await notifications.showNotice(NOTICE);
    expect(tray.get(NOTICE.id)).toMatchObject({
      ...NOTICE,
      android: { visibility: SECRET },
    });
  });

  test('listening starts and stops the foreground service', async () => {
    const { notifications, phone } = startNotifications('android');
    await notifications.startListening();
    await notifications.stopListening();
    expect(notifications.listensInBackground).toBe(true);
    expect(phone.setListening.mock.calls).toEqual([[true], [false]]);
  });
});

describe('notifications on iOS', () => {
  test('a request sounds, with its text as it came', async () => {
    const { notifications, tray } = startNotifications('ios');
    await notifications.showRequest({ ...REQUEST, title: 'R&D <1>' });
    expect(tray.get(REQUEST.id)).toMatchObject({
      title: 'R&D <1>',
      ios: { sound: 'default' },
    });
  });

  test('a quiet request is listed with no sound or banner', async () => {
    const { notifications, tray } = startNotifications('ios');
    await notifications.showRequest({ ...REQUEST, quiet: true });
    const { ios } = tray.get(REQUEST.id);
    expect(ios.sound).toBeUndefined();
    expect(ios.foregroundPresentationOptions).toMatchObject({
      banner: false,
      list: true,
    });
  });

  test('there is no listening in the background', async () => {
    const { notifications } = startNotifications('ios');
    expect(notifications.listensInBackground).toBe(false);
    await expect(notifications.startListening()).resolves.toBeUndefined();
  });
});
