import { fireEvent, screen, within } from '@testing-library/react-native';
import { format } from 'date-fns';
import { Vibration } from 'react-native';
import {
  moveApp,
  outside,
  pass,
  renderApp,
  restartApp,
} from './support/renderApp.jsx';
import {
  button,
  heading,
  raise,
  requestRows,
  risenSheet,
} from './support/requests.js';
import { openTab, press } from './support/user.js';

describe('the Approvals tab', () => {
  test('says that no logins wait, and leads a new account to its servers', async () => {
    const world = await renderApp();
    expect(heading('No logins waiting.')).toBeVisible();
    expect(button('Go to Servers')).toBeVisible();

    await outside(() => world.service.addServer());
    expect(screen.queryByText('Go to Servers')).toBeNull();
  });

  test('lists server, user, address, session type, time, group, reference and time left', async () => {
    const world = await renderApp();
    const login = await raise(world, {
      sessionType: 'rsync',
      newAddress: true,
    });

    const row = within(requestRows()[0]);
    const { name: group } = world.service.state.groups[0];
    for (const text of [
      'deploy@web-1',
      'rsync from 203.0.113.7',
      `${format(login.createdAt, 'HH:mm:ss')} · ${group}`,
      login.reference,
      'New address',
      '2:00',
    ]) {
      expect(row.getByText(text)).toBeVisible();
    }
  });

  test('counts waiting logins on its tab, and warns when there are several', async () => {
    const world = await renderApp();
    await raise(world);
    expect(button('Approvals, tab, 1 waiting')).toBeVisible();
    expect(screen.queryByText(/waiting at once/)).toBeNull();

    await raise(world, { unixUser: 'root' });
    expect(button('Approvals, tab, 2 waiting')).toBeVisible();
    expect(screen.getByText('2 logins are waiting at once')).toBeVisible();
  });

  test.each([3_600_000, -3_600_000])(
    'counts down by the clock of a service that is %d ms ahead',
    async aheadMs => {
      const world = await renderApp();
      world.service.state.clockAheadMs = aheadMs;
      await raise(world);

      await pass(45_000);
      expect(within(requestRows()[0]).getByText('1:15')).toBeVisible();
      await pass(75_000);
      expect(requestRows()).toEqual([]);
    },
  );

  test('ignores a tap on a row that has just slid under the finger', async () => {
    const world = await renderApp();
    const first = await raise(world);
    await pass(1_000);
    await raise(world, { unixUser: 'root' });
    await press('Later');

    await outside(() => world.service.endRequest(first.id));
    fireEvent.press(requestRows()[0]);
    expect(screen.queryByText('Approve')).toBeNull();

    await press(/root@web-1/);
    expect(heading('root@web-1')).toBeVisible();
  });

  test('keeps the admin’s own login on top and tappable through a flood', async () => {
    const world = await renderApp();
    const noise = await raise(world, { unixUser: 'root', quiet: true });
    await pass(1_000);
    await raise(world);
    await press('Later');

    await outside(() => world.service.endRequest(noise.id));
    await raise(world, { unixUser: 'root', quiet: true });
    expect(requestRows()[0]).toHaveTextContent(/deploy@web-1/);
    expect(requestRows()[0]).toBeEnabled();
  });

  test('shows none when the app resumes after 121 s, before the service answers', async () => {
    const world = await renderApp();
    await raise(world);
    await moveApp('background');
    world.api.simulate.hold('listRequests');
    jest.setSystemTime(Date.now() + 121_000);

    await moveApp('active');
    expect(requestRows()).toEqual([]);
    expect(risenSheet()).toBeNull();
  });

  test('shows a waiting login after a cold start, and none after 121 s', async () => {
    const world = await renderApp();
    await raise(world);
    await restartApp(world);
    expect(requestRows()).toHaveLength(1);

    jest.setSystemTime(Date.now() + 121_000);
    await restartApp(world);
    expect(heading('No logins waiting.')).toBeVisible();
  });

  test('makes hidden characters in a name visible', async () => {
    const world = await renderApp();
    await raise(world, { unixUser: 'ro\u200bot\u202e' });
    const name = 'ro<U+200B>ot<U+202E>@web-1';
    expect(within(requestRows()[0]).getByText(name)).toBeVisible();
    expect(within(risenSheet()).getByText(name)).toBeVisible();
    expect(world.notifications.shown[0].title).toContain(name);
  });
});

describe('a new request', () => {
  test('rises over another screen, and leads to the request without deciding it', async () => {
    const world = await renderApp();
    await openTab('Settings');
    const login = await raise(world);
    expect(risenSheet()).toHaveTextContent(
      /deploy@web-1 wants to open a shell from 203.0.113.7/,
    );
    expect(screen.queryByText('Approve')).toBeNull();

    await press('Review');
    expect(heading('deploy@web-1')).toBeVisible();
    expect(risenSheet()).toBeNull();
    expect(login.status).toBe('pending');
  });

  test.each([
    ['active', 1],
    ['background', 0],
  ])('while the app is %s vibrates %d times', async (state, expectedCount) => {
    const world = await renderApp();
    const vibrate = jest.spyOn(Vibration, 'vibrate').mockClear();
    await moveApp(state);
    await raise(world);
    expect(vibrate).toHaveBeenCalledTimes(expectedCount);
  });

  test('takes no tap that was meant for the screen beneath it', async () => {
    await raise(await renderApp());
    await pass(400);
    fireEvent.press(button('Review'));
    fireEvent.press(button('Later'));
    await pass();
    expect(risenSheet()).toBeVisible();
  });

  test('does not push an earlier one off the sheet', async () => {
    const world = await renderApp();
    await raise(world);
    await pass(1_000);
    await raise(world, { unixUser: 'root' });
    expect(risenSheet()).toHaveTextContent(/1 more waiting.*deploy@web-1/);
  });

  test('stays listed after Later, and only the next one rises', async () => {
    const world = await renderApp();
    await raise(world);
    await press('Later');
    await moveApp('active');
    expect(risenSheet()).toBeNull();
    expect(requestRows()).toHaveLength(1);

    await raise(world, { unixUser: 'root' });
    expect(risenSheet()).toHaveTextContent(/root@web-1/);
  });

  test('from a silenced address is listed and can be approved, but does not rise', async () => {
    const login = await raise(await renderApp(), { quiet: true });
    expect(risenSheet()).toBeNull();

    await press(/Silenced/);
    await press('Approve');
    expect(login.status).toBe('approved');
  });
});
