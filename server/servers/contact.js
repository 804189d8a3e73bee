/** What a gate says about itself. */
import { isDeepStrictEqual } from 'node:util';
import { cleanName } from '../../common/inputRules.js';
import { transact } from '../database/transact.js';
import { tamed } from '../foreignText.js';
import { alertAccount, announceChange } from '../realtime/announcements.js';
import { isOlderThan, MINUTE } from '../time.js';

export const GUARD_STATES = ['ok', 'gaps', 'off', 'pamMissing'];

const MAX_HOSTNAME_LENGTH = 253;
const MAX_FINDINGS = 20;
const MAX_FINDING_LENGTH = 500;

export const readHostname = sent =>
  tamed(cleanName(sent), MAX_HOSTNAME_LENGTH) || 'unnamed';

/** Writes at most once a minute, unless the gate holds another revision now. */
export async function recordContact(context, server, revision = null) {
  const { db, vault, clock } = context;
  const last = vault.open('servers.contact', server.id, server.sealed_contact);
  const holdsAnother = revision !== server.held_revision;
  if (holdsAnother || isOlderThan(last, MINUTE, clock.now())) {
    const sealed = vault.seal('servers.contact', server.id, clock.now());
    await db.run`
      UPDATE servers SET held_revision = ${revision}, sealed_contact = ${sealed}
      WHERE id = ${server.id}`;
  }
  if (holdsAnother) {
    announceChange(context, { groupId: server.group_id }, 'servers');
  }
}

const alertGuardLost = (tx, server) =>
  alertAccount(
    tx,
    { accountId: server.owner_id },
    {
      kind: 'guardLost',
      title: 'A server has lost its connection guard',
      body: `The PAM line is gone on ${server.name}, so its connection-guarded accounts log in without approval.`,
      advice: 'Run "shellnod-gate check" there as root to see what to restore.',
    },
  );

export async function recordReport(context, server, sent) {
  const { id } = server;
  const before = context.vault.open('servers.report', id, server.sealed_report);
  const guard = sent.guard ?? server.guard;
  const report = {
    hostname: readHostname(sent.hostname ?? before.hostname),
    findings: (sent.guard ? sent.finding : before.findings)
      .slice(0, MAX_FINDINGS)
      .map(finding => tamed(finding, MAX_FINDING_LENGTH)),
  };
  if (guard === server.guard && isDeepStrictEqual(report, before)) {
    return;
  }
  await transact(context, async tx => {
    const was = await tx.db.row`SELECT guard FROM servers WHERE id = ${id}`;
    await tx.db.run`
      UPDATE servers SET guard = ${guard},
        sealed_report = ${tx.vault.seal('servers.report', id, report)}
      WHERE id = ${id}`;
    if (guard === 'pamMissing' && was && was.guard !== guard) {
      await alertGuardLost(tx, server);
    }
    announceChange(tx, { groupId: server.group_id }, 'servers');
  });
}
