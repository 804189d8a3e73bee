import Fastify from 'fastify';
import { migrate } from '../database/migrate.js';
import { createPool } from '../database/pool.js';
import { queriesOn } from '../database/sql.js';
import { transact } from '../database/transact.js';
import { registerApi } from '../http/api.js';
import { HASHING_LANE } from '../limits.js';
import { drawSecret } from '../sealing/secrets.js';
import { openVault } from '../sealing/vault.js';
import { readSettings } from '../settings.js';
import { createLanes } from '../throttles/lanes.js';
import { systemClock } from '../time.js';
import { finishRestore } from './finishRestore.js';
import { issueRecoveryKey } from './recoverAccount.js';

async function withDatabase(work) {
  const { databaseUrl, dataKeys } = readSettings(process.env);
  await migrate(databaseUrl);
  const pool = createPool(databaseUrl);
  try {
    return await work({
      pool,
      db: queriesOn(pool),
      vault: await openVault(pool, dataKeys),
      clock: systemClock,
      inHashingLane: createLanes(HASHING_LANE),
      // The service's timers find what these commands leave for it.
      publish: () => {},
    });
  } finally {
    await pool.end();
  }
}

/** `takes` matches the arguments, and `run` resolves to the text to print. */
export const COMMANDS = [
  {
    usage: 'make-key [VERSION]',
    about: 'Print a new data key, for DATA_KEYS.',
    takes: /^make-key(?: ([1-9]\d{0,3}))?$/,
    run: (version = 1) => `${version}:${drawSecret()}`,
  },
  {
    usage: 'recover EMAIL',
    about: 'Print a recovery key for someone who has no emergency key.',
    takes: /^recover (.+)$/,
    async run(email) {
      const key = await withDatabase(context =>
        issueRecoveryKey(context, email),
      );
      return `Recovery key: ${key}\nIt works once, within 24 hours, where signing in asks for an emergency key.`;
    },
  },
  {
    usage: 'finish-restore',
    about: 'Void every phone, emergency key and trusted address.',
    takes: /^finish-restore$/,
    async run() {
      await withDatabase(context => transact(context, finishRestore));
      return 'Every phone, emergency key and trusted address is void.\nTell everyone to sign in again and write down new keys.';
    },
  },
  {
    usage: 'openapi',
    about: "Print the routes' OpenAPI description.",
    takes: /^openapi$/,
    async run() {
      const app = Fastify();
      await registerApi(app, {});
      await app.ready();
      return JSON.stringify(app.swagger(), null, 2);
    },
  },
];
