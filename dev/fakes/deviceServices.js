import { useEffect } from 'react';

export const createFakeConnectivity = network => ({
  onChange(listener) {
    listener(network.isConnected());
    return network.onChange(change => {
      if ('connected' in change) {
        listener(change.connected);
      }
    });
  },
});

export function createFakeClipboard() {
  const clipboard = {
    text: '',
    copy(text) {
      clipboard.text = text;
    },
    paste: async () => clipboard.text,
  };
  return clipboard;
}

/** Draws nothing. While it is mounted, its props are in `DatePicker.shown`. */
export function createFakeDatePicker() {
  return function DatePicker(props) {
    useEffect(() => {
      DatePicker.shown = props;
      return () => delete DatePicker.shown;
    });
    return null;
  };
}

export function createFakeSystemSettings() {
  const settings = {
    opened: [],
    batteryIsRestricted: false,
    openNotificationSettings: async () => settings.opened.push('notifications'),
    openBatterySettings: async () => settings.opened.push('battery'),
    isBatteryRestricted: async () => settings.batteryIsRestricted,
  };
  return settings;
}
