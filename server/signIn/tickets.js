/** A ticket stands for a sign-up, sign-in or reset that waits for its code. */
import { randomInt, timingSafeEqual } from 'node:crypto';
import { cleanCode, drawCode, MAILED_CODE } from '../../common/codes.js';
import { MAILED_CODE_LIFETIME_SEC } from '../../common/limits.js';
import { Refusal } from '../http/refusals.js';
import { BUDGETS } from '../limits.js';
import { logFailure } from '../logFailure.js';
import { drawSecret, sha256Hex } from '../sealing/secrets.js';
import { charge } from '../throttles/budgets.js';
import { addSeconds } from '../time.js';
import { letterFor } from './letters.js';

const MAX_TRIES = 5;

export const ticketExpired = () =>
  new Refusal(
    'ticketExpired',
    'That code has expired or was tried too often. Start again.',
  );

const newCode = () => drawCode(MAILED_CODE, randomInt);

const newDeadline = clock => addSeconds(clock.now(), MAILED_CODE_LIFETIME_SEC);

function openTicket(vault, row) {
  if (!row) {
    throw ticketExpired();
  }
  return { ...vault.open('tickets', row.id, row.sealed), id: row.id };
}

/** Says whether it went out. Only a sign-in can be finished without mail. */
async function mailCode(context, network, { purpose, email, code }) {
  await charge(context, BUDGETS.mailsToAddress, [email, network]);
  await charge(context, BUDGETS.mailsFromNetwork, network);
  try {
    await context.mailer.send({ to: email, ...letterFor(purpose, code) });
    return true;
  } catch (error) {
    logFailure(context.log, 'mail', error);
    if (purpose === 'signIn') {
      return false;
    }
    throw new Refusal(
      'mailDown',
      'The service could not send mail to that address. Check it, or try again later.',
    );
  }
}

/** A decoy looks like any other ticket, but has no code that could finish it. */
export async function issueTicket(context, network, { isDecoy, ...facts }) {
  const { db, vault, clock } = context;
  const content = { ...facts, code: isDecoy ? null : newCode() };
  const mailed = await mailCode(context, network, content);
  const ticket = drawSecret();
  const id = sha256Hex(ticket);
  const expiresAt = newDeadline(clock);
  await db.run`
    INSERT INTO tickets (id, purpose, email_lookup, expires_at, sealed)
    VALUES (${id}, ${facts.purpose}, ${vault.lookup('email', facts.email)},
            ${expiresAt}, ${vault.seal('tickets', id, content)})`;
  return { ticket, expiresAt, mailed };
}

/** The earlier code stays good unless the new one has gone out. */
export async function resendCode(context, network, { ticket }) {
  const { db, vault, clock } = context;
  const row = await db.row`
    SELECT * FROM tickets
    WHERE id = ${sha256Hex(ticket)}
      AND tries < ${MAX_TRIES} AND expires_at > ${clock.now()}`;
  const { id, ...earlier } = openTicket(vault, row);
  const content = { ...earlier, code: earlier.code && newCode() };
  if (!(await mailCode(context, network, content))) {
    return { ticket, expiresAt: row.expires_at, mailed: false };
  }
  const expiresAt = newDeadline(clock);
  await db.run`
    UPDATE tickets SET tries = 0, expires_at = ${expiresAt},
      sealed = ${vault.seal('tickets', id, content)}
    WHERE id = ${id}`;
  return { ticket, expiresAt, mailed: true };
}

/** Uses up one of the ticket's tries, and returns what it holds. */
export async function takeTry({ db, vault, clock }, ticket, purposes) {
  const row = await db.row`
    UPDATE tickets SET tries = tries + 1
    WHERE id = ${sha256Hex(ticket)} AND purpose = ANY(${purposes})
      AND tries < ${MAX_TRIES} AND expires_at > ${clock.now()}
    RETURNING id, sealed`;
  return openTicket(vault, row);
}

/** `typed` must be well-formed. */
export function checkCode({ code }, typed) {
  const given = Buffer.from(cleanCode(typed));
  if (!code || !timingSafeEqual(Buffer.from(code), given)) {
    throw new Refusal('wrongCode', 'That is not the code in the latest mail.', {
      field: 'code',
    });
  }
}

export async function redeemTicket({ db }, { id }) {
  if (!(await db.row`DELETE FROM tickets WHERE id = ${id} RETURNING id`)) {
    throw ticketExpired();
  }
}
