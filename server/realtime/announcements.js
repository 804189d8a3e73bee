/** Messages to phones, other than login requests. */
import { randomUUID } from 'node:crypto';
import { readAccount } from '../accounts/accounts.js';
import { queueMail } from '../mail/outbox.js';

// Sealed, since it passes through the database and may reach that server's log.
function announce({ vault, publish }, audience, messages) {
  const sealed = vault.seal('announcement', '', messages).toString('base64');
  publish('announcement', { ...audience, sealed });
}

/** Has the phones of `{accountId}` or of `{groupId}` read these subjects again. */
export function announceChange(context, audience, ...subjects) {
  const messages = subjects.map(subject => ({ type: 'changed', subject }));
  announce(context, audience, messages);
}

export function showNotice(context, audience, { kind, title, body }) {
  const notice = { id: randomUUID(), kind, title, body };
  announce(context, audience, [{ type: 'notice', notice }]);
}

export const mailNotice = (context, to, { title, body, advice }) =>
  queueMail(context, {
    to,
    subject: `Shellnod: ${title}`,
    text: `${body}\n\n${advice}\n`,
  });

/** Tells an account's phones and its mailbox. */
export async function alertAccount(context, audience, notice) {
  const { email } = await readAccount(context, audience.accountId);
  await mailNotice(context, email, notice);
  showNotice(context, audience, notice);
}

export async function deliverAnnouncement({ db, vault, phones }, event) {
  const { accountId, groupId, exceptDeviceId } = event;
  const sealed = Buffer.from(event.sealed, 'base64');
  const devices = await db.rows`
    SELECT id FROM devices WHERE account_id = ${accountId} AND NOT revoked
    UNION SELECT id FROM group_devices WHERE group_id = ${groupId}
    EXCEPT SELECT ${exceptDeviceId}::uuid`;
  for (const message of vault.open('announcement', '', sealed)) {
    devices.forEach(({ id }) => phones.send(id, JSON.stringify(message)));
  }
}
