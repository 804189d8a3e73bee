import assert from 'node:assert/strict';
import { join } from 'node:path';
import { startDemoSshd } from '../../../dev/sshd.js';
import { startServiceProcess } from '../../support/service/process.js';
import { makeSurroundings } from '../../support/service/surroundings.js';
import { startSsh } from '../../support/ssh.js';
import { needs } from '../../support/tools.js';
import { startProxy } from './proxy.js';

export const WITH_GATE = { skip: needs('c++', 'sshd', 'ssh', 'setpriv') };

const BEHIND_PROXY = { TLS_CERT_FILE: '', TLS_KEY_FILE: '' };

export async function assertAdmitted(ssh) {
  const { code, stdout, output } = await ssh.exit;
  assert.deepEqual(
    [code, stdout.trim().split('\n').at(-1)],
    [0, 'admitted'],
    output,
  );
}

export async function assertRefused(ssh, reason) {
  const { code, stdout, stderr } = await ssh.exit;
  assert.deepEqual([code, stdout], [1, '']);
  assert.match(stderr, reason);
}

/** Asserts the statuses in the whole log, so a lost or doubled row shows. */
export async function assertLog(phone, statuses) {
  const logs = await phone.logs();
  assert.deepEqual(logs.map(({ status }) => status).sort(), statuses);
}

/**
 * A whole installation for one test: ssh, sshd and the gate, which reaches the
 * service process `first` through a proxy. `phone` talks to `first` directly.
 */
export async function startSite(t) {
  const closers = [];
  t.after(async () => {
    for (const close of closers.reverse()) {
      await close();
    }
  });

  function keep(part, close = part.close) {
    closers.push(close);
    return part;
  }

  const surroundings = keep(await makeSurroundings());

  async function addProcess(env) {
    const added = await startServiceProcess(surroundings, {
      ...BEHIND_PROXY,
      ...env,
    });
    return keep(added, () => added.program.kill('SIGKILL'));
  }

  const first = await addProcess();
  const proxy = keep(await startProxy(surroundings));
  proxy.forwardTo(first);
  const sshd = keep(
    await startDemoSshd({ dir: join(surroundings.dir, 'sshd') }),
  );
  const phone = await first.signUp();
  const code = await phone.enrollmentCode();
  await sshd.enroll({ url: proxy.url, caFile: surroundings.caFile, code });

  function login(options) {
    const { sshConfig } = sshd;
    const ssh = startSsh({ sshConfig, command: 'echo admitted', ...options });
    return keep(ssh, ssh.kill);
  }

  return { ...surroundings, first, proxy, sshd, phone, addProcess, login };
}
