/** The service's own limits. docs/running-the-service.md explains them. */
import { DAY, HOUR, MINUTE } from './time.js';

export const MAX_APP_BODY_BYTES = 16 * 1024;
export const MAX_GATE_BODY_BYTES = 256 * 1024;

export const MAX_SOCKET_MESSAGE_BYTES = 1024;
export const MAX_SOCKET_MESSAGES_PER_BEAT = 2000;
export const MAX_SOCKET_BACKLOG_BYTES = 1024 * 1024;
export const MAX_SOCKETS_PER_DEVICE = 8;

export const MAX_PENDING_PER_ADDRESS = 50;
export const MAX_GROUPS_PER_OWNER = 500;
export const MAX_MEMBERS_PER_GROUP = 200;

/** Counted in each process's memory, since every request pays for it. */
export const REQUEST_RATE = { points: 2000, duration: 10 };

/** For each phone or server: requests in progress, and waiting their turn. */
export const LANE = { width: 4, maxWaiting: 2000 };

/** The same for scrypt and argon2, which share Node's four worker threads. */
export const HASHING_LANE = { width: 3, maxWaiting: 100 };

const budget = (name, size, seconds) => ({ name, size, seconds });

/** Counted in PostgreSQL, so that more processes give no more guesses. */
export const BUDGETS = {
  passwords: budget('wrong passwords', 10, 15 * MINUTE),
  signIns: budget('failed sign-ins from your network', 200, 15 * MINUTE),
  mailedCodes: budget('wrong codes for this address', 20, HOUR),
  mailsToAddress: budget('codes sent to this address', 30, HOUR),
  mailsFromNetwork: budget('codes asked for from your network', 1000, HOUR),
  enrollments: budget('wrong enrollment codes', 30, 10 * MINUTE),
  keySets: budget('new key sets', 30, HOUR),
  keyTests: budget('key tests', 600, 10 * MINUTE),
  invites: budget('invitations', 500, DAY),
};
