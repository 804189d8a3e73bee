import { accountCalls, accountOf } from './service/accounts.js';
import { authCalls } from './service/auth.js';
import { groupCalls } from './service/groups.js';
import { apiError, refuse } from './service/guards.js';
import { keyCalls } from './service/keys.js';
import { loginCalls } from './service/logins.js';
import { memberCalls } from './service/members.js';
import { serverCalls } from './service/servers.js';

const CALLS = {
  ...authCalls,
  ...accountCalls,
  ...groupCalls,
  ...keyCalls,
  ...loginCalls,
  ...memberCalls,
  ...serverCalls,
};

const OFFLINE = {
  status: 0,
  code: 'offline',
  message: 'The service did not answer. Check your connection and try again.',
};

const overTheWire = value => JSON.parse(JSON.stringify(value ?? {}));

function identify(state, token) {
  const device = state.devices.find(each => each.token === token);
  if (!device || device.revoked) {
    const code = device ? 'deviceRevoked' : 'unauthorized';
    refuse(401, code, 'Sign in again.');
  }
  return { state, device, account: accountOf(state, device.email) };
}

/** The app's `api`, plus `calls` to read and `simulate` to make trouble. */
export function createFakeApi({ state }, network) {
  const calls = [];
  const failures = new Map();
  const holds = new Map();
  let token;
  let delayMs = 0;

  function answer(name, args) {
    const failure = network.isUp() ? failures.get(name) : OFFLINE;
    if (failure) {
      const { status, ...body } = failure;
      failures.delete(name);
      throw apiError(status, body);
    }
    const caller = name in authCalls ? { state } : identify(state, token);
    return overTheWire(CALLS[name](caller, ...args.map(overTheWire)));
  }

  async function call(name, ...args) {
    calls.push({ name, args });
    if (delayMs > 0) {
      await new Promise(resolve => setTimeout(resolve, delayMs));
    }
    await holds.get(name);
    return answer(name, args);
  }

  return {
    ...Object.fromEntries(
      Object.keys(CALLS).map(name => [name, call.bind(null, name)]),
    ),
    configure(settings) {
      token = settings.token;
    },
    calls,
    simulate: {
      delay(ms) {
        delayMs = ms;
      },
      failNext: (name, failure = OFFLINE) => failures.set(name, failure),

      /** Keeps calls of this name waiting until the result is called. */
      hold(name) {
        let release;
        holds.set(name, new Promise(resolve => (release = resolve)));
        return release;
      },
    },
  };
}
