/**
 * The offline formula. `hmac(keyHex, text)` returns HMAC-SHA256 in hex, so the
 * phone and the service each bring their own.
 */
import { OFFLINE_RESPONSE } from './codes.js';

/** What a gate holds for one device. It opens no other server. */
export function deriveServerSecret(hmac, offlineSecret, serverId) {
  return hmac(offlineSecret, `shellnod-offline-v1:${serverId}`);
}

export function windowNumber(timeMs, windowSec) {
  return Math.floor(timeMs / 1000 / windowSec);
}

/** The eight digits for a clean challenge in one numbered window. */
export function offlineResponse(
  hmac,
  { offlineSecret, serverId, challenge, window },
) {
  const secret = deriveServerSecret(hmac, offlineSecret, serverId);
  const mac = hmac(secret, `${serverId}${challenge}${window}`);
  const modulus = 10 ** OFFLINE_RESPONSE.length;
  const value = [...mac.slice(0, 16)].reduce(
    (rest, digit) => (rest * 16 + parseInt(digit, 16)) % modulus,
    0,
  );
  return String(value).padStart(OFFLINE_RESPONSE.length, '0');
}
