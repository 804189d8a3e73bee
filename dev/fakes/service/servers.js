import { ENROLLMENT_CODE } from '../../../common/codes.js';
import { cleanName, serverNameProblem } from '../../../common/inputRules.js';
import { ENROLLMENT_CODE_LIFETIME_SEC } from '../../../common/limits.js';
import {
  check,
  found,
  groupFor,
  membership,
  requirePassword,
} from './guards.js';
import { byId, newCode, newId } from './state.js';

function announce(state, { groupId }) {
  state.changed(groupId, 'servers');
  state.changed(groupId, 'groups');
}

export function addServer(state, { name, ...fields }) {
  const server = {
    id: newId(),
    name,
    hostname: name,
    enrolledAt: state.now(),
    lastContactAt: state.now(),
    guard: 'ok',
    findings: [],
    upToDate: true,
    ...fields,
  };
  state.servers.push(server);
  announce(state, server);
  return server;
}

function ownServer(caller, id) {
  const server = found(byId(caller.state.servers, id));
  groupFor(caller, server.groupId, 'manageServers');
  return server;
}

export const serverCalls = {
  listServers: caller => ({
    servers: caller.state.servers.filter(server =>
      membership(caller, server.groupId),
    ),
    now: caller.state.now(),
  }),

  createEnrollmentCode(caller, groupId, { password } = {}) {
    const { state } = caller;
    groupFor(caller, groupId, 'manageServers');
    requirePassword(caller, password);
    const code = newCode(ENROLLMENT_CODE);
    state.enrollmentCodes.push({ code, groupId });
    const expiresAt = state.now(ENROLLMENT_CODE_LIFETIME_SEC);
    return { code, expiresAt, now: state.now() };
  },

  updateServer(caller, id, { password, ...changes }) {
    const server = ownServer(caller, id);
    const next = { ...server, ...changes };
    check('name', serverNameProblem(next.name));
    if (next.groupId !== server.groupId) {
      groupFor(caller, next.groupId, 'manageServers');
      requirePassword(caller, password);
      announce(caller.state, server);
    }
    Object.assign(server, next, { name: cleanName(next.name) });
    announce(caller.state, server);
    return { server };
  },

  removeServer(caller, id, { password } = {}) {
    const { state } = caller;
    const server = ownServer(caller, id);
    requirePassword(caller, password);
    state.servers = state.servers.filter(each => each !== server);
    announce(state, server);
  },
};
