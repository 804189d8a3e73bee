import { screen } from '@testing-library/react-native';
import { OWNER } from '../../dev/fakes/service.js';
import themes from '../../src/theme/themes.js';
import {
  addServers,
  confirmPassword,
  shareGroup,
  startOnTab,
} from './support/manage.js';
import { outside, restartApp } from './support/renderApp.jsx';
import { callsTo, raise, risenSheet } from './support/requests.js';
import { openTab, press, type } from './support/user.js';

const CONFIRMATION = 'Type your e-mail to confirm';

/** Settings, on a phone whose cache holds a server and a log. */
async function startUsedPhone() {
  const scene = await startOnTab('Logs', service =>
    service.raiseRequest({ status: 'denied' }),
  );
  await openTab('Settings');
  return scene;
}

function expectNothingLeft({ cache, secureStore }) {
  expect(secureStore.entries.size).toBe(0);
  expect([...cache.entries.values()].join()).not.toMatch(
    /owner@|web-1|My servers|203\.0/,
  );
}

test('Settings shows the account and the beta notice', async () => {
  await startOnTab('Settings');
  expect(screen.getByText(OWNER.email)).toBeVisible();
  expect(screen.getByText('Shellnod 0.1.0 is in beta')).toBeVisible();
});

test('the chosen theme outlasts a restart', async () => {
  const { world } = await startOnTab('Settings');
  await press('Dark', 'radio');
  await restartApp(world);
  expect(screen.getByText('No logins waiting.')).toHaveStyle({
    color: themes.dark.colors.text,
  });
});

test('signing out revokes the phone and leaves nothing of the account on it', async () => {
  const { world, service } = await startUsedPhone();
  await press('Sign out');
  await press('Sign out');
  expectNothingLeft(world);
  expect(service.state.devices[0].revoked).toBe(true);
});

test('signing out dismisses notices, which can name servers', async () => {
  const { world, service } = await startOnTab('Settings');
  await outside(() => service.sendNotice({ title: 'Key used on web-1' }));
  expect(world.notifications.shown).toHaveLength(1);
  await press('Sign out');
  await press('Sign out');
  expect(world.notifications.shown).toEqual([]);
});

test('signing out offline says that the phone is still to be revoked', async () => {
  const { world } = await startUsedPhone();
  await outside(() => world.network.set({ connected: false }));
  await press('Sign out');
  await press('Sign out');
  expectNothingLeft(world);
  expect(screen.getByText(/the service was not told/)).toBeOnTheScreen();
});

test('deletion names the account’s own servers, and no shared one', async () => {
  await startOnTab('Settings', service => {
    addServers(service, 12);
    service.addServer({
      name: 'edge',
      groupId: shareGroup(service, 'member').id,
    });
  });
  await press('Delete my data');
  expect(
    screen.getByText('12 servers will stop being protected'),
  ).toBeVisible();
  await press('Show 4 more');
  expect(screen.getByText(/^node-1, node-2, .*node-12$/)).toBeVisible();
});

test('deletion takes the account’s e-mail, and then signs out', async () => {
  const { world, service } = await startUsedPhone();
  await press('Delete my data');
  await type(CONFIRMATION, 'other@example.com');
  await press('Delete everything');
  expect(screen.getByText(`Type ${OWNER.email} to confirm.`)).toBeVisible();
  expect(callsTo(world, 'requestDeletion')).toEqual([]);

  service.forgetPasswords();
  await type(CONFIRMATION, ' Owner@Example.com ');
  await press('Delete everything');
  await confirmPassword();
  expect(service.state.accounts).toEqual([]);
  expectNothingLeft(world);
  expect(screen.getByText('Your data is being erased')).toBeOnTheScreen();
  expect(screen.queryByText(/revoked/)).toBeNull();
});

test('requests still arrive after a deletion is called off', async () => {
  const { world } = await startOnTab('Settings', service =>
    service.forgetPasswords(),
  );
  await press('Delete my data');
  await type(CONFIRMATION, OWNER.email);
  await press('Delete everything');
  await press('Cancel');
  await raise(world);
  expect(risenSheet()).toBeOnTheScreen();
});
