import assert from 'node:assert/strict';
import { recorded } from './transcript.js';

export const PASSWORD = 'correct horse battery';
export const DEVICE = { model: 'Pixel 9', os: 'Android 16' };

export const refused = (code, call) =>
  assert.rejects(call, { name: 'ApiError', code });

/** What a scenario plays on: a backend, and phones whose calls are recorded. */
export function createStage(backend) {
  const transcript = [];

  function newPhone(session = {}) {
    const { api, socket } = backend.connect();
    const target = { baseUrl: backend.url, token: session.token };
    api.configure(target);
    return { ...recorded(api, transcript), ...session, socket, target };
  }

  async function enter(step, email, model = DEVICE.model) {
    const visitor = newPhone();
    const { ticket } = await visitor[step]({ email, password: PASSWORD });
    const code = backend.mailedCode(email);
    const phone = newPhone(
      await visitor.verify({ ticket, code, device: { ...DEVICE, model } }),
    );
    const { groups } = await phone.listGroups();
    return {
      ...phone,
      email,
      groupId: groups.find(({ role }) => role === 'owner').id,
    };
  }

  return {
    transcript,
    newPhone,
    mailedCode: backend.mailedCode,
    forgetPasswords: backend.forgetPasswords,
    signUp: email => enter('signUp', email),
    signIn: ({ email }) => enter('signIn', email, 'iPhone 16'),

    async addServer(phone) {
      const { code } = await phone.createEnrollmentCode(phone.groupId);
      return backend.enroll(code, 'web-1');
    },
  };
}
