import { RateLimiterMemory } from 'rate-limiter-flexible';
import { tooMany } from '../http/refusals.js';
import { REQUEST_RATE } from '../limits.js';

/** Returns a function that counts one request by a caller, or refuses it. */
export function createRequestCounter() {
  const limiter = new RateLimiterMemory(REQUEST_RATE);
  return caller =>
    limiter.consume(caller).catch(({ msBeforeNext }) => {
      throw tooMany('requests', msBeforeNext);
    });
}
