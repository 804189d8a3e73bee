import assert from 'node:assert/strict';
import { it } from 'node:test';
import { buildGate } from '../../dev/gateBuild.js';
import { runProgram } from '../../dev/program.js';
import { needs } from '../support/tools.js';

for (const compiler of ['g++', 'clang++']) {
  const skip = needs(compiler);

  it(`builds without warnings under ${compiler}`, { skip }, async () => {
    const flags = ['-O2', '-Wall', '-Wextra', '-Werror'];
    const gate = await buildGate({ compiler, flags });

    assert.match(await runProgram([gate, '--help']), /^Usage: shellnod-gate/);
  });
}
