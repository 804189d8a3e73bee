import { screen } from '@testing-library/react-native';
import { OWNER } from '../../dev/fakes/service.js';
import {
  outside,
  pass,
  renderApp,
  restartApp,
  signedInWorld,
} from './support/renderApp.jsx';
import { giveCode, givePassword, renderNewPhone } from './support/signIn.js';
import { openTab, press, type } from './support/user.js';

const OFFER = 'iPhone 16 can also approve logins';

async function signInAfterAnotherPhone() {
  const world = await renderNewPhone();
  world.service.addDevice({ model: 'iPhone 16' });
  await pass(1000);
  await givePassword();
  await giveCode(world.service.lastMailedCode());
  return world;
}

async function openDevices(world = signedInWorld()) {
  world.service.addDevice({ model: 'iPhone 16' });
  await renderApp(world);
  await openTab('Settings');
  await press('Devices');
  return world;
}

test('a new phone offers to revoke the one before it', async () => {
  await signInAfterAnotherPhone();
  expect(screen.getByText(OFFER)).toBeVisible();
  await press('Review devices');
  expect(screen.getByText('This phone')).toBeVisible();
  await press('Revoke iPhone 16');
  await press('Revoke');
  expect(screen.queryByText('iPhone 16')).toBeNull();

  await press('Back');
  expect(await screen.findByText('No logins waiting.')).toBeVisible();
  expect(screen.queryByText(OFFER)).toBeNull();
});

test('keeping the earlier phone ends the offer for good', async () => {
  const world = await signInAfterAnotherPhone();
  await press('Keep it');
  await restartApp(world);
  expect(screen.queryByText(OFFER)).toBeNull();
});

test('a phone that signed in while the socket was closed is named on the next start', async () => {
  const world = await signInAfterAnotherPhone();
  await press('Keep it');
  world.socket.setBlocked(true);
  await outside(() => world.service.addDevice({ model: 'Galaxy S25' }));
  await restartApp(world);
  expect(screen.getByText('Galaxy S25 can also approve logins')).toBeVisible();
});

test('revoking waits for the password when the service asks for it', async () => {
  const { service } = await openDevices();
  service.forgetPasswords();
  await press('Revoke iPhone 16');
  await press('Revoke');
  await type('Password', OWNER.password);
  expect(service.state.devices[1].revoked).toBeFalsy();
  await press('Confirm');
  expect(service.state.devices[1].revoked).toBe(true);
});

test('a revocation that fails is said, and the device stays listed', async () => {
  const { api } = await openDevices();
  api.simulate.failNext('revokeDevice');
  await press('Revoke iPhone 16');
  await press('Revoke');
  expect(await screen.findByText(/did not answer/)).toBeOnTheScreen();
  expect(screen.getByText('iPhone 16')).toBeVisible();
});

test('servers that have not learnt of a change are named until they have', async () => {
  const world = signedInWorld();
  world.service.addServer({ name: 'web-1' });
  const { id } = world.service.addServer({ name: 'db-1', upToDate: false });
  await openDevices(world);
  expect(screen.getByText('1 of 2 servers up to date')).toBeVisible();
  expect(screen.getByText('db-1')).toBeVisible();
  expect(screen.queryByText('web-1')).toBeNull();

  await outside(() => world.service.changeServer(id, { upToDate: true }));
  expect(screen.getByText('2 of 2 servers up to date')).toBeVisible();
  expect(screen.queryByText('db-1')).toBeNull();
});

test('servers are not called up to date when that could not be checked', async () => {
  const world = signedInWorld();
  world.service.addServer();
  await openDevices(world);
  await press('Revoke iPhone 16');
  world.socket.setBlocked(true);
  world.api.simulate.failNext('listServers');
  const releaseRequests = world.api.simulate.hold('listRequests');
  await press('Revoke');
  expect(screen.queryByText(/up to date$/)).toBeNull();
  expect(screen.getByText(/could not be checked/)).toBeVisible();
  await outside(releaseRequests);
});

test('a phone that is revoked says so, and keeps no secret', async () => {
  const { service, session, secureStore } = await renderApp();
  await outside(() => service.revokeDevice(session.deviceId));
  expect(await screen.findByText('This phone was revoked')).toBeOnTheScreen();
  expect(screen.queryByText('Use offline code')).toBeNull();
  expect(secureStore.entries.size).toBe(0);
});

test('revoking this phone signs it out', async () => {
  const { secureStore } = await openDevices();
  await press('Revoke this phone');
  await press('Revoke and sign out');
  expect(await screen.findByText('Sign in to Shellnod')).toBeOnTheScreen();
  expect(secureStore.entries.size).toBe(0);
});
