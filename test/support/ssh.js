import { startProgram } from '../../dev/program.js';

export const CTRL_C = '\x03';

/**
 * Starts a real ssh client; see `startProgram` for what it offers. With
 * `terminal`, the session gets one, and `type` is its keyboard.
 */
export function startSsh({
  sshConfig,
  target = 'demo',
  command,
  terminal = false,
  flags = [],
  start = startProgram,
  ...options
}) {
  const client = ['ssh', '-F', sshConfig, terminal ? '-tt' : '-T', ...flags];
  const remote = command === undefined ? [target] : [target, command];
  const ssh = start([...client, ...remote], options);
  const shown = async pattern => (await ssh.waitFor(pattern)).slice(1).join('');

  return {
    ...ssh,
    reference: () => shown(/reference (\w{4})/i),
    challenge: () => shown(/challenge (\d{3}) (\d{3})/i),
  };
}
