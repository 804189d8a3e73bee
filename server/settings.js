import { readFileSync } from 'node:fs';
import envSchema from 'env-schema';

const DATA_KEY = '\\s*[1-9]\\d{0,3}:[0-9a-fA-F]{64}\\s*';
const optional = { type: 'string', default: '' };

const SCHEMA = {
  type: 'object',
  required: ['DATABASE_URL', 'DATA_KEYS', 'SMTP_URL', 'MAIL_FROM'],
  properties: {
    DATABASE_URL: {
      type: 'string',
      pattern: '^postgres(ql)?://',
      description: 'an address like postgresql://USER:PASSWORD@HOST/shellnod',
    },
    DATA_KEYS: {
      type: 'string',
      pattern: `^${DATA_KEY}(,${DATA_KEY})*$`,
      description: 'what `node server/cli.js make-key` printed',
    },
    SMTP_URL: {
      type: 'string',
      pattern: '^smtps?://.',
      description: 'an address like smtps://USER:PASSWORD@HOST',
    },
    MAIL_FROM: {
      type: 'string',
      pattern: '.@.',
      description: 'the e-mail address that mail is sent from',
    },
    HOST: { type: 'string', default: '127.0.0.1' },
    PORT: {
      type: 'integer',
      minimum: 0,
      maximum: 65535,
      default: 8443,
      description: 'a port number',
    },
    TLS_CERT_FILE: optional,
    TLS_KEY_FILE: optional,
    TRUSTED_PROXIES: optional,
    SIGN_UP_DOMAINS: optional,
  },
};

const listOf = text => text.toLowerCase().match(/[^\s,]+/g) ?? [];

function explain({ instancePath, params }) {
  const name = params.missingProperty ?? instancePath.slice(1);
  return `Set ${name} to ${SCHEMA.properties[name].description}.`;
}

function validate(env) {
  try {
    return envSchema({ schema: SCHEMA, data: { ...env }, env: false });
  } catch (error) {
    throw new Error(error.errors.map(explain).join('\n'));
  }
}

function readDataKeys(text) {
  const keys = listOf(text)
    .map(entry => entry.split(':'))
    .map(([version, hex]) => ({ version: Number(version), hex }));
  if (new Set(keys.map(key => key.version)).size < keys.length) {
    throw new Error('Give each key in DATA_KEYS a version of its own.');
  }
  return keys;
}

function readTls({ TLS_CERT_FILE: cert, TLS_KEY_FILE: key }, proxies) {
  if (cert && key) {
    return { cert: readFileSync(cert), key: readFileSync(key) };
  }
  if (cert || key || proxies.length === 0) {
    throw new Error(
      'Set both TLS_CERT_FILE and TLS_KEY_FILE, or set TRUSTED_PROXIES to ' +
        'the address of the proxy that ends TLS.',
    );
  }
  return null;
}

/** Throws an error that says what to set. */
export function readSettings(env) {
  const given = validate(env);
  const trustedProxies = listOf(given.TRUSTED_PROXIES);
  return {
    databaseUrl: given.DATABASE_URL,
    dataKeys: readDataKeys(given.DATA_KEYS),
    smtpUrl: given.SMTP_URL,
    mailFrom: given.MAIL_FROM,
    host: given.HOST,
    port: given.PORT,
    tls: readTls(given, trustedProxies),
    trustedProxies,
    signUpDomains: listOf(given.SIGN_UP_DOMAINS).map(domain =>
      domain.replace(/^@/, ''),
    ),
  };
}
