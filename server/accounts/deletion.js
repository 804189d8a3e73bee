import { revokeDevices } from '../devices/devices.js';
import { abandonGroup } from '../groups/deletion.js';
import { removeMembership } from '../members/members.js';
import { releaseServers } from '../servers/servers.js';

/** Ends at once all that the account can do. A job then erases its data. */
export async function closeAccount(tx, account) {
  const { db, vault } = tx;
  await revokeDevices(tx, account.id);
  const memberships = await db.rows`
    SELECT id, group_id, role FROM memberships WHERE account_id = ${account.id}`;
  for (const { id, group_id: groupId, role } of memberships) {
    if (role === 'owner') {
      await releaseServers(tx, groupId);
      await abandonGroup(tx, groupId);
    } else {
      await removeMembership(tx, groupId, id);
    }
  }
  const emailLookup = vault.lookup('email', account.email);
  await db.run`DELETE FROM tickets WHERE email_lookup = ${emailLookup}`;
  await db.run`DELETE FROM outbox WHERE email_lookup = ${emailLookup}`;
  await db.run`DELETE FROM key_sets WHERE account_id = ${account.id}`;
  await db.run`UPDATE accounts SET email_lookup = NULL WHERE id = ${account.id}`;
  tx.publish('erasure');
}

const anonymizeSome = ({ db }, accountId) => db.row`
  UPDATE logins SET decided_by = NULL, approver_id = NULL, sealed_model = NULL
  WHERE id IN (SELECT id FROM logins WHERE decided_by = ${accountId} LIMIT 5000)
  RETURNING true`;

export async function eraseClosedAccounts(context, signal) {
  const { db } = context;
  const closed =
    await db.rows`SELECT id FROM accounts WHERE email_lookup IS NULL`;
  for (const { id } of closed) {
    while (await anonymizeSome(context, id)) {
      signal.throwIfAborted();
    }
    await db.run`DELETE FROM trust WHERE account_id = ${id}`;
    await db.run`DELETE FROM accounts WHERE id = ${id}`;
  }
}
