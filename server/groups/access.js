import { may } from '../../common/permissions.js';
import { notFound, Refusal } from '../http/refusals.js';

const WHO_MAY = {
  setPolicy: 'Only the owner or a manager can change the mode or the window.',
  rename: 'Only the owner can rename this group.',
  manageServers: "Only the owner can manage this group's servers.",
  share: 'Only the owner can change who shares this group.',
  delete: 'Only the owner can delete this group.',
  leave: 'The owner cannot leave a group. Delete it instead.',
};

/**
 * Returns the caller's membership, if its role allows all of `actions`. To
 * anyone outside it, a group does not exist.
 */
export async function requireMember({ db }, device, groupId, ...actions) {
  const membership = await db.row`
    SELECT id, role FROM memberships
    WHERE group_id = ${groupId} AND account_id = ${device.accountId}`;
  if (!membership) {
    throw notFound('group');
  }
  const barred = actions.find(action => !may(membership.role, action));
  if (barred) {
    throw new Refusal('forbidden', WHO_MAY[barred]);
  }
  return membership;
}
