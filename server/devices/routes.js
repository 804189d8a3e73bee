import { requirePassword } from '../accounts/passwords.js';
import { transact } from '../database/transact.js';
import { notFound } from '../http/refusals.js';
import * as is from '../http/schemas.js';
import { describePhone, PHONE, revokeDevices } from './devices.js';

const DEVICE = is.object({
  id: is.id,
  ...PHONE,
  createdAt: is.time,
  lastSeenAt: is.time,
  current: is.flag,
});

export async function deviceRoutes(app, { context }) {
  const { db, vault, clock } = context;

  async function revoke({ accountId }, deviceId) {
    await transact(context, async tx => {
      if ((await revokeDevices(tx, accountId, deviceId)) === 0) {
        throw notFound('phone');
      }
    });
    return {};
  }

  const present = (row, current) => ({
    ...vault.open('devices', row.id, row.sealed),
    id: row.id,
    current,
    lastSeenAt: current
      ? clock.now()
      : vault.open('devices.seen', row.id, row.sealed_seen),
  });

  app.get(
    '/v1/devices',
    is.described('List the phones that are signed in', {
      reply: { devices: is.listOf(DEVICE) },
    }),
    async ({ device }) => {
      const rows = await db.rows`
        SELECT id, sealed, sealed_seen FROM devices
        WHERE account_id = ${device.accountId} AND NOT revoked`;
      const devices = rows
        .map(row => present(row, row.id === device.id))
        .sort((a, b) => a.createdAt.localeCompare(b.createdAt));
      return { devices };
    },
  );

  app.put(
    '/v1/devices/current',
    is.described("Register this phone's model and push token", {
      body: is.object(PHONE, {
        pushToken: is.orNull({ ...is.text, maxLength: 500 }),
      }),
    }),
    async ({ device: { id, createdAt }, body }) => {
      const { pushToken } = body;
      const facts = { ...describePhone(body), pushToken, createdAt };
      await db.run`
        UPDATE devices SET sealed = ${vault.seal('devices', id, facts)}
        WHERE id = ${id}`;
      return {};
    },
  );

  app.post(
    '/v1/devices/:id/revoke',
    is.described('Revoke a phone', {
      params: is.idParams,
      body: is.withPassword(),
    }),
    async request => {
      if (request.params.id !== request.device.id) {
        await requirePassword(context, request);
      }
      return revoke(request.device, request.params.id);
    },
  );

  app.post(
    '/v1/auth/sign-out',
    is.described('Revoke this phone'),
    ({ device }) => revoke(device, device.id),
  );
}
