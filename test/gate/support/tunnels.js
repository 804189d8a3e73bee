import { once } from 'node:events';
import { mkdir, chmod } from 'node:fs/promises';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { PROOF } from './outcomes.js';

const printsProof = async program =>
  (await program.exit).stdout.includes('ADMITTED');

/** Something worth reaching: a web server by port and by socket, and an agent. */
async function startDestinations(host, dir) {
  const web = createServer((request, response) => response.end('ADMITTED'));
  const listener = await host.listen();
  listener.on('connection', socket => web.emit('connection', socket));
  listener.on('close', () => web.close());
  const socket = join(dir, 'web');
  await once(web.listen({ path: socket, writableAll: true }), 'listening');

  const agent = join(dir, 'agent');
  await host.startClient(['ssh-agent', '-D', '-a', agent]).waitFor('Agent pid');
  return { address: `127.0.0.1:${listener.address().port}`, socket, agent };
}

/**
 * Gives each kind of forwarding as a function, which takes `{user, target}`,
 * makes one connection and says whether anything got through.
 */
export async function prepareTunnels(host) {
  const dir = join(host.dir, 'sockets');
  await mkdir(dir);
  await chmod(dir, 0o777);
  const { address, socket, agent } = await startDestinations(host, dir);
  let lastPort = 4000;

  const tunnel = describe => async login => {
    const port = ++lastPort;
    const [flags, curl] = describe(port, join(dir, `${port}`));
    const ssh = host.ssh({ ...login, flags: ['-vN', ...flags] });
    const settled =
      flags[0] === '-R'
        ? /remote forward (success|failure)/
        : 'Entering interactive session';
    await Promise.any([ssh.waitFor(settled), ssh.exit]);
    const open = await printsProof(host.startClient(['curl', '-s', ...curl]));
    await ssh.kill();
    return open;
  };
  const byPort = flag =>
    tunnel(port => [[flag, `${port}:${address}`], [`127.0.0.1:${port}`]]);
  const bySocket = flag =>
    tunnel((port, path) => [
      [flag, `${path}:${socket}`],
      ['--unix-socket', path, 'localhost'],
    ]);
  const session = options => login =>
    printsProof(host.ssh({ ...login, ...options }));

  return {
    '-L': byPort('-L'),
    '-R': byPort('-R'),
    '-D': tunnel(port => [
      ['-D', `${port}`],
      ['--socks5', `127.0.0.1:${port}`, address],
    ]),
    '-W': session({ flags: ['-W', address], input: 'GET / HTTP/1.0\r\n\r\n' }),
    'local socket': bySocket('-L'),
    'remote socket': bySocket('-R'),
    ProxyJump: ({ user = 'admin', target = 'guarded' }) =>
      session({ flags: ['-J', `${user}@${target}`], command: PROOF })({
        target: 'plain',
      }),
    agent: session({
      flags: ['-A'],
      env: { SSH_AUTH_SOCK: agent },
      command: `ssh-add -l | grep -q 'no identities' && ${PROOF}`,
    }),
  };
}

/** Tries all the ways in at once, and names those that got through. */
export async function openWays(ways, login = {}) {
  const open = await Promise.all(Object.values(ways).map(way => way(login)));
  return Object.keys(ways).filter((name, index) => open[index]);
}
