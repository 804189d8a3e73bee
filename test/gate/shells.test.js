import assert from 'node:assert/strict';
import { withoutGate } from './support/outcomes.js';
import { describeGate } from './support/suite.js';

// In the order in which a login shell reads them.
const PROFILES = {
  bash: ['.bash_profile'],
  dash: ['.profile'],
  zsh: ['.zshenv', '.zprofile', '.zshrc', '.zlogin'],
  fish: ['.config/fish/config.fish'],
  tcsh: ['.cshrc', '.login'],
};

const SHOW_PARENT = `sh -c 'tr "\\0" "|" </proc/$PPID/cmdline'`;

// The two sshd listen on different ports.
const SHOW_ENVIRONMENT = `env | sed -E '/^SSH_(CLIENT|CONNECTION)=/s/ .*//' | sort`;

describeGate('a shell', { tools: Object.keys(PROFILES) }, it => {
  for (const [user, profiles] of Object.entries(PROFILES)) {
    const inShell = (name, body) =>
      it(`${user} ${name}`, async rig => {
        await rig.host.addUser(user, { shell: `/usr/bin/${user}` });
        await body(rig, options => rig.compareSsh({ user, ...options }));
      });

    inShell('gets the command untouched', async (rig, compare) => {
      const command = `${SHOW_PARENT} ;  echo 'a  "ü"' \\$x\necho oops >/dev/stderr; exit 7`;

      const { code, stdout } = await compare({ command });

      assert.equal(stdout, `${user}|-c|${command}|a  "ü" $x\n`);
      assert.equal(code, 7);
    });

    inShell('dies by a signal as without the gate', async (rig, compare) => {
      const { code } = await compare({ command: `exec sh -c 'kill $$'` });

      assert.equal(code, 255);
    });

    inShell('has the same environment', async (rig, compare) => {
      const { stdout } = await compare({ command: SHOW_ENVIRONMENT });

      assert.match(stdout, new RegExp(`^HOME=/home/${user}$`, 'm'));
    });

    inShell('logs in through the same profile files', async rig => {
      const { host } = rig;
      const ifLogin = user === 'fish' ? 'status is-login; and ' : '';
      const ending = `${ifLogin}${SHOW_PARENT}\n${ifLogin}exec /bin/true\n`;
      for (const name of profiles) {
        const script = `echo ${name}\n${
          name === profiles.at(-1) ? ending : ''
        }`;
        await host.write(`/home/${user}/${name}`, script);
      }
      await host.sh('cd /home/$1; touch .hushlogin; chown -R $1 .', user);
      const options = { user, terminal: true, env: { TERM: 'xterm' } };

      const plain = await host.ssh({ ...options, target: 'plain' }).exit;
      const ssh = await rig.prompt({ ...options, command: undefined });
      await rig.approve(ssh);

      assert.deepEqual(withoutGate(await ssh.exit), withoutGate(plain));
      assert.equal(plain.stdout, [...profiles, `-${user}|`].join('\r\n'));
    });
  }

  for (const locale of ['LANG=C', 'LANG=C.UTF-8', 'LC_CTYPE=not_installed']) {
    it(`fish gets non-ASCII commands unchanged with ${locale}`, async rig => {
      await rig.host.addUser('fish', { shell: '/usr/bin/fish' });
      await rig.host.configure({ settings: `SetEnv ${locale}` });

      // The second word is what double encoding makes of "ü".
      for (const word of ['ü€', 'Ã¼']) {
        const command = `echo ${word}`;
        const { stdout } = await rig.compareSsh({ user: 'fish', command });

        assert.equal(stdout, `${word}\n`);
      }
    });
  }

  it('is /bin/sh where the account names none', async rig => {
    await rig.host.sh(`sed -i '/^admin:/s|/bin/bash$||' /etc/passwd`);

    const { stdout } = await rig.compareSsh({ input: 'echo $0 $SHELL\n' });

    assert.match(stdout, /^-sh \/bin\/sh$/m);
  });
});
