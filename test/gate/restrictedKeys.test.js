import assert from 'node:assert/strict';
import { outputOf } from '../../dev/program.js';
import { startSshd } from '../../dev/openssh.js';
import { assertRefused, PROOF } from './support/outcomes.js';
import {
  assertRestricted,
  assertUnrestricted,
  JOB,
} from './support/restrictions.js';
import { describeGate } from './support/suite.js';

const LIMIT = `command="${JOB}"`;

// Each is an authorized_keys file, in which KEY stands for the key.
const RESTRICTING_FILES = {
  'among other options': [`restrict,from="127.0.0.*",${LIMIT},pty KEY`],
  'in capitals, between tabs, with CRLF': [`\t COMMAND="${JOB}"\tKEY\r`],
  'below a comment that holds the key': ['# KEY', '', `${LIMIT} KEY`],
  'above a free line for the same key': [`${LIMIT} KEY`, 'KEY'],
  'below a line for another address': [
    'from="192.0.2.0/24" KEY',
    `${LIMIT} KEY`,
  ],
  'below a line that bars the address': [
    'from="*,!127.0.0.1" KEY',
    `${LIMIT} KEY`,
  ],
  'below an expired line': ['expiry-time="20200101" KEY', `${LIMIT} KEY`],
  'below the same key as an authority': ['cert-authority KEY', `${LIMIT} KEY`],
};

async function restrictKey({ host, sshKey }, lines = [`${LIMIT} KEY`], type) {
  const key = await sshKey('job', type);
  const filled = lines.map(line => line.replace('KEY', key.line));
  await host.authorize('admin', ...filled, host.publicKey);
  return key;
}

describeGate("a key's command=", {}, it => {
  for (const type of ['ed25519', 'ecdsa', 'rsa']) {
    it(`holds for an ${type} key, and not for the user's other key`, async rig => {
      await assertRestricted(rig, await restrictKey(rig, undefined, type));
      await assertUnrestricted(rig);
    });
  }

  for (const [where, lines] of Object.entries(RESTRICTING_FILES)) {
    it(`holds ${where}`, async rig => {
      await assertRestricted(rig, await restrictKey(rig, lines));
    });
  }

  it('keeps its quotes and commas, and runs in place of a shell', async rig => {
    const line = `command="echo \\"a,  b\\" c\\\\d; ${JOB}" KEY`;
    const { flags } = await restrictKey(rig, [line]);

    const { stdout } = await rig.compareSsh({ flags, input: 'id\n' });

    assert.equal(stdout, 'a,  b c\\d\njob for nothing\n');
  });

  it('holds in a file that AuthorizedKeysFile names', async rig => {
    const key = await restrictKey(rig, ['KEY']);
    await rig.host.write('/etc/ssh/keys/admin', `${LIMIT} ${key.line}\n`);
    await rig.host.configure({
      settings: 'AuthorizedKeysFile /etc/ssh/keys/%u %h/.ssh/authorized_keys',
    });

    await assertRestricted(rig, key);
  });

  it("holds in a file that a Match block names for the client's address", async rig => {
    const key = await restrictKey(rig, ['KEY']);
    await rig.host.write('/etc/ssh/local_keys', `${LIMIT} ${key.line}\n`);
    await rig.host.write(
      '/etc/ssh/local.conf',
      'Match Address 127.0.0.1\nAuthorizedKeysFile /etc/ssh/local_keys\n',
    );
    await rig.host.configure({ settings: 'Include local.conf' });

    await assertRestricted(rig, key);
  });

  it("holds in a file that sshd's command line names", async rig => {
    const { host } = rig;
    await host.write('/etc/ssh/local_keys', `${LIMIT} ${host.publicKey}\n`);
    const flags = ['-p', '2200'];
    await startSshd('/etc/ssh/sshd_config', sshd =>
      host.start([
        ...sshd,
        ...flags,
        '-oAuthorizedKeysFile=/etc/ssh/local_keys',
      ]),
    );

    const output = await outputOf(await rig.approve(rig.login({ flags })));

    assert.equal(output, `job for ${PROOF}\n`);
  });

  it('of internal-sftp allows sftp and nothing else', async rig => {
    const { flags } = await restrictKey(rig, [
      'command="internal-sftp -d /var" KEY',
    ]);

    const { stdout } = await rig.compare(target =>
      rig.host.startClient(
        ['sftp', '-F', 'ssh_config', ...flags, '-b-', target],
        {
          input: 'pwd\n',
        },
      ),
    );

    assert.match(stdout, /working directory: \/var$/m);
    const command = await rig.approve(rig.login({ flags }));
    await assertRefused(command, /sftp connections only/);
  });

  it('is not lifted by a free line that sshd finds malformed', async rig => {
    const { flags } = await restrictKey(rig, [
      'no-such-option KEY',
      `${LIMIT} KEY`,
    ]);
    await rig.phone.setMode('disabled');

    await assertRefused(rig.login({ flags }), /listed twice/);
  });
});
