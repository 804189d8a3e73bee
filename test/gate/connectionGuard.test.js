import assert from 'node:assert/strict';
import {
  addBastionAccount,
  guardConnections,
} from './support/connectionGuard.js';
import { assertAdmitted, assertHas, assertTakes } from './support/outcomes.js';
import { openSharedConnection } from './support/sharedConnection.js';
import { describeGate } from './support/suite.js';

const user = 'jump';

const FAULTS = {
  'the service down': '',
  'a mistake in gate.conf': 'echo nonsense >>/etc/shellnod/gate.conf',
  'a missing sshd.conf': 'rm /etc/shellnod/sshd.conf',
  'a group-writable settings folder': 'chmod g+w /etc/shellnod',
};

describeGate('the connection guard', {}, it => {
  it('asks once, with the true address', async rig => {
    await addBastionAccount(rig);
    await rig.host.configure({ settings: 'UseDNS yes' });
    const { flags } = await openSharedConnection(rig.host, { user });

    await assertAdmitted(await rig.approve(rig.login({ flags })));
    await assertAdmitted(rig.login({ flags }));

    const [login, ...others] = await rig.phone.logs();
    assertHas(login, { unixUser: user, sourceIp: '127.0.0.1' });
    assert.deepEqual(others, []);
  });

  it('leaves an approved session unchanged', async rig => {
    const options = { user, command: 'id; umask; env | grep -v ^SSH_C' };
    await rig.host.addUser(user);
    // Both sshd read one PAM file, so the baseline precedes the PAM line.
    const expected = await rig.login({ ...options, target: 'plain' }).exit;
    await guardConnections(rig, user);

    const guarded = await rig.approve(rig.login(options));

    assert.deepEqual(await guarded.exit, expected);
    assert.match(expected.stdout, /^USER=jump$/m);
  });

  it('withdraws the request of a client that hangs up', async rig => {
    await addBastionAccount(rig);
    const ssh = rig.login({ user });
    const { id } = await rig.requestOf(ssh);

    await ssh.kill('SIGKILL');

    await rig.waitingRequests(0);
    assertHas(await rig.phone.request(id), { endReason: 'withdrawn' });
  });

  it('still asks when sshd.conf, which names its accounts, is missing', async rig => {
    await addBastionAccount(rig);
    await rig.sync();
    await rig.host.sh('rm /etc/shellnod/sshd.conf');

    const ssh = await rig.deny(rig.login({ user }));

    assertHas(await ssh.exit, { code: 255, stdout: '' });
  });

  it('admits in a Disabled group with the service down', async rig => {
    await addBastionAccount(rig);
    await rig.phone.setMode('disabled');
    await rig.sync();
    rig.network.cut();

    await assertAdmitted(rig.login({ user }));
  });

  it('opens a tunnel device after an approval only', async rig => {
    const { host } = rig;
    await host.authorize('root', host.publicKey);
    await host.configure({ settings: 'PermitTunnel yes' });
    await guardConnections(rig, 'root');

    async function opensAfter(decide, devices) {
      const ssh = host.ssh({ user: 'root', flags: ['-vvN', '-w', devices] });
      await decide(ssh);
      await Promise.any([ssh.waitFor(/open (confirm|failed)/), ssh.exit]);
      return ssh.output().includes('open confirm');
    }

    assert.equal(await opensAfter(rig.approve, '1:2'), true);
    assert.equal(await opensAfter(rig.deny, '3:4'), false);
  });

  for (const [fault, script] of Object.entries(FAULTS)) {
    it(`lets an emergency key open another account with ${fault}`, async rig => {
      await addBastionAccount(rig);
      const key = await rig.emergencyKey();
      rig.network.cut();
      await rig.host.sh(script);

      await assertTakes(await rig.prompt(), key);
    });
  }
});
