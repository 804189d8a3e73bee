/** Steps that the tests of approving share. */
import assert from 'node:assert/strict';

/** A new account with a server in its Strict group, and its phone on Approvals. */
export async function guardedHost(stack) {
  const owner = await stack.service.signUp();
  const host = await stack.startHost(owner);
  const phone = await stack.openPhone({ session: owner });
  await phone.sees('No logins waiting.');
  return { owner, host, phone };
}

export async function closeResult(phone, title) {
  await phone.page.getByRole('heading', { name: title, exact: true }).waitFor();
  await phone.tap('Done');
}

/** From the risen sheet, back to the screen that it rose over. */
export async function approve(phone) {
  await phone.tap('Review');
  await phone.tap('Approve');
  await closeResult(phone, 'Approved');
}

export async function assertTurnedAway(ssh) {
  const { code, output } = await ssh.exit;
  assert.notEqual(code, 0);
  assert.doesNotMatch(output, /opened-42/);
}
