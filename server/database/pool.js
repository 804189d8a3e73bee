import pg from 'pg';

// A broken connection also fails the query that uses it, which is reported there.
const ignore = () => {};

export function createPool(databaseUrl) {
  return new pg.Pool({
    connectionString: databaseUrl,
    application_name: 'shellnod',
    max: 12,
    keepAlive: true,
    connectionTimeoutMillis: 10_000,
    query_timeout: 15_000,
    idle_in_transaction_session_timeout: 15_000,
  })
    .on('error', ignore)
    .on('connect', client => client.on('error', ignore));
}
