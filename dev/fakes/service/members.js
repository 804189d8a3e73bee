import { cleanEmail, emailProblem } from '../../../common/inputRules.js';
import {
  check,
  found,
  groupFor,
  membership,
  refuse,
  requirePassword,
} from './guards.js';
import { byId, newId } from './state.js';

export const showMember = ({ state, account }, { id, email, role }) => ({
  id,
  email,
  role,
  status: state.accounts.some(each => each.email === email)
    ? 'active'
    : 'invited',
  self: email === account.email,
});

function announce(state, groupId) {
  for (const subject of ['groups', 'servers', 'requests']) {
    state.changed(groupId, subject);
  }
}

export function addMember(state, groupId, { email, role }) {
  const member = { id: newId(), groupId, email, role };
  state.members.push(member);
  announce(state, groupId);
  return member;
}

function dropMember(state, member) {
  announce(state, member.groupId);
  state.members = state.members.filter(each => each !== member);
}

export const memberCalls = {
  invite(caller, groupId, { email: typed, role, password }) {
    const { state } = caller;
    const email = cleanEmail(typed);
    groupFor(caller, groupId, 'share');
    check('email', emailProblem(email));
    requirePassword(caller, password);
    if (membership({ state, account: { email } }, groupId)) {
      refuse(409, 'conflict', 'That address is already in this group.', {
        field: 'email',
      });
    }
    const member = addMember(state, groupId, { email, role });
    return { member: showMember(caller, member) };
  },

  revokeMember(caller, groupId, memberId, { password } = {}) {
    groupFor(caller, groupId, 'share');
    requirePassword(caller, password);
    dropMember(caller.state, found(byId(caller.state.members, memberId)));
  },

  leaveGroup(caller, groupId) {
    groupFor(caller, groupId, 'leave');
    dropMember(caller.state, membership(caller, groupId));
  },
};
