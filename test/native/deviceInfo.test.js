import { loadAdapter, startPhone } from './support/phone.js';

test("gives the model, the system and the app's version", () => {
  startPhone('ios', {
    RNDeviceInfo: {
      addListener() {},
      removeListeners() {},
      model: 'iPhone 16',
      systemName: 'iOS',
      systemVersion: '26.1',
      appVersion: '1.2.3',
    },
  });
  expect(loadAdapter('deviceInfo')).toEqual({
    model: 'iPhone 16',
    os: 'iOS 26.1',
    appVersion: '1.2.3',
  });
});
