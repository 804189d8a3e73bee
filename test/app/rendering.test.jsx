/** Bounds the app's work by counting renders, mounted views and API calls. */
import { screen } from '@testing-library/react-native';
import List from '../../src/components/List.jsx';
import Row from '../../src/components/Row.jsx';
import Screen from '../../src/components/Screen.jsx';
import { startOnTab } from './support/manage.js';
import { outside, pass } from './support/renderApp.jsx';
import { callsTo } from './support/requests.js';
import { press, type } from './support/user.js';

function mockWithRenderCount(path) {
  return {
    __esModule: true,
    default: jest.fn(jest.requireActual(path).default),
  };
}

jest.mock('../../src/components/List.jsx', () =>
  mockWithRenderCount('../../src/components/List.jsx'),
);
jest.mock('../../src/components/Row.jsx', () =>
  mockWithRenderCount('../../src/components/Row.jsx'),
);
jest.mock('../../src/components/Screen.jsx', () =>
  mockWithRenderCount('../../src/components/Screen.jsx'),
);

const SERVER_COUNT = 500;
const OFFLINE_WINDOW_START_MS = 1_800_000_000_000;

const getRenderCounts = () => ({
  screens: Screen.mock.calls.length,
  lists: List.mock.calls.length,
  rows: Row.mock.calls.length,
});

const getTimerLabel = () =>
  screen.getAllByRole('timer').at(-1).props['aria-label'];

/** Starts the app with 500 unsynced servers, each with a pending request. */
async function startWithLargeFleet(tab, buttonNames = []) {
  jest.setSystemTime(OFFLINE_WINDOW_START_MS);
  const app = await startOnTab(tab, service => {
    for (let index = 0; index < SERVER_COUNT; index++) {
      const server = service.addServer({
        name: `node-${index}`,
        upToDate: false,
      });
      service.raiseRequest({ serverId: server.id });
    }
  });
  for (const name of buttonNames) {
    await press(name);
  }
  await pass(2_000);
  return app;
}

describe('a countdown tick re-renders no screen, list or row', () => {
  async function expectOnlyTimersToRender() {
    const expectedCounts = getRenderCounts();
    const initialLabel = getTimerLabel();
    expect(Object.values(expectedCounts)).not.toContain(0);

    for (let tick = 0; tick < 3; tick++) {
      await pass(1_000);
    }
    expect(getTimerLabel()).not.toBe(initialLabel);
    expect(getRenderCounts()).toEqual(expectedCounts);
  }

  test.each([
    ['the Approvals list', 'Approvals', ['Later']],
    ['a request prompt over the Servers list', 'Servers', []],
    ['a request', 'Approvals', ['Review']],
    ['an enrollment code', 'Servers', ['Later', 'Add server']],
  ])('in %s', async (_, tab, buttonNames) => {
    await startWithLargeFleet(tab, buttonNames);
    await expectOnlyTimersToRender();
  });

  test('in an offline code', async () => {
    await startWithLargeFleet('Approvals', [
      'Later',
      'Offline code',
      'Choose the server',
      /^node-0/,
    ]);
    await type('Challenge', '012345');
    await expectOnlyTimersToRender();
  });
});

describe('with 500 servers', () => {
  test.each([
    ['Approvals', 'Approvals', []],
    ['Servers', 'Servers', []],
    ['Group', 'Servers', [/My servers/]],
    ['Logs', 'Logs', []],
    ['the server filter', 'Logs', ['Server: all']],
    [
      'the offline server menu',
      'Approvals',
      ['Offline code', 'Choose the server'],
    ],
    ['Devices', 'Settings', ['Devices']],
    ['Emergency keys', 'Settings', ['Emergency keys']],
    ['Delete my data', 'Settings', ['Delete my data']],
  ])(
    '%s mounts a bounded number of text views',
    async (_, tab, buttonNames) => {
      await startWithLargeFleet(tab, buttonNames);
      expect(screen.getAllByText(/./).length).toBeLessThan(SERVER_COUNT / 2);
    },
  );

  test('a sync of every server costs two reads of the server list', async () => {
    const { world, service } = await startWithLargeFleet('Settings', [
      'Devices',
    ]);
    const initialCallCount = callsTo(world, 'listServers').length;
    const releaseCalls = world.api.simulate.hold('listServers');
    await outside(() =>
      service.state.servers.forEach(({ id }) =>
        service.changeServer(id, { upToDate: true }),
      ),
    );
    await outside(releaseCalls);

    expect(callsTo(world, 'listServers')).toHaveLength(initialCallCount + 2);
    expect(screen.getByText('500 of 500 servers up to date')).toBeVisible();
  });
});
