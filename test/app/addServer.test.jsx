import { screen } from '@testing-library/react-native';
import { ENROLLMENT_CODE_LIFETIME_SEC } from '../../common/limits.js';
import { confirmPassword, shareGroup, startOnTab } from './support/manage.js';
import { outside, pass, SERVICE_ADDRESS } from './support/renderApp.jsx';
import { button, heading } from './support/requests.js';
import { press } from './support/user.js';

const CODE = /^\w{4}-\w{4}$/;

async function tapAddServer(arrange) {
  const { world, service } = await startOnTab('Servers', arrange);
  await press('Add server');

  async function copy(label) {
    await press(new RegExp(`^${label}:`));
    return world.clipboard.text;
  }
  return { world, service, copy };
}

test('the server appears by itself once the code is used', async () => {
  const { service, copy } = await tapAddServer(fake => fake.addServer());
  const code = await copy('Enrollment code');
  expect(screen.getByRole('timer')).toHaveTextContent('10:00');
  await outside(() => service.enroll(code, 'db-1'));
  expect(heading('db-1 is enrolled')).toBeVisible();
  await press('Done');
  expect(await screen.findByRole('button', { name: /db-1/ })).toBeVisible();
});

test('the line for sshd stays in view until the new server guards', async () => {
  const { service } = await tapAddServer();
  const { id } = await outside(() => service.addServer({ guard: 'off' }));
  expect(screen.getByText(/One step is left/)).toBeVisible();
  expect(button(/^Line for sshd/)).toBeVisible();
  await outside(() => service.changeServer(id, { guard: 'ok' }));
  expect(heading('Switch it on')).toBeNull();
});

test('the commands are copied as plain text, with this service’s address', async () => {
  const { copy } = await tapAddServer();
  expect(await copy('Enroll command')).toBe(
    `shellnod-gate enroll ${SERVICE_ADDRESS}`,
  );
  expect(await copy('Build command')).toMatch(/^c\+\+ [ -~]+ -lcrypto$/);
});

test('an expired code is taken away, and a new one offered', async () => {
  const { copy } = await tapAddServer();
  const expired = await copy('Enrollment code');
  await pass(ENROLLMENT_CODE_LIFETIME_SEC * 1000);
  expect(screen.queryByText(CODE)).toBeNull();
  await press('Get a new code');
  await confirmPassword();
  expect(await copy('Enrollment code')).not.toBe(expired);
});

test('without the password there is no code, until it is asked for again', async () => {
  await tapAddServer(service => service.forgetPasswords());
  await press('Cancel');
  expect(screen.queryByText(CODE)).toBeNull();
  await press('Get a code');
  await confirmPassword();
  expect(await screen.findByText(CODE)).toBeVisible();
});

test('with several groups of one’s own, the code is for the chosen one', async () => {
  const { service, copy } = await tapAddServer(fake =>
    fake.addGroup({ id: 'lab', name: 'Lab' }),
  );
  await press(/Lab/);
  const code = await copy('Enrollment code');
  expect(await outside(() => service.enroll(code, 'db-1'))).toMatchObject({
    groupId: 'lab',
  });
});

test('a group that someone else owns is not offered', async () => {
  await tapAddServer(service => shareGroup(service, 'manager'));
  expect(screen.getByText(/adds one server to My servers/)).toBeVisible();
});
