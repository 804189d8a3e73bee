import { screen } from '@testing-library/react-native';
import { shareGroup, startOnTab } from './support/manage.js';
import { outside, pass } from './support/renderApp.jsx';
import { button, callsTo } from './support/requests.js';
import { press, type } from './support/user.js';

const chosenMode = () => screen.getByRole('radio', { checked: true });

const isOffered = name => screen.queryByRole('button', { name }) !== null;

async function openOwnGroup(arrange) {
  const scene = await startOnTab('Servers', arrange);
  await press(/My servers/);
  return scene;
}

async function openSharedGroup(role) {
  await startOnTab('Servers', service => shareGroup(service, role));
  await press(/Backbone/);
}

async function invite(email, role = 'Member') {
  await press('Invite');
  await type('E-mail', email);
  await press(role, 'radio');
  await press('Send invitation');
}

test('a 41-character name is refused and kept; a shorter one makes a Strict group', async () => {
  await startOnTab('Servers');
  await press('New group');
  await type('Name', 'x'.repeat(41));
  await press('Create group');
  expect(screen.getByText(/at most 40 characters/)).toBeVisible();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('x'.repeat(41));

  await type('Name', 'Lab');
  await press('Create group');
  expect(await screen.findByRole('button', { name: /Lab/ })).toHaveTextContent(
    /Strict/,
  );
});

test('a new name shows in the list', async () => {
  await openOwnGroup();
  await press('Rename');
  await type('Name', 'Production');
  await press('Save');
  await press('Back');
  expect(
    await screen.findByRole('button', { name: /Production/ }),
  ).toBeVisible();
});

test('the mode shows as changed only once the service has it', async () => {
  const { world } = await openOwnGroup();
  world.api.simulate.failNext('updateGroup');
  await press('Permissive', 'radio');
  expect(screen.getByText(/did not answer/)).toBeOnTheScreen();
  expect(chosenMode()).toHaveTextContent(/Strict/);

  await press('Permissive', 'radio');
  expect(chosenMode()).toHaveTextContent(/Permissive/);
});

test('Disabled takes a confirmation', async () => {
  const { world } = await openOwnGroup();
  await press('Disabled', 'radio');
  await press('Cancel');
  expect(callsTo(world, 'updateGroup')).toEqual([]);
  await press('Disabled', 'radio');
  await press('Disable approval');
  expect(chosenMode()).toHaveTextContent(/Disabled/);
});

test('a 29 s window is refused and kept; 30 s is saved', async () => {
  await openOwnGroup();
  await press('Offline window');
  await type('Seconds', '29');
  await press('Save');
  expect(screen.getByText(/from 30 to 300/)).toBeVisible();
  expect(screen.getByLabelText('Seconds')).toHaveDisplayValue('29');

  await type('Seconds', ' 30 ');
  await press('Save');
  expect(button('Offline window')).toHaveTextContent(/30 seconds/);
});

test('“End now” ends the trust in an address', async () => {
  await openOwnGroup(service => {
    const [group] = service.state.groups;
    group.mode = 'permissive';
    service.addTrust(group.id, { address: '198.51.100.4' });
  });
  await press('End now: 198.51.100.4');
  expect(screen.queryByText('198.51.100.4')).toBeNull();
  expect(screen.getByText(/None right now/)).toBeVisible();
});

test('an address without an account stays invited, and can be revoked', async () => {
  await openOwnGroup();
  await invite(' Deputy@Example.com', 'Manager');
  expect(screen.getByText(/Manager · invited/)).toBeVisible();
  await press('Revoke deputy@example.com');
  await press('Revoke access');
  expect(screen.queryByText('deputy@example.com')).toBeNull();
});

test('a repeated invite is refused, and the form keeps what was typed', async () => {
  await openOwnGroup();
  await invite('deputy@example.com');
  await invite('Deputy@example.com', 'Manager');
  expect(screen.getByText(/already/)).toBeVisible();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(
    'Deputy@example.com',
  );
  expect(screen.getByRole('radio', { name: 'Manager' })).toBeChecked();
});

test('a group cannot be deleted while it holds a server', async () => {
  const { service } = await openOwnGroup();
  expect(isOffered('Delete group')).toBe(true);
  await outside(() => service.addServer());
  expect(isOffered('Delete group')).toBe(false);
  expect(screen.getByText('Move or remove its servers first.')).toBeVisible();
});

test('after the last group is deleted, adding a server starts with a new group', async () => {
  await openOwnGroup();
  await press('Delete group');
  await press('Delete');
  await press('Add server');
  await type('Name', 'Lab');
  await press('Create group');
  expect(await screen.findByText(/adds one server to Lab/)).toBeVisible();
});

test.each([
  ['manager', true],
  ['member', false],
])('a %s is offered only what that role may do', async (role, setsPolicy) => {
  await openSharedGroup(role);
  expect(screen.queryAllByRole('radio')).toHaveLength(setsPolicy ? 3 : 0);
  expect(isOffered('Offline window')).toBe(setsPolicy);
  expect(isOffered(/Invite|Revoke|Rename|Delete/)).toBe(false);
});

test('leaving a group takes it off the list', async () => {
  await openSharedGroup('member');
  await press('Leave group');
  await press('Leave');
  await pass(1000);
  expect(button(/My servers/)).toBeVisible();
  expect(screen.queryByText('Backbone')).toBeNull();
});
