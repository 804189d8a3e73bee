/** What happened at a gate while the service was not asked. */
import { END_REASONS, SESSION_TYPES } from '../../common/vocabulary.js';
import { transact } from '../database/transact.js';
import { UUID } from '../http/schemas.js';
import { lookupOfProof } from '../keys/proofs.js';
import { loginUse, recordSpentKey } from '../keys/spending.js';
import { recordLateLogin, recordSessions } from '../logins/lateLogins.js';
import { parseAddress } from '../trust/addresses.js';
import { PROOF } from './schemas.js';

const OUTCOMES = [
  'approved offline',
  'approved emergency',
  'loggedOnly disabled',
  'loggedOnly unattended',
  'expired -',
];

const orNone = part => (part === '-' ? null : part);

/** Each of these parsers returns undefined for a malformed entry. */
export function parseLogEntry(line) {
  const [id, age, status, method, reason, approver, type, sent = '', ...user] =
    line.split(' ');
  const address = parseAddress(sent);
  const isWellFormed =
    UUID.test(id) &&
    /^-?\d{1,10}$/.test(age) &&
    OUTCOMES.includes(`${status} ${method}`) &&
    (reason === '-' || END_REASONS.includes(reason)) &&
    (approver === '-' || UUID.test(approver)) &&
    SESSION_TYPES.includes(type) &&
    address &&
    user.length > 0;
  if (!isWellFormed) {
    return undefined;
  }
  return {
    id,
    // The gate's clock may have been set back since.
    ageSec: Math.max(0, Number(age)),
    status,
    method: orNone(method),
    reason: status === 'expired' ? orNone(reason) : null,
    approverId: orNone(approver),
    type,
    address,
    user: user.join(' '),
  };
}

function parseSpentKey(line) {
  const [id, proof] = line.split(' ');
  return UUID.test(id) && PROOF.test(proof) ? { id, proof } : undefined;
}

function parseSessionCount(line) {
  const [id, total] = line.split(' ');
  return UUID.test(id) && /^\d{1,9}$/.test(total) ? { id, total } : undefined;
}

/** Each entry can be stored twice, so a failure halfway loses nothing. */
export async function storeBacklog(context, server, { spent, log, sessions }) {
  for (const { id, proof } of spent.map(parseSpentKey).filter(Boolean)) {
    const lookup = lookupOfProof(context.vault, proof);
    const use = loginUse(server, id);
    await transact(context, tx => recordSpentKey(tx, lookup, use));
  }
  for (const entry of log.map(parseLogEntry).filter(Boolean)) {
    await recordLateLogin(context, server, entry);
  }
  const counts = sessions.map(parseSessionCount).filter(Boolean);
  if (counts.length > 0) {
    await recordSessions(context, server, counts);
  }
}
