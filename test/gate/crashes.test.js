import assert from 'node:assert/strict';
import { assertRejects, assertTakes } from './support/outcomes.js';
import { describeGate } from './support/suite.js';

// Between a typed key and the shell, these are the system calls that change
// persistent state or privileges, in order. pwrite64 writes the ledger entry.
const CALLS_UP_TO_LEDGER_WRITE = ['flock', 'pwrite64'];
const CALLS_AFTER_LEDGER_WRITE = [
  'fdatasync',
  'fsync',
  '/^rename',
  'ftruncate',
  'setresuid',
  'execve',
];

const getGatePid = async host =>
  (await host.sh('pgrep -o -u root -x shellnod-gate')).trim();

/** Types `key`, and sends the gate SIGKILL as it enters `systemCall`. */
async function killGateAt({ host, prompt }, systemCall, key) {
  const ssh = await prompt();
  const strace = host.start([
    ...['strace', '-p', await getGatePid(host)],
    ...[`--trace=${systemCall}`, `--inject=${systemCall}:signal=KILL`],
  ]);
  await strace.waitFor('attached');

  ssh.type(`${key}\r`);

  await strace.waitFor('killed by SIGKILL');
  assert.doesNotMatch((await ssh.exit).output, /ADMITTED/);
}

describeGate(
  'a gate killed after a key is typed',
  { tools: ['strace'] },
  it => {
    for (const systemCall of CALLS_UP_TO_LEDGER_WRITE) {
      it(`at ${systemCall} leaves the key unused`, async rig => {
        const key = await rig.emergencyKey();
        rig.network.cut();

        await killGateAt(rig, systemCall, key);

        await assertTakes(await rig.prompt(), key);
      });
    }

    for (const systemCall of CALLS_AFTER_LEDGER_WRITE) {
      it(`at ${systemCall} leaves the key spent`, async rig => {
        const key = await rig.emergencyKey();
        rig.network.cut();

        await killGateAt(rig, systemCall, key);

        await assertRejects(await rig.prompt(), key);
      });
    }

    it('before it tells the service reports the key at the next login', async rig => {
      const key = await rig.emergencyKey();
      await killGateAt(rig, 'fdatasync', key);
      assert.equal(await rig.stateOfKey(key), 'valid');

      await rig.login().reference();

      assert.equal(await rig.stateOfKey(key), 'used');
    });
  },
);
