import swagger from '@fastify/swagger';
import { gateApi } from '../gates/gateApi.js';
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

/** Adds every route. `app.swagger()` then describes them. */
export async function registerApi(app, context) {
  app.addSchema(SHARED_REFUSAL);
  app.setErrorHandler(answerWithJson);
  app.setNotFoundHandler((request, reply) =>
    answerWithJson(notFound('route'), request, reply),
  );
  await app.register(swagger, DESCRIPTION);
  app.register(appApi, { context });
  app.register(gateApi, { context });
}
