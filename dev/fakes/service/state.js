import { drawCode } from '../../../common/codes.js';
import createEmitter from '../../../src/utils/createEmitter.js';

const randomInt = below => Math.floor(Math.random() * below);

export const newCode = kind => drawCode(kind, randomInt);

export const newHex = length =>
  newCode({ length, alphabet: '0123456789abcdef' });

export const newId = () =>
  `${newHex(8)}-${newHex(4)}-4${newHex(3)}-8${newHex(3)}-${newHex(12)}`;

export const byId = (rows, id) => rows.find(row => row.id === id);

/** What the service would keep in its database, as plain arrays. */
export function createState() {
  const state = {
    accounts: [],
    tickets: [],
    devices: [],
    groups: [],
    members: [],
    trusted: [],
    enrollmentCodes: [],
    servers: [],
    logins: [],
    mailIsDown: false,
    clockAheadMs: 0,
    broadcasts: createEmitter(),

    now: (laterSec = 0) =>
      new Date(Date.now() + state.clockAheadMs + laterSec * 1000).toISOString(),

    tell: (email, message) => state.broadcasts.emit({ email, message }),

    tellGroup: (groupId, messageFor) =>
      state.members
        .filter(member => member.groupId === groupId)
        .forEach(({ email }) => state.tell(email, messageFor(email))),

    changed: (groupId, subject) =>
      state.tellGroup(groupId, () => ({ type: 'changed', subject })),
  };
  return state;
}
