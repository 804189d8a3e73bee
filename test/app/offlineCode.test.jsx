import { screen } from '@testing-library/react-native';
import {
  outside,
  pass,
  renderApp,
  restartApp,
  signedInWorld,
} from './support/renderApp.jsx';
import { press, type } from './support/user.js';
import { DEVICE_SECRET, SERVER_ID } from '../common/offlineVectors.js';

const WINDOW_START_MS = 1_800_000_000_000;
const HOUR_MS = 3_600_000;

const expectResponse = digits =>
  expect(screen.getByLabelText(`Response: ${digits}`)).toBeVisible();

/** The phone, server and time of the published vectors. */
function vectorWorld() {
  jest.setSystemTime(WINDOW_START_MS);
  const world = signedInWorld();
  const { entries } = world.secureStore;
  const session = {
    ...JSON.parse(entries.get('session')),
    offlineSecret: DEVICE_SECRET,
  };
  entries.set('session', JSON.stringify(session));
  world.service.addServer({ id: SERVER_ID, name: 'vault' });
  return world;
}

async function openInAirplaneMode(world) {
  await renderApp(world);
  await outside(() => world.network.set({ connected: false }));
  await restartApp(world);
  await press('Offline code');
  return world;
}

test('a cold start with no network gives the response, and a tap copies it', async () => {
  const { clipboard } = await openInAirplaneMode(vectorWorld());
  await type('Challenge', '000 00');
  expect(screen.queryByLabelText(/^Response/)).toBeNull();
  await type('Challenge', ' ooo-007');
  await press('Response: 0173 8514');
  expect(clipboard.text).toBe('01738514');
});

test('the response changes with the window, and the one before stays in view', async () => {
  await openInAirplaneMode(vectorWorld());
  await type('Challenge', '012345');
  expectResponse('8061 6086');
  await pass(WINDOW_START_MS + 45_000 - Date.now());
  expect(screen.getByRole('timer', { name: '15 seconds left' })).toBeVisible();
  await pass(15_000);
  expectResponse('5085 1961');
  expect(screen.getByText(/still works: 8061 6086/)).toBeVisible();
});

test('the window starts as the group’s, and can be matched to the terminal', async () => {
  const world = vectorWorld();
  world.service.state.groups[0].offlineWindowSec = 90;
  await openInAirplaneMode(world);
  expect(screen.getByLabelText('Window in seconds')).toHaveDisplayValue('90');
  await type('Challenge', '999999');
  await type('Window in seconds', '3');
  expect(screen.queryByLabelText(/^Response/)).toBeNull();
  await type('Window in seconds', '300');
  expectResponse('1422 1293');
});

test('a slow clock is allowed for, unless the user has set it since', async () => {
  const world = vectorWorld();
  jest.setSystemTime(WINDOW_START_MS - HOUR_MS);
  world.service.state.clockAheadMs = HOUR_MS;
  await openInAirplaneMode(world);
  await type('Challenge', '012345');
  expect(screen.getByText('This phone’s clock was 1 hour slow')).toBeVisible();
  expectResponse('8061 6086');

  jest.setSystemTime(WINDOW_START_MS);
  await press('Use the clock as it is');
  expectResponse('8061 6086');
});

test('after a plain 401, the sign-in screen still leads to offline codes', async () => {
  const world = await renderApp(vectorWorld());
  world.service.state.devices.length = 0;
  await restartApp(world);
  await screen.findByText('You were signed out');
  await restartApp(world);
  await press('Use offline code');
  await type('Challenge', '012345');
  expectResponse('8061 6086');
});

test('one of 500 servers is found by searching', async () => {
  const world = vectorWorld();
  for (let number = 1; number < 500; number++) {
    world.service.addServer({ name: `app-${number}` });
  }
  await openInAirplaneMode(world);
  await type('Challenge', '012345');
  expect(screen.queryByLabelText(/^Response/)).toBeNull();
  await press('Choose the server');
  expect(screen.getByText(/^Search to find the other/)).toBeVisible();
  await type('Search', ' VAU ');
  await press(/^vault/);
  expectResponse('8061 6086');
});

test('with no servers, the screen points to emergency keys', async () => {
  await openInAirplaneMode(signedInWorld());
  expect(screen.getByText(/type an emergency key/)).toBeVisible();
});
