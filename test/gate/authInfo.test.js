/** sshd names the login's key in the SSH_USER_AUTH file, which the user owns. */
import { outputOf } from '../../dev/program.js';
import { certify, fingerprintOf } from '../support/sshKeys.js';
import { waitUntil } from '../support/waitUntil.js';
import { addPamLine } from './support/connectionGuard.js';
import { assertRefused, PROOF } from './support/outcomes.js';
import { assertNotLifted, JOB } from './support/restrictions.js';
import { openSharedConnection } from './support/sharedConnection.js';
import { describeGate } from './support/suite.js';

const user = 'backup';

const formatAuthInfo = (...keyLines) =>
  keyLines.map(line => `publickey ${line.split(' ', 2).join(' ')}`).join('\n');

async function addRestrictedAccount({ host }, ...otherKeyLines) {
  const restrictedLine = `restrict,command="${JOB}" ${host.publicKey}`;
  await host.addUser(user);
  await host.authorize(user, restrictedLine, ...otherKeyLines);
}

const listAsUnattended = async ({ host, addSetting }) =>
  addSetting(`unattended = ${user} ${await fingerprintOf(host.keyFile)}`);

/** Opens a connection, and returns the ssh options that add a session to it. */
async function openConnection({ host }) {
  await host.sh('mount -t tmpfs private /tmp');
  const { flags } = await openSharedConnection(host, { user });
  await waitUntil(() => host.sh('grep publickey /tmp/sshauth.*'));
  return { flags };
}

const rewriteAuthInfo = ({ host }, content) =>
  host.sh(`echo "$1" | runuser -u ${user} -- tee /tmp/sshauth.*`, content);

describeGate('a restricted key that rewrites SSH_USER_AUTH', {}, it => {
  it('cannot pose as a password that the account lacks', async rig => {
    await addRestrictedAccount(rig);
    const connection = await openConnection(rig);

    await rewriteAuthInfo(rig, 'password');

    await assertRefused(rig.login(connection), /has no password/);
  });

  it('cannot pose as a password that sshd does not accept', async rig => {
    await addRestrictedAccount(rig);
    await rig.host.sh(`echo ${user}:swordfish | chpasswd`);
    await rig.host.configure({
      settings: 'PasswordAuthentication no\nKbdInteractiveAuthentication no',
    });
    const connection = await openConnection(rig);

    await rewriteAuthInfo(rig, 'password');

    await assertRefused(rig.login(connection), /has no password/);
  });

  it('changes nothing once its connection is admitted', async rig => {
    const unrestrictedKey = await rig.sshKey('unrestricted');
    await addRestrictedAccount(rig, unrestrictedKey.line);
    await listAsUnattended(rig);
    const connection = await openConnection(rig);
    await outputOf(rig.login(connection));

    await rewriteAuthInfo(rig, formatAuthInfo(unrestrictedKey.line));

    await assertNotLifted(rig.login(connection));
  });

  it('cannot give an unattended key another command', async rig => {
    const authority = await rig.sshKey('authority');
    const { file } = await rig.sshKey('certified');
    const certificate = await certify(file, authority.file, {
      principals: user,
      options: [`force-command=${PROOF}`],
    });
    await addRestrictedAccount(rig, `cert-authority ${authority.line}`);
    await listAsUnattended(rig);
    const connection = await openConnection(rig);

    await rewriteAuthInfo(rig, formatAuthInfo(rig.host.publicKey, certificate));

    await assertRefused(rig.login(connection), /different commands/);
  });

  it('cannot use an unattended pass through PAM for another key', async rig => {
    const unrestrictedKey = await rig.sshKey('unrestricted');
    await addRestrictedAccount(rig, unrestrictedKey.line);
    await listAsUnattended(rig);
    // Until sshd is reloaded, both PAM and the forced command run the gate.
    await addPamLine(rig.host);
    await outputOf(rig.verb('guard-connection', user));
    const connection = await openConnection(rig);

    await rewriteAuthInfo(rig, formatAuthInfo(unrestrictedKey.line));

    await assertNotLifted(rig.login(connection));
  });
});
