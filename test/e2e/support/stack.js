import assert from 'node:assert/strict';
import { mkdtemp } from 'node:fs/promises';
import { join } from 'node:path';
import { startAppServer } from '../../../dev/appServer.js';
import { buildGate } from '../../../dev/gateBuild.js';
import { outputOf } from '../../../dev/program.js';
import { startDemoSshd } from '../../../dev/sshd.js';
import { startService } from '../../support/service.js';
import { startSsh } from '../../support/ssh.js';
import { needs, skipUnless } from '../../support/tools.js';
import { launchChromium, needsChromium } from './chromium.js';
import { openPhone } from './phone.js';

/** `skip` options for node:test. */
export const needsHost =
  skipUnless(process.platform === 'linux', 'needs Linux') ||
  needs('c++', 'ssh', 'sshd');
export const needsStack = needsHost || needsChromium;

/**
 * The service on a throwaway database, the app server and Chromium, to which a
 * test adds phones and hosts. `tidy` ends those, and fails if the app threw.
 */
export async function startStack(serviceOptions) {
  const gateProgram = await buildGate();
  const service = await startService(serviceOptions);
  const { url, caFile } = service;
  const app = await startAppServer({ apiUrl: url, caFile });
  const browser = await launchChromium().catch(async error => {
    await Promise.all([app.close(), service.close()]);
    throw error;
  });
  const added = [];

  function add(part) {
    added.push(part);
    return part;
  }

  /** An sshd, which the gate guards once it is enrolled: at once, given an `owner`. */
  async function startHost(owner, groupId) {
    const dir = await mkdtemp(join(service.dir, 'host-'));
    const sshd = add(await startDemoSshd({ dir, gateProgram }));
    const host = {
      ...sshd,
      enroll: code => sshd.enroll({ url, caFile, code }),
      sync: () => outputOf(sshd.gate(['sync'], { input: '' })),
      ssh(options) {
        const ssh = startSsh({ sshConfig: sshd.sshConfig, ...options });
        return add({ ...ssh, close: () => ssh.kill() });
      },
    };
    if (owner) {
      await host.enroll(await owner.enrollmentCode(groupId));
    }
    return host;
  }

  async function tidy() {
    const parts = added.splice(0);
    await Promise.all(parts.map(part => part.close()));
    assert.deepEqual(
      parts.flatMap(part => part.crashes ?? []),
      [],
    );
  }

  return {
    service,
    appUrl: app.appUrl,
    startHost,
    openPhone: options => openPhone({ browser, ...app }, options).then(add),
    tidy,
    close: () =>
      tidy().finally(() =>
        Promise.all([browser.close(), app.close(), service.close()]),
      ),
  };
}
