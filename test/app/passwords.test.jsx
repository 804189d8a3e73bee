import { screen } from '@testing-library/react-native';
import { OWNER } from '../../dev/fakes/service.js';
import { renderApp } from './support/renderApp.jsx';
import { renderNewPhone } from './support/signIn.js';
import { openTab, press, type } from './support/user.js';

const NEW_PASSWORD = 'a different password';

const passwordOf = service => service.state.accounts[0].password;

async function askForReset() {
  await press('Forgot password?');
  await type('Service address', 'shellnod.example.com');
  await type('E-mail', OWNER.email);
  await press('Continue');
}

test('a forgotten password takes the mailed code and a key', async () => {
  const { service, account } = await renderNewPhone();
  await askForReset();
  await type('Mailed code', service.lastMailedCode());
  await type('New password', NEW_PASSWORD);
  await type('Emergency key', 'AAAAA-AAAAA');
  await press('Reset password');
  expect(screen.getByText(/^That emergency key is/)).toBeVisible();
  expect(passwordOf(service)).toBe(OWNER.password);

  await type('Emergency key', account.keys[0]);
  await press('Reset password');
  expect(screen.getByText('No logins waiting.')).toBeVisible();
  expect(passwordOf(service)).toBe(NEW_PASSWORD);
});

test('a reset says so when mail cannot go out', async () => {
  const { service } = await renderNewPhone();
  service.state.mailIsDown = true;
  await askForReset();
  expect(screen.getByText(/cannot send mail/)).toBeVisible();
});

test('changing the password takes the current one', async () => {
  const { service } = await renderApp();
  await openTab('Settings');
  await press('Change password');
  await type('Current password', 'not the password');
  await type('New password', NEW_PASSWORD);
  await press('Save');
  expect(screen.getByText(/password is wrong/)).toBeVisible();
  expect(passwordOf(service)).toBe(OWNER.password);

  await type('Current password', OWNER.password);
  await press('Save');
  expect(passwordOf(service)).toBe(NEW_PASSWORD);
});
