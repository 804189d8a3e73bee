/** An offline response or an emergency key, typed while the service answers. */
import { offlineResponse, windowNumber } from '../../common/offlineCode.js';
import { sql } from '../database/sql.js';
import { transact } from '../database/transact.js';
import { lookupOfProof } from '../keys/proofs.js';
import { loginUse, spendKey } from '../keys/spending.js';
import { hmacHex } from '../sealing/secrets.js';
import { addSeconds } from '../time.js';
import { readOwnLogin } from './report.js';
import { decidedBy, settleAndTell } from './settle.js';

const MAX_RESPONSE_TRIES = 3;

/** A login that the cap kept from the phone still takes a code. */
function takesCode({ vault, clock }, login) {
  const { expiresAt } = vault.open('logins', login.id, login.sealed);
  const isOpen = login.status === 'pending' || login.end_reason === 'tooMany';
  return isOpen && new Date(expiresAt) > clock.now();
}

async function admit(tx, login, { method, approver, trustScope }) {
  const now = tx.clock.now();
  const ending = sql`
    UPDATE logins l SET status = 'approved', method = ${method},
      end_reason = NULL, trust_scope = ${trustScope},
      ${decidedBy(tx, login.id, approver, now)}
    WHERE l.id = ${login.id}`;
  await settleAndTell(tx, ending, now);
  return 'accepted';
}

async function tryKey(tx, server, login, { proof }) {
  const lookup = lookupOfProof(tx.vault, proof);
  const use = loginUse(server, login.id);
  const key = await tx.db.row`
    SELECT s.id, s.account_id, k.uses[1] AS spent_by
    FROM emergency_keys k JOIN group_key_sets s ON s.id = k.set_id
    WHERE k.lookup = ${lookup} AND s.group_id = ${server.group_id}`;
  if (!key || !takesCode(tx, login)) {
    const isRepeat = login.method === 'emergency' && key?.spent_by === use.id;
    return isRepeat ? 'accepted' : 'wrong';
  }
  if (!(await spendKey(tx, lookup, use))) {
    return 'used';
  }
  return admit(tx, login, {
    method: 'emergency',
    approver: { id: key.id, accountId: key.account_id },
    trustScope: login.trust_scope,
  });
}

async function findResponder({ db, vault, clock }, server, typed) {
  const current = windowNumber(clock.now().getTime(), typed.window);
  const devices = await db.rows`
    SELECT * FROM group_devices WHERE group_id = ${server.group_id}`;
  const row = devices.find(({ id, sealed_secret }) => {
    const offlineSecret = vault.open('devices.secret', id, sealed_secret);
    const input = {
      offlineSecret,
      serverId: server.id,
      challenge: typed.challenge,
    };
    return [current, current - 1]
      .map(window => offlineResponse(hmacHex, { ...input, window }))
      .includes(typed.response);
  });
  const model = row && vault.open('devices', row.id, row.sealed).model;
  return row && { id: row.id, accountId: row.account_id, model };
}

async function tryResponse(tx, server, login, typed) {
  const { db, vault, clock } = tx;
  const { challenge, response, window } = typed;
  const lookup = vault.lookup('response', server.id, challenge, response);
  const earlier = await db.row`
    SELECT login_id FROM used_responses WHERE lookup = ${lookup}`;
  if (earlier) {
    return earlier.login_id === login.id ? 'accepted' : 'used';
  }
  if (
    !takesCode(tx, login) ||
    login.wrong_responses.length >= MAX_RESPONSE_TRIES
  ) {
    return 'wrong';
  }
  const approver = await findResponder(tx, server, typed);
  if (!approver) {
    await db.run`
      UPDATE logins SET wrong_responses = array_append(wrong_responses, ${lookup})
      WHERE id = ${login.id} AND ${lookup} <> ALL(wrong_responses)`;
    return 'wrong';
  }
  await db.run`
    INSERT INTO used_responses (lookup, login_id, expires_at)
    VALUES (${lookup}, ${login.id}, ${addSeconds(clock.now(), 2 * window)})`;
  // The server could have computed this response, so it opens no other.
  const trustScope = login.trust_scope && server.id;
  return admit(tx, login, { method: 'offline', approver, trustScope });
}

/** Resolves to `{code, login}`, where `code` is accepted, wrong or used. */
export const tryTypedCode = (context, server, typed) =>
  transact(context, async tx => {
    const attempt = typed.proof ? tryKey : tryResponse;
    const before = await readOwnLogin(tx, server, typed.id);
    const code = await attempt(tx, server, before, typed);
    return { code, login: await readOwnLogin(tx, server, typed.id) };
  });
