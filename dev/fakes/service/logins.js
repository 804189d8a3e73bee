import { referenceOf } from '../../../common/codes.js';
import { dateRangeProblem } from '../../../common/inputRules.js';
import { REQUEST_LIFETIME_SEC } from '../../../common/limits.js';
import { addTrust } from './groups.js';
import { check, found, membership, refuse } from './guards.js';
import { byId, newId } from './state.js';

const PAGE_SIZE = 50;
const STATUS_AFTER = { approve: 'approved', deny: 'denied' };

function showLogin(state, email, login) {
  const { name, ownerEmail } = byId(state.groups, login.groupId);
  const isLate = login.status === 'pending' && login.expiresAt <= state.now();
  return {
    ...login,
    ...(isLate && { status: 'expired', endReason: 'timeout' }),
    groupName: name,
    ownerEmail: ownerEmail === email ? null : ownerEmail,
  };
}

const loginsOf = caller =>
  caller.state.logins
    .filter(login => membership(caller, login.groupId))
    .map(login => showLogin(caller.state, caller.account.email, login))
    .sort((a, b) => a.createdAt.localeCompare(b.createdAt));

export function changeLogin(state, id, changes) {
  const login = Object.assign(byId(state.logins, id), changes);
  state.tellGroup(login.groupId, email => ({
    type: 'request',
    request: showLogin(state, email, login),
    now: state.now(),
  }));
  return login;
}

export function addLogin(state, server, { id = newId(), ...fields }) {
  state.logins.push({
    id,
    reference: referenceOf(id),
    serverId: server.id,
    serverName: server.name,
    groupId: server.groupId,
    unixUser: 'deploy',
    sourceIp: '203.0.113.7',
    newAddress: false,
    sessionType: 'shell',
    sessions: 1,
    test: false,
    quiet: false,
    createdAt: state.now(),
    expiresAt: state.now(REQUEST_LIFETIME_SEC),
    status: 'pending',
    method: null,
    endReason: null,
    decidedAt: null,
    decidedDeviceId: null,
    decidedDeviceModel: null,
  });
  return changeLogin(state, id, fields);
}

function settle({ state, device }, { id, groupId, sourceIp }, status) {
  changeLogin(state, id, {
    status,
    method: 'push',
    decidedAt: state.now(),
    decidedDeviceId: device.id,
    decidedDeviceModel: device.model,
  });
  const { mode } = byId(state.groups, groupId);
  if (status === 'approved' && mode === 'permissive') {
    addTrust(state, groupId, {
      address: sourceIp,
      approvedByModel: device.model,
    });
  }
}

const getRequest = (caller, id) => ({
  request: found(byId(loginsOf(caller), id)),
  now: caller.state.now(),
});

export const loginCalls = {
  getRequest,

  listRequests: caller => ({
    requests: loginsOf(caller).filter(login => login.status === 'pending'),
    now: caller.state.now(),
  }),

  decide(caller, id, { decision }) {
    const { request } = getRequest(caller, id);
    const status = STATUS_AFTER[decision];
    if (request.status === 'pending') {
      settle(caller, request, status);
    } else if (
      request.status !== status ||
      request.decidedDeviceId !== caller.device.id
    ) {
      const message = request.decidedDeviceModel
        ? `Already decided by ${request.decidedDeviceModel}`
        : 'This login has expired.';
      refuse(409, 'alreadyDecided', message, { request });
    }
    return getRequest(caller, id);
  },

  listLogs(caller, { from, to, cursor, limit = PAGE_SIZE, ...exact } = {}) {
    check('from', dateRangeProblem(from, to));
    const isWanted = login =>
      Object.keys(exact).every(
        key => !exact[key] || exact[key] === login[key],
      ) &&
      !dateRangeProblem(from, login.createdAt) &&
      !dateRangeProblem(login.createdAt, to);
    const all = loginsOf(caller).filter(isWanted).reverse();
    const rest = all.slice(all.findIndex(login => login.id === cursor) + 1);
    return {
      logs: rest.slice(0, limit),
      nextCursor: rest.length > limit ? rest[limit - 1].id : null,
    };
  },
};
