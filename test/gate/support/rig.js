import assert from 'node:assert/strict';
import { join } from 'node:path';
import { ensureKey } from '../../../dev/openssh.js';
import { outputOf } from '../../../dev/program.js';
import { waitUntil } from '../../support/waitUntil.js';
import { createNetwork } from './network.js';
import { PROOF, withoutGate } from './outcomes.js';

export const GATE_CONF = '/etc/shellnod/gate.conf';

/** A host, its owner's phone and the network between them, with short cuts. */
export async function createRig({ host, service, keyHolder }) {
  const phone = await service.signUp();
  const network = await createNetwork(host, service);

  const enroll = async () =>
    host.enroll({ ...service, code: await phone.enrollmentCode() });
  const verb = (...args) => host.gate(args, { input: '' });
  const sync = () => outputOf(verb('sync'));
  const server = async () => (await phone.get('/v1/servers')).servers[0];
  const addSetting = line => host.sh(`echo "$1" >>${GATE_CONF}`, line);

  /** Starts a login that `assertAdmitted` and `assertRefused` can judge. */
  const login = options => host.ssh({ command: PROOF, ...options });

  /** The same with a terminal, once the gate is ready for a code. */
  async function prompt(options) {
    const ssh = login({ terminal: true, ...options });
    await ssh.waitFor(/\d left/);
    return ssh;
  }

  const waitingRequests = count =>
    waitUntil(async () => {
      const requests = await phone.requests();
      assert.equal(requests.length, count);
      return requests;
    });

  async function requestOf(program) {
    const [request] = await waitingRequests(1).catch(() =>
      assert.fail(`The phone was not asked once:\n${program.output()}`),
    );
    return request;
  }

  /** These two decide on the program's request, and give the program back. */
  const [approve, deny] = [phone.approve, phone.deny].map(
    decide => async program => {
      await decide((await requestOf(program)).id);
      return program;
    },
  );

  /**
   * Runs `start(target)` against the plain sshd, then the guarded one with an
   * approval. Asserts that the client saw the same, and gives what it saw.
   */
  async function compare(start) {
    const plain = withoutGate(await start('plain').exit);
    const guarded = await approve(start('guarded'));
    assert.deepEqual(withoutGate(await guarded.exit), plain);
    return plain;
  }

  const compareSsh = options =>
    compare(target => host.ssh({ target, ...options }));

  /** An unused key of a member of the group, which the gate has synced. */
  async function emergencyKey() {
    const holder = await keyHolder();
    await phone.invite(holder.phone);
    await sync();
    return holder.keys.pop();
  }

  async function stateOfKey(key) {
    const holder = await keyHolder();
    return (await holder.phone.post('/v1/emergency-keys/test', { key })).state;
  }

  /** What a phone shows for the challenge at that prompt. */
  const responseTo = async (ssh, { from = phone, ...changes } = {}) =>
    from.offlineResponse({
      serverId: (await server()).id,
      challenge: await ssh.challenge(),
      ...changes,
    });

  /** A further SSH key; its `flags` make ssh offer it first. */
  async function sshKey(name, type) {
    const file = join(host.dir, `${name}_key`);
    return { file, line: await ensureKey(file, type), flags: ['-i', file] };
  }

  return {
    ...{ host, service, phone, network },
    ...{ enroll, verb, sync, server, addSetting, sshKey },
    ...{ login, prompt, waitingRequests, requestOf, approve, deny },
    ...{ compare, compareSsh, emergencyKey, stateOfKey, responseTo },
  };
}
