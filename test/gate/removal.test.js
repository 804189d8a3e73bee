import assert from 'node:assert/strict';
import { startService } from '../support/service.js';
import { formatReply } from './support/outages.js';
import { assertAdmitted, assertRefused } from './support/outcomes.js';
import { describeGate } from './support/suite.js';

async function removeServer({ phone, server }) {
  const { id } = await server();
  await phone.post(`/v1/servers/${id}/remove`, { password: phone.password });
}

describeGate('a server removed in the app', {}, it => {
  it('admits with a notice', async rig => {
    await removeServer(rig);

    const ssh = rig.login();

    await assertAdmitted(ssh);
    assert.match((await ssh.exit).stderr, /removed in the app/);
  });

  it('needs the service no longer once it has synced', async rig => {
    await removeServer(rig);
    assert.match(await rig.sync(), /removed in the app/);

    rig.network.cut();

    await assertAdmitted(rig.login());
  });

  it('fails check', async rig => {
    await removeServer(rig);
    await rig.sync();

    await assertRefused(rig.verb('check'), /admin: NOT GUARDED[^]*was removed/);
  });

  it('asks again after a new enrollment', async rig => {
    await removeServer(rig);
    await rig.sync();

    await rig.enroll();

    await assertRefused(await rig.deny(rig.login()), /denied/);
  });
});

describeGate('a server that was not removed', {}, it => {
  it('refuses when the service has an empty database', async rig => {
    const emptyService = await startService();
    try {
      await rig.host.sh('cat "$1" >/etc/shellnod/ca.pem', emptyService.caFile);
      await rig.network.connect(emptyService);

      await assertRefused(rig.login(), /does not know this server/);
    } finally {
      await emptyService.close();
    }
  });

  it('refuses when its stored hash is sent as the release token', async rig => {
    const identity = await rig.host.sh('cat /etc/shellnod/identity');
    const [, releaseHash] = identity.match(/^release_hash=(.+)$/m);
    const body = formatReply('result=released', `token=${releaseHash}`);

    await rig.network.impersonate(() => ({ body }));

    await assertRefused(rig.login(), /an answer that the gate cannot use/);
  });

  it("refuses on a proxy's 404", async rig => {
    await rig.network.impersonate(() => ({ status: 404, body: 'Not found' }));

    await assertRefused(rig.login(), /unreachable.*404/);
  });
});
