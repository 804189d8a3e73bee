import assert from 'node:assert/strict';
import { createHmac } from 'node:crypto';
import { test } from 'node:test';
import { offlineResponse, windowNumber } from '../../common/offlineCode.js';
import { DEVICE_SECRET, SERVER_ID, VECTORS } from './offlineVectors.js';

const hmac = (key, text) =>
  createHmac('sha256', Buffer.from(key, 'hex')).update(text).digest('hex');

for (const { challenge, unixTime, windowSec, response } of VECTORS) {
  test(`challenge ${challenge} at ${unixTime} is answered by ${response}`, () => {
    const computed = offlineResponse(hmac, {
      offlineSecret: DEVICE_SECRET,
      serverId: SERVER_ID,
      challenge,
      window: windowNumber(unixTime * 1000, windowSec),
    });
    assert.equal(computed, response);
  });
}
