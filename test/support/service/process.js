import { startProgram } from '../../../dev/program.js';
import { createClient } from './client.js';

/** Runs the production entry with the settings of `makeSurroundings`. */
export const spawnService = (surroundings, env) =>
  startProgram([process.execPath, 'server/main.js'], {
    env: {
      ...process.env,
      ...surroundings.env,
      HOST: '127.0.0.1',
      PORT: 0,
      ...env,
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
