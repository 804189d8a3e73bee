import { scrypt } from 'node:crypto';
import { promisify } from 'node:util';
import { cleanCode } from '../../common/codes.js';
import { fromHex, sha256Hex } from '../sealing/secrets.js';

const COST = { N: 2 ** 15, r: 8, p: 3, maxmem: 64 * 1024 * 1024 };

/** What only someone who has the key can compute, in hex. */
export async function proofOf(typedKey, saltHex) {
  const derive = promisify(scrypt);
  const proof = await derive(cleanCode(typedKey), fromHex(saltHex), 32, COST);
  return proof.toString('hex');
}

/** What gates hold: enough to check a key, and not enough to spend it. */
export const hashOfProof = proof => sha256Hex(fromHex(proof));

export const lookupOfProof = (vault, proof) => vault.lookup('key', proof);
