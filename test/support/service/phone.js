import assert from 'node:assert/strict';
import { offlineResponse, windowNumber } from '../../../common/offlineCode.js';
import { hmacHex } from '../../../server/sealing/secrets.js';
import { waitUntil } from '../waitUntil.js';
import { actAsGate, callAsGate } from './gateClient.js';
import { bodyOf } from './http.js';
import { openSocket } from './socket.js';

/**
 * Acts as a signed-in phone. `call` resolves to the whole reply; the others
 * assert a success. `groupId` is the account's first group.
 */
export async function actAsPhone(client, session) {
  const { token, password, offlineSecret } = session;
  const call = (method, path, body) =>
    client.call(method, path, { token, body });
  const get = path => bodyOf(call('GET', path));
  const post = (path, body) => bodyOf(call('POST', path, body));
  const patch = (path, body) => bodyOf(call('PATCH', path, body));
  const firstGroupId = (await get('/v1/groups')).groups[0]?.id;

  async function enrollmentCode(groupId = firstGroupId) {
    const path = `/v1/groups/${groupId}/enrollment-codes`;
    return (await post(path, { password })).code;
  }

  return {
    ...session,
    groupId: firstGroupId,
    call,
    get,
    post,
    patch,
    enrollmentCode,
    openSocket: () => openSocket(client, token),
    approve: id => post(`/v1/requests/${id}/decision`, { decision: 'approve' }),
    deny: id => post(`/v1/requests/${id}/decision`, { decision: 'deny' }),
    requests: async () => (await get('/v1/requests')).requests,
    request: async id => (await get(`/v1/requests/${id}`)).request,
    revoke: ({ deviceId }) =>
      post(`/v1/devices/${deviceId}/revoke`, { password }),

    logs: async (filters = {}) =>
      (await get(`/v1/logs?${new URLSearchParams(filters)}`)).logs,

    /** The oldest waiting login, once there is one. */
    nextRequest: () =>
      waitUntil(async () => {
        const { requests } = await get('/v1/requests');
        return requests[0] ?? assert.fail('No login waits.');
      }),

    setMode: (mode, groupId = firstGroupId) =>
      patch(`/v1/groups/${groupId}`, { mode, password }),

    async invite({ email }, role = 'member', groupId = firstGroupId) {
      const path = `/v1/groups/${groupId}/members`;
      return (await post(path, { email, role, password })).member;
    },

    /** Resolves to `{setId, keys}`. It costs ten runs of scrypt. */
    async makeKeys() {
      const set = await post('/v1/emergency-keys', { password });
      await post('/v1/emergency-keys/confirm', { setId: set.setId });
      return set;
    },

    async enrollGate({ groupId, hostname = 'web-1' } = {}) {
      const code = await enrollmentCode(groupId);
      const enrollment = await callAsGate(client, 'enroll', { code, hostname });
      assert.equal(enrollment.result, 'ok', enrollment.message);
      return actAsGate(client, enrollment);
    },

    offlineResponse: ({
      serverId,
      challenge,
      windowSec = 60,
      time = Date.now(),
    }) =>
      offlineResponse(hmacHex, {
        offlineSecret,
        serverId,
        challenge,
        window: windowNumber(time, windowSec),
      }),
  };
}
