import { cleanCode, MAILED_CODE } from '../../../common/codes.js';
import {
  cleanEmail,
  emailProblem,
  passwordProblem,
} from '../../../common/inputRules.js';
import { MAILED_CODE_LIFETIME_SEC } from '../../../common/limits.js';
import { accountOf, addAccount, addDevice, revoke } from './accounts.js';
import { check, refuse } from './guards.js';
import { spendKey } from './keys.js';
import { newCode, newId } from './state.js';

const TRIES = 5;

function mailTicket(state, ticket) {
  ticket.code = newCode(MAILED_CODE);
  ticket.expiresAt = state.now(MAILED_CODE_LIFETIME_SEC);
  const { id, expiresAt } = ticket;
  return { ticket: id, expiresAt, mailed: !state.mailIsDown };
}

function openTicket(state, { email, password }) {
  check('email', emailProblem(email));
  const ticket = { id: newId(), email: cleanEmail(email), password, tries: 0 };
  state.tickets.push(ticket);
  return mailTicket(state, ticket);
}

function requireMail(state) {
  if (state.mailIsDown) {
    refuse(503, 'mailDown', 'The service cannot send mail right now.');
  }
}

function liveTicket(state, id) {
  const ticket = state.tickets.find(each => each.id === id);
  return ticket?.tries < TRIES && ticket.expiresAt > state.now()
    ? ticket
    : refuse(400, 'ticketExpired', 'That code has expired. Start again.');
}

function checkCode(ticket, code) {
  if (cleanCode(code) !== ticket.code) {
    ticket.tries += 1;
    refuse(400, 'wrongCode', 'That code is wrong.', { field: 'code' });
  }
}

function checkKey(state, ticket, key) {
  if (!spendKey(state, accountOf(state, ticket.email), key)) {
    ticket.tries += 1;
    refuse(400, 'wrongKey', 'That emergency key is wrong or used.', {
      field: 'emergencyKey',
    });
  }
}

/** The calls that take no token. */
export const authCalls = {
  signUp({ state }, { email, password }) {
    check('password', passwordProblem(password));
    requireMail(state);
    return openTicket(state, { email, password });
  },

  signIn({ state }, { email, password }) {
    if (accountOf(state, cleanEmail(email))?.password !== password) {
      refuse(400, 'wrongCredentials', 'The e-mail or password is wrong.');
    }
    return openTicket(state, { email });
  },

  forgotPassword({ state }, { email }) {
    requireMail(state);
    return openTicket(state, { email });
  },

  resendCode({ state }, { ticket }) {
    requireMail(state);
    return mailTicket(state, liveTicket(state, ticket));
  },

  verify({ state }, { ticket: id, code, emergencyKey, device }) {
    const ticket = liveTicket(state, id);
    if (emergencyKey) {
      checkKey(state, ticket, emergencyKey);
    } else {
      checkCode(ticket, code);
    }
    ticket.tries = TRIES;
    const known = accountOf(state, ticket.email);
    const account = known ?? addAccount(state, ticket);
    return { ...addDevice(state, account, device), isNew: !known };
  },

  resetPassword({ state }, body) {
    check('newPassword', passwordProblem(body.newPassword));
    const ticket = liveTicket(state, body.ticket);
    checkCode(ticket, body.code);
    checkKey(state, ticket, body.emergencyKey);
    ticket.tries = TRIES;
    const account = accountOf(state, ticket.email);
    account.password = body.newPassword;
    revoke(state, account, () => true);
    return addDevice(state, account, body.device);
  },
};
