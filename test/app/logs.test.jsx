import { fireEvent, screen } from '@testing-library/react-native';
import { endOfDay, startOfDay, subDays } from 'date-fns';
import { RefreshControl } from 'react-native';
import { addServers, startOnTab } from './support/manage.js';
import { outside, restartApp } from './support/renderApp.jsx';
import { button, heading } from './support/requests.js';
import { openTab, press, type } from './support/user.js';

const logRows = () => screen.queryAllByTestId('log-row');

const log = (service, fields) =>
  service.raiseRequest({ status: 'approved', method: 'push', ...fields });

function expectRows(...texts) {
  expect(logRows()).toHaveLength(texts.length);
  texts.forEach((text, index) =>
    expect(logRows()[index]).toHaveTextContent(text),
  );
}

async function pickDate(world, end, day) {
  await press(end);
  await outside(() => world.datePicker.shown.onPick(day));
}

test('an empty log says so, and a login appears by itself', async () => {
  const { service } = await startOnTab('Logs');
  expect(heading('No login attempts recorded yet.')).toBeVisible();
  await outside(() => log(service));
  expectRows(/deploy@web-1\d\d:\d\d:\d\dshell from 203.0.113.7/);
});

test.each([
  [
    'Denied · Phone · iPhone 16',
    { status: 'denied', decidedDeviceModel: 'iPhone 16' },
  ],
  [
    'rsync from 203.0.113.7 · 78 sessions',
    { sessionType: 'rsync', sessions: 78 },
  ],
  [
    'Logged only · Unattended key',
    { status: 'loggedOnly', method: 'unattended' },
  ],
  [
    'Expired · No answer in time',
    { status: 'expired', method: null, endReason: 'timeout' },
  ],
  ['ro<U+202E>ot@web-1', { unixUser: 'ro\u202eot' }],
])('a row shows “%s”', async (text, fields) => {
  await startOnTab('Logs', service => log(service, fields));
  expect(screen.getByText(text)).toBeVisible();
});

test('pulling down reads the log again', async () => {
  const { world, service } = await startOnTab('Logs');
  await outside(() => world.socket.setBlocked(true));
  await outside(() => log(service));
  expectRows();
  await outside(() =>
    fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh'),
  );
  expectRows(/Approved/);
});

test('group, server and outcome filters narrow together, and clear at once', async () => {
  await startOnTab('Logs', service => {
    log(service);
    const groupId = service.addGroup({ name: 'Lab' }).id;
    for (const name of ['lab-1', 'lab-2']) {
      const serverId = service.addServer({ name, groupId }).id;
      log(service, { serverId });
      log(service, { serverId, status: 'denied' });
    }
  });
  await press('Group: all');
  await press('Lab');
  expectRows(/lab-2/, /lab-2/, /lab-1/, /lab-1/);
  await press('Server: all');
  await press('lab-1');
  await press('Outcome: all');
  await press('Denied');
  expectRows(/lab-1.*Denied/);
  await press('Outcome: Denied');
  await press('Expired');
  expect(heading('No logins match.')).toBeVisible();
  await press('Clear filters');
  expect(logRows()).toHaveLength(5);
});

test('one of 500 servers is picked by a search', async () => {
  await startOnTab('Logs', service => {
    log(service, { serverId: addServers(service, 500).at(-1).id });
    log(service);
  });
  await press('Server: all');
  expect(screen.getByText('Search to find the other 451.')).toBeVisible();
  await type('Search', '500');
  await press('node-500');
  expectRows(/node-500/);
});

test('a date range takes whole days in the phone’s time zone', async () => {
  const day = subDays(new Date(), 3);
  const [start, end] = [+startOfDay(day), +endOfDay(day)];
  const times = { before: start - 1, first: start, last: end, after: end + 1 };
  const { world } = await startOnTab('Logs', service => {
    for (const [unixUser, time] of Object.entries(times)) {
      log(service, { unixUser, createdAt: new Date(time).toISOString() });
    }
  });
  await press('Dates: all');
  await pickDate(world, 'Start date', day);
  await pickDate(world, 'End date', day);
  await press('Apply');
  expectRows(/last@/, /first@/);
});

test('a reversed date range is refused, and both dates are kept', async () => {
  const { world } = await startOnTab('Logs');
  await press('Dates: all');
  await pickDate(world, 'Start date', new Date(2025, 2, 9));
  await pickDate(world, 'End date', new Date(2025, 2, 8));
  expect(
    screen.getByText('The start date is after the end date.'),
  ).toBeVisible();
  expect(button('Apply')).toBeDisabled();
  expect(button('Start date')).toHaveTextContent(/9 Mar 2025/);
  expect(button('End date')).toHaveTextContent(/8 Mar 2025/);
});

test('an older page that fails can be asked for again', async () => {
  const { world } = await startOnTab('Logs', service =>
    Array.from({ length: 60 }, () => log(service)),
  );
  world.api.simulate.failNext('listLogs');
  await press('Show older logins');
  expect(screen.getByText(/did not answer/)).toBeVisible();
  await press('Show older logins');
  expect(screen.queryByText(/Show older logins|did not answer/)).toBeNull();
});

test('offline, even after a restart, the last page shows marked stale', async () => {
  const { world } = await startOnTab('Logs', log);
  await outside(() => world.network.set({ connected: false }));
  await restartApp(world);
  await openTab('Logs');
  expectRows(/Approved/);
  expect(screen.getByText(/^Stale/)).toBeVisible();

  await outside(() => world.network.set({ connected: true }));
  expect(screen.queryByText(/^Stale/)).toBeNull();
});
