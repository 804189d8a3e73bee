import { screen } from '@testing-library/react-native';
import {
  moveApp,
  outside,
  pass,
  renderApp,
  signedInWorld,
} from './support/renderApp.jsx';
import {
  APPROVED_ELSEWHERE,
  button,
  callsTo,
  heading,
  OFFLINE_BANNER,
  raise,
  requestRows,
  reviewRequest,
} from './support/requests.js';
import { press } from './support/user.js';

const SLOW = /taking longer than usual/;

/** The service draws up the next list at once, but it arrives on `deliver()`. */
function delayNextList({ api }) {
  const list = api.listRequests();
  let deliver;
  const late = new Promise(resolve => (deliver = () => resolve(list)));
  jest.spyOn(api, 'listRequests').mockReturnValueOnce(late);
  return deliver;
}

describe('realtime', () => {
  test('a request made while the socket is down still appears, once', async () => {
    const world = await renderApp();
    await outside(() => world.socket.setBlocked(true));
    await raise(world);
    expect(requestRows()).toEqual([]);

    await pass(4_000);
    expect(requestRows()).toHaveLength(1);
    expect(world.notifications.shown).toHaveLength(1);

    await outside(() => world.socket.setBlocked(false));
    expect(requestRows()).toHaveLength(1);
  });

  test('a decision made while the socket is down reaches the open request', async () => {
    const { world, login } = await reviewRequest();
    await outside(() => world.socket.setBlocked(true));
    await outside(() => world.service.endRequest(login.id, APPROVED_ELSEWHERE));
    await pass(4_000);
    expect(heading('Already decided by iPhone 16')).toBeVisible();
  });

  test.each([
    ['reconnecting', world => outside(() => world.socket.setBlocked(false))],
    ['resuming', () => moveApp('active')],
  ])('%s reads the list at once', async (_, event) => {
    const world = await renderApp();
    await outside(() => world.socket.setBlocked(true));
    await raise(world);
    await event(world);
    expect(requestRows()).toHaveLength(1);
  });

  test('nothing is polled while the socket is open', async () => {
    const world = await renderApp();
    const { length } = world.api.calls;
    await pass(60_000);
    expect(world.api.calls).toHaveLength(length);
  });

  test('a repeated push neither doubles a request nor revives an ended one', async () => {
    const world = await renderApp();
    const request = { ...(await raise(world)) };
    const repeat = () =>
      outside(() => world.socket.emit({ type: 'request', request }));
    await repeat();
    expect(requestRows()).toHaveLength(1);

    await outside(() => world.service.endRequest(request.id));
    await repeat();
    expect(requestRows()).toEqual([]);
  });

  test('a late list neither drops a newer request nor revives an ended one', async () => {
    const world = await renderApp();
    const old = await raise(world);
    const deliver = delayNextList(world);
    await moveApp('active');
    await outside(() => world.service.endRequest(old.id));
    await raise(world, { unixUser: 'root' });

    await outside(deliver);
    expect(requestRows()).toHaveLength(1);
    expect(requestRows()[0]).toHaveTextContent(/root@web-1/);
  });
});

describe('in the background', () => {
  async function startWithClosedSocket() {
    const world = await renderApp();
    await outside(() => world.socket.setBlocked(true));
    await moveApp('background');
    return world;
  }

  test('the poll timer stops', async () => {
    const world = await startWithClosedSocket();
    const callCount = world.api.calls.length;
    await pass(60_000);
    expect(world.api.calls).toHaveLength(callCount);
  });

  test('the poll timer restarts on resume', async () => {
    const world = await startWithClosedSocket();
    await moveApp('active');
    await raise(world);
    await pass(4_000);
    expect(requestRows()).toHaveLength(1);
  });

  test('a failed reconnect attempt polls for requests', async () => {
    const world = await startWithClosedSocket();
    const login = await raise(world);
    await outside(world.socket.failReconnect);
    expect(world.notifications.shown).toMatchObject([{ id: login.id }]);
  });

  test('a heartbeat retries a failed read', async () => {
    const world = await startWithClosedSocket();
    const login = await raise(world);
    world.api.simulate.failNext('listRequests');
    await outside(() => world.socket.setBlocked(false));
    expect(world.notifications.shown).toEqual([]);

    await outside(() => world.socket.emit({ type: 'pong' }));
    expect(world.notifications.shown).toMatchObject([{ id: login.id }]);
  });
});

