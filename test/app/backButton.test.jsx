import { BackHandler, Platform } from 'react-native';
import { startOnTab } from './support/manage.js';
import { outside } from './support/renderApp.jsx';
import { heading, raise, risenSheet } from './support/requests.js';
import { press } from './support/user.js';

const listeners = new Set();

/** Like Android, calls the listeners newest first until one returns true. */
const pressBackButton = () =>
  outside(() => [...listeners].reverse().some(listener => listener()));

async function openSheetOnAndroid() {
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
  const { world } = await startOnTab('Servers');
  jest.replaceProperty(Platform, 'OS', 'android');
  await press('New group');
  return world;
}

afterEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

test('the back button closes a sheet and stays on its screen', async () => {
  await openSheetOnAndroid();
  await pressBackButton();
  expect(heading('New group')).toBeNull();
  expect(heading('Servers')).toBeVisible();
});

test('the back button closes a request prompt before the sheet below it', async () => {
  await raise(await openSheetOnAndroid());
  await pressBackButton();
  expect(risenSheet()).toBeNull();
  expect(heading('New group')).toBeVisible();
});
