/** What each role may do in a group. Every active role approves and reads logs. */
import { MODES } from './vocabulary.js';

const ALLOWED_ROLES = {
  setPolicy: ['owner', 'manager'],
  rename: ['owner'],
  manageServers: ['owner'],
  share: ['owner'],
  delete: ['owner'],
  leave: ['manager', 'member'],
};

export const may = (role, action) => ALLOWED_ROLES[action].includes(role);

export const weakens = (from, to) => MODES.indexOf(to) > MODES.indexOf(from);
