/** The enumerations that travel between app, service and gate. */

/** From the strongest to the weakest. */
export const MODES = ['strict', 'permissive', 'disabled'];

export const ROLES = ['owner', 'manager', 'member'];

export const SESSION_TYPES = ['shell', 'sftp', 'rsync', 'other'];

export const STATUSES = [
  'pending',
  'approved',
  'denied',
  'expired',
  'autoApproved',
  'loggedOnly',
];

export const METHODS = [
  'push',
  'offline',
  'emergency',
  'permissive',
  'disabled',
  'unattended',
];

export const END_REASONS = [
  'timeout', // nobody answered in time
  'withdrawn', // the client pressed Ctrl-C or hung up
  'unreachable', // the gate had no service and no terminal to take a code
  'refused', // the gate could not learn the restrictions of the SSH key
  'tooMany', // too many logins were already waiting from that address
  'deniedLate', // denied on a phone, but a cut-off gate had taken a code
];
