import { execFile } from 'node:child_process';
import { createPrivateKey, X509Certificate } from 'node:crypto';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { promisify } from 'node:util';

const RENEW_WITHIN_MS = 7 * 24 * 60 * 60 * 1000;

const CONFIG = `
[req]
distinguished_name = name
[name]
[authority]
basicConstraints = critical, CA:true
keyUsage = critical, keyCertSign
[service]
subjectAltName = DNS:localhost, IP:127.0.0.1, IP:::1
extendedKeyUsage = serverAuth
`;

const STEPS = [
  'ecparam -genkey -noout -name prime256v1 -out ca.key',
  'ecparam -genkey -noout -name prime256v1 -out service.key',
  'req -config openssl.cnf -x509 -sha256 -days 365 -key ca.key -subj /CN=Shellnod-development -extensions authority -out ca.pem',
  'req -config openssl.cnf -new -key service.key -subj /CN=localhost -out service.csr',
  'x509 -req -sha256 -days 365 -in service.csr -CA ca.pem -CAkey ca.key -set_serial 1 -extfile openssl.cnf -extensions service -out service.pem',
];

// Without its key, the authority can never vouch for another host.
const LEFTOVERS = ['ca.key', 'service.csr', 'openssl.cnf'];

async function stillGood({ caFile, certFile, keyFile }) {
  try {
    const authority = new X509Certificate(await readFile(caFile));
    const certificate = new X509Certificate(await readFile(certFile));
    return (
      certificate.verify(authority.publicKey) &&
      certificate.checkPrivateKey(createPrivateKey(await readFile(keyFile))) &&
      new Date(certificate.validTo) - Date.now() > RENEW_WITHIN_MS
    );
  } catch {
    return false;
  }
}

/**
 * A certificate for localhost, 127.0.0.1 and ::1, and its authority. Good ones
 * in `dir` are kept, so that gates enrolled with them go on working.
 */
export async function makeCertificates(dir) {
  const files = {
    caFile: resolve(dir, 'ca.pem'),
    certFile: resolve(dir, 'service.pem'),
    keyFile: resolve(dir, 'service.key'),
  };
  if (await stillGood(files)) {
    return files;
  }
  await mkdir(dir, { recursive: true });
  await writeFile(resolve(dir, 'openssl.cnf'), CONFIG);
  for (const step of STEPS) {
    await promisify(execFile)('openssl', step.split(' '), { cwd: dir });
  }
  await Promise.all(LEFTOVERS.map(name => rm(resolve(dir, name))));
  return files;
}
