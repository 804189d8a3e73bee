import { may } from '../../../common/permissions.js';
import { ApiError } from '../../../src/services/apiService.js';
import { byId } from './state.js';

const PASSWORD_COUNTS_FOR_SEC = 5 * 60;

export const apiError = (status, body) =>
  new ApiError({ ...body, status, body });

export function refuse(status, code, message, more) {
  throw apiError(status, { code, message, ...more });
}

export function check(field, problem) {
  if (problem) {
    refuse(400, 'invalid', problem, { field });
  }
}

export const found = row =>
  row ?? refuse(404, 'notFound', 'That no longer exists.');

export function requirePassword({ state, account, device }, password) {
  if (password === account.password) {
    device.passwordAt = state.now();
  } else if (password) {
    refuse(403, 'wrongPassword', 'That password is wrong.', {
      field: 'password',
    });
  } else if (!(device.passwordAt > state.now(-PASSWORD_COUNTS_FOR_SEC))) {
    refuse(403, 'passwordRequired', 'Enter your password to continue.');
  }
}

export const membership = ({ state, account }, groupId) =>
  state.members.find(
    member => member.groupId === groupId && member.email === account.email,
  );

/** The group, if the caller is in it and their role allows `action`. */
export function groupFor(caller, groupId, action) {
  const { role } = found(membership(caller, groupId));
  if (action && !may(role, action)) {
    refuse(403, 'forbidden', 'Your role in this group does not allow that.');
  }
  return byId(caller.state.groups, groupId);
}
