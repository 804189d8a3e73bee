import { screen } from '@testing-library/react-native';
import { OWNER } from '../../dev/fakes/service.js';
import { restartApp, SERVICE_ADDRESS } from './support/renderApp.jsx';
import { giveCode, givePassword, renderNewPhone } from './support/signIn.js';
import { press, type } from './support/user.js';

const expectSignedIn = () =>
  expect(screen.getByText('No logins waiting.')).toBeVisible();

const otherThan = code => (code === '000000' ? '111111' : '000000');

test('the password and then the mailed code add this phone', async () => {
  const { service, secureStore } = await renderNewPhone();
  await givePassword({ ...OWNER, email: '  Owner@Example.COM ' });
  expect(service.state.devices).toEqual([]);

  await giveCode(service.lastMailedCode().replace(/^.../, ' $& '));
  expectSignedIn();
  expect(service.state.devices).toMatchObject([{ model: 'Pixel 9' }]);
  expect(JSON.parse(secureStore.entries.get('session')).baseUrl).toBe(
    SERVICE_ADDRESS,
  );
});

test('each bad field says why, and nothing is sent', async () => {
  const { api } = await renderNewPhone();
  await type('Service address', 'http://shellnod.example.com');
  await type('E-mail', 'owner');
  await press('Sign in');
  expect(screen.getByText(/^Use an https address/)).toBeVisible();
  expect(screen.getByText(/^Enter an e-mail address/)).toBeVisible();
  expect(screen.getByText('Enter your password.')).toBeVisible();
  expect(api.calls).toEqual([]);
});

test('a wrong password is said, and what was typed stays', async () => {
  await renderNewPhone();
  await givePassword({ ...OWNER, password: 'not the password' });
  expect(screen.getByText('The e-mail or password is wrong.')).toBeVisible();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(OWNER.email);
});

test('the address is remembered across a restart, and can be changed', async () => {
  const world = await renderNewPhone();
  await givePassword();
  await restartApp(world);
  expect(screen.getByText('shellnod.example.com')).toBeVisible();

  await press('Change the service address');
  expect(screen.getByLabelText('Service address')).toHaveDisplayValue(
    'shellnod.example.com',
  );
});

test('Paste takes the code out of a copied mail, and shows nothing else', async () => {
  const { service, clipboard } = await renderNewPhone();
  await givePassword();
  clipboard.text = OWNER.password;
  await press('Paste');
  expect(screen.getByLabelText('Mailed code')).toHaveDisplayValue('');
  expect(screen.getByText('Copy the code from the mail first.')).toBeVisible();

  clipboard.text = `Your code is ${service.lastMailedCode()}. It works for 10 minutes.`;
  await press('Paste');
  await press('Verify');
  expectSignedIn();
});

test('a code can be sent again', async () => {
  const { service, api } = await renderNewPhone();
  await givePassword();
  await press('Send a new code');
  expect(api.calls.at(-1).name).toBe('resendCode');
  await giveCode(service.lastMailedCode());
  expectSignedIn();
});

test('after five wrong codes the user starts again, with nothing to retype', async () => {
  const { service } = await renderNewPhone();
  await givePassword();
  for (let tries = 0; tries < 5; tries++) {
    await giveCode(otherThan(service.lastMailedCode()));
    expect(screen.getByText('That code is wrong.')).toBeVisible();
  }
  await giveCode(service.lastMailedCode());
  await press('Start again');
  await press('Sign in');
  await giveCode(service.lastMailedCode());
  expectSignedIn();
});

test('an emergency key stands in for the code', async () => {
  const { account } = await renderNewPhone();
  await givePassword();
  await type('Mailed code', '12');
  await press('Use an emergency key');
  await type('Emergency key', account.keys[0].toLowerCase().replace('-', ' '));
  await press('Verify');
  expectSignedIn();
});

test('when mail is down the screen says so, and asks for a key', async () => {
  const { service, account } = await renderNewPhone();
  service.state.mailIsDown = true;
  await givePassword();
  expect(screen.getByText('The code could not be mailed')).toBeVisible();
  await type('Emergency key', account.keys[0]);
  await press('Verify');
  expectSignedIn();
});

test('a new account is led to its emergency keys', async () => {
  const { service } = await renderNewPhone();
  await type('Service address', 'shellnod.example.com');
  await type('E-mail', 'new@example.com');
  await press('Create account');
  await type('Password', 'too short');
  await press('Continue');
  expect(screen.getByText('Use at least 10 characters.')).toBeVisible();

  await type('Password', 'long enough to use');
  await press('Continue');
  expect(screen.queryByText('Use an emergency key')).toBeNull();
  await giveCode(service.lastMailedCode());
  expect(screen.getByText('Write down your emergency keys')).toBeVisible();
});
