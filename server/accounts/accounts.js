import { id, object, text, time } from '../http/schemas.js';

export const ACCOUNT = object({ id, email: text, createdAt: time });

const openAccount = (vault, row) =>
  row && {
    id: row.id,
    ...vault.open('accounts', row.id, row.sealed),
    passwordHash: vault.open('accounts.password', row.id, row.sealed_password),
  };

export const readAccount = async ({ db, vault }, accountId) =>
  openAccount(
    vault,
    await db.row`SELECT * FROM accounts WHERE id = ${accountId}`,
  );

export async function findAccount({ db, vault }, email) {
  const row = await db.row`
    SELECT * FROM accounts WHERE email_lookup = ${vault.lookup(
      'email',
      email,
    )}`;
  return openAccount(vault, row);
}
