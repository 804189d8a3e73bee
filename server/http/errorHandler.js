import { logFailure } from '../logFailure.js';
import { notFound, Refusal } from './refusals.js';

function fromValidation({ validation: [first], validationContext }) {
  if (validationContext === 'params') {
    return notFound('item');
  }
  const missing = first.params.missingProperty;
  const field = missing ?? first.instancePath.split('/')[1];
  const fault = missing ? 'is missing' : first.message;
  const message = `The request is malformed: ${field ?? 'it'} ${fault}.`;
  return new Refusal('invalid', message, { field });
}

/** Returns the Refusal to send for `error`. Logs unexpected ones under `route`. */
export function convertToRefusal(error, log, route) {
  if (error instanceof Refusal) {
    return error;
  }
  if (error.validation) {
    return fromValidation(error);
  }
  if (error.statusCode === 413) {
    return new Refusal('tooLarge', 'The request is too large.');
  }
  if (error.statusCode < 500) {
    return new Refusal('invalid', 'The request is malformed.');
  }
  logFailure(log, route, error);
  return new Refusal(
    'unavailable',
    'The service cannot answer right now. Try again in a moment.',
  );
}

export function answerWithJson(error, request, reply) {
  const { status, code, message, details } = convertToRefusal(
    error,
    request.log,
    request.routeOptions.url,
  );
  const { retryAfter, ...more } = details;
  if (retryAfter) {
    reply.header('retry-after', retryAfter);
  }
  reply.code(status).send({ code, message, ...more });
}
