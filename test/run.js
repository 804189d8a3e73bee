/** `npm test` runs every suite; `npm test -- gate test/app/x.test.js` a part. */
import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { join, sep } from 'node:path';

const JEST_SUITES = ['app', 'native'];

const suiteOf = file => file.split(sep)[1];
const underJest = file => JEST_SUITES.includes(suiteOf(file));

const wanted = process.argv.slice(2);
const isWanted = file =>
  wanted.length === 0 ||
  wanted.some(name => suiteOf(file) === name || file.startsWith(name));

const files = readdirSync('test', { recursive: true })
  .filter(name => /\.test\.jsx?$/.test(name))
  .map(name => join('test', name))
  .filter(isWanted)
  .sort();

function passes(runner, selected) {
  if (selected.length === 0) {
    return true;
  }
  const command = [...runner, ...selected];
  const run = spawnSync(process.execPath, command, { stdio: 'inherit' });
  return run.status === 0;
}

if (files.length === 0) {
  console.error(`No suite or test file matches ${wanted.join(', ')}.`);
  process.exit(1);
}

const results = [
  passes(['node_modules/jest/bin/jest.js'], files.filter(underJest)),
  passes(
    ['--test', '--test-reporter=spec'],
    files.filter(file => !underJest(file)),
  ),
];
process.exitCode = results.every(Boolean) ? 0 : 1;
