import Clipboard from '@react-native-clipboard/clipboard';

import clipboard from '../../src/native/clipboard.js';

jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock.js'),
);

test('copies text to the system clipboard', () => {
  clipboard.copy('ABCD-1234');
  expect(Clipboard.setString).toHaveBeenCalledWith('ABCD-1234');
});

test('pastes what the system clipboard holds', async () => {
  Clipboard.getString.mockResolvedValue('123 456');
  expect(await clipboard.paste()).toBe('123 456');
});
