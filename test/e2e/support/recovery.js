/** Steps that the tests of the other ways in share. */
import assert from 'node:assert/strict';

const PROMPT = 'Response or emergency key';

/** Starts a login at a terminal, and waits until it would take a code. */
export async function loginAtPrompt(host) {
  const ssh = host.ssh({ terminal: true, command: 'echo opened-$((6*7))' });
  await ssh.waitFor(PROMPT);
  return ssh;
}

export async function assertAdmitted(ssh) {
  await ssh.waitFor('opened-42');
  assert.equal((await ssh.exit).code, 0);
}

export async function assertTakes(ssh, code) {
  ssh.type(`${code}\r`);
  await assertAdmitted(ssh);
}

export async function assertRefuses(ssh, code) {
  ssh.type(`${code}\r`);
  await ssh.waitFor(/is wrong|already used/);
  assert.doesNotMatch((await ssh.kill()).output, /opened-42/);
}

export async function openSetting(phone, name) {
  await phone.openTab('Settings');
  await phone.tap(new RegExp(`^${name}`));
}

/** Reads the response to a challenge off the offline screen, and goes back. */
export async function responseTo(phone, challenge) {
  await openSetting(phone, 'Offline code');
  await phone.type('Challenge', challenge);
  const response = await phone.text(/^\d{4} \d{4}$/).innerText();
  await phone.tap('Back');
  return response;
}
