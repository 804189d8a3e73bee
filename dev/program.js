import { spawn } from 'node:child_process';
import { EventEmitter, once } from 'node:events';

const WAIT_MS = 30_000;

/** Put before a command, this ends it however the present process ends. */
export const DIES_WITH_US = ['setpriv', '--pdeathsig', 'TERM'];

/**
 * Starts a program that can be read and typed at. Its input stays open unless
 * `input` is given. `exit` gives `{code, signal, stdout, stderr, output}`.
 */
export function startProgram([command, ...args], { input, ...options } = {}) {
  const child = spawn(command, args, options);
  const printed = { stdout: '', stderr: '', output: '' };
  const progress = new EventEmitter();
  let running = true;

  for (const stream of ['stdout', 'stderr']) {
    child[stream].setEncoding('utf8').on('data', text => {
      printed[stream] += text;
      printed.output += text;
      progress.emit('change');
    });
  }
  // A program may exit without reading its input; `exit` tells how it ended.
  child.stdin.on('error', () => {});
  if (input !== undefined) {
    child.stdin.end(input);
  }
  const exit = once(child, 'close').then(([code, signal]) => {
    running = false;
    progress.emit('change');
    return { code, signal, ...printed };
  });

  const find = pattern =>
    typeof pattern === 'string'
      ? printed.output.includes(pattern)
      : printed.output.match(pattern);

  /** Waits for a text or a RegExp on either stream, and gives the match. */
  async function waitFor(pattern) {
    const signal = AbortSignal.timeout(WAIT_MS);
    while (!find(pattern)) {
      if (!running || signal.aborted) {
        throw new Error(
          `${command} never printed ${pattern}, only:\n${printed.output}`,
        );
      }
      await once(progress, 'change', { signal }).catch(() => {});
    }
    return find(pattern);
  }

  return {
    pid: child.pid,
    exit,
    waitFor,
    output: () => printed.output,
    isRunning: () => running,
    type: text => child.stdin.write(text),
    endInput: () => child.stdin.end(),
    kill(signal) {
      child.kill(signal);
      return exit;
    },
  };
}

/** Gives a started program's stdout, or throws all it printed if it fails. */
export async function outputOf(program) {
  const { code, signal, stdout, output } = await program.exit;
  if (code !== 0) {
    throw new Error(`A program ended with ${signal ?? code}:\n${output}`);
  }
  return stdout;
}

export const runProgram = (command, options) =>
  outputOf(startProgram(command, { input: '', ...options }));
