import { screen } from '@testing-library/react-native';
import {
  moveApp,
  outside,
  pass,
  renderApp,
  restartApp,
  signedInWorld,
} from './support/renderApp.jsx';
import { openTab, press, type } from './support/user.js';

const shownKeys = () =>
  screen.queryAllByText(/^\w{5}-\w{5}$/).map(text => text.props.children);

const wasConfirmed = api =>
  api.calls.some(({ name }) => name === 'confirmKeys');

async function openKeys() {
  const world = await renderApp();
  await openTab('Settings');
  await press(/^Emergency keys/);
  return world;
}

async function replaceKeys() {
  await press('Generate new set');
  await press('Replace keys');
}

async function expectVerdict(key, verdict) {
  await type('A key from your paper', key);
  await press('Test key');
  expect(screen.getByText(verdict)).toBeVisible();
}

test('an account with no keys is warned, and gets ten, once', async () => {
  const world = await renderApp(signedInWorld({ account: { hasKeys: false } }));
  expect(screen.getByText('You have no emergency keys')).toBeVisible();
  await press('Get new keys');
  await press('Show my keys');
  const keys = shownKeys();
  expect(new Set(keys).size).toBe(10);
  await press('Copy all');
  expect(world.clipboard.text.split('\n')).toEqual(keys);

  const stored = JSON.stringify([
    ...world.cache.entries,
    ...world.secureStore.entries,
  ]);
  keys.forEach(key =>
    expect(stored).not.toMatch(RegExp(key.replace('-', '-?'))),
  );

  await press('I have written them down');
  await expectVerdict(keys[9], 'This key works');
  await press('Done');
  expect(screen.getByText('10 of 10 unused')).toBeVisible();
  expect(shownKeys()).toEqual([]);
});

test('going back asks first, and hides the keys until they are wanted again', async () => {
  await openKeys();
  await replaceKeys();
  const keys = shownKeys();
  await press('Back');
  expect(screen.getByText('Are all ten written down?')).toBeVisible();
  expect(shownKeys()).toEqual([]);
  await press('Show keys');
  expect(shownKeys()).toEqual(keys);

  await press('Back');
  await press('Skip test');
  expect(await screen.findByText('Sign out')).toBeVisible();
});

test('a test tells valid, used and unknown keys apart, and spends none', async () => {
  const { service, account } = await openKeys();
  await outside(() => service.spendKey(account.keys[1]));
  await expectVerdict(` ${account.keys[0].toLowerCase()} `, 'This key works');
  await expectVerdict(account.keys[0], 'This key works');
  await expectVerdict(account.keys[1], 'This key was already used');
  await expectVerdict('AAAAA-AAAAA', 'This key is unknown');
  await expectVerdict('AAAAA', 'An emergency key has 10 characters.');
  expect(screen.queryByText('This key is unknown')).toBeNull();
  expect(screen.getByText('9 of 10 unused')).toBeVisible();
});

test('below three keys, Approvals and the keys screen both warn', async () => {
  const { service, account } = await renderApp();
  await outside(() =>
    account.keys.slice(3).forEach(key => service.spendKey(key)),
  );
  expect(screen.queryByText(/keys left/)).toBeNull();
  await outside(() => service.spendKey(account.keys[0]));
  expect(screen.getByText('Only 2 emergency keys left')).toBeVisible();

  await press('Get new keys');
  expect(screen.getByText('2 of 10 unused')).toBeVisible();
  expect(screen.getByText('Only 2 emergency keys left')).toBeVisible();
});

test('a key from a replaced set fails', async () => {
  const { account } = await openKeys();
  await replaceKeys();
  await press('I have written them down');
  await expectVerdict(account.keys[0], 'This key is unknown');
});

test('a lost reply to Generate new set leaves the old keys working', async () => {
  const { api, account } = await openKeys();
  api.simulate.failNext('generateKeys');
  await replaceKeys();
  expect(screen.getByText(/did not answer/)).toBeVisible();
  await expectVerdict(account.keys[0], 'This key works');
});

test('keys that arrive after the user has left replace nothing', async () => {
  const { api } = await openKeys();
  const release = api.simulate.hold('generateKeys');
  await replaceKeys();
  await press('Back');
  await outside(release);
  await pass(1000);
  expect(wasConfirmed(api)).toBe(false);
});

test('keys that arrive in the background count only once they are seen', async () => {
  const { api } = await openKeys();
  const release = api.simulate.hold('generateKeys');
  await replaceKeys();
  await moveApp('background');
  await outside(release);
  expect([shownKeys().length, wasConfirmed(api)]).toEqual([0, false]);
  await moveApp('active');
  expect([shownKeys().length, wasConfirmed(api)]).toEqual([10, true]);
});

test('keys that the service has not confirmed say so, until it has', async () => {
  const { api, network } = await openKeys();
  const release = api.simulate.hold('confirmKeys');
  await replaceKeys();
  await outside(() => network.set({ connected: false }));
  await outside(release);
  expect(screen.getByText('These keys are not confirmed yet')).toBeVisible();
  await press('Back');
  expect(
    screen.getByText('Leave before these keys are confirmed?'),
  ).toBeVisible();
  await press('Show keys');

  await outside(() => network.set({ connected: true }));
  expect(screen.queryByText('These keys are not confirmed yet')).toBeNull();
  const [key] = shownKeys();
  await press('I have written them down');
  await expectVerdict(key, 'This key works');
});

test('an app that was closed over new keys asks for one to be tested', async () => {
  const world = await openKeys();
  await replaceKeys();
  const [key] = shownKeys();
  await restartApp(world);
  expect(screen.getByText('Are your newest keys on paper?')).toBeVisible();
  await press('Test a key');
  await expectVerdict(key, 'This key works');
  expect(screen.queryByText('Are your newest keys on paper?')).toBeNull();
});
