const ADMITTED = {
  push: 'The session was allowed to open.',
  offline: 'An offline code was typed at the terminal.',
  emergency: 'An emergency key was typed at the terminal.',
  permissive:
    'This address had a recent approval, and the group is in Permissive mode.',
  disabled: 'The group is in Disabled mode, so nobody was asked.',
  unattended: 'The server lets this SSH key in without asking.',
};

const ENDED = {
  timeout: 'Nobody answered in time, so the session was closed.',
  withdrawn: 'The terminal hung up before anyone answered.',
  unreachable:
    'The server could not reach the service, and had no terminal to take a code.',
  refused:
    'The server could not read the restrictions on the SSH key, so it closed the session.',
  tooMany: 'Too many logins were already waiting from this address.',
  deniedLate:
    'The server was cut off and had already accepted a code, so the session did open.',
};

const DENIED = 'The session was closed.';
const TIME_IS_UP = 'The time to answer this login is over.';

/** One sentence on how a login ended. */
export function resultText({ status, method, endReason }) {
  if (endReason) {
    return ENDED[endReason];
  }
  return { denied: DENIED, expired: TIME_IS_UP }[status] ?? ADMITTED[method];
}

export const DENIAL_STEPS = [
  'Change that user’s password and replace their SSH keys, on every server that accepts them.',
  'Read the server’s SSH log to see which key or password was used.',
  'Look in Logs for other attempts from this address.',
];
