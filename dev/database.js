import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

// Where Debian's and Homebrew's servers put their socket.
const SOCKET_FOLDERS = ['/var/run/postgresql', '/tmp'];
const NO_SUCH_DATABASE = '3D000';
const CREATED_MEANWHILE = ['42P04', '23505'];

/** DATABASE_URL, or the database `shellnod` on this machine's own server. */
export function databaseUrl() {
  const hasSocket = folder => existsSync(`${folder}/.s.PGSQL.5432`);
  const host = SOCKET_FOLDERS.find(hasSocket) ?? 'localhost';
  const user = encodeURIComponent(userInfo().username);
  return (
    process.env.DATABASE_URL ||
    `postgresql:///shellnod?host=${host}&user=${user}`
  );
}

/** The address of another database on the same server. */
export const siblingUrl = (url, name) =>
  url.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);

export async function queryOnce(url, text) {
  const client = new pg.Client({
    connectionString: url,
    connectionTimeoutMillis: 10_000,
  });
  await client.connect();
  try {
    return (await client.query(text)).rows;
  } finally {
    await client.end();
  }
}

const quotedName = url =>
  pg.escapeIdentifier(new pg.Client({ connectionString: url }).database);

const administer = (url, text) => queryOnce(siblingUrl(url, 'postgres'), text);

async function createIfMissing(url) {
  try {
    await queryOnce(url, 'SELECT 1');
  } catch (error) {
    if (error.code !== NO_SUCH_DATABASE) {
      throw error;
    }
    await administer(url, `CREATE DATABASE ${quotedName(url)}`);
  }
}

/** Rejects with one message that says what to set. */
export async function ensureDatabase(url) {
  try {
    await createIfMissing(url);
  } catch (error) {
    if (!CREATED_MEANWHILE.includes(error.code)) {
      throw new Error(
        `PostgreSQL cannot be used (${error.message || error.code}). ` +
          'Start it, or set DATABASE_URL to a server on which you may create ' +
          'databases, like postgresql://USER:PASSWORD@localhost/shellnod.',
      );
    }
  }
}

export const dropDatabase = url =>
  administer(url, `DROP DATABASE IF EXISTS ${quotedName(url)} WITH (FORCE)`);
