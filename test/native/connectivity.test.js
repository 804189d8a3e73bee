import {
  emitNativeEvent,
  loadAdapter,
  promisesSettled,
  startPhone,
} from './support/phone.js';

const WIFI = { type: 'wifi', isConnected: true };

const changeTo = state =>
  emitNativeEvent('netInfo.networkStatusDidChange', state);

async function listen() {
  startPhone('ios', {
    RNCNetInfo: {
      addListener() {},
      removeListeners() {},
      configure() {},
      getCurrentState: async () => WIFI,
    },
  });
  const listener = jest.fn();
  const stop = loadAdapter('connectivity').onChange(listener);
  await promisesSettled();
  return { listener, stop };
}

beforeEach(() => {
  global.fetch = jest.fn(() => new Promise(() => {}));
});

test('reports the current state, then each change until stopped', async () => {
  const { listener, stop } = await listen();
  expect(listener).toHaveBeenLastCalledWith(true);
  changeTo({ type: 'none', isConnected: false });
  expect(listener).toHaveBeenLastCalledWith(false);
  stop();
  changeTo(WIFI);
  expect(listener).toHaveBeenLastCalledWith(false);
});

test('an unknown state counts as connected', async () => {
  const { listener } = await listen();
  listener.mockClear();
  changeTo({ type: 'unknown', isConnected: null });
  expect(listener.mock.calls).toEqual([[true]]);
});

test('probes no host', async () => {
  await listen();
  changeTo({ type: 'cellular', isConnected: true });
  expect(global.fetch).not.toHaveBeenCalled();
});
