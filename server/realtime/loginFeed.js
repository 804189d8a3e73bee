import { batched } from '../database/batched.js';
import { bindArray, sql } from '../database/sql.js';
import { presentLogin } from '../logins/present.js';

async function readWithAudience({ db }, ids) {
  const rows = await db.rows`
    SELECT l.*, (
      SELECT json_object_agg(d.id, d.account_id)
      FROM group_devices d WHERE d.group_id = l.group_id) AS audience
    FROM login_details l WHERE l.id = ANY(${bindArray(ids, sql`uuid[]`)})`;
  return new Map(rows.map(row => [row.id, row]));
}

function pushToPhones(context, login) {
  const { phones, clock } = context;
  const texts = {};
  for (const [deviceId, accountId] of Object.entries(login.audience ?? {})) {
    if (phones.has(deviceId)) {
      const view = accountId === login.owner_id ? 'owner' : 'member';
      texts[view] ??= JSON.stringify({
        type: 'request',
        request: presentLogin(context, login, accountId),
        now: clock.now(),
      });
      phones.send(deviceId, texts[view]);
    }
  }
}

/** Brings each new or ended login to this process's phones and waiting gates. */
export function createLoginFeed(context) {
  const read = batched(ids => readWithAudience(context, ids));
  const serverOfPending = new Map();
  const waiters = new Map();
  let closing = false;

  async function refresh(id) {
    const login = await read(id);
    if (login?.status !== 'pending') {
      serverOfPending.delete(id);
      waiters.get(id)?.finish(login);
    } else if (serverOfPending.has(id)) {
      return login;
    } else {
      serverOfPending.set(id, login.server_id);
    }
    if (login) {
      pushToPhones(context, login);
    }
    return login;
  }

  /** Finds, in one query, whatever a lost wake-up would have told. */
  async function catchUp() {
    const { ids } = await context.db.row`
      SELECT json_agg(id) AS ids FROM logins WHERE status = 'pending'`;
    const pending = new Set(ids);
    const begun = [...pending].filter(id => !serverOfPending.has(id));
    const ended = [...serverOfPending.keys()].filter(id => !pending.has(id));
    await Promise.all([...begun, ...ended].map(refresh));
  }

  function addWaiter(id, timeoutMs) {
    const waiter = {};
    waiter.ended = new Promise(resolve => {
      const timer = setTimeout(() => waiter.giveUp(), timeoutMs);
      waiter.giveUp = () => waiter.finish({ status: 'pending' });
      waiter.finish = login => {
        clearTimeout(timer);
        waiters.delete(id);
        resolve(login);
      };
    });
    waiters.set(id, waiter);
    return waiter;
  }

  /** Resolves to the login once it ends or time is up, if it is this server's. */
  async function waitForEnd({ id, serverId, timeoutMs }) {
    while (serverOfPending.get(id) !== serverId) {
      const login = await read(id);
      if (login?.server_id !== serverId) {
        return undefined;
      }
      if (login.status !== 'pending') {
        return login;
      }
      if (!serverOfPending.has(id)) {
        await refresh(id);
      }
    }
    return (waiters.get(id) ?? addWaiter(id, closing ? 0 : timeoutMs)).ended;
  }

  function releaseWaiters() {
    closing = true;
    waiters.forEach(waiter => waiter.giveUp());
  }

  return { read, refresh, catchUp, waitForEnd, releaseWaiters };
}
