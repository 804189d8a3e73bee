/** The test login, made as a phone makes one: by the API and the mailed code. */
import { randomInt } from 'node:crypto';
import { OFFLINE_WINDOW_SEC } from '../../common/limits.js';
import findMailedCode from '../../src/utils/findMailedCode.js';
import { createClient } from './client.js';
import { readJson, writeJson } from './folder.js';

const SAVED = 'account.json';
const EMAIL = 'demo@example.com';
const password = 'shellnod-demo';
const device = { model: 'Demo script', os: 'Node.js' };

async function enter({ service, inbox }, step, email) {
  const client = createClient(service);
  const { ticket } = await client.post(`/v1/auth/${step}`, { email, password });
  const code = inbox.messages
    .filter(({ to }) => to === email)
    .map(({ text }) => findMailedCode(text))
    .findLast(Boolean);
  const { token, offlineSecret } = await client.post('/v1/auth/verify', {
    ticket,
    code,
    device,
  });
  return { email, token, offlineSecret };
}

async function makeKeys(client) {
  const { setId, keys } = await client.post('/v1/emergency-keys', { password });
  await client.post('/v1/emergency-keys/confirm', { setId });
  return keys;
}

async function makeStrictGroup(client, earlierId) {
  const { groups } = await client.get('/v1/groups');
  const owned = groups.filter(({ role }) => role === 'owner');
  const { id } =
    owned.find(group => group.id === earlierId) ??
    owned[0] ??
    (await client.post('/v1/groups', { name: 'Demo' })).group;
  await client.patch(`/v1/groups/${id}`, {
    mode: 'strict',
    offlineWindowSec: OFFLINE_WINDOW_SEC.default,
  });
  return id;
}

async function prepare(service, session) {
  const client = createClient({ ...service, token: session.token });
  const groupId = await makeStrictGroup(client, session.groupId);
  const emergencyKeys = await makeKeys(client);
  await writeJson(SAVED, { ...session, groupId });
  return { ...session, password, groupId, emergencyKeys };
}

/**
 * Gives a working token, a Strict group and ten new keys, whatever was done to
 * the account before. One whose password was changed is left to its new owner.
 */
export async function seedAccount(parts) {
  const saved = await readJson(SAVED);
  const ways = [
    () => saved,
    () => enter(parts, 'sign-in', saved.email ?? EMAIL),
    () => enter(parts, 'sign-up', EMAIL),
    () => enter(parts, 'sign-up', EMAIL.replace('@', `${randomInt(1e4)}@`)),
  ];
  for (const way of ways) {
    try {
      return await prepare(parts.service, await way());
    } catch (error) {
      const isRefusal = error.status < 500;
      if (!isRefusal || way === ways.at(-1)) {
        throw error;
      }
    }
  }
}
