/** Known answers that the JavaScript and the C++ formula must both give. */
export const DEVICE_SECRET =
  '000102030405060708090a0b0c0d0e0f101112131415161718191a1b1c1d1e1f';
export const SERVER_ID = '00112233-4455-4677-8899-aabbccddeeff';

export const VECTORS = [
  ['012345', 1800000059, 60, '80616086'],
  ['012345', 1800000060, 60, '50851961'],
  ['999999', 1800000000, 300, '14221293'],
  ['000007', 1800000000, 60, '01738514'],
].map(([challenge, unixTime, windowSec, response]) => ({
  challenge,
  unixTime,
  windowSec,
  response,
}));
