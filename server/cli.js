/** The operator's command line: `node server/cli.js COMMAND`. */
import { COMMANDS } from './operator/commands.js';

const USAGE = [
  'Usage: node server/cli.js COMMAND',
  ...COMMANDS.map(({ usage, about }) => `  ${usage.padEnd(20)}${about}`),
].join('\n');

async function run(typed) {
  const command = COMMANDS.find(({ takes }) => takes.test(typed));
  if (!command) {
    throw new Error(USAGE);
  }
  return command.run(...command.takes.exec(typed).slice(1));
}

try {
  process.stdout.write(`${await run(process.argv.slice(2).join(' '))}\n`);
} catch (error) {
  process.stderr.write(`${error.message || error.code}\n`);
  process.exitCode = 1;
}
