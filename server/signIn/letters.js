import { MAILED_CODE, showCode } from '../../common/codes.js';
import { MAILED_CODE_LIFETIME_SEC } from '../../common/limits.js';

const IGNORE = 'If that was not you, you can ignore this mail.';

const WITH_CODE = {
  signUp: { goal: 'create your account', advice: IGNORE },
  signIn: {
    goal: 'sign in on a new phone',
    advice:
      'If that was not you, someone knows your password. Change it in the app.',
  },
  reset: { goal: 'set a new password', advice: IGNORE },
};

// Only the mailbox learns whether an address has an account.
const WITHOUT_CODE = {
  signUp: {
    subject: 'You already have a Shellnod account',
    text: `Someone tried to sign up with this address, which already has an account. Choose "Sign in" in the app instead.\n\n${IGNORE}\n`,
  },
  reset: {
    subject: 'This address has no Shellnod account',
    text: `Someone asked to set a new password for this address, which has no account. You may have signed up with another one.\n\n${IGNORE}\n`,
  },
};

export function letterFor(purpose, code) {
  if (!code) {
    return WITHOUT_CODE[purpose];
  }
  const { goal, advice } = WITH_CODE[purpose];
  const minutes = MAILED_CODE_LIFETIME_SEC / 60;
  return {
    subject: 'Your Shellnod code',
    text: [
      `You asked to ${goal}. Type this code in the Shellnod app:`,
      showCode(MAILED_CODE, code),
      `It works for ${minutes} minutes. ${advice}\n`,
    ].join('\n\n'),
  };
}
