import { screen } from '@testing-library/react-native';
import {
  addServers,
  confirmPassword,
  shareGroup,
  startOnTab,
} from './support/manage.js';
import { outside, pass, restartApp } from './support/renderApp.jsx';
import { button, callsTo, heading } from './support/requests.js';
import { openTab, press, type } from './support/user.js';

const HOUR_SEC = 3600;

const serverRows = () =>
  screen.queryAllByRole('button', { name: /Last contact/ });

async function openServer(arrange = service => service.addServer()) {
  const scene = await startOnTab('Servers', arrange);
  await press(/web-1/);
  return scene;
}

test('groups show their mode and their servers', async () => {
  await startOnTab('Servers', service => {
    const { id } = service.addGroup({ name: 'Lab', mode: 'permissive' });
    service.addServer({ groupId: id, lastContactAt: service.state.now(-180) });
  });
  expect(button(/Lab/)).toHaveTextContent(/Permissive1 server/);
  expect(button(/My servers/)).toHaveTextContent(/StrictNo servers/);
  expect(button(/web-1/)).toHaveTextContent(/Last contact 3 minutes ago/);
});

test('a server that is not guarding or has gone silent is flagged, and listed first', async () => {
  await startOnTab('Servers', service => {
    service.addServer({ name: 'a' });
    service.addServer({ name: 'b', guard: 'off' });
    service.addServer({
      name: 'c',
      lastContactAt: service.state.now(-HOUR_SEC),
    });
  });
  const [first, second, third] = serverRows();
  expect(first).toHaveTextContent(/^\W*b.*Not guarding/);
  expect(second).toHaveTextContent(/^\W*c.*Gone silent/);
  expect(third).not.toHaveTextContent(/guarding|silent/);
});

test('a phone that was offline for a day does not call its servers silent', async () => {
  const { world } = await startOnTab('Servers', service => service.addServer());
  await outside(() => world.network.set({ connected: false }));
  jest.setSystemTime(Date.now() + 24 * HOUR_SEC * 1000);
  await restartApp(world);
  await openTab('Servers');
  expect(button(/web-1/)).not.toHaveTextContent(/silent/);
});

test('of 500 servers only a screenful is drawn, and a search finds any', async () => {
  await startOnTab('Servers', service => addServers(service, 500));
  expect(serverRows().length).toBeLessThan(30);
  await type('Search servers', ' NODE 487');
  expect(serverRows()).toEqual([button(/node-487/)]);
  await type('Search servers', 'mainframe');
  expect(heading('No server matches.')).toBeVisible();
});

test('a server shows what its gate found', async () => {
  const findings = ['The Include line is missing.'];
  await openServer(service => service.addServer({ guard: 'off', findings }));
  expect(screen.getByText(findings[0])).toBeVisible();
  expect(
    button('Line for sshd: Include /etc/shellnod/sshd.conf'),
  ).toBeVisible();
});

test('a failed rename keeps the name that was typed, and can be sent again', async () => {
  const { world } = await openServer();
  await press('Rename');
  await type('Name', ' bastion ');
  world.api.simulate.failNext('updateServer');
  await press('Save');
  expect(screen.getByText(/did not answer/)).toBeVisible();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('bastion');

  await press('Save');
  await press('Back');
  expect(await screen.findByRole('button', { name: /bastion/ })).toBeVisible();
});

test('moving a server asks for the password again', async () => {
  const { service } = await openServer();
  await outside(() => service.addGroup({ name: 'Lab' }));
  service.forgetPasswords();
  await press('Move to another group');
  await press(/Lab/);
  await confirmPassword();
  await pass(1000);
  expect(screen.getByText('Lab')).toBeVisible();
  expect(screen.queryByText('My servers')).toBeNull();
});

test('removing a server warns that it loses its protection', async () => {
  const { world } = await openServer();
  await press('Remove server');
  expect(screen.getByText(/stops being protected/)).toBeVisible();
  await press('Cancel');
  expect(callsTo(world, 'removeServer')).toEqual([]);

  await press('Remove server');
  await press('Remove');
  expect(await screen.findByText('No servers yet.')).toBeVisible();
});

test('only the owner is offered changes to a server', async () => {
  await openServer(service =>
    service.addServer({ groupId: shareGroup(service, 'manager').id }),
  );
  expect(screen.getByText(/Only network@example.com can/)).toBeVisible();
  expect(
    screen.queryByRole('button', { name: /Rename|Move|Remove/ }),
  ).toBeNull();
});
