import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { makeCertificates } from '../../dev/certificates.js';
import { fingerprintOf } from '../support/sshKeys.js';
import { APPROVAL } from './support/outages.js';
import { assertAdmitted, assertRefused } from './support/outcomes.js';
import { GATE_CONF } from './support/rig.js';
import { describeGate } from './support/suite.js';

const EQUIVALENT_FORMS = {
  'a byte order mark and CRLF': file =>
    `\ufeff${file.replaceAll('\n', '\r\n')}`,
  'CR line ends and none at the end': file =>
    file.trim().replaceAll('\n', '\r'),
  'names in upper case': file =>
    file.replace(/^\w+|https/gm, name => name.toUpperCase()),
  'tabs and no-break spaces': file => file.replace(/^| |$/gm, '\t\u00a0 '),
  'quotes and trailing comments': file => file.replace(/ = (.*)/g, '="$1" # x'),
};

const INVALID_FORMS = {
  'UTF-16': [
    file => Buffer.from(`\ufeff${file}`, 'utf16le'),
    /gate\.conf is not saved as UTF-8/,
  ],
  'an unknown name': [
    file => `${file}proxi = localhost\n`,
    /line 3: write `name = value`, where the name is url, proxy/,
  ],
  'a second url': [
    file => `${file}url = localhost\n`,
    /line 3: url already has another value/,
  ],
  'a truncated fingerprint': [
    file => `${file}unattended = admin SHA256:abcd\n`,
    /line 3: write a user, then only the SHA256: fingerprint/,
  ],
  'no content': [() => '', /gate\.conf names no url/],
};

const rewriteSettings = async (host, transform) =>
  host.write(GATE_CONF, transform(await host.sh(`cat ${GATE_CONF}`)));

describeGate('gate.conf', {}, it => {
  for (const [form, transform] of Object.entries(EQUIVALENT_FORMS)) {
    it(`means the same with ${form}`, async rig => {
      const { host, phone } = rig;
      const fingerprint = await fingerprintOf(host.keyFile);
      await host.authorize('admin', `command="echo job" ${host.publicKey}`);
      await rig.addSetting(`# Nightly\nunattended = admin ${fingerprint}`);

      await rewriteSettings(host, transform);

      assert.equal((await rig.login().exit).output, 'job\n');
      assert.equal((await phone.logs())[0].method, 'unattended');
    });
  }

  for (const [form, [transform, cause]] of Object.entries(INVALID_FORMS)) {
    it(`with ${form} fails check, which names the cause`, async rig => {
      await rewriteSettings(rig.host, transform);

      await assertRefused(rig.verb('check'), cause);
    });
  }

  it('takes a replaced CA without a rebuild', async rig => {
    const certificates = await makeCertificates(join(rig.host.dir, 'renewed'));
    await rig.network.impersonate(() => ({ body: APPROVAL }), certificates);

    await rig.host.write(
      '/etc/shellnod/ca.pem',
      await readFile(certificates.caFile),
    );

    await assertAdmitted(rig.login());
  });
});
