import { AppRegistry } from 'react-native';

import { createFakeWorld } from '../../dev/fakes/world.js';

jest.mock('../../src/App.jsx', () => 'App');
jest.mock('@notifee/react-native', () => ({
  AndroidImportance: {},
  onForegroundEvent() {},
  onBackgroundEvent() {},
  getInitialNotification: async () => null,
}));
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('@react-native-community/netinfo', () => ({ configure() {} }));
jest.mock('react-native-device-info', () =>
  require('react-native-device-info/jest/react-native-device-info-mock'),
);
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-mmkv', () => ({}));
jest.mock('react-native-quick-crypto', () => ({}));

const ONLY_IN_FAKES = ['service', 'network'];

test('a phone hands App every part that the tests hand it', () => {
  global.WebSocket = class {};
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index.js');
  const [, provideRoot] = register.mock.lastCall;
  const { world } = provideRoot()().props;

  const missing = Object.keys(createFakeWorld()).filter(name => !world[name]);
  expect(missing).toEqual(ONLY_IN_FAKES);
});
