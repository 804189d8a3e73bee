import { readFileSync } from 'node:fs';
import { startProgram } from '../../../dev/program.js';
import { createClient } from './client.js';

const { scripts } = JSON.parse(readFileSync('server/package.json', 'utf8'));

/** Runs the production start script. `overrides` replace variables of `env`. */
export const spawnService = ({ env }, overrides) =>
  startProgram(['sh', '-c', scripts.start], {
    cwd: 'server',
    env: {
      ...process.env,
      ...env,
      HOST: '127.0.0.1',
      PORT: 0,
      ...overrides,
    },
  });

/** A service process that listens, and a client for it. */
export async function startServiceProcess(surroundings, env) {
  const program = spawnService(surroundings, env);
  const [, url, port] = await program.waitFor(/listening at (\S+:(\d+))"/);
  return {
    ...createClient({ ...surroundings, url }),
    program,
    port: Number(port),
  };
}
