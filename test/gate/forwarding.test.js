import assert from 'node:assert/strict';
import { outputOf } from '../../dev/program.js';
import { REQUEST_LIFETIME_SEC } from '../../common/limits.js';
import { guardConnections } from './support/connectionGuard.js';
import { describeGate } from './support/suite.js';
import { openWays, prepareTunnels } from './support/tunnels.js';
import { ADDED_LINE } from '../support/hostSshd.js';

const tools = ['curl', 'git-shell', 'xauth'];

const CHROOTED_ACCOUNT = `Match User upload
  ChrootDirectory /var/upload
  ForceCommand internal-sftp
Match all`;

/** Every way in that needs the connection guard, on accounts that have it. */
async function prepareGuardedWays(rig) {
  const { host } = rig;
  await host.addUser('jump');
  await host.addUser('eager');
  await host.addUser('upload', { shell: '/usr/sbin/nologin' });
  await host.addUser('git', { shell: '/usr/bin/git-shell' });
  await host.write('/home/eager/.bashrc', 'exec touch ran\n');
  await host.write('/var/upload/inside', '');
  await host.sh('runuser -u git -- git init -q --bare /home/git/repo');
  await host.configure({ ending: `${CHROOTED_ACCOUNT}\n${ADDED_LINE}` });
  await guardConnections(rig, 'jump', 'eager', 'upload', 'git');

  const succeeds = script => async () =>
    (await host.startClient(['sh', '-c', script]).exit).code === 0;
  return {
    ...(await prepareTunnels(host)),
    'chrooted sftp': succeeds(
      'echo ls /inside | sftp -F ssh_config -b- upload@guarded',
    ),
    'git-shell': succeeds(
      `git -c core.sshCommand='ssh -F ssh_config' ls-remote git@guarded:repo`,
    ),
    'a start-up file': async () => {
      await rig.login({ user: 'eager' }).exit;
      return (await host.sh('ls /home/eager')) === 'ran\n';
    },
  };
}

/** Tries each way, lets `decide` have their requests, and names the open ones. */
async function openAfter(rig, decide) {
  const ways = await prepareGuardedWays(rig);
  const all = Object.keys(ways);
  const [open] = await Promise.all([
    openWays(ways, { user: 'jump' }),
    rig.waitingRequests(all.length).then(decide),
  ]);
  const statuses = (await rig.phone.logs()).map(login => login.status);
  assert.equal(statuses.length, all.length);
  return { all, open, statuses: [...new Set(statuses)] };
}

const each = decide => requests =>
  Promise.all(requests.map(({ id }) => decide(id)));

describeGate('forwarding under the forced command', { tools }, it => {
  it('is closed, even in a Disabled group', async ({ host, phone }) => {
    await phone.setMode('disabled');
    const ways = await prepareTunnels(host);

    assert.deepEqual(
      await openWays(ways, { target: 'plain' }),
      Object.keys(ways),
    );
    assert.deepEqual(await openWays(ways), []);
  });

  it('is closed to X11', async ({ host, phone }) => {
    await phone.setMode('disabled');
    await host.configure({ settings: 'X11Forwarding yes' });
    const x11 = {
      flags: ['-Y'],
      env: { DISPLAY: ':9' },
      command: 'echo $DISPLAY',
    };

    assert.match(await outputOf(host.ssh({ ...x11, target: 'plain' })), /:10/);
    assert.equal(await outputOf(host.ssh(x11)), '\n');
  });
});

describeGate('each way through the connection guard', { tools }, it => {
  it('works after one approval', async rig => {
    const { all, open } = await openAfter(rig, each(rig.phone.approve));

    assert.deepEqual(open, all);
  });

  it('fails on a denial', async rig => {
    const { open, statuses } = await openAfter(rig, each(rig.phone.deny));

    assert.deepEqual([open, statuses], [[], ['denied']]);
  });

  it('fails with the service down', async rig => {
    const ways = await prepareGuardedWays(rig);
    rig.network.cut();

    assert.deepEqual(await openWays(ways, { user: 'jump' }), []);

    await rig.network.connect();
    await rig.sync();
    const reasons = (await rig.phone.logs()).map(login => login.endReason);
    assert.deepEqual(reasons, Object.keys(ways).fill('unreachable'));
  });
});

describeGate(
  'each way through the connection guard, unanswered',
  { tools },
  it => {
    it('fails on expiry', async rig => {
      const { open, statuses } = await openAfter(rig, () =>
        rig.service.clock.advance({ seconds: REQUEST_LIFETIME_SEC }),
      );

      assert.deepEqual([open, statuses], [[], ['expired']]);
    });
  },
);
