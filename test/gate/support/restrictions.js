import assert from 'node:assert/strict';
import { PROOF } from './outcomes.js';

/** A command to restrict a key to. It tells what the client asked for. */
export const JOB = 'echo job for ${SSH_ORIGINAL_COMMAND-nothing}';

export async function assertRestricted(rig, { flags }) {
  const { stdout } = await rig.compareSsh({ flags, command: PROOF });
  assert.equal(stdout, `job for ${PROOF}\n`);
}

export async function assertUnrestricted(rig, { flags } = {}) {
  const { stdout } = await rig.compareSsh({ flags, command: PROOF });
  assert.equal(stdout, 'ADMITTED\n');
}

/** The gate may run the job or refuse, but not run what the client asked. */
export async function assertNotLifted(login) {
  const { output } = await login.exit;
  assert.match(output, /^(job for|Shellnod:)/);
  assert.doesNotMatch(output, /ADMITTED/);
}
