import assert from 'node:assert/strict';
import { outputOf } from '../../dev/program.js';
import { INSTALLED_GATE } from '../support/hostSshd.js';
import { CTRL_C } from '../support/ssh.js';
import { assertHas, assertRefused } from './support/outcomes.js';
import { describeGate } from './support/suite.js';

/** Runs `test` in root's SSH session, as an admin does before adding the line. */
async function startTestOverSsh({ host }) {
  await host.authorize('root', host.publicKey);
  return host.ssh({
    target: 'plain',
    user: 'root',
    terminal: true,
    command: `${INSTALLED_GATE} test`,
  });
}

describeGate('test', {}, it => {
  for (const mode of ['strict', 'permissive', 'disabled']) {
    it(`asks the phone in a ${mode} group`, async rig => {
      await rig.phone.setMode(mode);

      const output = await outputOf(await rig.approve(rig.verb('test')));

      assert.match(output, /^Approved/);
    });
  }

  it('fails on a denial', async rig => {
    await assertRefused(await rig.deny(rig.verb('test')), /denied/);
  });

  it('fails with the service down, even in a Disabled group', async rig => {
    await rig.phone.setMode('disabled');
    await rig.sync();
    rig.network.cut();

    await assertRefused(rig.verb('test'), /unreachable/);
  });

  it('withdraws its request on Ctrl-C', async rig => {
    const ssh = await startTestOverSsh(rig);
    const { id } = await rig.requestOf(ssh);

    ssh.type(CTRL_C);

    await assertRefused(ssh, /withdrawn/);
    assertHas(await rig.phone.request(id), { endReason: 'withdrawn' });
  });

  it('earns its address no trust', async rig => {
    await rig.phone.setMode('permissive');

    await outputOf(await rig.approve(await startTestOverSsh(rig)));

    await assertRefused(await rig.deny(rig.login()), /denied/);
  });
});
