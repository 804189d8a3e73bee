/**
 * `node dev/simulateLogin.js [user] [address] [shell|sftp|rsync|other]` reports
 * a login to the running demo as a gate would, and waits for the decision.
 */
import { randomUUID } from 'node:crypto';
import { referenceOf } from '../common/codes.js';
import { REQUEST_LIFETIME_SEC } from '../common/limits.js';
import { formatLines, parseLines } from '../server/gates/lines.js';
import { createClient } from './demo/client.js';
import { readJson, writeJson } from './demo/folder.js';

const SAVED = 'simulated.json';
const REFUSED = ['denied', 'expired'];

const demo = await readJson('demo.json');

async function callAsGate(secret, route, fields = {}) {
  const answer = parseLines(
    await createClient({ ...demo, token: secret }).post(
      `/gate/v1/${route}`,
      formatLines(fields),
      {
        headers: { 'Content-Type': 'text/plain' },
      },
    ),
  );
  if (answer.result !== 'ok') {
    throw new Error(answer.message ?? 'The server has been removed.');
  }
  return answer;
}

async function enroll() {
  const { code } = await createClient(demo).post(
    `/v1/groups/${demo.groupId}/enrollment-codes`,
    {
      password: demo.password,
    },
  );
  const { secret } = await callAsGate(null, 'enroll', {
    code,
    hostname: 'simulated',
  });
  await writeJson(SAVED, { secret });
  return secret;
}

async function workingSecret() {
  const { secret } = await readJson(SAVED);
  return callAsGate(secret, 'sync').then(() => secret, enroll);
}

async function logIn(user = 'deploy', address = '203.0.113.7', type = 'shell') {
  const secret = await workingSecret();
  const id = randomUUID();
  const login = {
    id,
    user,
    address,
    type,
    left_ms: REQUEST_LIFETIME_SEC * 1000,
  };
  let { status, revision } = await callAsGate(secret, 'login', login);
  await callAsGate(secret, 'sync', { revision, guard: 'ok' });
  process.once('SIGINT', () =>
    callAsGate(secret, 'withdraw', { id, reason: 'withdrawn' }),
  );

  console.log(
    `${user} logs in from ${address}, with reference ${referenceOf(id)}.`,
  );
  while (status === 'pending') {
    ({ status } = await callAsGate(secret, 'wait', { id }));
  }
  return status;
}

try {
  if (!demo.apiUrl) {
    throw new Error(
      'Start `npm run dev` first, and run this from the same folder.',
    );
  }
  const status = await logIn(...process.argv.slice(2));
  console.log(`Outcome: ${status}.`);
  process.exitCode = REFUSED.includes(status) ? 1 : 0;
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