describe('failures', () => {
  test('the first successful poll after an outage reconnects the socket', async () => {
    const world = await renderApp();
    await outside(() => world.socket.setBlocked(true));
    world.api.simulate.failNext('listRequests');
    await pass(4_000);
    const wake = jest.spyOn(world.socket, 'wake');

    await pass(12_000);
    expect(wake).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['the phone has no network', 'connected'],
    ['the service is unreachable', 'reachable'],
  ])('Approve and Deny are disabled while %s', async (_, link) => {
    const { world, login } = await reviewRequest();
    await outside(() => world.network.set({ [link]: false }));
    await pass(1_000);
    expect(button(OFFLINE_BANNER)).toBeVisible();
    expect(button('Approve')).toBeDisabled();
    expect(button('Deny')).toBeDisabled();

    await outside(() => world.network.set({ [link]: true }));
    expect(screen.queryByText(OFFLINE_BANNER)).toBeNull();
    await press('Approve');
    expect(login.status).toBe('approved');
  });

  test('offline, the app does not claim that nothing waits, and leads to the offline code', async () => {
    const world = signedInWorld();
    world.network.set({ connected: false });
    await renderApp(world);
    expect(heading('No logins waiting.')).toBeNull();

    await press(OFFLINE_BANNER);
    expect(heading('Offline code')).toBeVisible();
  });

  test('a slow answer shows a spinner, then a retry message, and the retry decides', async () => {
    const { world, login } = await reviewRequest();
    const giveUp = world.api.simulate.hold('decide');
    world.api.simulate.failNext('decide');
    await press('Approve');
    expect(button('Approve')).toBeBusy();
    await pass(4_000);
    expect(screen.getByText(SLOW)).toBeVisible();

    await outside(giveUp);
    expect(screen.getByText(/Try again\.$/)).toBeVisible();
    expect(button(OFFLINE_BANNER)).toBeVisible();

    await pass(4_000);
    expect(callsTo(world, 'decide')).toHaveLength(1);
    await press('Approve');
    expect(login.status).toBe('approved');
  });

  test('an approval whose reply was lost still ends as this phone’s own', async () => {
    const { world } = await reviewRequest();
    await outside(() => world.socket.setBlocked(true));
    const { decide } = world.api;
    jest.spyOn(world.api, 'decide').mockImplementationOnce(async (...call) => {
      await decide(...call);
      world.api.simulate.failNext('decide');
      return decide(...call);
    });

    await press('Approve');
    await pass(4_000);
    expect(heading('Approved')).toBeVisible();
  });

  test('a read that met an outage is repeated without being asked', async () => {
    const world = await renderApp();
    // One new server triggers several reads, and all of them must fail.
    const listServers = jest
      .spyOn(world.api, 'listServers')
      .mockRejectedValue({ status: 503, code: 'unavailable' });
    await outside(() => world.service.addServer());
    expect(button('Go to Servers')).toBeVisible();

    listServers.mockRestore();
    await pass(4_000);
    expect(screen.queryByText('Go to Servers')).toBeNull();
  });

  test('a refusal shows the service’s own message', async () => {
    const { world } = await reviewRequest();
    const message = 'The decision is not valid.';
    world.api.simulate.failNext('decide', {
      status: 400,
      code: 'invalid',
      message,
    });
    await press('Approve');
    expect(screen.getByText(message)).toBeVisible();
    expect(button('Approve')).toBeEnabled();
  });

  test('a slow first list shows a spinner, a note, and then a way to retry', async () => {
    const world = signedInWorld();
    const message = 'The service is busy.';
    let fail;
    const list = jest
      .spyOn(world.api, 'listRequests')
      .mockReturnValue(new Promise((_, reject) => (fail = reject)));
    await renderApp(world);
    expect(screen.getByLabelText('Loading')).toBeVisible();
    await pass(4_000);
    expect(screen.getByText(SLOW)).toBeVisible();

    await outside(() => fail({ status: 503, code: 'unavailable', message }));
    expect(screen.getByText(message)).toBeVisible();
    list.mockRestore();
    await press('Try again');
    expect(heading('No logins waiting.')).toBeVisible();
  });
});
