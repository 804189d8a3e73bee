import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';

/** Brings the schema up to date. Processes that start together take turns. */
export async function migrate(databaseUrl) {
  await runner({
    databaseUrl: {
      connectionString: databaseUrl,
      connectionTimeoutMillis: 10_000,
    },
    dir: fileURLToPath(new URL('../migrations', import.meta.url)),
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: () => {},
  });
}
