import { REQUEST_LIFETIME_SEC } from '../../common/limits.js';
import { sql } from '../database/sql.js';
import { tamed } from '../foreignText.js';
import { notFound } from '../http/refusals.js';
import { MAX_PENDING_PER_ADDRESS } from '../limits.js';
import { addSeconds, dayOf } from '../time.js';
import { placeAddress } from '../trust/addresses.js';
import { trustDeadline } from '../trust/trustedAddresses.js';

const QUIET_AFTER = 3;
const MAX_USER_LENGTH = 256;

export const sealFacts = (vault, server, login) =>
  vault.seal('logins', login.id, {
    serverName: server.name,
    unixUser: tamed(login.user, MAX_USER_LENGTH),
    sourceIp: login.address.text,
    sessionType: login.type,
    test: Boolean(login.test),
    createdAt: login.createdAt,
    expiresAt: login.expiresAt,
  });

export const isNewAddress = lookup => sql`
  NOT EXISTS (SELECT FROM approved_addresses WHERE address_lookup = ${lookup})`;

export async function readOwnLogin({ db }, server, id) {
  const login = await db.row`
    SELECT * FROM logins WHERE id = ${id} AND server_id = ${server.id}`;
  if (!login) {
    throw notFound('login');
  }
  return login;
}

// Each outcome is a query for status, method, end reason, account and approver.

const loggedOnly = method => sql`
  SELECT 'loggedOnly', ${method}::text, NULL, NULL::uuid, NULL::uuid`;

// Counted for each server, so one server cannot use up an address for its group.
const askThePhone = (server, { lookup, createdAt }) => sql`
  SELECT CASE WHEN is_full THEN 'expired' ELSE 'pending' END, NULL,
    CASE WHEN is_full THEN 'tooMany' END, NULL::uuid, NULL::uuid
  FROM (
    SELECT count(*) >= ${MAX_PENDING_PER_ADDRESS} AS is_full FROM logins
    WHERE address_lookup = ${lookup} AND server_id = ${server.id}
      AND status = 'pending' AND expires_at > ${createdAt}) waiting`;

// Has no row unless the address is trusted. A repeated report slides nothing.
const slideTrust = (server, { id, lookup, createdAt }) => sql`
  UPDATE trust SET expires_at = ${trustDeadline(createdAt)}
  WHERE address_lookup = ${lookup} AND scope = (
    SELECT scope FROM standing_trust
    WHERE address_lookup = ${lookup} AND expires_at > ${createdAt}
      AND scope IN (${server.group_id}, ${server.id})
    ORDER BY scope = group_id DESC LIMIT 1)
    AND NOT EXISTS (SELECT FROM logins WHERE id = ${id})
  RETURNING 'autoApproved', 'permissive', NULL, account_id, approver_id`;

function outcomesToTry(server, login) {
  if (login.test) {
    return [askThePhone(server, login)];
  }
  if (login.unattended || server.mode === 'disabled') {
    return [loggedOnly(login.unattended ? 'unattended' : 'disabled')];
  }
  return server.mode === 'permissive'
    ? [slideTrust(server, login), askThePhone(server, login)]
    : [askThePhone(server, login)];
}

const insert = ({ db, vault }, server, login, outcome) => db.row`
  WITH outcome (status, method, end_reason, decided_by, approver_id)
    AS (${outcome})
  INSERT INTO logins (status, method, end_reason, decided_by, approver_id,
    id, server_id, group_id, day, address_lookup, trust_scope, sealed,
    expires_at, new_address, quiet)
  SELECT outcome.*, ${login.id}, ${server.id}, ${server.group_id},
    ${dayOf(login.createdAt)}, ${login.lookup},
    ${login.test ? null : login.trustScope}, ${sealFacts(vault, server, login)},
    CASE WHEN status = 'pending' THEN ${login.expiresAt}::timestamptz END,
    ${!login.test} AND ${isNewAddress(login.lookup)},
    ${!login.test} AND EXISTS (
      SELECT FROM noise
      WHERE address_lookup = ${login.lookup} AND expires_at > ${login.createdAt}
      OFFSET ${QUIET_AFTER - 1})
  FROM outcome
  ON CONFLICT (id) DO NOTHING
  RETURNING status, end_reason, approver_id`;

/** Stores a login as its group's mode says. A repeat returns the first one. */
export async function reportLogin(context, server, report) {
  const createdAt = context.clock.now();
  const leftSec = Math.min(report.left_ms / 1000, REQUEST_LIFETIME_SEC);
  const login = {
    ...report,
    ...placeAddress(context.vault, server, report.address),
    createdAt,
    expiresAt: addSeconds(createdAt, leftSec),
  };
  for (const outcome of outcomesToTry(server, login)) {
    const stored = await insert(context, server, login, outcome);
    if (stored?.status === 'pending') {
      context.publish('login', login.id);
    }
    if (stored) {
      return stored;
    }
  }
  return readOwnLogin(context, server, login.id);
}
