import helmet from '@fastify/helmet';
import { accountRoutes } from '../accounts/routes.js';
import { deviceRoutes } from '../devices/routes.js';
import { groupRoutes } from '../groups/routes.js';
import { keyRoutes } from '../keys/routes.js';
import { requestRoutes } from '../logins/routes.js';
import { logRoutes } from '../logs/routes.js';
import { memberRoutes } from '../members/routes.js';
import { serverRoutes } from '../servers/routes.js';
import { signInRoutes } from '../signIn/routes.js';
import { bearerOf } from './bearer.js';
import { healthRoute } from './healthRoute.js';

const SUBJECTS = [
  accountRoutes,
  deviceRoutes,
  requestRoutes,
  logRoutes,
  groupRoutes,
  memberRoutes,
  serverRoutes,
  keyRoutes,
];

async function signedInRoutes(app, { context }) {
  app.decorateRequest('device', null);
  app.addHook('onRequest', async request => {
    request.device = await context.authenticatePhone(bearerOf(request));
  });
  app.addHook('onRoute', route => {
    const { handler } = route;
    route.handler = request =>
      context.inLane(request.device.id, () => handler(request));
  });
  SUBJECTS.forEach(routes => app.register(routes, { context }));
}

/** All that the app calls over HTTP. */
export async function appApi(app, { context }) {
  await app.register(helmet);
  // A phone's HTTP cache would write logs and keys to its disk in the clear.
  app.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
  });

  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'string' }, (request, text, done) =>
    parseJson(request, text || '{}', done),
  );
  app.addHook('preValidation', async request => {
    request.body ??= {};
  });

  app.register(healthRoute, { context });
  app.register(signInRoutes, { context });
  app.register(signedInRoutes, { context });
}
