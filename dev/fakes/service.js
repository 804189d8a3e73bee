import { cleanCode } from '../../common/codes.js';
import {
  accountOf,
  addAccount,
  addDevice,
  revoke,
} from './service/accounts.js';
import { addGroup, addTrust } from './service/groups.js';
import { draftKeys, spendKey } from './service/keys.js';
import { addLogin, changeLogin } from './service/logins.js';
import { addMember } from './service/members.js';
import { addServer } from './service/servers.js';
import { byId, createState, newId } from './service/state.js';

export const OWNER = {
  email: 'owner@example.com',
  password: 'correct horse battery',
};

/**
 * The service in memory, with handles for what gates, mail and other people do.
 * Where a handle is not told whose account, group or server, it takes the first.
 */
export function createFakeService() {
  const state = createState();
  const account = email => accountOf(state, email) ?? state.accounts[0];

  const service = {
    state,

    /** Returns the account with its `groupId` and its emergency `keys`. */
    addAccount({ hasKeys = true, ...credentials } = {}) {
      const added = addAccount(state, { ...OWNER, ...credentials });
      const keys = hasKeys ? draftKeys(state, added).keys : [];
      added.keySet = added.draftSet;
      return { ...added, keys, groupId: state.groups.at(-1).id };
    },

    /** Returns a session, as signing in does. */
    addDevice: ({ email, model = 'iPhone 16', os = 'iOS 18' } = {}) =>
      addDevice(state, account(email), { model, os }),

    revokeDevice(id) {
      const device = byId(state.devices, id);
      revoke(state, account(device.email), each => each === device);
    },

    addGroup: fields =>
      addGroup(state, { ownerEmail: account().email, ...fields }),

    addMember: (groupId, fields) => addMember(state, groupId, fields),

    addTrust: (groupId, fields) => addTrust(state, groupId, fields),

    addServer: fields =>
      addServer(state, {
        name: 'web-1',
        groupId: state.groups[0].id,
        ...fields,
      }),

    changeServer(id, changes) {
      const { groupId } = Object.assign(byId(state.servers, id), changes);
      state.changed(groupId, 'servers');
    },

    enroll(typed, name) {
      const { groupId } = state.enrollmentCodes.find(
        ({ code }) => code === cleanCode(typed),
      );
      return addServer(state, { name, groupId });
    },

    /** Takes any field of a login. One that is not pending is a log row. */
    raiseRequest(fields = {}) {
      const server =
        byId(state.servers, fields.serverId) ??
        state.servers[0] ??
        service.addServer();
      return addLogin(state, server, fields);
    },

    endRequest: (id, changes = { status: 'expired', endReason: 'timeout' }) =>
      changeLogin(state, id, changes),

    spendKey: (key, email) => spendKey(state, account(email), key),

    sendNotice: (notice, email) =>
      state.tell(account(email).email, {
        type: 'notice',
        notice: { id: newId(), ...notice },
      }),

    lastMailedCode: () => state.tickets.at(-1).code,

    /** As if five minutes had passed since any password was typed. */
    forgetPasswords() {
      state.devices.forEach(device => delete device.passwordAt);
    },
  };
  return service;
}
