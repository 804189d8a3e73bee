import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { canStartHost } from '../../support/host.js';
import { startSshHost } from '../../support/hostSshd.js';
import { startService } from '../../support/service.js';
import { needs, skipUnless } from '../../support/tools.js';
import { buildGateUnderTest } from './builds.js';
import { createRig } from './rig.js';

const TEST_TIMEOUT_MS = 180_000;

// A set of keys takes seconds to hash, so one member lends hers to every test.
function createKeyHolder(service) {
  let making;
  const make = async () => {
    const phone = await service.signUp();
    return { phone, ...(await phone.makeKeys()) };
  };
  return () => (making ??= make());
}

/**
 * A suite on one real service. Each of its tests gets an account of its own and
 * a throwaway host, enrolled unless `enrolled` is false: see `createRig`.
 */
export function describeGate(title, { tools = [], enrolled = true }, define) {
  const skip =
    needs('c++', 'sshd', 'ip', ...tools) ||
    skipUnless(canStartHost(), 'needs root, to make a throwaway host');

  describe(title, { skip, concurrency: 3 }, () => {
    let gateProgram, service, keyHolder;
    before(async () => {
      gateProgram = await buildGateUnderTest();
      service = await startService();
      keyHolder = createKeyHolder(service);
    });
    after(() => service?.close());

    define((name, body) =>
      it(name, { timeout: TEST_TIMEOUT_MS }, async t => {
        const host = await startSshHost({ gateProgram });
        t.after(host.close);
        await host.sh('mkdir -m 1777 /run/sanitizer');
        try {
          const rig = await createRig({ host, service, keyHolder });
          if (enrolled) {
            await rig.enroll();
          }
          await body(rig);
        } finally {
          const reports = 'find /run/sanitizer -type f -exec cat {} +';
          assert.equal(await host.sh(reports), '');
        }
      }));
  });
}
