/** First steps. Each does the same work for a known and an unknown address. */
import {
  cleanEmail,
  emailProblem,
  passwordProblem,
} from '../../common/inputRules.js';
import { findAccount } from '../accounts/accounts.js';
import { hashPassword, isPasswordOf } from '../accounts/passwords.js';
import { Refusal, refuseProblem } from '../http/refusals.js';
import { BUDGETS } from '../limits.js';
import { chargeIfWrong } from '../throttles/budgets.js';
import { issueTicket } from './tickets.js';

function readEmail(typed) {
  refuseProblem('email', emailProblem(typed));
  return cleanEmail(typed);
}

function domainProblem({ signUpDomains }, email) {
  return signUpDomains.length === 0 ||
    signUpDomains.includes(email.split('@')[1])
    ? undefined
    : `This service takes only addresses at ${signUpDomains.join(', ')}.`;
}

export async function beginSignUp(context, network, body) {
  const email = readEmail(body.email);
  refuseProblem('email', domainProblem(context.settings, email));
  refuseProblem('password', passwordProblem(body.password));
  return issueTicket(context, network, {
    purpose: 'signUp',
    email,
    passwordHash: await context.inHashingLane(network, () =>
      hashPassword(body.password),
    ),
    isDecoy: Boolean(await findAccount(context, email)),
  });
}

async function checkCredentials(context, network, email, password) {
  const account = await findAccount(context, email);
  const matches = () => isPasswordOf(account, password);
  if (!(await context.inHashingLane(network, matches))) {
    throw new Refusal(
      'wrongCredentials',
      'The e-mail or password is not right.',
    );
  }
  return account;
}

// Both budgets belong to the guesser's network, so the owner's stay whole.
export async function beginSignIn(context, network, body) {
  const email = readEmail(body.email);
  const guess = () =>
    chargeIfWrong(context, BUDGETS.signIns, network, () =>
      checkCredentials(context, network, email, body.password),
    );
  const holder = [email, network];
  const { passwordHash } = await chargeIfWrong(
    context,
    BUDGETS.passwords,
    holder,
    guess,
  );
  return issueTicket(context, network, {
    purpose: 'signIn',
    email,
    passwordHash,
  });
}

export async function beginReset(context, network, body) {
  const email = readEmail(body.email);
  const account = await findAccount(context, email);
  return issueTicket(context, network, {
    purpose: 'reset',
    email,
    passwordHash: account?.passwordHash,
    isDecoy: !account,
  });
}
