import assert from 'node:assert/strict';
import { outputOf } from '../../dev/program.js';
import {
  addBastionAccount,
  addPamLine,
  PAM_LINE,
} from './support/connectionGuard.js';
import {
  assertAdmitted,
  assertHas,
  assertRefused,
} from './support/outcomes.js';
import { describeGate } from './support/suite.js';

const NOT_IN_EFFECT = {
  missing: () => {},
  'commented out': host => addPamLine(host, `# ${PAM_LINE}`),
  optional: host => addPamLine(host, PAM_LINE.replace('requisite', 'optional')),
  'behind a line that can skip it': async host => {
    await addPamLine(host);
    await addPamLine(host, 'session sufficient pam_permit.so');
  },
  'unread under UsePAM no': async host => {
    await addPamLine(host);
    await host.configure({ settings: 'UsePAM no' });
  },
};

async function assertChangesNothing({ host, verb }, users, reason) {
  const rules = () => host.sh('cat /etc/shellnod/sshd.conf');
  const before = await rules();
  await assertRefused(verb('guard-connection', ...users), reason);
  assert.equal(await rules(), before);
}

describeGate('guard-connection', {}, it => {
  for (const [state, arrange] of Object.entries(NOT_IN_EFFECT)) {
    it(`refuses while the PAM line is ${state}`, async rig => {
      await rig.host.addUser('jump');
      await arrange(rig.host);

      await assertChangesNothing(rig, ['jump'], RegExp(PAM_LINE));
    });
  }

  it('refuses the last account at which codes can be typed', async rig => {
    const { host } = rig;
    await addBastionAccount(rig);
    await host.addUser('upload', { shell: '/usr/sbin/nologin' });
    await host.addUser('backup');
    await host.authorize('backup', `command="true" ${host.publicKey}`);

    await assertChangesNothing(rig, ['admin'], /the last account/);
  });

  it('refuses all the names if one is no account', async rig => {
    await rig.host.addUser('jump');
    await addPamLine(rig.host);

    await assertChangesNothing(rig, ['jump', 'jmup'], /no account called jmup/);
  });

  for (const pidFile of ['/run/guarded.pid', '/run/never-written.pid']) {
    it(`--remove leaves no moment unguarded, with PidFile ${pidFile}`, async rig => {
      const { host } = rig;
      const asks = async () =>
        assertAdmitted(await rig.approve(rig.login({ user: 'jump' })));
      await addBastionAccount(rig);
      await host.sh(`sed -i '1i PidFile ${pidFile}' /etc/ssh/sshd_config`);

      await outputOf(rig.verb('guard-connection', '--remove', 'jump'));
      await rig.sync();
      await asks();

      await host.configure();
      await rig.sync();
      await asks();
      await rig.prompt({ user: 'jump' });
    });
  }

  it('is reported in check, the app and a mail once the PAM line goes', async rig => {
    const { host, phone, service } = rig;
    await addBastionAccount(rig);
    const report = await outputOf(rig.verb('check'));
    assert.match(report, /jump: guarded \(connection guard\)/);

    await host.sh('sed -i /shellnod-gate/d /etc/pam.d/sshd');

    await assertRefused(rig.verb('check'), /jump: NOT GUARDED/);
    await rig.sync();
    assertHas(await rig.server(), { guard: 'pamMissing' });
    await service.inbox.waitFor(
      ({ to, text }) => to === phone.email && text.includes('test-host'),
    );
  });
});
