import { randomUUID } from 'node:crypto';
import { bodyOf, createCaller } from './http.js';
import { actAsPhone } from './phone.js';

export const PASSWORD = 'correct horse battery';
export const DEVICE = { model: 'Pixel 8', os: 'Android 15' };

export const freshEmail = () => `admin-${randomUUID()}@example.com`;

/** What a test needs to use the service at `url`, whose mail goes to `inbox`. */
export function createClient({ url, caFile, inbox }) {
  const client = { url, ...createCaller({ url, caFile }) };

  client.auth = (step, body, from) =>
    client.call('POST', `/v1/auth/${step}`, { body, from });

  /** The code in the latest mail to that address that has one. */
  client.mailedCode = email =>
    inbox.messages
      .filter(({ to }) => to === email)
      .map(({ text }) => /^\d{3} \d{3}$/m.exec(text)?.[0])
      .findLast(Boolean);

  async function enter(step, { email, password, model = DEVICE.model }) {
    const { ticket } = await bodyOf(client.auth(step, { email, password }));
    const code = client.mailedCode(email);
    const device = { ...DEVICE, model };
    const session = await bodyOf(
      client.auth('verify', { ticket, code, device }),
    );
    return actAsPhone(client, { ...session, email, password, model });
  }

  /** A phone with a new account. */
  client.signUp = options =>
    enter('sign-up', { email: freshEmail(), password: PASSWORD, ...options });

  /** Another phone on the same account. */
  client.signIn = ({ email, password }, model = 'iPhone 15') =>
    enter('sign-in', { email, password, model });

  return client;
}
