import {
  cleanName,
  groupNameProblem,
  offlineWindowProblem,
} from '../../../common/inputRules.js';
import {
  OFFLINE_WINDOW_SEC,
  TRUST_LIFETIME_SEC,
} from '../../../common/limits.js';
import { weakens } from '../../../common/permissions.js';
import {
  check,
  groupFor,
  membership,
  refuse,
  requirePassword,
} from './guards.js';
import { addMember, showMember } from './members.js';
import { newId } from './state.js';

const within = (rows, id) => rows.filter(row => row.groupId === id);

const membersOf = (caller, id) =>
  within(caller.state.members, id).map(member => showMember(caller, member));

const showGroup = (caller, group) => ({
  ...group,
  role: membership(caller, group.id).role,
  serverCount: within(caller.state.servers, group.id).length,
  memberCount: membersOf(caller, group.id).filter(
    ({ status }) => status === 'active',
  ).length,
});

export function addGroup(state, fields) {
  const group = {
    id: newId(),
    mode: 'strict',
    offlineWindowSec: OFFLINE_WINDOW_SEC.default,
    createdAt: state.now(),
    ...fields,
  };
  state.groups.push(group);
  addMember(state, group.id, { email: group.ownerEmail, role: 'owner' });
  return group;
}

export function addTrust(state, groupId, fields) {
  const trust = {
    id: newId(),
    address: '203.0.113.7',
    serverId: null,
    serverName: null,
    approvedByModel: 'iPhone 16',
    expiresAt: state.now(TRUST_LIFETIME_SEC),
    ...fields,
  };
  state.trusted.push({ groupId, trust });
  state.changed(groupId, 'groups');
}

export const groupCalls = {
  listGroups: caller => ({
    groups: caller.state.groups
      .filter(group => membership(caller, group.id))
      .map(group => showGroup(caller, group))
      .sort((a, b) => (b.role === 'owner') - (a.role === 'owner')),
  }),

  getGroup: (caller, id) => ({
    group: showGroup(caller, groupFor(caller, id)),
    members: membersOf(caller, id),
    trusted: within(caller.state.trusted, id).map(({ trust }) => trust),
  }),

  createGroup(caller, { name }) {
    check('name', groupNameProblem(name));
    const fields = { name: cleanName(name), ownerEmail: caller.account.email };
    return { group: showGroup(caller, addGroup(caller.state, fields)) };
  },

  updateGroup(caller, id, { password, ...changes }) {
    const action = 'name' in changes ? 'rename' : 'setPolicy';
    const group = groupFor(caller, id, action);
    const next = { ...group, ...changes };
    check('name', groupNameProblem(next.name));
    check('offlineWindowSec', offlineWindowProblem(next.offlineWindowSec));
    if (weakens(group.mode, next.mode)) {
      requirePassword(caller, password);
    }
    Object.assign(group, next, { name: cleanName(next.name) });
    caller.state.changed(id, 'groups');
    return { group: showGroup(caller, group) };
  },

  deleteGroup(caller, id) {
    const { state } = caller;
    groupFor(caller, id, 'delete');
    if (within(state.servers, id).length > 0) {
      refuse(409, 'conflict', 'Move or remove this group’s servers first.');
    }
    state.changed(id, 'groups');
    state.members = state.members.filter(member => member.groupId !== id);
  },

  endTrust(caller, groupId, trustId) {
    const { state } = caller;
    groupFor(caller, groupId);
    state.trusted = state.trusted.filter(({ trust }) => trust.id !== trustId);
    state.changed(groupId, 'groups');
  },
};
