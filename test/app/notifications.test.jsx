import { screen } from '@testing-library/react-native';
import { startRuntime } from '../../src/runtime.js';
import {
  moveApp,
  outside,
  pass,
  renderApp,
  restartApp,
  signedInWorld,
} from './support/renderApp.jsx';
import {
  APPROVED_ELSEWHERE,
  button,
  callsTo,
  heading,
  raise,
  reviewRequest,
} from './support/requests.js';
import { press } from './support/user.js';

const ONLY_WHEN_OPEN = 'Approvals will only appear when the app is open.';

/** As after a reboot: the runtime runs, and nothing is on screen. */
async function startInBackground(world = signedInWorld()) {
  await moveApp('background');
  await outside(() => startRuntime(world));
  return world;
}

describe('with no screen', () => {
  test('the phone listens, and registers its model and push token', async () => {
    const world = await startInBackground();
    expect(world.notifications.isListening).toBe(true);
    expect(callsTo(world, 'registerDevice')[0].args).toEqual([
      {
        model: 'Pixel 9',
        os: 'Android 16',
        pushToken: await world.pushChannel.register(),
      },
    ]);
  });

  test('a request sounds once, and lasts as long as it can be answered', async () => {
    const world = await startInBackground();
    const show = jest.spyOn(world.notifications, 'showRequest');
    const login = await raise(world, { newAddress: true });
    await outside(() =>
      world.socket.emit({ type: 'changed', subject: 'requests' }),
    );

    expect(show.mock.calls.flat()).toEqual([
      {
        id: login.id,
        title: 'SSH login: deploy@web-1',
        body: `${login.reference} · shell from new address 203.0.113.7`,
        timeoutMs: 120_000,
        quiet: false,
      },
    ]);
    await pass(120_000);
    expect(world.notifications.shown).toEqual([]);
  });

  test('a request from a silenced address makes no sound', async () => {
    const world = await startInBackground();
    await raise(world, { quiet: true });
    expect(world.notifications.shown).toMatchObject([{ quiet: true }]);
  });

  test('one that is decided elsewhere disappears', async () => {
    const world = await startInBackground();
    const [decided, other] = [await raise(world), await raise(world)];
    await outside(() =>
      world.service.endRequest(decided.id, APPROVED_ELSEWHERE),
    );
    expect(await world.notifications.shownRequestIds()).toEqual([other.id]);
  });

  test('one that an earlier run left behind disappears', async () => {
    const world = signedInWorld();
    await world.notifications.showRequest({ id: 'long-gone' });
    await startInBackground(world);
    expect(world.notifications.shown).toEqual([]);
  });

  test('a notice from the service is shown', async () => {
    const world = await startInBackground();
    const notice = { title: 'Emergency key used', body: 'On web-1.' };
    await outside(() =>
      world.service.sendNotice({ kind: 'keyUsed', ...notice }),
    );
    expect(world.notifications.shown).toMatchObject([notice]);
  });

  test('a revoked phone replaces its notices with a signed-out notice', async () => {
    const world = await startInBackground();
    await outside(() =>
      world.service.sendNotice({ title: 'Key used on web-1' }),
    );
    await outside(() => world.service.revokeDevice(world.session.deviceId));
    expect(world.notifications.shown).toMatchObject([
      { title: 'This phone was signed out' },
    ]);
  });

  test('a revoked phone clears its tray and stops listening', async () => {
    const world = await startInBackground();
    await raise(world);
    await outside(() => world.service.revokeDevice(world.session.deviceId));
    expect(await world.notifications.shownRequestIds()).toEqual([]);
    expect(world.notifications.isListening).toBe(false);
  });
});

describe('a tap', () => {
  test.each(['active', 'background'])(
    'opens that request while the app is %s',
    async state => {
      const world = await renderApp();
      await moveApp(state);
      await raise(world);
      const login = await raise(world, { unixUser: 'root' });
      await outside(() => world.notifications.tap(login.id));
      await moveApp('active');
      expect(heading('root@web-1')).toBeVisible();
      expect(login.status).toBe('pending');
    },
  );

  test('opens that request from a cold start', async () => {
    const world = signedInWorld();
    const login = world.service.raiseRequest();
    world.notifications.tap(login.id);
    await renderApp(world);
    await press('Approve');
    expect(login.status).toBe('approved');
  });

  test('that comes too late says who decided', async () => {
    const world = signedInWorld();
    world.notifications.tap(world.service.raiseRequest(APPROVED_ELSEWHERE).id);
    await renderApp(world);
    expect(heading('Already decided by iPhone 16')).toBeVisible();
  });

  test('over another request does not inherit its live buttons', async () => {
    const { world, login } = await reviewRequest();
    const other = await raise(world, { unixUser: 'root' });
    await pass(1_000);
    await outside(() => world.notifications.tap(other.id));
    expect(button('Approve')).toBeDisabled();

    await press('Deny');
    expect([login.status, other.status]).toEqual(['pending', 'denied']);
  });
});

describe('what keeps requests away', () => {
  test('refused permission shows a banner that leads to settings, until it is granted', async () => {
    const world = signedInWorld();
    Object.assign(world.notifications, {
      status: 'undetermined',
      answerWhenAsked: 'denied',
    });
    await renderApp(world);
    expect(world.notifications.status).toBe('denied');
    expect(screen.getByText(ONLY_WHEN_OPEN)).toBeVisible();

    await press('Open settings');
    expect(world.systemSettings.opened).toEqual(['notifications']);
    world.notifications.status = 'granted';
    await moveApp('active');
    expect(screen.queryByText(ONLY_WHEN_OPEN)).toBeNull();
  });

  test('the battery exemption is offered until it is declined', async () => {
    const world = signedInWorld();
    world.systemSettings.batteryIsRestricted = true;
    await renderApp(world);
    await press('Open settings');
    expect(world.systemSettings.opened).toEqual(['battery']);

    await press('Not now');
    await restartApp(world);
    expect(screen.queryByText(/Battery saving/)).toBeNull();
  });

  test('a refused background service is reported, and can be tried again', async () => {
    const world = signedInWorld();
    jest
      .spyOn(world.notifications, 'startListening')
      .mockRejectedValueOnce(new Error('Not allowed'));
    await renderApp(world);
    expect(screen.getByText('Not listening in the background')).toBeVisible();
    await press('Try again');
    expect(world.notifications.isListening).toBe(true);
  });

  test('a phone that cannot listen in the background says that the app must be open', async () => {
    const world = signedInWorld();
    world.notifications.listensInBackground = false;
    await renderApp(world);
    expect(screen.getByText(/Shellnod must be open/)).toBeVisible();
  });
});
