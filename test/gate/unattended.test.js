import assert from 'node:assert/strict';
import { outputOf } from '../../dev/program.js';
import { fingerprintOf } from '../support/sshKeys.js';
import { guardConnections } from './support/connectionGuard.js';
import { assertHas, assertRefused, PROOF } from './support/outcomes.js';
import { JOB } from './support/restrictions.js';
import { describeGate } from './support/suite.js';
import { openWays, prepareTunnels } from './support/tunnels.js';

const user = 'backup';
const UNATTENDED = {
  unixUser: user,
  status: 'loggedOnly',
  method: 'unattended',
};

/** Gives the account `backup` the client's key with these options, and lists it. */
async function listKey(
  { host, addSetting },
  options = `restrict,command="${JOB}"`,
) {
  await host.addUser(user);
  await host.authorize(user, `${options} ${host.publicKey}`);
  await addSetting(`unattended = ${user} ${await fingerprintOf(host.keyFile)}`);
}

async function assertRunsJobUnasked({ login }) {
  const { output } = await login({ user }).exit;
  assert.equal(output, `job for ${PROOF}\n`);
}

const assertAsked = async ({ deny, login }, options) =>
  assertRefused(await deny(login(options)), /denied/);

describeGate('an unattended key', { tools: ['rrsync', 'curl'] }, it => {
  it("runs rsync under Strict unasked, unlike the user's other key", async rig => {
    const { host, phone } = rig;
    await listKey(rig, 'restrict,command="rrsync /home/backup"');
    const other = await rig.sshKey('other');
    await host.sh('echo "$1" >>/home/backup/.ssh/authorized_keys', other.line);

    const rsync = ['rsync', '-e', 'ssh -F ssh_config', 'ssh_config'];
    await outputOf(host.startClient([...rsync, 'backup@guarded:copy']));

    await host.sh('cmp "$1" /home/backup/copy', host.sshConfig);
    assertHas((await phone.logs())[0], { ...UNATTENDED, sessionType: 'rsync' });
    await assertAsked(rig, { user, flags: other.flags });
  });

  it('keeps its command with the service down, and is logged later', async rig => {
    await listKey(rig);
    rig.network.cut();

    await assertRunsJobUnasked(rig);

    await rig.network.connect();
    await rig.sync();
    assertHas((await rig.phone.logs())[0], UNATTENDED);
  });

  it('is asked, and named by check, if it has no command=', async rig => {
    await listKey(rig, 'restrict');

    await assertAsked(rig, { user });
    await assertRefused(rig.verb('check'), /no such key with a command=/);
  });

  it('is asked at an account for which it is not listed', async rig => {
    await listKey(rig);
    await rig.host.authorize('admin', `command="${JOB}" ${rig.host.publicKey}`);

    await assertAsked(rig, { user: 'admin' });
  });

  it('passes the connection guard', async rig => {
    await listKey(rig);
    await guardConnections(rig, user);

    await assertRunsJobUnasked(rig);

    assertHas((await rig.phone.logs())[0], UNATTENDED);
  });

  it('passes the connection guard from a file that only its group can read', async rig => {
    await listKey(rig);
    await rig.host.sh(
      'chown root:backup "$1"; chmod 640 "$1"',
      '/home/backup/.ssh/authorized_keys',
    );
    await guardConnections(rig, user);
    rig.network.cut();

    await assertRunsJobUnasked(rig);
  });

  for (const options of ['no-pty', 'restrict,port-forwarding']) {
    it(`with ${options} opens no tunnel through the connection guard`, async rig => {
      await listKey(rig, `${options},command="${JOB}"`);
      await guardConnections(rig, user);
      rig.network.cut();

      const tunnels = await prepareTunnels(rig.host);

      assert.deepEqual(await openWays(tunnels, { user }), []);
    });
  }
});
