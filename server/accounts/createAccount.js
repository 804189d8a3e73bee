import { randomUUID } from 'node:crypto';
import { createGroup } from '../groups/groups.js';
import { acceptInvites } from '../members/members.js';

const FIRST_GROUP = 'My servers';

/** For an address whose mailbox has just been proved. */
export async function createAccount(tx, { email, passwordHash }) {
  const { db, vault, clock } = tx;
  const id = randomUUID();
  const facts = { email, createdAt: clock.now() };
  await db.run`
    INSERT INTO accounts (id, email_lookup, sealed, sealed_password)
    VALUES (${id}, ${vault.lookup('email', email)},
            ${vault.seal('accounts', id, facts)},
            ${vault.seal('accounts.password', id, passwordHash)})`;
  const account = { id, ...facts };
  await createGroup(tx, account, FIRST_GROUP);
  await acceptInvites(tx, account);
  return account;
}
