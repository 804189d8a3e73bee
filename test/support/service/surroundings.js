import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { makeCertificates } from '../../../dev/certificates.js';
import {
  databaseUrl,
  dropDatabase,
  ensureDatabase,
  siblingUrl,
} from '../../../dev/database.js';
import { startMailInbox } from '../../../dev/mailInbox.js';
import { drawSecret } from '../../../server/sealing/secrets.js';

/** The address of a new, empty database. Drop it with `dropDatabase`. */
export async function throwawayDatabase() {
  const name = `shellnod_test_${randomBytes(6).toString('hex')}`;
  const url = siblingUrl(databaseUrl(), name);
  await ensureDatabase(url);
  return url;
}

/** A database, a mail server and a certificate, and the settings that name them. */
export async function makeSurroundings({ tls = true } = {}) {
  const url = await throwawayDatabase();
  const dir = await mkdtemp(join(tmpdir(), 'shellnod-service-'));
  const { caFile, certFile, keyFile } = tls ? await makeCertificates(dir) : {};
  const inbox = await startMailInbox();
  return {
    databaseUrl: url,
    dir,
    caFile,
    certFile,
    keyFile,
    inbox,
    env: {
      DATABASE_URL: url,
      DATA_KEYS: `1:${drawSecret()}`,
      SMTP_URL: inbox.smtpUrl,
      MAIL_FROM: 'shellnod@example.com',
      // Lets a test come from any address, by X-Forwarded-For.
      TRUSTED_PROXIES: '127.0.0.1',
      ...(tls && { TLS_CERT_FILE: certFile, TLS_KEY_FILE: keyFile }),
    },
    async close() {
      await inbox.close();
      await dropDatabase(url);
      await rm(dir, { recursive: true, force: true });
    },
  };
}
