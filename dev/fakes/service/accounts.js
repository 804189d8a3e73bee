import { cleanEmail, passwordProblem } from '../../../common/inputRules.js';
import { addGroup } from './groups.js';
import { check, found, requirePassword } from './guards.js';
import { byId, newHex, newId } from './state.js';

const showAccount = ({ id, email, createdAt }) => ({ id, email, createdAt });

const devicesOf = (state, { email }) =>
  state.devices.filter(device => device.email === email && !device.revoked);

export const accountOf = (state, email) =>
  state.accounts.find(account => account.email === email);

export function addAccount(state, { email, password }) {
  const account = { id: newId(), email, password, createdAt: state.now() };
  state.accounts.push(account);
  addGroup(state, { name: 'My servers', ownerEmail: email });
  return account;
}

/** Returns the new device's session. */
export function addDevice(state, account, { model, os }) {
  const now = state.now();
  const device = {
    id: newId(),
    token: newHex(64),
    email: account.email,
    model,
    os,
    createdAt: now,
    lastSeenAt: now,
    passwordAt: now,
  };
  state.devices.push(device);
  state.tell(account.email, { type: 'changed', subject: 'devices' });
  return {
    token: device.token,
    offlineSecret: newHex(64),
    account: showAccount(account),
    deviceId: device.id,
    isNew: false,
    now,
  };
}

export function revoke(state, account, isChosen) {
  for (const device of devicesOf(state, account).filter(isChosen)) {
    device.revoked = true;
  }
  state.tell(account.email, { type: 'changed', subject: 'devices' });
}

export const accountCalls = {
  signOut({ state, account, device }) {
    revoke(state, account, each => each === device);
  },

  changePassword(caller, { password, newPassword }) {
    check('newPassword', passwordProblem(newPassword));
    requirePassword(caller, password);
    caller.account.password = newPassword;
  },

  requestDeletion(caller, { email, password }) {
    const { state, account } = caller;
    const isOwn = cleanEmail(email) === account.email;
    check('email', !isOwn && 'That is not this account’s e-mail.');
    requirePassword(caller, password);
    revoke(state, account, () => true);
    const owned = state.groups.filter(
      group => group.ownerEmail === account.email,
    );
    owned.forEach(group => state.changed(group.id, 'groups'));
    state.accounts = state.accounts.filter(each => each !== account);
    state.members = state.members.filter(
      member => member.email !== account.email && !byId(owned, member.groupId),
    );
  },

  listDevices: ({ state, account, device }) => ({
    devices: devicesOf(state, account).map(
      ({ id, model, os, createdAt, lastSeenAt }) => ({
        id,
        model,
        os,
        createdAt,
        lastSeenAt,
        current: id === device.id,
      }),
    ),
  }),

  registerDevice({ device }, { model, os, pushToken }) {
    Object.assign(device, { model, os, pushToken });
  },

  revokeDevice(caller, id, { password } = {}) {
    const { state, account, device } = caller;
    const chosen = found(byId(devicesOf(state, account), id));
    if (chosen !== device) {
      requirePassword(caller, password);
    }
    revoke(state, account, each => each === chosen);
  },
};
