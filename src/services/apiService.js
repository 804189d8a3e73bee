import { createHttp } from './httpService.js';

export { ApiError } from './httpService.js';

/** Every call that the app makes to its service. */
export function createApi({ timeoutMs } = {}) {
  const http = createHttp(timeoutMs);
  const get = (path, params) => http.get(path, { params });
  const post = (path, body = {}) => http.post(path, body);

  return {
    configure({ baseUrl, token }) {
      http.defaults.baseURL = `${baseUrl}/v1`;
      http.defaults.headers.common.Authorization = token
        ? `Bearer ${token}`
        : undefined;
    },

    signUp: body => post('/auth/sign-up', body),
    signIn: body => post('/auth/sign-in', body),
    forgotPassword: body => post('/auth/forgot', body),
    resendCode: body => post('/auth/resend', body),
    verify: body => post('/auth/verify', body),
    resetPassword: body => post('/auth/reset', body),
    signOut: () => post('/auth/sign-out'),

    changePassword: body => post('/account/password', body),
    requestDeletion: body => post('/account/deletion', body),

    listDevices: () => get('/devices'),
    registerDevice: body => http.put('/devices/current', body),
    revokeDevice: (id, body) => post(`/devices/${id}/revoke`, body),

    listRequests: () => get('/requests'),
    getRequest: id => get(`/requests/${id}`),
    decide: (id, body) => post(`/requests/${id}/decision`, body),
    listLogs: filters => get('/logs', filters),

    listGroups: () => get('/groups'),
    getGroup: id => get(`/groups/${id}`),
    createGroup: body => post('/groups', body),
    updateGroup: (id, body) => http.patch(`/groups/${id}`, body),
    deleteGroup: id => http.delete(`/groups/${id}`),
    invite: (groupId, body) => post(`/groups/${groupId}/members`, body),
    revokeMember: (groupId, memberId, body) =>
      post(`/groups/${groupId}/members/${memberId}/revoke`, body),
    leaveGroup: id => post(`/groups/${id}/leave`),
    endTrust: (groupId, trustId) =>
      http.delete(`/groups/${groupId}/trusted/${trustId}`),
    createEnrollmentCode: (groupId, body) =>
      post(`/groups/${groupId}/enrollment-codes`, body),

    listServers: () => get('/servers'),
    updateServer: (id, body) => http.patch(`/servers/${id}`, body),
    removeServer: (id, body) => post(`/servers/${id}/remove`, body),

    getKeys: () => get('/emergency-keys'),
    generateKeys: body => post('/emergency-keys', body),
    confirmKeys: body => post('/emergency-keys/confirm', body),
    testKey: body => post('/emergency-keys/test', body),
  };
}
