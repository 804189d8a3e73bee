import { randomInt, randomUUID } from 'node:crypto';
import {
  cleanCode,
  codeProblem,
  drawCode,
  ENROLLMENT_CODE,
} from '../../common/codes.js';
import {
  ENROLLMENT_CODE_LIFETIME_SEC,
  MAX_SERVER_NAME_LENGTH,
} from '../../common/limits.js';
import { tamed } from '../foreignText.js';
import { Refusal, refuseProblem } from '../http/refusals.js';
import { announceChange } from '../realtime/announcements.js';
import { drawSecret, fromHex, sha256Hex } from '../sealing/secrets.js';
import { addSeconds } from '../time.js';
import { readHostname } from './contact.js';

export async function createEnrollmentCode(context, device, groupId) {
  const { db, vault, clock } = context;
  const code = drawCode(ENROLLMENT_CODE, randomInt);
  const now = clock.now();
  const expiresAt = addSeconds(now, ENROLLMENT_CODE_LIFETIME_SEC);
  await db.run`
    INSERT INTO enrollment_codes (lookup, group_id, device_id, expires_at)
    VALUES (${vault.lookup('enrollment', code)}, ${groupId}, ${device.id},
            ${expiresAt})`;
  return { code, expiresAt, now };
}

const badCode = fault =>
  new Refusal(
    'wrongCode',
    `That enrollment code ${fault}. Tap Add server in the app for a new one.`,
  );

/** Returns the code's group. A code dies with the phone that asked for it. */
async function redeemCode({ db, vault, clock }, typed) {
  refuseProblem('code', codeProblem(ENROLLMENT_CODE, typed));
  const lookup = vault.lookup('enrollment', cleanCode(typed));
  const found = await db.row`
    SELECT c.used, c.expires_at, g.id, g.sealed
    FROM enrollment_codes c
    JOIN group_devices d ON d.id = c.device_id AND d.group_id = c.group_id
    JOIN groups g ON g.id = c.group_id
    WHERE c.lookup = ${lookup}`;
  if (!found) {
    throw badCode('is wrong');
  }
  if (found.used) {
    throw badCode('has already been used');
  }
  if (found.expires_at <= clock.now()) {
    throw badCode('has expired');
  }
  await db.run`UPDATE enrollment_codes SET used = true WHERE lookup = ${lookup}`;
  return { id: found.id, ...vault.open('groups', found.id, found.sealed) };
}

export async function enrollServer(tx, request) {
  const { db, vault, clock } = tx;
  const group = await redeemCode(tx, request.code);
  const id = randomUUID();
  const secret = drawSecret();
  const hostname = readHostname(request.hostname);
  const facts = {
    name: tamed(hostname, MAX_SERVER_NAME_LENGTH),
    enrolledAt: clock.now(),
    releaseToken: drawSecret(),
  };
  await db.run`
    INSERT INTO servers
      (id, group_id, secret_hash, sealed, sealed_report, sealed_contact)
    VALUES (${id}, ${group.id}, ${fromHex(sha256Hex(secret))},
            ${vault.seal('servers', id, facts)},
            ${vault.seal('servers.report', id, { hostname, findings: [] })},
            ${vault.seal('servers.contact', id, facts.enrolledAt)})`;
  announceChange(tx, { groupId: group.id }, 'servers', 'groups');
  return {
    server: id,
    secret,
    release_hash: sha256Hex(fromHex(facts.releaseToken)),
    name: facts.name,
    group: group.name,
  };
}
