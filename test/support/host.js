import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { chmod, mkdir, mkdtemp, rm } from 'node:fs/promises';
import { connect } from 'node:net';
import { join } from 'node:path';
import { pipeline } from 'node:stream';
import { fileURLToPath } from 'node:url';
import { DIES_WITH_US, outputOf, startProgram } from '../../dev/program.js';

const sibling = name => fileURLToPath(new URL(name, import.meta.url));
const NAMESPACES = ['--mount', '--net', '--uts', '--pid', '--fork'];
const PATH = '/usr/local/sbin:/usr/sbin:/usr/bin:/sbin:/bin';

export const canStartHost = () =>
  spawnSync('unshare', [...NAMESPACES, 'true']).status === 0;

/**
 * A throwaway Linux host, for root only. It has its own processes, network,
 * /etc, /home, /run, /usr/local and /var, and ends when this process does.
 * `dir` is a scratch folder that both sides see.
 */
export async function startHost() {
  const dir = await mkdtemp('/tmp/shellnod-host-');
  await chmod(dir, 0o755);
  await mkdir(join(dir, 'layers'));
  const baseEnv = { PATH, HOME: dir, LANG: 'C.UTF-8' };
  const init = startProgram(
    [
      ...['unshare', ...NAMESPACES, '--mount-proc', '--kill-child'],
      ...['bash', '--norc', sibling('hostSetup.sh'), join(dir, 'layers')],
    ],
    { env: baseEnv },
  );
  await init.waitFor(/^ready$/m);

  const network = ['nsenter', `--target=${init.pid}`, '--net'];
  const processes = `--pid=/proc/${init.pid}/ns/pid_for_children`;
  const programs = [];
  const starter = entry => (command, options) => {
    const program = startProgram([...DIES_WITH_US, ...entry, ...command], {
      cwd: dir,
      ...options,
      env: { ...baseEnv, ...options?.env },
    });
    programs.push(program);
    return program;
  };

  /** Starts a program as the host's root. */
  const start = starter([...network, '--mount', '--uts', processes]);
  /** Starts a program that shares only the host's network. */
  const startClient = starter(network);

  /** Runs a script as the host's root, and throws if it fails. */
  const sh = (script, ...args) =>
    outputOf(start(['sh', '-ec', script, 'sh', ...args], { input: '' }));

  function write(file, input, { owner = 'root', mode = '644' } = {}) {
    const install = ['install', '-D', '-o', owner, '-m', mode];
    const piped = ['sh', '-c', 'cat | "$@"', 'sh', ...install];
    return outputOf(start([...piped, '/dev/stdin', file], { input }));
  }

  /** A `net.Server` of this process that listens on the host's loopback. */
  async function listen(port = 0) {
    const [nsenter, ...entry] = network;
    const script = [process.execPath, sibling('hostListener.js'), port];
    const helper = spawn(nsenter, [...entry, ...script], {
      stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    });
    const [, server] = await once(helper, 'message');
    helper.disconnect();
    await once(helper, 'exit');
    init.exit.then(() => server.close());
    return server;
  }

  /** Makes a loopback port of this machine reachable on the host's loopback. */
  async function expose(port, outerPort = port) {
    const server = await listen(port);
    return server.on('connection', inside => {
      const outside = connect(outerPort, '127.0.0.1').setNoDelay();
      pipeline(inside.setNoDelay(), outside, inside, () => {});
    });
  }

  async function close() {
    init.endInput();
    await init.exit;
    await Promise.all(programs.map(program => program.kill('SIGKILL')));
    await rm(dir, { recursive: true, force: true });
  }

  return { dir, start, startClient, sh, write, listen, expose, close };
}
