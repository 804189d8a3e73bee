import { copyFile, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { dropDatabase } from '../../../dev/database.js';
import { createClient } from '../../../dev/demo/client.js';
import { startProgram } from '../../../dev/program.js';
import { throwawayDatabase } from '../../support/service/surroundings.js';

/** A place to run `npm run dev` that has its own .dev/, and no database yet. */
export async function makeCheckout() {
  const cwd = await mkdtemp(join(tmpdir(), 'shellnod-dev-'));
  await copyFile('package.json', join(cwd, 'package.json'));
  for (const folder of ['dev', 'node_modules']) {
    await symlink(resolve(folder), join(cwd, folder));
  }
  const databaseUrl = await throwawayDatabase();
  await dropDatabase(databaseUrl);
  const inDev = (name = '') => join(cwd, '.dev', name);
  const started = [];

  function start(command, env) {
    const program = startProgram(command, {
      cwd,
      detached: true,
      env: {
        ...process.env,
        DATABASE_URL: databaseUrl,
        npm_config_update_notifier: 'false',
        ...env,
      },
    });
    // A terminal signals the whole process group.
    function pressCtrlC() {
      process.kill(-program.pid, 'SIGINT');
      return program.exit;
    }
    started.push({ ...program, pressCtrlC });
    return started.at(-1);
  }

  async function untilReady(run) {
    await run.waitFor('Shellnod is running');
    const demo = JSON.parse(await readFile(inDev('demo.json'), 'utf8'));
    return { ...run, demo, client: createClient(demo) };
  }

  const stopAll = () =>
    Promise.all(
      started.filter(each => each.isRunning()).map(each => each.pressCtrlC()),
    );

  async function close() {
    await dropDatabase(databaseUrl);
    await rm(cwd, { recursive: true });
  }

  return { databaseUrl, inDev, start, untilReady, stopAll, close };
}
