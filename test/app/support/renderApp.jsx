/* eslint-env jest */
/** The whole app on an in-memory phone, under Jest's clock. */
import { act, render } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createFakeWorld } from '../../../dev/fakes/world.js';
import App from '../../../src/App.jsx';
import { stopRuntime } from '../../../src/runtime.js';
import createEmitter from '../../../src/utils/createEmitter.js';

export const SERVICE_ADDRESS = 'https://shellnod.example.com';

const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, left: 0, right: 0, bottom: 34 },
};

const appStates = createEmitter();
let unmount = null;

beforeEach(() => {
  jest.useFakeTimers();
  unmount = null;
  AppState.currentState = 'active';
  AppState.addEventListener = (_, listener) => ({
    remove: appStates.on(listener),
  });
});

afterEach(() => stopRuntime());

/** Lets time pass, and everything that waits for it happen. */
export const pass = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Does something outside the app, and lets the app react. */
export async function outside(event) {
  const result = await act(async () => event());
  await pass();
  return result;
}

export const moveApp = state =>
  outside(() => {
    AppState.currentState = state;
    appStates.emit(state);
  });

/** A phone that holds a session. The world also has `account` and `session`. */
export function signedInWorld({ account: fields, ...parts } = {}) {
  const world = createFakeWorld(parts);
  const account = world.service.addAccount(fields);
  const session = world.service.addDevice({
    email: account.email,
    ...world.deviceInfo,
  });
  const entry = { version: 1, baseUrl: SERVICE_ADDRESS, ...session };
  world.secureStore.entries.set('session', JSON.stringify(entry));
  return { ...world, account, session };
}

/** Resolves to the world, once the first screen has loaded. */
export async function renderApp(world = signedInWorld()) {
  ({ unmount } = render(
    <SafeAreaProvider initialMetrics={METRICS}>
      <App world={world} />
    </SafeAreaProvider>,
  ));
  await pass();
  await pass();
  return world;
}

/** A cold start: only the cache, the secure store and the tray remain. */
export function restartApp(world) {
  unmount();
  stopRuntime();
  return renderApp(world);
}
