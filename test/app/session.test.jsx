import { screen } from '@testing-library/react-native';
import { serviceNow } from '../../src/stores/useClockStore.js';
import usePreferencesStore from '../../src/stores/usePreferencesStore.js';
import useServersStore from '../../src/stores/useServersStore.js';
import useSessionStore, {
  signOut,
  startSession,
} from '../../src/stores/useSessionStore.js';
import {
  moveApp,
  outside,
  renderApp,
  restartApp,
  signedInWorld,
} from './support/renderApp.jsx';
import { heading, reviewRequest } from './support/requests.js';
import { press } from './support/user.js';

const refusal = code => ({ status: 401, code, message: 'Sign in again.' });
const serverNames = () =>
  useServersStore.getState().data?.map(server => server.name);
const storedText = ({ cache, secureStore }) =>
  [...cache.entries.values(), ...secureStore.entries.values()].join();

function phoneWithServer() {
  const world = signedInWorld();
  world.service.addServer();
  return renderApp(world);
}

function expectNothingLeft(world) {
  expect(world.secureStore.entries.size).toBe(0);
  expect(storedText(world)).not.toMatch(/web-1|owner@/);
  expect(useSessionStore.getState()).toMatchObject({
    token: null,
    offlineSecret: null,
  });
  expect(heading('Approvals')).toBeNull();
}

test('a plain 401 signs out, but keeps what offline codes need across a restart', async () => {
  const { world } = await reviewRequest();
  world.api.simulate.failNext('decide', refusal('unauthorized'));
  await press('Approve');
  expect(screen.queryByText('Approve')).toBeNull();
  expect(storedText(world)).not.toContain(world.session.token);

  await restartApp(world);
  expect(useSessionStore.getState()).toMatchObject({
    token: null,
    offlineSecret: world.session.offlineSecret,
  });
  expect(serverNames()).toEqual(['web-1']);
});

test('a 401 that says the device is revoked leaves nothing', async () => {
  const world = await phoneWithServer();
  world.api.simulate.failNext('listRequests', refusal('deviceRevoked'));
  await moveApp('active');
  expectNothingLeft(world);
});

test('a socket that says the device is revoked leaves nothing', async () => {
  const world = await phoneWithServer();
  await outside(() => world.service.revokeDevice(world.session.deviceId));
  expectNothingLeft(world);
  expect(useSessionStore.getState().endedBy).toBe('deviceRevoked');
});

test.each([true, false])(
  'signing out leaves only the phone’s own preferences (service reachable: %s)',
  async reachable => {
    const world = await phoneWithServer();
    await outside(() => usePreferencesStore.setState({ theme: 'dark' }));
    await outside(() => world.network.set({ reachable }));

    expect(await outside(signOut)).toBe(reachable);
    expectNothingLeft(world);
    expect(useSessionStore.getState().endedBy).toBeNull();
    await restartApp(world);
    expect(usePreferencesStore.getState().theme).toBe('dark');
  },
);

test.each([
  ['reply', ({ resolve }) => resolve({ servers: [{ name: 'web-1' }] })],
  ['401', ({ reject }) => reject(refusal('deviceRevoked'))],
])('a late %s to one account does not touch the next', async (_, settle) => {
  const world = await phoneWithServer();
  const calls = [];
  jest
    .spyOn(world.api, 'listServers')
    .mockImplementation(
      () => new Promise((resolve, reject) => calls.push({ resolve, reject })),
    );
  await moveApp('active');
  await outside(signOut);
  const { email } = world.service.addAccount({ email: 'next@example.com' });
  await outside(() => startSession(world.service.addDevice({ email })));

  await outside(() => settle(calls[0]));
  expect(serverNames()).toBeUndefined();
  expect(useSessionStore.getState().account.email).toBe(email);
});

test('another account does not inherit the servers that a plain 401 kept', async () => {
  const world = await phoneWithServer();
  world.api.simulate.failNext('listRequests', refusal('unauthorized'));
  await moveApp('active');
  world.api.simulate.hold('listServers');
  const { email } = world.service.addAccount({ email: 'next@example.com' });

  await outside(() => startSession(world.service.addDevice({ email })));
  expect(storedText(world)).not.toMatch(/web-1|owner@/);
});

test('a cold start with no network has the servers and the service’s clock', async () => {
  const world = await phoneWithServer();
  world.service.state.clockAheadMs = 90_000;
  await moveApp('active');
  await outside(() => world.network.set({ connected: false }));

  await restartApp(world);
  expect(serverNames()).toEqual(['web-1']);
  expect(serviceNow() - Date.now()).toBe(90_000);
});

test('a message that lay unread while the app was suspended does not set the clock back', async () => {
  const world = await renderApp();
  const now = world.service.state.now();
  await outside(() => world.network.set({ connected: false }));
  jest.setSystemTime(Date.now() + 3_600_000);

  await outside(() => world.socket.emit({ type: 'pong', now }));
  expect(serviceNow()).toBe(Date.now());
});

test('the cache holds no secret, and every stored entry has a version', async () => {
  const { cache, secureStore, session } = await phoneWithServer();
  await outside(() => startSession(session));
  const cached = [...cache.entries.values()];
  expect(cached.join()).not.toContain(session.token);
  expect(cached.join()).not.toContain(session.offlineSecret);
  for (const entry of [...cached, ...secureStore.entries.values()]) {
    expect(JSON.parse(entry).version).toBeGreaterThan(0);
  }
});

test('a damaged cache entry is read again from the service', async () => {
  const world = await phoneWithServer();
  world.cache.entries.set('servers', '{"state":');
  await restartApp(world);
  expect(serverNames()).toEqual(['web-1']);
});

test('a keychain that cannot be read is not taken for a sign-out', async () => {
  const world = signedInWorld();
  jest
    .spyOn(world.secureStore, 'get')
    .mockRejectedValueOnce(new Error('Locked'));
  await renderApp(world);
  expect(heading(/could not open its secure storage/)).toBeVisible();

  await press('Try again');
  expect(await screen.findByText('No logins waiting.')).toBeVisible();
});
