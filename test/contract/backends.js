/** The two things under comparison, behind the same few handles. */
import WebSocket from 'ws';
import { createFakeService } from '../../dev/fakes/service.js';
import { createFakeWorld } from '../../dev/fakes/world.js';
import { createApi } from '../../src/services/apiService.js';
import { createSocket } from '../../src/services/socketService.js';
import { actAsGate, callAsGate } from '../support/service/gateClient.js';

// Ten runs of scrypt take long on a busy machine.
const TIMEOUT_MS = 120_000;

export const realBackend = service => ({
  url: service.url,
  connect: () => ({
    api: createApi({ timeoutMs: TIMEOUT_MS }),
    socket: createSocket(WebSocket),
  }),
  mailedCode: email => service.mailedCode(email),
  forgetPasswords: () => service.clock.advance({ minutes: 6 }),

  async enroll(code, hostname) {
    const gate = actAsGate(
      service,
      await callAsGate(service, 'enroll', { code, hostname }),
    );
    await gate.sync({ guard: 'ok' });
    return { id: gate.serverId, login: gate.login, withdraw: gate.withdraw };
  },
});

export function fakeBackend() {
  const service = createFakeService();
  return {
    connect: () => createFakeWorld({ service }),
    mailedCode: service.lastMailedCode,
    forgetPasswords: service.forgetPasswords,

    enroll(code, hostname) {
      const { id } = service.enroll(code, hostname);
      return {
        id,
        login: () => service.raiseRequest({ serverId: id }),
        withdraw: loginId =>
          service.endRequest(loginId, {
            status: 'expired',
            endReason: 'withdrawn',
          }),
      };
    },
  };
}
