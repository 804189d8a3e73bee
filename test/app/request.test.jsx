import { fireEvent, screen } from '@testing-library/react-native';
import { moveApp, outside, pass, signedInWorld } from './support/renderApp.jsx';
import {
  APPROVED_ELSEWHERE,
  button,
  callsTo,
  heading,
  raise,
  requestRows,
  reviewRequest,
  risenSheet,
} from './support/requests.js';
import { press } from './support/user.js';

const ADVICE = 'Someone passed SSH authentication as deploy';

test('shows the facts of a login, with the owner of a shared group', async () => {
  const world = signedInWorld();
  const { service } = world;
  const { groupId } = service.addAccount({ email: 'colleague@example.com' });
  service.addMember(groupId, { email: world.account.email, role: 'member' });
  const server = service.addServer({ groupId, name: 'db-1' });
  const { login } = await reviewRequest(
    { serverId: server.id, sessionType: 'sftp', newAddress: true },
    world,
  );

  for (const text of [
    'db-1',
    'deploy',
    '203.0.113.7',
    'New address',
    'sftp',
    'colleague@example.com',
    login.reference,
  ]) {
    expect(screen.getByText(text)).toBeVisible();
  }
});

test('an sftp login does not ask for a reference that its client hides', async () => {
  await reviewRequest({ sessionType: 'sftp' });
  expect(screen.getByText(/check the address and time/)).toBeVisible();
});

test('Approve approves, and Done returns to an empty list', async () => {
  const { login } = await reviewRequest();
  await press('Approve');
  expect(login.status).toBe('approved');
  expect(heading('Approved')).toBeVisible();
  expect(screen.queryByText(ADVICE)).toBeNull();

  await press('Done');
  expect(await screen.findByText('No logins waiting.')).toBeVisible();
});

test('Deny denies, and says what a stranger may hold and what to do', async () => {
  const { login } = await reviewRequest();
  await press('Deny');
  expect(login.status).toBe('denied');
  expect(heading('Denied')).toBeVisible();
  expect(screen.getByText(ADVICE)).toBeVisible();
  expect(screen.getByText(/replace their SSH keys/)).toBeVisible();
});

test.each([
  ['Expired', { status: 'expired', endReason: 'timeout' }],
  ['Withdrawn', { status: 'expired', endReason: 'withdrawn' }],
  ['Already decided by iPhone 16', APPROVED_ELSEWHERE],
  ['Approved', { status: 'approved', method: 'emergency' }],
  ['Auto-approved', { status: 'autoApproved', method: 'permissive' }],
])('ends in "%s" when the service says so', async (title, ending) => {
  const { world, login } = await reviewRequest();
  await outside(() => world.service.endRequest(login.id, ending));
  expect(heading(title)).toBeVisible();
  expect(screen.queryByText('Approve')).toBeNull();
});

test('expires on time with no word from the service', async () => {
  const { world } = await reviewRequest();
  await outside(() => world.network.set({ connected: false }));
  await pass(120_000);
  expect(heading('Expired')).toBeVisible();
});

test('a Deny that loses the race names the winner, and still gives the advice', async () => {
  const { world, login } = await reviewRequest();
  Object.assign(login, APPROVED_ELSEWHERE);

  await press('Deny');
  expect(callsTo(world, 'decide')).toHaveLength(1);
  expect(heading('Already decided by iPhone 16')).toBeVisible();
  expect(screen.getByText(/^Approved\./)).toBeVisible();
  expect(screen.getByText(ADVICE)).toBeVisible();
});

test('says so when the group is no longer shared', async () => {
  const { world } = await reviewRequest();
  world.service.state.logins.length = 0;
  await outside(() =>
    world.socket.emit({ type: 'changed', subject: 'groups' }),
  );
  expect(heading('This login is no longer available')).toBeVisible();
});

describe('against accidents', () => {
  test('a double tap on Review does not land on Approve', async () => {
    const { world } = await reviewRequest();
    await pass(300);
    fireEvent.press(button('Approve'));
    await pass();
    expect(callsTo(world, 'decide')).toEqual([]);
  });

  test('the tap that brings the app back does not land on Approve', async () => {
    await reviewRequest();
    await pass(1_000);
    expect(button('Approve')).toBeEnabled();

    await moveApp('background');
    await moveApp('active');
    expect(button('Approve')).toBeDisabled();
  });

  test('further taps while an answer is on its way decide nothing', async () => {
    const { world, login } = await reviewRequest();
    const release = world.api.simulate.hold('decide');
    await press('Deny');
    fireEvent.press(button('Deny'));
    fireEvent.press(button('Approve'));

    await outside(release);
    expect(callsTo(world, 'decide')).toHaveLength(1);
    expect(login.status).toBe('denied');
    expect(button('Done')).toBeDisabled();
  });

  test('a newcomer brings a warning, and neither replaces nor covers the request', async () => {
    const { world, login } = await reviewRequest();
    const newcomer = await raise(world, { unixUser: 'root' });
    expect(screen.getByText('2 logins are waiting at once')).toBeVisible();
    expect(risenSheet()).toBeNull();

    await press('Approve');
    expect([login.status, newcomer.status]).toEqual(['approved', 'pending']);
    expect(risenSheet()).toBeNull();

    await press('See 1 waiting login');
    await pass(1_000);
    expect(requestRows()).toHaveLength(1);
  });

  test('the next login rises over a result that was left on screen', async () => {
    const { world } = await reviewRequest();
    await press('Approve');
    const next = await raise(world, { unixUser: 'root' });

    await press('Review');
    await press('Deny');
    expect(next.status).toBe('denied');

    await press('Done');
    expect(await screen.findByText('No logins waiting.')).toBeVisible();
  });
});
