/**
 * A backup revives revoked phones and spent keys, so all of them are voided.
 * The phones are not told that they were revoked: that would wipe the offline
 * secret, which still opens a server that is cut off.
 */
export async function finishRestore({ db }) {
  await db.run`DELETE FROM devices`;
  await db.run`DELETE FROM key_sets`;
  await db.run`DELETE FROM tickets`;
  await db.run`DELETE FROM trust`;
  await db.run`UPDATE groups SET revision = gen_random_uuid()`;
}
