import { createHash } from 'node:crypto';
import { mkdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { runProgram } from './program.js';

const ROOT = fileURLToPath(new URL('..', import.meta.url));
export const GATE_SOURCE = join(ROOT, 'gate', 'shellnod-gate.cpp');

// Runs under a lock, so that of several callers one compiles and the rest wait.
const COMPILE_ONCE =
  'test -x shellnod-gate || { "$@" -o unfinished && mv unfinished shellnod-gate; }';

/**
 * Compiles the gate, unless this very build exists, and gives its path.
 * `sources` are for a program that includes the gate's file, or adds to it.
 */
export async function buildGate({
  compiler = 'c++',
  flags = ['-O2'],
  sources = [GATE_SOURCE],
} = {}) {
  const libraries = ['-lssl', '-lcrypto'];
  const compile = [compiler, '-std=c++17', ...flags, ...sources, ...libraries];

  const hash = createHash('sha256').update(compile.join('\n'));
  for (const file of new Set([GATE_SOURCE, ...sources])) {
    hash.update(await readFile(file));
  }
  const cwd = join(ROOT, '.dev', 'builds', hash.digest('hex').slice(0, 16));

  await mkdir(cwd, { recursive: true });
  const locked = ['flock', '.', 'sh', '-c', COMPILE_ONCE, 'sh'];
  await runProgram([...locked, ...compile], { cwd });
  return join(cwd, 'shellnod-gate');
}
