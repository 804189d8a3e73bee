import { cleanName, groupNameProblem } from '../../common/inputRules.js';
import { MODES, ROLES } from '../../common/vocabulary.js';
import { readAccount } from '../accounts/accounts.js';
import { transact } from '../database/transact.js';
import { refuseProblem } from '../http/refusals.js';
import * as is from '../http/schemas.js';
import { listMembers, MEMBER } from '../members/members.js';
import { endTrust, listTrust, TRUSTED } from '../trust/trustedAddresses.js';
import { requireMember } from './access.js';
import { abandonGroup } from './deletion.js';
import {
  createGroup,
  listGroups,
  readGroup,
  requireRoomForGroup,
} from './groups.js';
import { updateGroup } from './updateGroup.js';

const GROUP = is.object({
  id: is.id,
  name: is.text,
  mode: is.oneOf(MODES),
  offlineWindowSec: is.count,
  role: is.oneOf(ROLES),
  ownerEmail: is.text,
  serverCount: is.count,
  memberCount: is.count,
  createdAt: is.time,
});

const CHANGES = {
  name: is.text,
  mode: is.oneOf(MODES),
  offlineWindowSec: { type: 'number' },
};

export async function groupRoutes(app, { context }) {
  app.get(
    '/v1/groups',
    is.described('List groups', { reply: { groups: is.listOf(GROUP) } }),
    async ({ device }) => ({
      groups: await listGroups(context, device.accountId),
    }),
  );

  app.post(
    '/v1/groups',
    is.described('Create a group', {
      body: is.object({ name: is.text }),
      reply: { group: GROUP },
    }),
    async ({ device, body }) => {
      refuseProblem('name', groupNameProblem(body.name));
      await requireRoomForGroup(context, device.accountId);
      const owner = await readAccount(context, device.accountId);
      const name = cleanName(body.name);
      const id = await transact(context, tx => createGroup(tx, owner, name));
      return { group: await readGroup(context, owner.id, id) };
    },
  );

  app.get(
    '/v1/groups/:id',
    is.described('Read a group, its members and its trusted addresses', {
      params: is.idParams,
      reply: {
        group: GROUP,
        members: is.listOf(MEMBER),
        trusted: is.listOf(TRUSTED),
      },
    }),
    async ({ device, params }) => {
      const group = await readGroup(context, device.accountId, params.id);
      const members = await listMembers(context, group.id, device.accountId);
      return { group, members, trusted: await listTrust(context, group.id) };
    },
  );

  app.patch(
    '/v1/groups/:id',
    is.described("Change a group's name, mode or offline window", {
      params: is.idParams,
      body: is.withPassword({}, CHANGES),
      reply: { group: GROUP },
    }),
    async request => ({ group: await updateGroup(context, request) }),
  );

  app.delete(
    '/v1/groups/:id',
    is.described('Delete an empty group and its log', { params: is.idParams }),
    ({ device, params }) =>
      transact(context, async tx => {
        await requireMember(tx, device, params.id, 'delete');
        await abandonGroup(tx, params.id);
        return {};
      }),
  );

  app.delete(
    '/v1/groups/:id/trusted/:trustId',
    is.described('Stop trusting an address', {
      params: is.object({ id: is.id, trustId: is.id }),
    }),
    async ({ device, params }) => {
      await requireMember(context, device, params.id);
      await endTrust(context, params.id, params.trustId);
      return {};
    },
  );
}
