import assert from 'node:assert/strict';
import { parseLines } from '../../server/gates/lines.js';
import { MAX_PENDING_PER_ADDRESS } from '../../server/limits.js';
import { actAsGate } from '../support/service/gateClient.js';
import { addPamLine } from './support/connectionGuard.js';
import {
  fillStateDirectory,
  fillTemporaryDirectory,
} from './support/fullDisk.js';
import {
  assertAdmitted,
  assertRefused,
  assertRejects,
  assertTakes,
} from './support/outcomes.js';
import { describeGate } from './support/suite.js';

const DAMAGE_SCRIPTS = {
  'a truncated identity file': ': >/etc/shellnod/identity',
  'a missing CA file': 'rm /etc/shellnod/ca.pem',
  'a missing /etc/shellnod': 'rm -r /etc/shellnod',
  'a missing ledger': 'rm /var/lib/shellnod/ledger',
  'missing working directories': 'rm -r /var/lib/shellnod/*/',
  'a syntax error in sshd_config': 'echo Nonsense >>/etc/ssh/sshd_config',
};

const remountReadOnly = host =>
  host.sh('mount -o bind,ro "$1" "$1"', '/var/lib/shellnod');

async function reachPendingLimit(rig) {
  const identity = await rig.host.sh('cat /etc/shellnod/identity');
  const gateClient = actAsGate(rig.service, parseLines(identity));
  for (let index = 0; index < MAX_PENDING_PER_ADDRESS; index++) {
    await gateClient.login({ address: '127.0.0.1' });
  }
}

describeGate('an emergency key, with the service down,', {}, it => {
  for (const [damage, script] of Object.entries(DAMAGE_SCRIPTS)) {
    it(`admits once despite ${damage}`, async rig => {
      const key = await rig.emergencyKey();
      rig.network.cut();
      await rig.host.sh(script);

      await assertTakes(await rig.prompt(), key);

      await assertRejects(await rig.prompt(), key);
    });
  }

  it('admits once on a full disk', async rig => {
    const key = await rig.emergencyKey();
    rig.network.cut();
    await fillStateDirectory(rig.host);
    await fillTemporaryDirectory(rig.host);

    await assertTakes(await rig.prompt(), key);

    await assertRejects(await rig.prompt(), key);
  });

  it('admits on a full disk after a sync has replaced a lost ledger', async rig => {
    await rig.host.sh('rm /var/lib/shellnod/ledger');
    const key = await rig.emergencyKey();
    rig.network.cut();
    await fillStateDirectory(rig.host);

    await assertTakes(await rig.prompt(), key);
  });

  it('admits once when wrong responses have filled the ledger', async rig => {
    const key = await rig.emergencyKey();
    rig.network.cut();
    await rig.host.sh(
      `for uid in $(seq 512); do printf '%-127s\\n' "tries $uid 9999999999"; done >"$1"`,
      '/var/lib/shellnod/ledger',
    );

    await assertTakes(await rig.prompt(), key);

    await assertRejects(await rig.prompt(), key);
  });

  it('is rejected on a read-only disk, which cannot record it', async rig => {
    const key = await rig.emergencyKey();
    rig.network.cut();
    await remountReadOnly(rig.host);

    await assertRejects(await rig.prompt(), key, /cannot record the key/);
  });
});

describeGate('an emergency key, with the service up,', {}, it => {
  it('admits once on a read-only disk', async rig => {
    const key = await rig.emergencyKey();
    await remountReadOnly(rig.host);

    await assertTakes(await rig.prompt(), key);

    await assertRejects(await rig.prompt(), key);
  });

  it('admits a user whom only PAM authenticates, and whose keys are all restricted', async rig => {
    const { host } = rig;
    const key = await rig.emergencyKey();
    await host.authorize('admin', `command="true" ${host.publicKey}`);
    await addPamLine(host, 'auth sufficient pam_succeed_if.so user = admin');
    const flags = [
      '-oBatchMode=no',
      '-oPreferredAuthentications=keyboard-interactive',
    ];

    await assertTakes(await rig.prompt({ flags }), key);
  });

  it('admits when its address has too many pending logins', async rig => {
    const key = await rig.emergencyKey();
    await reachPendingLimit(rig);

    const prompt = await rig.prompt();

    await prompt.waitFor('too many logins are waiting');
    await assertTakes(prompt, key);
  });
});

describeGate('a login beyond the limit of pending logins', {}, it => {
  it('is refused without a terminal', async rig => {
    await reachPendingLimit(rig);

    await assertRefused(rig.login(), /too many logins are waiting/);
  });
});

describeGate('a full disk', {}, it => {
  it('does not stop an approval on the phone', async rig => {
    await fillStateDirectory(rig.host);
    await fillTemporaryDirectory(rig.host);

    await assertAdmitted(await rig.approve(rig.login()));
  });

  it('does not stop an offline code', async rig => {
    rig.network.cut();
    await fillStateDirectory(rig.host);

    const prompt = await rig.prompt();

    await assertTakes(prompt, await rig.responseTo(prompt));
  });

  it('does not keep a spent key from the service', async rig => {
    const key = await rig.emergencyKey();
    rig.network.cut();
    await fillStateDirectory(rig.host);
    await assertTakes(await rig.prompt(), key);

    await rig.network.connect();
    await rig.login().reference();

    assert.equal(await rig.stateOfKey(key), 'used');
  });

  it('does not preserve Disabled after the group turns Strict', async rig => {
    await rig.phone.setMode('disabled');
    await rig.sync();
    await fillStateDirectory(rig.host);
    await rig.phone.setMode('strict');
    await assertRefused(rig.verb('sync'), /cannot write .*state/);

    rig.network.cut();

    await assertRefused(rig.login(), /unreachable/);
  });

  it("does not lift a key's command=", async rig => {
    const { host } = rig;
    await rig.phone.setMode('disabled');
    await host.authorize('admin', `command="true" ${host.publicKey}`);

    await fillTemporaryDirectory(host);

    await assertRefused(rig.login(), /is \/tmp full/);
  });
});
