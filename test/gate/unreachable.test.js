import assert from 'node:assert/strict';
import { CTRL_C } from '../support/ssh.js';
import { APPROVAL, backdateLastSync, OUTAGES } from './support/outages.js';
import {
  assertAdmitted,
  assertHas,
  assertRefused,
  assertRejects,
  assertTakes,
} from './support/outcomes.js';
import { GATE_CONF } from './support/rig.js';
import { describeGate } from './support/suite.js';

const LAPSE_HOURS = 7 * 24;

async function disconnectInMode({ phone, sync, network }, mode) {
  await phone.setMode(mode);
  await sync();
  network.cut();
}

describeGate('an outage', {}, it => {
  for (const [name, { start, cause }] of Object.entries(OUTAGES)) {
    it(`of ${name} admits only a login that types a code`, async rig => {
      await start(rig);

      const withoutTerminal = rig.login();
      const prompt = await rig.prompt();

      await assertRefused(withoutTerminal, cause);
      await assertTakes(prompt, await rig.responseTo(prompt));
    });
  }

  // The control for the damaged approvals in OUTAGES.
  it('is not reported for a well-formed approval', async rig => {
    await rig.network.impersonate(() => ({ body: APPROVAL }));

    await assertAdmitted(rig.login());
  });

  it('that starts while a login waits still lets a key in', async rig => {
    const key = await rig.emergencyKey();
    const prompt = await rig.prompt();

    await rig.network.goSilent();

    await assertTakes(prompt, key);
  });

  it('has its refusals logged afterwards', async rig => {
    rig.network.cut();
    await assertRefused(rig.login(), /With a terminal/);

    await rig.network.connect();
    await rig.sync();

    const [login] = await rig.phone.logs();
    assertHas(login, { status: 'expired', endReason: 'unreachable' });
  });

  it('has a withdrawn login logged afterwards', async rig => {
    rig.network.cut();
    const prompt = await rig.prompt();
    prompt.type(CTRL_C);
    await assertRefused(prompt, /withdrawn/);

    await rig.network.connect();
    await rig.sync();

    const [login] = await rig.phone.logs();
    assertHas(login, { status: 'expired', endReason: 'withdrawn' });
  });

  it('makes Permissive act as Strict', async rig => {
    await rig.phone.setMode('permissive');
    await assertAdmitted(await rig.approve(rig.login()));
    await assertAdmitted(rig.login());

    rig.network.cut();

    await assertRefused(rig.login(), /unreachable/);
  });

  it('admits in a Disabled group, and logs it afterwards', async rig => {
    await disconnectInMode(rig, 'disabled');

    await assertAdmitted(rig.login());

    await rig.network.connect();
    await rig.sync();
    const [login] = await rig.phone.logs();
    assertHas(login, { status: 'loggedOnly', method: 'disabled' });
  });

  it('caused by unreadable settings refuses in a Disabled group', async rig => {
    await disconnectInMode(rig, 'disabled');

    await rig.host.sh(`rm ${GATE_CONF}`);

    await assertRefused(rig.login(), /cannot read/);
  });
});

describeGate('seven days without an answer', {}, it => {
  it('end Disabled, and an hour less does not', async rig => {
    await disconnectInMode(rig, 'disabled');

    await backdateLastSync(rig.host, LAPSE_HOURS - 1);
    await assertAdmitted(rig.login());

    await backdateLastSync(rig.host, LAPSE_HOURS + 1);
    await assertRefused(rig.login(), /unreachable/);
  });

  it('end offline codes', async rig => {
    rig.network.cut();
    await backdateLastSync(rig.host, LAPSE_HOURS + 1);

    const prompt = await rig.prompt();

    await assertRejects(prompt, await rig.responseTo(prompt), /lapsed/);
  });

  it('do not end emergency keys', async rig => {
    const key = await rig.emergencyKey();
    rig.network.cut();
    await backdateLastSync(rig.host, 100 * LAPSE_HOURS);

    await assertTakes(await rig.prompt(), key);
  });

  it('are counted anew from a sync that changes nothing', async rig => {
    await rig.phone.setMode('disabled');
    await rig.sync();
    await backdateLastSync(rig.host, LAPSE_HOURS + 1);

    assert.equal(await rig.sync(), 'Synced.\n');
    rig.network.cut();

    await assertAdmitted(rig.login());
  });
});
