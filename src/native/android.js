import { NativeModules } from 'react-native';

/** PhoneModule.kt: what no library does for us on Android. Absent on iOS. */
export default NativeModules.ShellnodPhone;
