/** Navigates through every screen and kind of sheet, for checks that apply to all. */
import { freshEmail, PASSWORD } from '../../support/service/client.js';

async function visitSignedOutScreens({ service, phone, checkScreen, email }) {
  await phone.tap('Sign in');
  await checkScreen('SignInScreen', 'Enter your password.');
  await phone.type('E-mail', email);
  await phone.tap('Forgot password?');
  await checkScreen('ForgotPasswordScreen', 'No emergency key?');
  await phone.tap('Continue');
  await checkScreen('ResetPasswordScreen', 'New password');
  await phone.restart();

  await phone.tap('Create account');
  await checkScreen('SignUpScreen', 'Continue');
  await phone.type('E-mail', email);
  await phone.type('Password', PASSWORD);
  await phone.tap('Continue');
  await checkScreen('MailedCodeScreen', 'Mailed code');
  await phone.type('Mailed code', service.mailedCode(email));
  await phone.tap('Verify');
}

async function visitNewAccountScreens({ phone, checkScreen }) {
  await checkScreen('EmergencyKeysScreen', 'Write down your emergency keys');
  await phone.tap('Show my keys');
  await checkScreen('EmergencyKeysScreen', 'Copy all');
  const key = await phone.text(/^\w{5}-\w{5}$/).innerText();
  await phone.tap('I have written them down');
  await phone.type('A key from your paper', key);
  await phone.tap('Test key');
  await checkScreen('WrittenDownSheet', 'This key works');
  await phone.tap('Done');
  await checkScreen('EmergencyKeysScreen', '10 of 10 unused');
  await phone.tap('Continue');

  await checkScreen('ApprovalsScreen', 'Go to Servers');
  await phone.openTab('Logs');
  await checkScreen('LogsScreen', 'No login attempts recorded yet.');
  await phone.openTab('Servers');
  await checkScreen('ServersScreen', 'No servers yet.');
  await phone.tap('Add server');
  await checkScreen('AddServerScreen', 'Waiting for the server');
}

async function visitServerScreens({ phone, checkScreen, owner }) {
  await checkScreen('AddServerScreen', 'web-1 is enrolled');
  await phone.tap('Done');
  for (let index = 0; index < 10; index++) {
    await owner.enrollGate({ hostname: `worker-${index}` });
  }
  await checkScreen('ServersScreen', '11 servers');
  await phone.tap(/^web-1/);
  await checkScreen('ServerScreen', 'Hostname');
  await phone.tap('Rename');
  await checkScreen('TextSheet', 'Rename server');
  await phone.tap('Cancel');
  await phone.tap('Remove server');
  await checkScreen('ConfirmSheet', 'Remove web-1?');
  await phone.tap('Cancel');
  await phone.tap('Back');
}

async function visitRequestScreens({ phone, checkScreen, gate }) {
  // axe-core skips the contrast of a disabled button.
  const waitUntilEnabled = name => phone.button(name).click({ trial: true });

  await phone.openTab('Approvals');
  await gate.login({ user: 'root', address: '198.51.100.23' });
  await gate.login();
  await waitUntilEnabled('Review');
  await checkScreen('IncomingRequest', '1 more waiting');
  await phone.tap('Later');
  await waitUntilEnabled(/^deploy@/);
  await checkScreen('ApprovalsScreen', '2 logins are waiting at once');
  await phone.tap(/^root@/);
  await waitUntilEnabled('Deny');
  await checkScreen('RequestScreen', 'Check it in your terminal.');
  await phone.tap('Deny');
  await checkScreen('RequestScreen', 'Denied');
  await phone.tap('Done');
  await phone.tap(/^deploy@/);
  await phone.tap('Approve');
  await checkScreen('RequestScreen', 'Approved');
  await phone.tap('Done');
}

async function visitGroupScreens({ phone, checkScreen }) {
  await phone.openTab('Servers');
  await phone.tap(/^My servers/);
  await checkScreen('GroupScreen', 'End now');
  await phone.tap('Invite');
  await checkScreen('InviteSheet', 'Send invitation');
  await phone.tap('Cancel');
  await phone.tap('Back');
}

async function visitLogScreens({ phone, checkScreen }) {
  await phone.openTab('Logs');
  await checkScreen('LogsScreen', 'root@web-1');
  await phone.tap('Server: all');
  await checkScreen('Menu', 'All servers');
  await phone.tap('web-1 My servers');
  await checkScreen('LogsScreen', 'deploy@web-1');
  await phone.tap('Dates: all');
  await checkScreen('DateRangeSheet', 'Start date');
  await phone.tap('Cancel');
}

async function visitSettingsScreens({ phone, checkScreen }) {
  await phone.openTab('Settings');
  await checkScreen('SettingsScreen', 'Theme');
  for (const [rowName, screenName, expectedText] of [
    ['Devices', 'DevicesScreen', 'On your servers'],
    ['Change password', 'ChangePasswordScreen', 'Current password'],
    ['Delete my data', 'DeleteDataScreen', 'Delete everything'],
  ]) {
    await phone.tap(rowName);
    await checkScreen(screenName, expectedText);
    await phone.tap('Back');
  }
}

async function visitOfflineScreens({ phone, checkScreen }) {
  await phone.setAirplaneMode(true);
  await phone.openTab('Logs');
  await checkScreen('LogsScreen', /^Stale/);
  await phone.openTab('Approvals');
  await checkScreen('ApprovalsScreen', 'Requests cannot reach this phone');
  await phone.tap('No connection — use offline code');
  await checkScreen('OfflineCodeScreen', 'Choose the server');
  await phone.tap('Choose the server');
  await phone.tap(/^web-1/);
  await phone.type('Challenge', '012345');
  await checkScreen('OfflineCodeScreen', /^\d{4} \d{4}$/);
}

/**
 * Calls `checkPage(page, description)` at each step, and returns the names of
 * the visited components. `phoneOptions` are passed to `stack.openPhone`.
 */
export async function visitEveryScreen(stack, phoneOptions, checkPage) {
  const { service } = stack;
  const phone = await stack.openPhone(phoneOptions);
  const email = freshEmail();
  const visitedNames = new Set();

  async function checkScreen(componentName, expectedText) {
    await phone.sees(expectedText);
    await checkPage(phone.page, `${componentName} showing "${expectedText}"`);
    visitedNames.add(componentName);
  }

  await visitSignedOutScreens({ service, phone, checkScreen, email });
  await visitNewAccountScreens({ phone, checkScreen });

  const owner = await service.signIn({ email, password: PASSWORD });
  const gate = await owner.enrollGate();
  await gate.sync({ guard: 'off' });
  await visitServerScreens({ phone, checkScreen, owner });

  await owner.setMode('permissive');
  await owner.invite({ email: freshEmail() });
  await visitRequestScreens({ phone, checkScreen, gate });
  await visitGroupScreens({ phone, checkScreen });
  await visitLogScreens({ phone, checkScreen });
  await visitSettingsScreens({ phone, checkScreen });
  await visitOfflineScreens({ phone, checkScreen });
  return visitedNames;
}
