const STATUS_OF = {
  invalid: 400,
  wrongCredentials: 400,
  wrongCode: 400,
  wrongKey: 400,
  ticketExpired: 400,
  unauthorized: 401,
  deviceRevoked: 401,
  passwordRequired: 403,
  wrongPassword: 403,
  forbidden: 403,
  notFound: 404,
  alreadyDecided: 409,
  conflict: 409,
  tooLarge: 413,
  tooMany: 429,
  mailDown: 503,
  unavailable: 503,
};

export const REFUSAL_CODES = Object.keys(STATUS_OF);

/** An expected "no". Its message is a finished sentence for the user. */
export class Refusal extends Error {
  constructor(code, message, details = {}) {
    super(message);
    this.code = code;
    this.status = STATUS_OF[code];
    this.details = details;
  }
}

export const notFound = what =>
  new Refusal('notFound', `That ${what} was not found.`);

export function tooMany(what, waitMs) {
  const retryAfter = Math.max(1, Math.ceil(waitMs / 1000));
  const wait =
    retryAfter > 60 ? `${Math.ceil(retryAfter / 60)} min` : `${retryAfter} s`;
  return new Refusal('tooMany', `Too many ${what}. Try again in ${wait}.`, {
    retryAfter,
  });
}

/** Refuses with the message of one of common/'s `…Problem` rules, if any. */
export function refuseProblem(field, problem) {
  if (problem) {
    throw new Refusal('invalid', problem, { field });
  }
}
