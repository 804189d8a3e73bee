import { findAccount } from '../accounts/accounts.js';
import { reviseGroups } from '../groups/revisions.js';
import { Refusal } from '../http/refusals.js';
import { MAX_MEMBERS_PER_GROUP } from '../limits.js';
import {
  announceChange,
  mailNotice,
  showNotice,
} from '../realtime/announcements.js';
import { addMembership, listMembers } from './members.js';

const conflict = message =>
  new Refusal('conflict', message, { field: 'email' });

async function requireRoomFor(tx, groupId, email) {
  const members = await listMembers(tx, groupId);
  const same = members.find(member => member.email === email);
  if (same) {
    const standing = same.status === 'active' ? 'a member' : 'invited';
    throw conflict(`${email} is already ${standing}.`);
  }
  if (members.length >= MAX_MEMBERS_PER_GROUP) {
    throw conflict(`A group has at most ${MAX_MEMBERS_PER_GROUP} members.`);
  }
}

/** An address that has an account joins at once; any other when it signs up. */
export async function invite(tx, group, { email, role }) {
  await requireRoomFor(tx, group.id, email);
  const accountId = (await findAccount(tx, email))?.id;
  const member = await addMembership(tx, group.id, { accountId, email, role });
  const notice = {
    kind: 'invited',
    title: 'A group was shared with you',
    body: `${group.ownerEmail} invited you to “${group.name}” as a ${role}.`,
    advice: accountId
      ? 'Its SSH logins now appear in your app. You can leave the group there.'
      : `To approve its SSH logins, sign up in the Shellnod app with this e-mail address. ${group.ownerEmail} can tell you the service's address.`,
  };
  await mailNotice(tx, email, notice);
  if (accountId) {
    await reviseGroups(tx, [group.id]);
    showNotice(tx, { accountId }, notice);
    announceChange(tx, { accountId }, 'requests');
  } else {
    announceChange(tx, { groupId: group.id }, 'groups');
  }
  return member;
}
