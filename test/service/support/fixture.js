import assert from 'node:assert/strict';
import { randomInt } from 'node:crypto';
import { after } from 'node:test';
import { CHALLENGE, drawCode } from '../../../common/codes.js';
import { runProgram } from '../../../dev/program.js';
import { waitUntil } from '../../support/waitUntil.js';
import { startService } from '../../support/service.js';

export { assertHas } from '../../support/assertHas.js';
export { DEVICE, freshEmail, PASSWORD } from '../../support/service/client.js';
export {
  callAsGate,
  CLIENT_ADDRESS,
  logEntry,
} from '../../support/service/gateClient.js';
export { bodyOf, refused } from '../../support/service/http.js';
export { waitUntil };

export const OTHER_ADDRESS = '198.51.100.9';

export const times = (count, make) =>
  Promise.all(Array.from({ length: count }, (_, index) => make(index)));

/** One service for a whole test file, with the steps that many tests share. */
export async function serviceForThisFile(options) {
  const service = await startService({ tls: false, ...options });
  after(service.close);

  return {
    ...service,

    /** A new account with one server. */
    async enrolled(mode) {
      const phone = await service.signUp();
      if (mode) {
        await phone.setMode(mode);
      }
      return { phone, gate: await phone.enrollGate() };
    },

    /** What a gate sends when this phone's response is typed. */
    typedResponse(phone, { serverId }, { windowsAgo = 0 } = {}) {
      const challenge = drawCode(CHALLENGE, randomInt);
      const time = service.clock.now().getTime() - windowsAgo * 60_000;
      const response = phone.offlineResponse({ serverId, challenge, time });
      return { challenge, response, window: 60 };
    },

    /** The mails with a matching subject, once no more are on their way. */
    async mailsTo({ email }, subject) {
      await waitUntil(async () => {
        const { rowCount } = await service.pool.query('SELECT FROM outbox');
        assert.equal(rowCount, 0);
      });
      return service.inbox.messages.filter(
        mail => mail.to === email && subject.test(mail.subject),
      );
    },

    dump: () => runProgram(['pg_dump', '--data-only', service.databaseUrl]),
  };
}

/** Reports a login, approves it on the phone, and returns its id. */
export async function approvedLogin({ phone, gate }, fields) {
  const { id } = await gate.login(fields);
  await phone.approve(id);
  return id;
}

export const statusOfLogin = async (gate, fields) =>
  (await gate.login(fields)).status;
