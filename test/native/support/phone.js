/**
 * Starts a fresh app process on a phone with these native modules. What is
 * required afterwards, libraries included, runs its real JavaScript over them.
 */
export function startPhone(os, nativeModules = {}) {
  jest.resetModules();
  const { NativeModules, Platform } = require('react-native');
  Platform.OS = os;
  Object.assign(NativeModules, nativeModules, {
    ShellnodPhone: os === 'android' ? createPhoneModule() : null,
  });
  return NativeModules.ShellnodPhone;
}

export const createPhoneModule = () => ({
  setListening: jest.fn(async () => null),
  stayAwakeBriefly: jest.fn(),
  isLocked: jest.fn(async () => false),
  canConfirmOwner: jest.fn(async () => true),
  confirmOwner: jest.fn(async () => true),
  isBatteryRestricted: jest.fn(async () => true),
  askBatteryExemption: jest.fn(async () => null),
});

export const loadAdapter = name =>
  require(`../../../src/native/${name}.js`).default;

export const emitNativeEvent = (name, event) =>
  require('react-native').DeviceEventEmitter.emit(name, event);

export const promisesSettled = () =>
  new Promise(resolve => setTimeout(resolve));
