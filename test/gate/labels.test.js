import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { assertAdmitted, assertHas, PROOF } from './support/outcomes.js';
import { describeGate } from './support/suite.js';

const SESSION_TYPES = [
  [undefined, 'shell'],
  ['uptime', 'other'],
  ['rsync --server --version', 'rsync'],
  ['rsync --server --version; id', 'other'],
  ['rsync --server $(id)', 'other'],
  ['/usr/lib/openssh/sftp-server', 'sftp'],
  ['/usr/lib/openssh/sftp-server\nid', 'other'],
];

describeGate('what the phone is told of a login', {}, it => {
  for (const user of ['Müller', 'CORP\\tom', 'a b@corp']) {
    it(`shows the user ${user} unchanged`, async rig => {
      await rig.host.addUser(user);

      const { stdout } = await rig.compareSsh({ user, command: 'id -un' });

      assert.equal(stdout, `${user}\n`);
      assertHas((await rig.phone.logs())[0], { unixUser: user });
    });
  }

  it("shows an IPv6 client's address", async rig => {
    await rig.host.sh('ip address add 2001:db8::7 dev lo nodad');

    const ssh = rig.login({ flags: ['-oHostName=::1', '-b', '2001:db8::7'] });

    assertHas(await rig.requestOf(ssh), { sourceIp: '2001:db8::7' });
    await assertAdmitted(await rig.approve(ssh));
  });

  it('names the session type, and "other" for shell operators', async rig => {
    await rig.phone.setMode('disabled');

    for (const [command, sessionType] of SESSION_TYPES) {
      await rig.host.ssh({ command, input: '' }).exit;

      const [latest] = await rig.phone.logs();
      assert.equal(latest.sessionType, sessionType, command);
    }
  });

  it("never includes the user's password", async rig => {
    const { host } = rig;
    const askpass = join(host.dir, 'askpass');
    await writeFile(askpass, '#!/bin/sh\necho swordfish\n', { mode: 0o755 });
    await host.sh('echo admin:swordfish | chpasswd');
    const getTraffic = await rig.network.record();

    const ssh = rig.login({
      flags: ['-oBatchMode=no', '-oPreferredAuthentications=password'],
      env: { SSH_ASKPASS: askpass, SSH_ASKPASS_REQUIRE: 'force' },
    });

    await assertAdmitted(await rig.approve(ssh));
    assert.match(getTraffic(), /^user=admin$/m);
    assert.doesNotMatch(getTraffic(), /swordfish/);
  });

  it('never includes the command', async rig => {
    const sent = await rig.network.record();

    const command = `${PROOF} --password=swordfish`;
    await assertAdmitted(await rig.approve(rig.login({ command })));

    assert.match(sent(), /^user=admin$/m);
    assert.doesNotMatch(sent(), /swordfish|echo/);
  });
});
