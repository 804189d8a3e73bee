import assert from 'node:assert/strict';
import { outputOf } from '../../dev/program.js';
import { ADDED_LINE, INSTALLED_GATE } from '../support/hostSshd.js';
import { assertRefused } from './support/outcomes.js';
import { describeGate } from './support/suite.js';

const after = block => ({ ending: `${block}\nMatch all\n${ADDED_LINE}` });

// Each row holds sshd's settings or a script that makes the gap, and its finding.
const GAPS = {
  'a missing line': [{ ending: '' }, /does not include.*Fix: .*`Include /],
  'a trailing Match block that swallows the line': [
    { ending: `Match User nobody\n  X11Forwarding no\n${ADDED_LINE}` },
    /admin: NOT GUARDED[^]*inside `Match User nobody`.*Fix: .*`Match all`/,
  ],
  'an earlier Match block with its own ForceCommand': [
    after('Match User admin\n  ForceCommand /bin/sh'),
    /admin: NOT GUARDED[^]*root: guarded[^]*admin gets `ForceCommand \/bin\/sh`/,
  ],
  'a ForceCommand for some addresses': [
    after('Match Address 10.0.0.0/8\n  ForceCommand none'),
    /sshd_config, line \d+: `Match Address 10.0.0.0\/8` sets its own ForceCommand/,
  ],
  'an earlier Match block that reopens forwarding': [
    after('Match Group admin\n  DisableForwarding no'),
    /admin gets `DisableForwarding no`/,
  ],
  'a global ForceCommand that the gate replaces': [
    { settings: 'ForceCommand /usr/bin/menu' },
    /sshd_config, line 1: the gate replaces this ForceCommand/,
  ],
  'a wide AcceptEnv': [
    { settings: 'AcceptEnv LANG BASH_*' },
    /`AcceptEnv BASH_\*`/,
  ],
  PermitUserEnvironment: [
    { settings: 'PermitUserEnvironment yes' },
    /`PermitUserEnvironment yes`/,
  ],
  'a missing included file': [
    { script: 'rm /etc/shellnod/sshd.conf' },
    /sshd\.conf.* is missing/,
  ],
  'a state directory that others can write': [
    { script: 'chmod 777 /var/lib/shellnod' },
    /\/var\/lib\/shellnod must belong to root/,
  ],
  'a gate that is not setuid': [
    { script: `chmod 755 ${INSTALLED_GATE}` },
    /Fix: install -m 4755/,
  ],
};

const START_UP_FILES = {
  bash: '.bashrc',
  zsh: '.zshenv',
  fish: '.config/fish/config.fish',
  tcsh: '.cshrc',
};

const tools = [...Object.keys(START_UP_FILES), 'git-shell'];

describeGate('check', { tools }, it => {
  it("finds no gap on a guarded host with the system's own defaults", async rig => {
    await rig.host.sh('cp -r /etc/skel/. /home/admin');
    await rig.host.configure({
      settings: 'AcceptEnv LANG LC_*\nX11Forwarding yes',
      ...after('Match User nobody\n  PermitTTY no'),
    });

    const report = await outputOf(rig.verb('check'));

    assert.match(report, /admin: guarded\n[^]*root: guarded\n[^]*No gaps/);
  });

  it('finds no gap while /run/sshd is missing, as under socket activation', async rig => {
    await rig.host.sh('rmdir /run/sshd; rm /var/lib/shellnod/sshd/*');

    assert.match(await outputOf(rig.verb('check')), /No gaps/);
  });

  it('notices that a user has joined the group of a Match block', async rig => {
    await rig.host.sh('groupadd tunnels');
    await rig.host.configure(
      after('Match Group tunnels\n  DisableForwarding no'),
    );
    await rig.verb('check').exit;
    await rig.host.sh('usermod -aG tunnels admin');

    const { stdout } = await rig.verb('check').exit;

    assert.match(stdout, /admin gets `DisableForwarding no`/);
  });

  for (const [gap, [{ script = '', ...config }, finding]] of Object.entries(
    GAPS,
  )) {
    it(`names ${gap}, which sshd -t passes`, async ({ host, verb }) => {
      await host.configure(config);
      await host.sh(`${script}\nsshd -t`);

      await assertRefused(verb('check'), finding);
    });
  }

  it('points accounts that cannot start the gate to the connection guard', async rig => {
    const { host } = rig;
    await host.addUser('nologin', { shell: '/usr/sbin/nologin' });
    await host.addUser('git', { shell: '/usr/bin/git-shell' });
    await host.addUser('rbash', { shell: '/bin/rbash' });
    await host.addUser('chroot');
    await host.configure(after('Match User chroot\n  ChrootDirectory /var'));

    const check = rig.verb('check');

    for (const user of ['nologin', 'git', 'rbash', 'chroot']) {
      await assertRefused(
        check,
        RegExp(`${user} cannot log in.*guard-connection ${user}`),
      );
    }
  });

  it('names each start-up file whose exec skips the gate', async rig => {
    const files = Object.entries(START_UP_FILES);
    for (const [user, file] of files) {
      await rig.host.addUser(user, { shell: `/usr/bin/${user}` });
      await rig.host.write(
        `/home/${user}/${file}`,
        '# tmux\nexec echo skipped\n',
      );
      assert.equal(await outputOf(rig.login({ user })), 'skipped\n');
    }

    const check = rig.verb('check');

    for (const [user, file] of files) {
      await assertRefused(check, RegExp(`/home/${user}/${file}, line 2`));
    }
  });
});
