import { sql } from '../database/sql.js';
import { bearerOf } from '../http/bearer.js';
import { notFound, Refusal } from '../http/refusals.js';
import { expireLogins } from '../logins/expiry.js';
import { outcomeOf } from '../logins/present.js';
import { readOwnLogin, reportLogin } from '../logins/report.js';
import { tryTypedCode } from '../logins/typedCodes.js';
import { recordContact, recordReport } from '../servers/contact.js';
import { parseAddress } from '../trust/addresses.js';
import { createGateAuthenticator } from './authenticate.js';
import { storeBacklog } from './backlog.js';
import { CODE, LOGIN, SYNC, WAIT, WITHDRAW } from './schemas.js';
import { readState } from './state.js';

const WAIT_MS = 20_000;

/** The routes of an enrolled gate. */
export async function gateRoutes(app, { context }) {
  const { clock, feed, countRequest, inLane } = context;
  const authenticate = createGateAuthenticator(context);

  function verdictOf(login) {
    const { status, endReason } = outcomeOf(login, clock.now());
    const approver = status === 'denied' ? null : login.approver_id;
    return { status, reason: endReason, approver };
  }

  async function exchange(server, body) {
    await storeBacklog(context, server, body);
    await recordContact(context, server, body.revision);
    const isCurrent = state => state.revision === body.revision;
    const canSkip = isCurrent(server) && body.spent.length === 0;
    const state = canSkip ? server : await readState(context, server);
    return isCurrent(state) ? { revision: state.revision } : state;
  }

  app.decorateRequest('gate', null);

  app.addHook('onRequest', async (request, reply) => {
    const { server, releaseToken } = await authenticate(bearerOf(request));
    request.gate = server;
    return (
      releaseToken && reply.send({ result: 'released', token: releaseToken })
    );
  });

  // Counted for each address or login, never for a whole server: anyone who
  // holds an SSH key could use up the server's share and lock the admin out.
  app.addHook('preHandler', async ({ gate, body, routeOptions }) => {
    const subject = routeOptions.url.endsWith('/login')
      ? body.address
      : body.id;
    await countRequest(`${gate.id} ${subject}`.slice(0, 120));
  });

  app.post('/gate/v1/sync', SYNC, ({ gate, body }) =>
    inLane(gate.id, async () => {
      await recordReport(context, gate, body);
      return exchange(gate, body);
    }),
  );

  app.post('/gate/v1/login', LOGIN, async ({ gate, body }) => {
    const address = parseAddress(body.address);
    if (!address) {
      throw new Refusal(
        'invalid',
        'The request is malformed: address is no IP address.',
      );
    }
    return inLane(gate.id, async () => {
      const state = await exchange(gate, body);
      const login = await reportLogin(context, gate, { ...body, address });
      return { ...state, ...verdictOf(login) };
    });
  });

  app.post('/gate/v1/wait', WAIT, async ({ gate, body: { id } }) => {
    const wait = { id, serverId: gate.id, timeoutMs: WAIT_MS };
    const login = await feed.waitForEnd(wait);
    if (!login) {
      throw notFound('login');
    }
    return verdictOf(login);
  });

  // A lane of its own, so that a flood of logins cannot hold up a typed code.
  app.post('/gate/v1/code', CODE, ({ gate, body }) =>
    inLane(`${gate.id} code`, async () => {
      const { code, login } = await tryTypedCode(context, gate, body);
      return { code, ...verdictOf(login) };
    }),
  );

  app.post('/gate/v1/withdraw', WITHDRAW, ({ gate, body: { id, reason } }) =>
    inLane(gate.id, async () => {
      const own = sql`id = ${id} AND server_id = ${gate.id}`;
      const [ended] = await expireLogins(context, reason, own);
      return verdictOf(ended ?? (await readOwnLogin(context, gate, id)));
    }),
  );
}
