import assert from 'node:assert/strict';
import { describeGate } from './support/suite.js';

const NO_PAM_MOTD = `sed -i /pam_motd/d /etc/pam.d/sshd`;

const MOTD_CASES = {
  'shows once through PAM': { times: 1 },
  'shows once through PrintMotd': {
    settings: 'PrintMotd yes',
    prepare: NO_PAM_MOTD,
    times: 1,
  },
  'shows through PAM with no terminal too': { terminal: false, times: 1 },
  'is not shown through PrintMotd with no terminal': {
    settings: 'PrintMotd yes',
    prepare: NO_PAM_MOTD,
    terminal: false,
    times: 0,
  },
  'stays away where nothing prints it': { prepare: NO_PAM_MOTD, times: 0 },
  'stays away from a command': { command: 'true', times: 0 },
  'honours .hushlogin': { prepare: 'touch /home/admin/.hushlogin', times: 0 },
};

const RC_CASES = {
  'runs once before a command': { runs: true },
  'runs for a restricted key': { options: 'command="true" ', runs: true },
  'is skipped for a subsystem': { flags: ['-s'], command: 'sftp' },
  'is skipped for a no-user-rc key': { options: 'no-user-rc ' },
  'is skipped for a restrict key': { options: 'restrict ' },
  'is skipped under PermitUserRC no': { settings: 'PermitUserRC no' },
};

describeGate('what sshd drops under a forced command', {}, it => {
  for (const [name, row] of Object.entries(MOTD_CASES)) {
    it(`the MOTD ${name}`, async ({ host, compareSsh }) => {
      const { settings, prepare = '', times, ...ssh } = row;
      await host.write('/etc/motd', 'Message of the day\n');
      await host.write('/home/admin/.profile', 'echo profile; exit\n');
      await host.sh(prepare);
      await host.configure({ settings });

      const { stdout } = await compareSsh({ terminal: true, ...ssh });

      assert.equal(stdout.split('Message of the day').length - 1, times);
    });
  }

  for (const [name, row] of Object.entries(RC_CASES)) {
    it(`~/.ssh/rc ${name}`, async ({ host, compareSsh }) => {
      const { settings, options = '', runs = false, ...ssh } = row;
      await host.write('/home/admin/.ssh/rc', 'echo rc of $(id -un); cat\n');
      await host.authorize('admin', options + host.publicKey);
      await host.configure({ settings });

      const { stdout } = await compareSsh({
        command: 'true',
        input: '',
        ...ssh,
      });

      assert.equal(stdout, runs ? 'rc of admin\n' : '');
    });
  }
});
