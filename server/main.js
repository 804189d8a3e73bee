/** The production entry point, run by `npm start --workspace server`. */
import { migrate } from './database/migrate.js';
import { createPool } from './database/pool.js';
import { createMailer } from './mail/mailer.js';
import { createService } from './service.js';
import { readSettings } from './settings.js';
import { systemClock } from './time.js';

// Room for many phones that reconnect at once. The kernel may allow fewer.
const LISTEN_BACKLOG = 16_384;

async function serve() {
  const settings = readSettings(process.env);
  const { databaseUrl, host, port } = settings;
  await migrate(databaseUrl);
  const pool = createPool(databaseUrl);
  const service = await createService({
    pool,
    mailer: createMailer(settings),
    clock: systemClock,
    settings,
    logger: { base: null },
  });
  const stopAsked = new Promise(resolve => {
    process.on('SIGTERM', resolve).on('SIGINT', resolve);
  });
  await service.listen({ host, port, backlog: LISTEN_BACKLOG });
  await stopAsked;
  await service.close();
  await pool.end();
}

try {
  await serve();
} catch (error) {
  process.stderr.write(
    `Shellnod cannot run.\n${error.message || error.code}\n`,
  );
  process.exit(1);
}
