import assert from 'node:assert/strict';

export { assertHas } from '../../support/assertHas.js';

/** A command whose output shows that it ran, and cannot be its own echo. */
export const PROOF = 'echo ADMIT""TED';

export async function assertAdmitted(ssh) {
  const { code, output } = await ssh.exit;
  assert.match(output, /ADMITTED/);
  assert.equal(code, 0, output);
}

export async function assertRefused(ssh, reason) {
  const { code, output } = await ssh.exit;
  assert.doesNotMatch(output, /ADMITTED/);
  assert.match(output, reason);
  assert.equal(code, 1, output);
}

export async function assertTakes(prompt, code) {
  prompt.type(`${code}\r`);
  await prompt.waitFor('ADMITTED');
  await assertAdmitted(prompt);
}

/** Types a line at the prompt, and gives the gate's next sentence. */
export async function answerTo(prompt, typed) {
  const seen = prompt.output().length;
  prompt.type(`${typed}\r`);
  const next = new RegExp(`^[^]{${seen}}[^]*?Shellnod: (.*)\\r\\n`);
  return (await prompt.waitFor(next))[1];
}

export async function assertRejects(prompt, code, reason = /is wrong/) {
  assert.match(await answerTo(prompt, code), reason);
}

/** What a client saw, apart from the gate's own words and what preceded them. */
export const withoutGate = ({ code, signal, stdout, stderr }) => ({
  code,
  signal,
  stdout: stdout.replace(/^[^]*Shellnod: approved\.\r\n/, ''),
  stderr: stderr.replace(/^Shellnod: .*\n/gm, ''),
});
