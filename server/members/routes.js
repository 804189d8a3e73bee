import { cleanEmail, emailProblem } from '../../common/inputRules.js';
import { ROLES } from '../../common/vocabulary.js';
import { requirePassword } from '../accounts/passwords.js';
import { transact } from '../database/transact.js';
import { requireMember } from '../groups/access.js';
import { readGroup } from '../groups/groups.js';
import { Refusal, refuseProblem } from '../http/refusals.js';
import * as is from '../http/schemas.js';
import { BUDGETS } from '../limits.js';
import { charge } from '../throttles/budgets.js';
import { invite } from './invite.js';
import { MEMBER, removeMembership } from './members.js';

const GUEST_ROLES = ROLES.filter(role => role !== 'owner');

export async function memberRoutes(app, { context }) {
  async function remove(groupId, memberId) {
    await transact(context, tx => removeMembership(tx, groupId, memberId));
    return {};
  }

  app.post(
    '/v1/groups/:id/members',
    is.described('Share a group', {
      params: is.idParams,
      body: is.withPassword({ email: is.text, role: is.oneOf(GUEST_ROLES) }),
      reply: { member: MEMBER },
    }),
    async request => {
      const { device, params, body } = request;
      await requireMember(context, device, params.id, 'share');
      refuseProblem('email', emailProblem(body.email));
      await requirePassword(context, request);
      await charge(context, BUDGETS.invites, device.accountId);
      const guest = { email: cleanEmail(body.email), role: body.role };
      return transact(context, async tx => {
        const group = await readGroup(tx, device.accountId, params.id);
        return { member: await invite(tx, group, guest) };
      });
    },
  );

  app.post(
    '/v1/groups/:id/members/:memberId/revoke',
    is.described('Revoke a member or an invitation', {
      params: is.object({ id: is.id, memberId: is.id }),
      body: is.withPassword(),
    }),
    async request => {
      const { device, params } = request;
      const own = await requireMember(context, device, params.id, 'share');
      if (own.id === params.memberId) {
        throw new Refusal('forbidden', 'The owner cannot be revoked.');
      }
      await requirePassword(context, request);
      return remove(params.id, params.memberId);
    },
  );

  app.post(
    '/v1/groups/:id/leave',
    is.described("Leave someone else's group", { params: is.idParams }),
    async ({ device, params }) => {
      const own = await requireMember(context, device, params.id, 'leave');
      return remove(params.id, own.id);
    },
  );
}
