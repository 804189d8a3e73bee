import { cleanName, serverNameProblem } from '../../common/inputRules.js';
import { requirePassword } from '../accounts/passwords.js';
import { transact } from '../database/transact.js';
import { requireMember } from '../groups/access.js';
import { refuseProblem } from '../http/refusals.js';
import * as is from '../http/schemas.js';
import { GUARD_STATES } from './contact.js';
import { createEnrollmentCode } from './enrollment.js';
import {
  listServers,
  moveServer,
  readOwnServer,
  releaseServers,
  renameServer,
} from './servers.js';

const SERVER = is.object({
  id: is.id,
  groupId: is.id,
  name: is.text,
  hostname: is.text,
  enrolledAt: is.time,
  lastContactAt: is.time,
  guard: is.orNull(is.oneOf(GUARD_STATES)),
  findings: is.listOf(is.text),
  upToDate: is.flag,
});

async function updateServer(context, request) {
  const { device, params } = request;
  const before = await readOwnServer(context, device, params.id);
  const { name, groupId = before.groupId } = request.body;
  const renames = name !== undefined;
  const moves = groupId !== before.groupId;
  refuseProblem('name', renames && serverNameProblem(name));
  if (moves) {
    await requirePassword(context, request);
  }
  return transact(context, async tx => {
    const server = await readOwnServer(tx, device, params.id);
    if (renames) {
      await renameServer(tx, server, cleanName(name));
    }
    if (moves) {
      await requireMember(tx, device, groupId, 'manageServers');
      await moveServer(tx, server, groupId);
    }
    return readOwnServer(tx, device, params.id);
  });
}

export async function serverRoutes(app, { context }) {
  app.post(
    '/v1/groups/:id/enrollment-codes',
    is.described('Make a one-time code that enrolls a server', {
      params: is.idParams,
      body: is.withPassword(),
      reply: { code: is.text, expiresAt: is.time, now: is.time },
    }),
    async request => {
      const { device, params } = request;
      await requireMember(context, device, params.id, 'manageServers');
      await requirePassword(context, request);
      return createEnrollmentCode(context, device, params.id);
    },
  );

  app.get(
    '/v1/servers',
    is.described('List the servers of all groups', {
      reply: { servers: is.listOf(SERVER), now: is.time },
    }),
    async ({ device }) => ({
      servers: await listServers(context, device.accountId),
      now: context.clock.now(),
    }),
  );

  app.patch(
    '/v1/servers/:id',
    is.described('Rename a server or move it to another group', {
      params: is.idParams,
      body: is.withPassword({}, { name: is.text, groupId: is.id }),
      reply: { server: SERVER },
    }),
    async request => ({ server: await updateServer(context, request) }),
  );

  app.post(
    '/v1/servers/:id/remove',
    is.described('Remove a server, whose gate then stops asking', {
      params: is.idParams,
      body: is.withPassword(),
    }),
    async request => {
      const { device, params } = request;
      await readOwnServer(context, device, params.id);
      await requirePassword(context, request);
      return transact(context, async tx => {
        const server = await readOwnServer(tx, device, params.id);
        await releaseServers(tx, server.groupId, server.id);
        return {};
      });
    },
  );
}
