/** What the demo sshd and the test hosts both need of OpenSSH. */
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { runProgram, startProgram } from './program.js';
import { findTool } from './tools.js';

/** Makes a key pair at `file` if there is none, and gives its public line. */
export async function ensureKey(file, type = 'ed25519') {
  if (!existsSync(file)) {
    const options = ['-q', '-t', type, '-N', '', '-C', 'shellnod'];
    await runProgram(['ssh-keygen', ...options, '-f', file]);
  }
  return (await readFile(`${file}.pub`, 'utf8')).trim();
}

/** An ssh_config entry that uses nothing of the user's own and never asks. */
export const clientEntry = ({ name, port, user, keyFile, knownHostsFile }) => `\
Host ${name}
  HostName 127.0.0.1
  Port ${port}
  User "${user}"
  IdentityFile "${keyFile}"
  IdentitiesOnly yes
  HostKeyAlias shellnod
  UserKnownHostsFile "${knownHostsFile}"
  KexAlgorithms curve25519-sha256
  BatchMode yes
  LogLevel ERROR
`;

export const knownHostsLine = hostKey => `shellnod ${hostKey}\n`;

/** Starts sshd through `start`, and waits until it listens. */
export async function startSshd(configFile, start = startProgram) {
  const sshd = start([findTool('sshd'), '-D', '-e', '-f', configFile]);
  let starts = 0;
  const listening = () =>
    sshd.waitFor(
      new RegExp(`^(?:[^]*?Server listening on 127\\.0\\.0\\.1){${++starts}}`),
    );

  await listening();
  return { ...sshd, listening };
}
