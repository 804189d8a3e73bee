import { loadAdapter, startPhone } from './support/phone.js';

function start(os) {
  const phone = startPhone(os);
  const { openSettings } = require('react-native').Linking;
  return { settings: loadAdapter('systemSettings'), phone, openSettings };
}

test("opens the app's page in the system settings", async () => {
  const { settings, openSettings } = start('ios');
  await settings.openNotificationSettings();
  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('iOS has no battery restriction to lift', async () => {
  expect(await start('ios').settings.isBatteryRestricted()).toBe(false);
});

test('Android reports its battery restriction, and asks to lift it', async () => {
  const { settings, phone, openSettings } = start('android');
  expect(await settings.isBatteryRestricted()).toBe(true);
  await settings.openBatterySettings();
  expect(phone.askBatteryExemption).toHaveBeenCalledTimes(1);
  expect(openSettings).not.toHaveBeenCalled();
});

test("an Android phone without that dialog opens the app's settings", async () => {
  const { settings, phone, openSettings } = start('android');
  phone.askBatteryExemption.mockRejectedValue(new Error('No Activity found'));
  await settings.openBatterySettings();
  expect(openSettings).toHaveBeenCalledTimes(1);
});
