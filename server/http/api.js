import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import { gateApi } from '../gates/gateApi.js';
import { MAX_SOCKET_MESSAGE_BYTES } from '../limits.js';
import { socketRoute } from '../realtime/socketRoute.js';
import { appApi } from './appApi.js';
import { answerWithJson } from './errorHandler.js';
import { notFound } from './refusals.js';
import { SHARED_REFUSAL } from './schemas.js';

const DESCRIPTION = {
  openapi: {
    info: { title: 'Shellnod', version: '1' },
    components: {
      securitySchemes: {
        bearer: {
          type: 'http',
          scheme: 'bearer',
          description: "A phone's token, or under /gate a server's secret.",
        },
      },
    },
    security: [{ bearer: [] }],
  },
  refResolver: { buildLocalReference: schema => schema.$id },
};

const SOCKETS = {
  options: { maxPayload: MAX_SOCKET_MESSAGE_BYTES, closeTimeout: 2000 },
  // The library has already sent the close code that names a client's fault.
  errorHandler: () => {},
};

/** Adds every route. `app.swagger()` then describes them. */
export async function registerApi(app, context) {
  app.addSchema(SHARED_REFUSAL);
  app.setErrorHandler(answerWithJson);
  app.setNotFoundHandler((request, reply) =>
    answerWithJson(notFound('route'), request, reply),
  );
  await app.register(swagger, DESCRIPTION);
  await app.register(websocket, SOCKETS);
  app.register(socketRoute, { context });
  app.register(appApi, { context });
  app.register(gateApi, { context });
}
