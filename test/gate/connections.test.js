import assert from 'node:assert/strict';
import { startSshd } from '../../dev/openssh.js';
import { waitUntil } from '../support/waitUntil.js';
import {
  assertAdmitted,
  assertHas,
  assertRefused,
} from './support/outcomes.js';
import { openSharedConnection } from './support/sharedConnection.js';
import { describeGate } from './support/suite.js';

/** Starts sessions on one connection, and waits until each has met the gate. */
async function startTogether({ host, login }, flags, count) {
  const gates = async () =>
    Number(await host.sh('pgrep -c -u root -x shellnod-gate || :'));
  const wanted = (await gates()) + count;
  const sessions = Array.from({ length: count }, () => login({ flags }));
  await waitUntil(async () => assert.ok((await gates()) >= wanted));
  return sessions;
}

async function approvedConnection(rig) {
  const connection = await openSharedConnection(rig.host);
  await assertAdmitted(
    await rig.approve(rig.login({ flags: connection.flags })),
  );
  return connection;
}

const backdateGrant = (host, minuteCount) =>
  host.sh(
    `cd /var/lib/shellnod/connections
     granted_at=$(sed -n s/^at=//p *)
     sed -i "s/^at=.*/at=$((granted_at - $1 * 60000))/" *`,
    `${minuteCount}`,
  );

describeGate('the sessions of one connection', {}, it => {
  it('share one approval when they start together', async rig => {
    const { flags } = await openSharedConnection(rig.host);
    const sessions = await startTogether(rig, flags, 8);

    await rig.approve(sessions[0]);

    await Promise.all(sessions.map(assertAdmitted));
    await rig.sync();
    const counts = (await rig.phone.logs()).map(login => login.sessions);
    assert.deepEqual(counts, [8]);
  });

  it('share one denial, and a later one asks anew', async rig => {
    const { flags } = await openSharedConnection(rig.host);
    const first = rig.login({ flags });
    await first.reference();
    const others = await startTogether(rig, flags, 3);

    await rig.deny(first);

    for (const session of [first, ...others]) {
      await assertRefused(session, /denied/);
    }
    await assertAdmitted(await rig.approve(rig.login({ flags })));
  });

  it('go on asking when the first of them hangs up', async rig => {
    const { flags } = await openSharedConnection(rig.host);
    const first = rig.login({ flags });
    await first.reference();
    const [second] = await startTogether(rig, flags, 1);

    first.kill();

    await second.reference();
    await assertAdmitted(await rig.approve(second));
  });

  it('need no network and say nothing once approved', async rig => {
    const { flags } = await approvedConnection(rig);
    rig.network.cut();

    const { output } = await rig.login({ flags }).exit;

    assert.equal(output, 'ADMITTED\n');
  });

  it('lend their approval to no other connection', async rig => {
    await approvedConnection(rig);

    await assertRefused(await rig.deny(rig.login()), /denied/);
  });

  it('ask again after an hour', async rig => {
    const { host } = rig;
    // A grant stores the uptime, so backdating it needs more than an hour of it.
    const withUptime = ['unshare', '--time', '--fork', '--boottime=7200'];
    const portFlags = ['-p', '2200'];
    await startSshd('/etc/ssh/sshd_config', sshd =>
      host.start([...withUptime, ...sshd, ...portFlags]),
    );
    const { flags } = await openSharedConnection(host, { flags: portFlags });
    await assertAdmitted(await rig.approve(rig.login({ flags })));

    await backdateGrant(host, 57);
    await assertAdmitted(rig.login({ flags }));

    await backdateGrant(host, 3);
    await assertRefused(await rig.deny(rig.login({ flags })), /denied/);
  });

  it('ask again once a sync shows the approving phone revoked', async rig => {
    const { flags } = await openSharedConnection(rig.host);
    const lost = await rig.service.signIn(rig.phone);
    const first = rig.login({ flags });
    await lost.approve((await rig.requestOf(first)).id);
    await assertAdmitted(first);
    await assertAdmitted(rig.login({ flags }));

    await rig.phone.revoke(lost);
    await rig.sync();

    await assertRefused(await rig.deny(rig.login({ flags })), /denied/);
  });

  it('ask once a sync shows that the group is no longer Disabled', async rig => {
    const { flags } = await openSharedConnection(rig.host);
    await rig.phone.setMode('disabled');
    await assertAdmitted(rig.login({ flags }));

    await rig.phone.setMode('strict');
    await rig.sync();

    await assertRefused(await rig.deny(rig.login({ flags })), /denied/);
  });

  it('are counted and forgotten after the connection ends', async rig => {
    const { flags, close } = await approvedConnection(rig);
    await assertAdmitted(rig.login({ flags }));

    await close();

    await waitUntil(async () => {
      await rig.sync();
      assert.equal(await rig.host.sh('ls /var/lib/shellnod/connections'), '');
    });
    assertHas((await rig.phone.logs())[0], { sessions: 2 });
  });
});
