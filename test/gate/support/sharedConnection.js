import { join } from 'node:path';

/** Opens a connection with no session. Gives the flags that add one to it. */
export async function openSharedConnection(host, { flags = [], user } = {}) {
  const control = ['-S', join(host.dir, 'control')];
  const master = host.ssh({
    user,
    flags: ['-M', '-N', '-v', ...control, ...flags],
  });
  await master.waitFor('Entering interactive session');
  return { flags: control, close: () => master.kill() };
}
