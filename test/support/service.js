import { migrate } from '../../server/database/migrate.js';
import { createPool } from '../../server/database/pool.js';
import { createMailer } from '../../server/mail/mailer.js';
import { createService } from '../../server/service.js';
import { readSettings } from '../../server/settings.js';
import { createClock } from './clock.js';
import { createClient } from './service/client.js';
import { makeSurroundings } from './service/surroundings.js';

/**
 * The real service in this process, on a throwaway database and with real SMTP.
 * `stop` and `start` keep its port and data; `close` removes everything.
 */
export async function startService(options = {}) {
  const { tls = true, clock = createClock(), env } = options;
  const surroundings = await makeSurroundings({ tls });
  const settings = readSettings({ ...surroundings.env, ...env });
  const pool = createPool(settings.databaseUrl);
  const logLines = [];
  const logger = { stream: { write: line => logLines.push(line) } };
  let port = options.port ?? 0;
  let app;

  /** `changes` are settings that differ for this run. */
  async function start(changes) {
    const current = { ...settings, ...changes };
    const mailer = createMailer(current);
    app = await createService({
      pool,
      mailer,
      clock,
      settings: current,
      logger,
    });
    await app.listen({ host: '127.0.0.1', port });
    ({ port } = app.server.address());
  }

  try {
    await migrate(settings.databaseUrl);
    await start();
  } catch (error) {
    // An open SMTP server would keep the failed test process alive.
    await surroundings.close();
    throw error;
  }
  const url = `${tls ? 'https' : 'http'}://127.0.0.1:${port}`;
  const client = createClient({ ...surroundings, url });

  async function stop() {
    await app?.close();
    app = null;
    client.dropIdleConnections();
  }

  async function close() {
    await stop();
    await pool.end();
    await surroundings.close();
  }

  const own = { port, pool, clock, settings, logLines, start, stop, close };
  return { ...surroundings, ...client, ...own };
}
