/** Second steps, which turn a ticket into a signed-in phone. */
import { codeProblem, EMERGENCY_KEY, MAILED_CODE } from '../../common/codes.js';
import { passwordProblem } from '../../common/inputRules.js';
import { findAccount } from '../accounts/accounts.js';
import { createAccount } from '../accounts/createAccount.js';
import { hashPassword, setPassword } from '../accounts/passwords.js';
import { transact } from '../database/transact.js';
import { addDevice, revokeDevices } from '../devices/devices.js';
import { Refusal, refuseProblem } from '../http/refusals.js';
import { findTypedKey } from '../keys/keySets.js';
import { spendKey } from '../keys/spending.js';
import { BUDGETS } from '../limits.js';
import { alertAccount } from '../realtime/announcements.js';
import { chargeIfWrong } from '../throttles/budgets.js';
import { checkCode, redeemTicket, takeTry, ticketExpired } from './tickets.js';

const wrongKey = message =>
  new Refusal('wrongKey', message, { field: 'emergencyKey' });

/** A ticket dies with the password under which it was issued. */
async function accountOf(context, ticket) {
  const account = await findAccount(context, ticket.email);
  if (!account || account.passwordHash !== ticket.passwordHash) {
    throw ticketExpired();
  }
  return account;
}

async function checkKey(context, ticket, typed) {
  const states = ['current', 'recovery'];
  const account =
    ticket.purpose !== 'signUp' && (await accountOf(context, ticket));
  const key =
    account && (await findTypedKey(context, account.id, typed, states));
  if (!key) {
    throw wrongKey('That is not one of your emergency keys.');
  }
  return key;
}

async function signUp(tx, ticket, phone) {
  await redeemTicket(tx, ticket);
  if (await findAccount(tx, ticket.email)) {
    throw ticketExpired();
  }
  const account = await createAccount(tx, ticket);
  return { ...(await addDevice(tx, account.id, phone)), account, isNew: true };
}

async function signIn(tx, ticket, phone, key) {
  await redeemTicket(tx, ticket);
  const account = await accountOf(tx, ticket);
  const use = { id: ticket.id, purpose: 'to sign in on a new phone' };
  if (key && !(await spendKey(tx, key.lookup, use))) {
    throw wrongKey('That emergency key has already been used.');
  }
  if (ticket.purpose === 'reset') {
    await revokeDevices(tx, account.id);
  }
  const added = await addDevice(tx, account.id, phone);
  const others = { accountId: account.id, exceptDeviceId: added.deviceId };
  await alertAccount(tx, others, {
    kind: 'newDevice',
    title: 'A new phone signed in',
    body: `${added.model} can now approve your SSH logins.`,
    advice:
      'If it is not yours, revoke it under Settings in the app and change your password.',
  });
  return { ...added, account, isNew: false };
}

async function verifyByKey(context, body) {
  refuseProblem('emergencyKey', codeProblem(EMERGENCY_KEY, body.emergencyKey));
  const ticket = await takeTry(context, body.ticket, ['signUp', 'signIn']);
  const key = await checkKey(context, ticket, body.emergencyKey);
  return transact(context, tx => signIn(tx, ticket, body.device, key));
}

// Six digits would fall to many tickets from many networks, so the address has
// one budget. For a sign-in, only someone with the password can drain it, and
// an emergency key then still works.
async function verifyByCode(context, { code = '', ...body }) {
  refuseProblem('code', codeProblem(MAILED_CODE, code));
  const ticket = await takeTry(context, body.ticket, ['signUp', 'signIn']);
  const holder = [ticket.purpose, ticket.email];
  await chargeIfWrong(context, BUDGETS.mailedCodes, holder, () =>
    checkCode(ticket, code),
  );
  const finish = ticket.purpose === 'signUp' ? signUp : signIn;
  return transact(context, tx => finish(tx, ticket, body.device));
}

export const verify = (context, body) =>
  (body.emergencyKey ? verifyByKey : verifyByCode)(context, body);

export async function resetPassword(context, body) {
  refuseProblem('code', codeProblem(MAILED_CODE, body.code));
  refuseProblem('emergencyKey', codeProblem(EMERGENCY_KEY, body.emergencyKey));
  refuseProblem('newPassword', passwordProblem(body.newPassword));
  const ticket = await takeTry(context, body.ticket, ['reset']);
  checkCode(ticket, body.code);
  const key = await checkKey(context, ticket, body.emergencyKey);
  const passwordHash = await hashPassword(body.newPassword);
  return transact(context, async tx => {
    const session = await signIn(tx, ticket, body.device, key);
    await setPassword(tx, session.account, passwordHash);
    return session;
  });
}
