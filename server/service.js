import Fastify, { LogController } from 'fastify';
import { createContext } from './context.js';
import { registerApi } from './http/api.js';
import { answerWithJson } from './http/errorHandler.js';
import { startBackground } from './jobs/background.js';
import { MAX_APP_BODY_BYTES } from './limits.js';
import { attachSocketServer } from './realtime/socketServer.js';

/**
 * Returns a Fastify instance that is ready to listen. `logger` is Fastify's
 * option of that name. Closing it leaves the pool open.
 */
export async function createService({ logger, ...world }) {
  const { tls, trustedProxies } = world.settings;
  const app = Fastify({
    logger,
    // A line for each request would hold addresses and the times of logins.
    logController: new LogController({ disableRequestLogging: true }),
    https: tls,
    trustProxy: trustedProxies.length > 0 && trustedProxies,
    bodyLimit: MAX_APP_BODY_BYTES,
    requestTimeout: 30_000,
    frameworkErrors: answerWithJson,
  });
  const context = await createContext({ ...world, log: app.log });
  await registerApi(app, context);
  attachSocketServer(app, context);

  const stopBackground = await startBackground(context);
  app.addHook('preClose', async () => {
    context.feed.releaseWaiters();
    drainConnections(app.server);
  });
  app.addHook('onClose', stopBackground);
  return app;
}

// Node closes only the connections that are idle when it stops listening. The
// others would stay for their whole keep-alive time after their last answer.
function drainConnections(server) {
  const sweep = setInterval(() => server.closeIdleConnections(), 50).unref();
  const limit = setTimeout(() => server.closeAllConnections(), 5000).unref();
  server.once('close', () => {
    clearInterval(sweep);
    clearTimeout(limit);
  });
}
