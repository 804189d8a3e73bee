import { readFile } from 'node:fs/promises';
import { runProgram } from '../../dev/program.js';

/** Signs a key, so that ssh offers the certificate with it. Gives its line. */
export async function certify(keyFile, authorityFile, { principals, options }) {
  await runProgram([
    ...['ssh-keygen', '-s', authorityFile, '-I', 'test', '-n', principals],
    ...options.flatMap(option => ['-O', option]),
    `${keyFile}.pub`,
  ]);
  return readFile(`${keyFile}-cert.pub`, 'utf8');
}

export async function fingerprintOf(keyFile) {
  const listing = await runProgram(['ssh-keygen', '-lf', `${keyFile}.pub`]);
  return listing.split(' ')[1];
}
