import assert from 'node:assert/strict';
import { join } from 'node:path';
import { ENROLLMENT_CODE_LIFETIME_SEC } from '../../common/limits.js';
import { makeCertificates } from '../../dev/certificates.js';
import { outputOf } from '../../dev/program.js';
import { ADDED_LINE, INSTALLED_GATE } from '../support/hostSshd.js';
import {
  assertAdmitted,
  assertHas,
  assertRefused,
} from './support/outcomes.js';
import { startProxy } from './support/proxy.js';
import { GATE_CONF } from './support/rig.js';
import { describeGate } from './support/suite.js';

const CODE_SPELLINGS = {
  'in lower case': code => `${code.toLowerCase()}\n`,
  'with spaces': code => `  ${[...code].join(' ')}\t\n`,
  'with hyphens': code => `${[...code].join('-')}\n`,
  'with CRLF': code => `${code}\r\n`,
  'with a byte order mark': code => `\ufeff${code}\r\n`,
  'with no line end': code => code,
};

/** Starts `enroll`. `input` defaults to a new code, `flags` to the right CA. */
async function startEnroll({ host, service, phone }, options = {}) {
  const {
    url = service.url,
    flags = ['--ca-file', service.caFile],
    input = await phone.enrollmentCode(),
  } = options;
  return host.gate(['enroll', url, ...flags], { input });
}

const runEnroll = async (rig, options) =>
  outputOf(await startEnroll(rig, options));

async function assertEnrollFails(rig, options, cause) {
  await assertRefused(await startEnroll(rig, options), cause);
  assert.equal(await rig.host.sh('find /etc -path "*shellnod*" -type f'), '');
}

describeGate('enroll', { enrolled: false, tools: ['script'] }, it => {
  it('is what the other commands ask for first', async rig => {
    for (const verb of ['check', 'test', 'sync']) {
      await assertRefused(rig.verb(verb), /not enrolled.*shellnod-gate enroll/);
    }
  });

  it('adds the server to the app, already synced', async rig => {
    await runEnroll(rig);

    assertHas(await rig.server(), { hostname: 'test-host', upToDate: true });
  });

  it('prints the line to add, and that it closes tunnels', async rig => {
    await rig.host.configure({ ending: '' });

    const output = await runEnroll(rig);

    assert.match(output, RegExp(`\n\n +${ADDED_LINE}\n[^]*closes tunnels`));
  });

  it('adds Match all to its advice after a trailing Match block', async rig => {
    await rig.host.configure({ ending: 'Match User nobody\n  PermitTTY no' });

    assert.match(await runEnroll(rig), RegExp(`Match all\n +${ADDED_LINE}`));
  });

  it("never edits sshd's or PAM's files", async rig => {
    await rig.host.configure({ ending: '' });
    const hashFiles = () =>
      rig.host.sh('find /etc/ssh /etc/pam.d -type f | sort | xargs sha256sum');
    const expected = await hashFiles();

    await runEnroll(rig);

    assert.equal(await hashFiles(), expected);
  });

  it('writes a cron entry that syncs every five minutes', async rig => {
    await runEnroll(rig);
    await rig.phone.setMode('permissive');
    assertHas(await rig.server(), { upToDate: false });
    const entry = await rig.host.sh('cat /etc/cron.d/shellnod');

    await rig.host.sh(entry.match(/^\*\/5 \* \* \* \* root (.+)\n$/)[1]);

    assertHas(await rig.server(), { upToDate: true });
  });

  it('prompts for the code at a terminal', async rig => {
    const { url, caFile } = rig.service;
    const command = `${INSTALLED_GATE} enroll ${url} --ca-file=${caFile}`;
    const terminal = rig.host.start(['script', '/dev/null', '-qec', command]);
    await terminal.waitFor('Enrollment code');

    terminal.type(`${await rig.phone.enrollmentCode()}\r`);

    assert.match(await outputOf(terminal), /Enrolled as test-host/);
  });

  for (const [spelling, respell] of Object.entries(CODE_SPELLINGS)) {
    it(`accepts a code ${spelling}`, async rig => {
      const input = respell(await rig.phone.enrollmentCode());

      assert.match(await runEnroll(rig, { input }), /Enrolled as test-host/);
    });
  }

  it('rejects a malformed code', rig =>
    assertEnrollFails(rig, { input: 'ABC\n' }, /has 8 letters and digits/));

  it('rejects a wrong code', rig =>
    assertEnrollFails(rig, { input: 'AAAA-AAAA\n' }, /code is wrong/));

  it('rejects a used code, and keeps the earlier enrollment', async rig => {
    const input = await rig.phone.enrollmentCode();
    await runEnroll(rig, { input });

    await assertRefused(await startEnroll(rig, { input }), /already been used/);

    assert.equal(await rig.sync(), 'Synced.\n');
  });

  it('rejects an http address', rig =>
    assertEnrollFails(rig, { url: 'http://127.0.0.1' }, /start with https:/));

  it('reports an unreachable service', async rig => {
    rig.network.cut();

    await assertEnrollFails(rig, {}, /unreachable.*Connection refused/);
  });

  it('reports a wrong CA', async rig => {
    const { caFile } = await makeCertificates(join(rig.host.dir, 'other'));
    const flags = ['--ca-file', caFile];

    await assertEnrollFails(rig, { flags }, /is not trusted/);
  });

  it('reports a CA file that holds no certificate', async rig => {
    const flags = ['--ca-file', '/etc/hosts'];

    await assertEnrollFails(rig, { flags }, /holds no PEM certificate/);
  });

  it('suggests --ca-file when the system does not trust the CA', rig =>
    assertEnrollFails(rig, { flags: [] }, /is not trusted.*--ca-file/));

  it("trusts the system's CA bundle without --ca-file", async rig => {
    await rig.host.sh(
      'cat "$1" >>/etc/ssl/certs/ca-certificates.crt',
      rig.service.caFile,
    );

    assert.match(await runEnroll(rig, { flags: [] }), /Enrolled as test-host/);
  });

  it('keeps --proxy and its credentials for later logins', async rig => {
    const { address, requests } = await startProxy(rig);
    const { caFile, port } = rig.service;
    const flags = ['--ca-file', caFile, '--proxy', `http://me:pass@${address}`];
    rig.network.cut();

    await runEnroll(rig, { flags });
    await rig.host.reload();

    await assertAdmitted(await rig.approve(rig.login()));
    assert.deepEqual(requests.at(-1), {
      url: `127.0.0.1:${port}`,
      authorization: `Basic ${btoa('me:pass')}`,
    });
  });

  it("keeps the admin's settings when it is repeated", async rig => {
    await runEnroll(rig);
    await rig.addSetting('# From LDAP\nexternal_keys_unrestricted = yes');
    const expected = await rig.host.sh(`cat ${GATE_CONF}`);

    await runEnroll(rig);

    assert.equal(await rig.host.sh(`cat ${GATE_CONF}`), expected);
  });
});

describeGate('enroll, ten minutes later,', { enrolled: false }, it => {
  it('rejects the expired code', async rig => {
    const input = await rig.phone.enrollmentCode();

    rig.service.clock.advance({ seconds: ENROLLMENT_CODE_LIFETIME_SEC });

    await assertEnrollFails(rig, { input }, /code has expired/);
  });
});
