import hmac from '../../src/native/hmac.js';

// The library is C++ behind Node's own interface.
jest.mock('react-native-quick-crypto', () => ({
  Buffer: require('node:buffer').Buffer,
  createHmac: require('node:crypto').createHmac,
}));

test('reads its key as hex, and matches the first case of RFC 4231', () => {
  expect(hmac('0b'.repeat(20), 'Hi There')).toBe(
    'b0344c61d8db38535ca8afceaf0bf12b881dc200c9833da726e9376c2e32cff7',
  );
});
