import { queriesOn } from './database/sql.js';
import { createPhoneAuthenticator } from './devices/authenticate.js';
import { HASHING_LANE, LANE } from './limits.js';
import { createLoginFeed } from './realtime/loginFeed.js';
import { createPhones } from './realtime/phones.js';
import { createWakeups } from './realtime/wakeups.js';
import { openVault } from './sealing/vault.js';
import { createLanes } from './throttles/lanes.js';
import { createRequestCounter } from './throttles/requestRate.js';

/**
 * What the service's functions take as their first argument. They call it `tx`
 * where it has to come from `transact`.
 */
export async function createContext({ pool, mailer, clock, settings, log }) {
  const context = {
    pool,
    mailer,
    clock,
    settings,
    log,
    db: queriesOn(pool),
    vault: await openVault(pool, settings.dataKeys),
    phones: createPhones(),
    countRequest: createRequestCounter(),
    inLane: createLanes(LANE),
    inHashingLane: createLanes(HASHING_LANE),
  };
  context.wakeups = createWakeups(context);
  context.publish = context.wakeups.publish;
  context.feed = createLoginFeed(context);
  context.authenticatePhone = createPhoneAuthenticator(context);
  return context;
}
