import DeviceInfo from 'react-native-device-info';

export default {
  model: DeviceInfo.getModel(),
  os: `${DeviceInfo.getSystemName()} ${DeviceInfo.getSystemVersion()}`,
  appVersion: DeviceInfo.getVersion(),
};
