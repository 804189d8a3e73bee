import { referenceOf } from '../../common/codes.js';
import {
  END_REASONS,
  METHODS,
  SESSION_TYPES,
  STATUSES,
} from '../../common/vocabulary.js';
import * as is from '../http/schemas.js';

export const LOGIN = is.object({
  id: is.id,
  reference: is.text,
  serverId: is.id,
  serverName: is.text,
  groupId: is.id,
  groupName: is.text,
  ownerEmail: is.orNull(is.text),
  unixUser: is.text,
  sourceIp: is.text,
  newAddress: is.flag,
  sessionType: is.oneOf(SESSION_TYPES),
  sessions: is.count,
  test: is.flag,
  quiet: is.flag,
  createdAt: is.time,
  expiresAt: is.time,
  status: is.oneOf(STATUSES),
  method: is.orNull(is.oneOf(METHODS)),
  endReason: is.orNull(is.oneOf(END_REASONS)),
  decidedAt: is.orNull(is.time),
  decidedDeviceId: is.orNull(is.id),
  decidedDeviceModel: is.orNull(is.text),
});

/** A login is over at its deadline, even before a job has written that down. */
export const outcomeOf = (row, now) =>
  row.expires_at && row.expires_at <= now
    ? { status: 'expired', endReason: 'timeout' }
    : { status: row.status, endReason: row.end_reason };

/** A row of `login_details`, as the account `viewerId` sees it. */
export function presentLogin({ vault, clock }, row, viewerId) {
  const model = vault.open('logins.model', row.id, row.sealed_model);
  return {
    id: row.id,
    reference: referenceOf(row.id),
    serverId: row.server_id,
    groupId: row.group_id,
    groupName: vault.open('groups', row.group_id, row.sealed_group).name,
    ownerEmail:
      row.owner_id === viewerId
        ? null
        : vault.open('accounts', row.owner_id, row.sealed_owner).email,
    newAddress: row.new_address,
    sessions: row.sessions,
    quiet: row.quiet,
    method: row.method,
    decidedAt: vault.open('logins.decided', row.id, row.sealed_decided),
    decidedDeviceId: model && row.approver_id,
    decidedDeviceModel: model,
    ...vault.open('logins', row.id, row.sealed),
    ...outcomeOf(row, clock.now()),
  };
}
