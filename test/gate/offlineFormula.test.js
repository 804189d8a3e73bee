import assert from 'node:assert/strict';
import { createHmac } from 'node:crypto';
import { describe, it } from 'node:test';
import { runProgram } from '../../dev/program.js';
import { needs } from '../support/tools.js';
import { buildOfflineFormula } from './support/builds.js';

const SERVER_ID = '00112233-4455-4677-8899-aabbccddeeff';
const DEVICE_SECRET = Uint8Array.from({ length: 32 }, (_, index) => index);
const SERVER_SECRET = createHmac('sha256', DEVICE_SECRET)
  .update(`shellnod-offline-v1:${SERVER_ID}`)
  .digest('hex');

const VECTORS = [
  ['012345', 1800000059, 60, '80616086'],
  ['012345', 1800000060, 60, '50851961'],
  ['999999', 1800000000, 300, '14221293'],
  ['000007', 1800000000, 60, '01738514'],
];

describe("the gate's offline formula", { skip: needs('c++') }, () => {
  for (const [challenge, unixTime, windowSec, expected] of VECTORS) {
    it(`answers ${challenge} at ${unixTime} with ${expected}`, async () => {
      const windowNumber = `${Math.floor(unixTime / windowSec)}`;
      const args = [SERVER_SECRET, SERVER_ID, challenge, windowNumber];

      const output = await runProgram([await buildOfflineFormula(), ...args]);

      assert.equal(output, `${expected}\n`);
    });
  }
});
