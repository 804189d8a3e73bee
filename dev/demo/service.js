import { migrate } from '../../server/database/migrate.js';
import { createPool } from '../../server/database/pool.js';
import { createMailer } from '../../server/mail/mailer.js';
import { createService } from '../../server/service.js';
import { readSettings } from '../../server/settings.js';
import { systemClock } from '../../server/time.js';
import { makeCertificates } from '../certificates.js';
import { inDevFolder } from './folder.js';

// No secret, so that the database still opens after .dev/ has been deleted. The
// service refuses it on a real database, which keeps the test login out of one.
const DATA_KEYS = `1:${'de'.repeat(32)}`;

/** The real service on loopback, over TLS. */
export async function startDemoService({ databaseUrl, smtpUrl, port }) {
  const { caFile, certFile, keyFile } = await makeCertificates(
    inDevFolder('tls'),
  );
  const settings = readSettings({
    DATABASE_URL: databaseUrl,
    DATA_KEYS,
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'shellnod@example.com',
    TLS_CERT_FILE: certFile,
    TLS_KEY_FILE: keyFile,
  });
  await migrate(databaseUrl);
  const pool = createPool(databaseUrl);
  const service = await createService({
    pool,
    mailer: createMailer(settings),
    clock: systemClock,
    settings,
    logger: { level: 'warn' },
  });
  return {
    apiUrl: await service.listen({ host: '127.0.0.1', port }),
    caFile,
    async close() {
      await service.close();
      await pool.end();
    },
  };
}
