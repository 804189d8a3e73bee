import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { formatLines, parseLines } from '../../../server/gates/lines.js';
import { proofOf } from '../../../server/keys/proofs.js';
import { bodyOf } from './http.js';

export const CLIENT_ADDRESS = '203.0.113.7';

/** One exchange of the gate's protocol. Resolves to the answer's keys. */
export async function callAsGate(client, route, fields, options) {
  const body = formatLines(fields);
  const answer = await bodyOf(
    client.call('POST', `/gate/v1/${route}`, { ...options, body }),
  );
  assert.match(answer, /^shellnod=1\n.*\nend=1\n$/s);
  return parseLines(answer, ['device', 'keys']);
}

/** A backlog's `log` entry. */
export const logEntry = entry =>
  Object.values({
    id: randomUUID(),
    age: 0,
    status: 'approved',
    method: 'offline',
    reason: '-',
    approver: '-',
    type: 'shell',
    address: CLIENT_ADDRESS,
    user: 'deploy',
    ...entry,
  }).join(' ');

/** Acts as the gate that was given `enrollment`. */
export function actAsGate(client, enrollment) {
  const send = (route, fields = {}) =>
    callAsGate(client, route, fields, { token: enrollment.secret });

  return {
    enrollment,
    serverId: enrollment.server,
    sync: fields => send('sync', fields),
    wait: id => send('wait', { id }),
    code: (id, fields) => send('code', { id, ...fields }),
    withdraw: (id, reason = 'withdrawn') => send('withdraw', { id, reason }),

    /** Resolves to the answer, with the login's id. */
    async login({ id = randomUUID(), ...fields } = {}) {
      const usual = { user: 'deploy', address: CLIENT_ADDRESS, type: 'shell' };
      const report = { id, ...usual, left_ms: 120_000, ...fields };
      return { id, ...(await send('login', report)) };
    },

    /** The proof of a typed key, under the salt that the service syncs. */
    async prove(key, setId) {
      const { keys } = await send('sync');
      const [, salt] = keys.find(line => line.startsWith(setId)).split(' ');
      return proofOf(key, salt);
    },
  };
}
