import assert from 'node:assert/strict';
import { waitUntil } from '../support/waitUntil.js';
import { CTRL_C } from '../support/ssh.js';
import {
  assertAdmitted,
  assertHas,
  assertRefused,
} from './support/outcomes.js';
import { describeGate } from './support/suite.js';

const DEPARTURES = {
  'hangs up with no terminal': [false, ssh => ssh.kill('SIGKILL')],
  'hangs up at the prompt': [true, ssh => ssh.kill('SIGKILL')],
  'presses Ctrl-C': [true, ssh => ssh.type(CTRL_C)],
};

describeGate('a waiting login', {}, it => {
  it('shows the reference that the phone shows', async rig => {
    const ssh = rig.login();

    assert.equal((await rig.requestOf(ssh)).reference, await ssh.reference());
    assert.doesNotMatch(ssh.output(), /ADMITTED/);
    await assertAdmitted(await rig.approve(ssh));
  });

  it('ends on a denial, with nothing on stdout', async rig => {
    const ssh = await rig.deny(rig.login());

    await assertRefused(ssh, /denied/);
    assert.equal((await ssh.exit).stdout, '');
  });

  it('does not take the end of its input for a hang-up', async rig => {
    const ssh = rig.login({ input: '' });
    await ssh.reference();

    await assertAdmitted(await rig.approve(ssh));
  });

  for (const [leaves, [terminal, leave]] of Object.entries(DEPARTURES)) {
    it(`is withdrawn and runs nothing when the client ${leaves}`, async rig => {
      const { host, phone } = rig;
      const ssh = host.ssh({ command: 'touch ran', terminal });
      const { id } = await rig.requestOf(ssh);
      await ssh.reference();

      leave(ssh);

      await rig.waitingRequests(0);
      const ended = { status: 'expired', endReason: 'withdrawn' };
      assertHas(await phone.request(id), ended);
      await assert.rejects(phone.approve(id), /alreadyDecided/);
      await waitUntil(() => host.sh('! pgrep -x shellnod-gate'));
      assert.equal(await host.sh('ls /home/admin'), '');
    });
  }

  it('outlasts a break in the line to the service', async rig => {
    const ssh = rig.login();
    await ssh.reference();

    rig.network.cut();
    await ssh.waitFor('unreachable');
    await rig.network.connect();

    await assertAdmitted(await rig.approve(ssh));
    assert.equal((await rig.phone.logs()).length, 1);
  });
});

describeGate("a login when the service's clock jumps", {}, it => {
  it('expires, and the next one works although the clocks differ', async rig => {
    const ssh = rig.login();
    await rig.requestOf(ssh);

    rig.service.clock.advance({ days: 2 });

    await assertRefused(ssh, /expired/);
    await assertAdmitted(await rig.approve(rig.login()));
  });
});
