import assert from 'node:assert/strict';
import {
  assertAdmitted,
  assertHas,
  assertRefused,
} from './support/outcomes.js';
import { describeGate } from './support/suite.js';

const QUEUE_DIRECTORY = '/var/lib/shellnod/queue';

async function queueLogin({ phone, sync, network, login }) {
  await phone.setMode('disabled');
  await sync();
  network.cut();
  await assertAdmitted(login());
  await network.connect();
}

describeGate('sync', {}, it => {
  it('reports a guarded server', async rig => {
    await rig.sync();

    assertHas(await rig.server(), { guard: 'ok', findings: [] });
  });

  it('reports a server without the added line as off', async rig => {
    await rig.host.configure({ ending: '' });

    await rig.sync();

    assertHas(await rig.server(), { guard: 'off' });
  });

  it('reports a gap with its finding', async rig => {
    await rig.host.configure({ settings: 'PermitUserEnvironment yes' });

    await rig.sync();

    const { guard, findings } = await rig.server();
    assert.equal(guard, 'gaps');
    assert.match(findings[0], /PermitUserEnvironment/);
  });

  it('reports a new host name', async rig => {
    await rig.host.sh('hostname renamed-host');

    await rig.sync();

    assertHas(await rig.server(), { hostname: 'renamed-host' });
  });

  it('fails with the service down, and keeps its queue', async rig => {
    await queueLogin(rig);
    rig.network.cut();

    await assertRefused(rig.verb('sync'), /unreachable/);

    await rig.network.connect();
    await rig.sync();
    assert.equal((await rig.phone.logs()).length, 1);
  });

  it('logs a queued login once when several run together', async rig => {
    await queueLogin(rig);

    await Promise.all([rig.sync(), rig.sync(), rig.sync()]);

    assert.equal((await rig.phone.logs()).length, 1);
  });

  it('delivers a queue that is longer than one request', async rig => {
    await queueLogin(rig);
    await rig.host.sh(
      `cd ${QUEUE_DIRECTORY}; entry=$(ls)
       tee $(for i in $(seq 149); do cat /proc/sys/kernel/random/uuid; done) <$entry`,
    );

    await rig.sync();

    const { rowCount } = await rig.service.pool.query(
      'SELECT FROM logins WHERE group_id = $1',
      [rig.phone.groupId],
    );
    assert.equal(rowCount, 150);
    assert.equal(await rig.host.sh(`ls ${QUEUE_DIRECTORY}`), '');
  });
});
