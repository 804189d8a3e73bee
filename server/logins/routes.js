import * as is from '../http/schemas.js';
import { decide, readRequest } from './decide.js';
import { LOGIN, presentLogin } from './present.js';

const STATUS_AFTER = { approve: 'approved', deny: 'denied' };
const ONE_REQUEST = { request: LOGIN, now: is.time };

export async function requestRoutes(app, { context }) {
  const { db, clock } = context;

  app.get(
    '/v1/requests',
    is.described('List the logins that wait, oldest first', {
      reply: { requests: is.listOf(LOGIN), now: is.time },
    }),
    async ({ device: { accountId } }) => {
      const rows = await db.rows`
        SELECT l.* FROM login_details l
        JOIN memberships m ON m.group_id = l.group_id
        WHERE m.account_id = ${accountId} AND l.status = 'pending'
        ORDER BY l.position`;
      const requests = rows
        .map(row => presentLogin(context, row, accountId))
        .filter(request => request.status === 'pending');
      return { requests, now: clock.now() };
    },
  );

  app.get(
    '/v1/requests/:id',
    is.described('Read one login', { params: is.idParams, reply: ONE_REQUEST }),
    async ({ device, params }) => ({
      request: await readRequest(context, device, params.id),
      now: clock.now(),
    }),
  );

  app.post(
    '/v1/requests/:id/decision',
    is.described('Approve or deny a login', {
      params: is.idParams,
      body: is.object({ decision: is.oneOf(Object.keys(STATUS_AFTER)) }),
      reply: ONE_REQUEST,
      refusals: { 409: is.refusal({ request: LOGIN }) },
    }),
    async ({ device, params, body }) => {
      const status = STATUS_AFTER[body.decision];
      const request = await decide(context, device, params.id, status);
      return { request, now: clock.now() };
    },
  );
}
