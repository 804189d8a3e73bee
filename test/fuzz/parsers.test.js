/** A short seeded run of each harness. FUZZ_SECONDS=300 makes it a long one. */
import assert from 'node:assert/strict';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, it } from 'node:test';
import { fileURLToPath } from 'node:url';
import { buildGate } from '../../dev/gateBuild.js';
import { startProgram } from '../../dev/program.js';
import { SANITIZER_FLAGS } from '../support/sanitizers.js';
import { needs } from '../support/tools.js';
import { SEEDS } from './seeds.js';

const { FUZZ_SECONDS } = process.env;
const LENGTH = FUZZ_SECONDS
  ? [`-max_total_time=${FUZZ_SECONDS}`]
  : ['-seed=22', '-runs=8000'];

const buildHarness = name =>
  buildGate({
    compiler: 'clang++',
    flags: [
      FUZZ_SECONDS ? '-O1' : '-O0',
      '-fsanitize=fuzzer',
      ...SANITIZER_FLAGS,
    ],
    sources: [fileURLToPath(new URL(`${name}.cpp`, import.meta.url))],
  });

describe("the gate's parsers", { skip: needs('clang++', 'ssh-keygen') }, () => {
  for (const [name, makeSeeds] of Object.entries(SEEDS)) {
    it(`survive fuzzed ${name}`, async t => {
      const cwd = await mkdtemp(join(tmpdir(), 'shellnod-fuzz-'));
      t.after(() => rm(cwd, { recursive: true }));
      await mkdir(join(cwd, 'corpus'));
      for (const [index, seed] of (await makeSeeds(cwd)).entries()) {
        await writeFile(join(cwd, 'corpus', `seed-${index}`), seed);
      }

      const fuzzer = [await buildHarness(name), '-timeout=20', ...LENGTH];
      const { code, output } = await startProgram([...fuzzer, 'corpus'], {
        cwd,
      }).exit;

      assert.equal(code, 0, output.slice(-6000));
      t.diagnostic(output.match(/^Done \d+ runs.*/m)[0]);
    });
  }
});
