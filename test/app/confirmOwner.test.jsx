import { screen } from '@testing-library/react-native';
import { outside, renderApp, restartApp } from './support/renderApp.jsx';
import { raise } from './support/requests.js';
import { openTab, press, type } from './support/user.js';

const SETTING = /Confirm before approving/;
const setting = () => screen.getByRole('switch', { name: SETTING });

async function phoneThatConfirms() {
  const world = await renderApp();
  await openTab('Settings');
  await press(SETTING, 'switch');
  world.secureStore.ownerConfirms = false;
  return world;
}

async function answer(world, title) {
  const login = await raise(world);
  await press('Review');
  await press(title);
  return login;
}

test('Approve waits for the owner, also after a restart', async () => {
  const world = await restartApp(await phoneThatConfirms());
  const login = await answer(world, 'Approve');
  expect(login.status).toBe('pending');
  expect(screen.getByText(/could not confirm that it is you/)).toBeVisible();

  world.secureStore.ownerConfirms = true;
  await press('Approve');
  expect(login.status).toBe('approved');
});

test('Deny never asks', async () => {
  const login = await answer(await phoneThatConfirms(), 'Deny');
  expect(login.status).toBe('denied');
});

describe('an offline response', () => {
  const queryResponse = () => screen.queryByLabelText(/^Response: /);

  async function requestResponse({ ownerConfirms }) {
    const world = await phoneThatConfirms();
    await outside(() => world.service.addServer());
    world.secureStore.ownerConfirms = ownerConfirms;
    await press('Offline code');
    await type('Challenge', '012345');
    await press('Show response');
  }

  test('stays hidden if the owner check fails', async () => {
    await requestResponse({ ownerConfirms: false });
    expect(queryResponse()).toBeNull();
    expect(screen.getByText(/could not confirm that it is you/)).toBeVisible();
  });

  test('shows after the owner check', async () => {
    await requestResponse({ ownerConfirms: true });
    expect(queryResponse()).toBeVisible();
  });

  test('needs another check for another challenge', async () => {
    await requestResponse({ ownerConfirms: true });
    await type('Challenge', '543210');
    expect(queryResponse()).toBeNull();
  });
});

test('only the owner can turn the setting off', async () => {
  const world = await phoneThatConfirms();
  await press(SETTING, 'switch');
  expect(setting()).toBeChecked();

  world.secureStore.ownerConfirms = true;
  await press(SETTING, 'switch');
  expect(setting()).not.toBeChecked();
});

test('it cannot be turned on without a screen lock', async () => {
  const world = await renderApp();
  world.secureStore.hasScreenLock = false;
  await openTab('Settings');
  await press(SETTING, 'switch');
  expect(setting()).not.toBeChecked();
  expect(
    screen.getByText('Set a screen lock on this phone first.'),
  ).toBeVisible();
});

test('removing the screen lock afterwards locks nobody out', async () => {
  const world = await phoneThatConfirms();
  world.secureStore.hasScreenLock = false;
  expect((await answer(world, 'Approve')).status).toBe('approved');
});
