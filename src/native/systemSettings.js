import { Linking } from 'react-native';

import android from './android.js';

export default {
  openNotificationSettings: () => Linking.openSettings(),
  isBatteryRestricted: async () => android?.isBatteryRestricted() ?? false,
  openBatterySettings: async () =>
    android?.askBatteryExemption().catch(() => Linking.openSettings()),
};
