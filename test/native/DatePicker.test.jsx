import DateTimePicker from '@react-native-community/datetimepicker';
import { ThemeProvider } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import React from 'react';
import { Platform } from 'react-native';

import DatePicker from '../../src/native/DatePicker.jsx';
import themes from '../../src/theme/themes.js';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

const TODAY = new Date(2027, 2, 14);
const EARLIER = new Date(2027, 1, 3);

const systemPicker = () => DateTimePicker.mock.lastCall[0];

const picker = handlers => (
  <ThemeProvider value={themes.dark}>
    <DatePicker
      title="From"
      value={new Date(TODAY)}
      maximumDate={TODAY}
      {...handlers}
    />
  </ThemeProvider>
);

function show(os) {
  Platform.OS = os;
  const handlers = { onPick: jest.fn(), onCancel: jest.fn() };
  render(picker(handlers));
  return handlers;
}

describe('on Android', () => {
  test("passes on the system dialog's date, or its dismissal", () => {
    const { onPick, onCancel } = show('android');
    expect(systemPicker()).toMatchObject({
      mode: 'date',
      value: TODAY,
      maximumDate: TODAY,
    });
    systemPicker().onValueChange({}, EARLIER);
    expect(onPick).toHaveBeenCalledWith(EARLIER);
    systemPicker().onDismiss();
    expect(onCancel).toHaveBeenCalledTimes(1);
  });

  test('a screen that renders again does not reopen the dialog', () => {
    show('android');
    const { onValueChange, onDismiss } = systemPicker();
    const onPick = jest.fn();
    screen.rerender(picker({ onPick, onCancel() {}, value: EARLIER }));
    expect(systemPicker()).toMatchObject({
      onValueChange,
      onDismiss,
      value: TODAY,
    });
    onValueChange({}, EARLIER);
    expect(onPick).toHaveBeenCalledWith(EARLIER);
  });
});

describe('on iOS', () => {
  test("the calendar wears the app's theme, and its date counts only on Done", () => {
    const { onPick } = show('ios');
    expect(systemPicker()).toMatchObject({
      display: 'inline',
      themeVariant: 'dark',
      maximumDate: TODAY,
    });
    act(() => systemPicker().onValueChange({}, EARLIER));
    expect(onPick).not.toHaveBeenCalled();
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
    expect(onPick).toHaveBeenCalledWith(EARLIER);
  });

  test('Cancel picks nothing', () => {
    const { onPick, onCancel } = show('ios');
    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
    expect(onCancel).toHaveBeenCalledTimes(1);
    expect(onPick).not.toHaveBeenCalled();
  });
});
