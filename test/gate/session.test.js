import assert from 'node:assert/strict';
import { describeGate } from './support/suite.js';

const STATUS = 'Uid|Gid|Groups|Umask|Cap...|NoNewPrivs|Sig(Pnd|Blk|Ign)|ShdPnd';
const SHOW_PROCESS = `grep -E '^(${STATUS}):' /proc/self/status
  cat /proc/self/limits; ls /proc/self/fd; pwd; ps -o comm= --ppid $$; :`;

describeGate('an approved session, beside an unguarded one', {}, it => {
  for (const user of ['admin', 'root']) {
    it(`has ${user}'s ids, umask, limits, signals and descriptors`, async rig => {
      const { host } = rig;
      await host.authorize(user, host.publicKey);
      await host.write(
        '/etc/security/limits.d/test.conf',
        `${user} soft nofile 200\n${user} hard nofile 300\n${user} soft fsize 9000\n`,
      );
      await host.sh(
        `echo 'session optional pam_umask.so umask=027' >>/etc/pam.d/sshd
         groupadd deploy; usermod -aG deploy ${user}`,
      );

      const { stdout } = await rig.compareSsh({ user, command: SHOW_PROCESS });

      assert.match(stdout, /^Umask:\s+0027$/m);
      assert.match(stdout, /^Max open files +200 +300 /m);
    });
  }

  it('keeps the variables that glibc hides from a setuid program', async rig => {
    const names = ['TMPDIR', 'LD_LIBRARY_PATH', 'LOCPATH', 'RES_OPTIONS'];
    const pairs = names.map(name => `${name}=/var/tmp`);
    await rig.host.configure({ settings: `SetEnv ${pairs.join(' ')}` });

    const command = `printenv ${names.join(' ')}`;
    const { stdout } = await rig.compareSsh({ command });

    assert.equal(stdout, '/var/tmp\n'.repeat(names.length));
  });

  it('keeps SSH_USER_AUTH where sshd_config exposes it', async rig => {
    await rig.host.configure({ settings: 'ExposeAuthInfo yes' });

    const { stdout } = await rig.compareSsh({
      command: 'cat "$SSH_USER_AUTH"',
    });

    assert.match(stdout, /^publickey ssh-ed25519 /);
  });

  it('has the same terminal modes after the prompt', async rig => {
    const options = { command: 'stty -g', terminal: true };
    const plain = await rig.host.ssh({ ...options, target: 'plain' }).exit;

    const guarded = await rig.approve(await rig.prompt(options));

    assert.match(plain.stdout, /^[\da-f:]+\r\n$/);
    assert.ok((await guarded.exit).stdout.endsWith(`\n${plain.stdout}`));
  });

  it('gets all of the input that was sent before approval', async rig => {
    const input = '12345678\n\0\x03\x04\r\nü'.repeat(50_000);

    const { stdout } = await rig.compareSsh({ command: 'cat', input });

    assert.ok(stdout === input);
  });
});
