import { transact } from '../database/transact.js';
import { convertToRefusal } from '../http/errorHandler.js';
import { BUDGETS, MAX_GATE_BODY_BYTES } from '../limits.js';
import { enrollServer } from '../servers/enrollment.js';
import { chargeIfWrong } from '../throttles/budgets.js';
import { networkOf } from '../throttles/network.js';
import { formatAnswer, parseLines } from './lines.js';
import { gateRoutes } from './routes.js';
import { ENROLL } from './schemas.js';

// A fault of the service is no answer at all, so that the gate tries again.
function answerWithLines(error, request, reply) {
  const { status, message } = convertToRefusal(
    error,
    request.log,
    request.routeOptions.url,
  );
  reply.code(status === 503 ? 503 : 200).send({ result: 'error', message });
}

/** All that gates call, in the format of docs/gate-protocol.md. */
export async function gateApi(app, { context }) {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser(
    'text/plain',
    { parseAs: 'buffer', bodyLimit: MAX_GATE_BODY_BYTES },
    async (request, bytes) => parseLines(bytes.toString()),
  );
  app.setSerializerCompiler(() => formatAnswer);
  app.addHook('preSerialization', (request, reply, payload, done) => {
    reply.type('text/plain');
    done(null, payload);
  });
  app.setErrorHandler(answerWithLines);

  app.post('/gate/v1/enroll', ENROLL, request => {
    const network = networkOf(request);
    const enroll = () =>
      transact(context, tx => enrollServer(tx, request.body));
    return context.inLane(network, () =>
      chargeIfWrong(context, BUDGETS.enrollments, network, enroll),
    );
  });

  app.register(gateRoutes, { context });
}
