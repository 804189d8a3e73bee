import { setTimeout as sleep } from 'node:timers/promises';
import { queriesOn } from './sql.js';

const LOST_A_RACE = ['40001', '40P01'];
const MAX_TRIES = 30;

async function attempt(context, work) {
  const client = await context.pool.connect();
  const events = [];
  const publish = (...event) => events.push(event);
  let result;
  try {
    await client.query('BEGIN ISOLATION LEVEL SERIALIZABLE');
    result = await work({ ...context, db: queriesOn(client), publish });
    await client.query('COMMIT');
  } catch (error) {
    await client.query('ROLLBACK').then(() => client.release(), client.release);
    throw error;
  }
  client.release();
  events.forEach(event => context.publish(...event));
  return result;
}

/**
 * Runs `work` with a context whose queries form one transaction, and whose
 * events go out after the commit. It is serializable, so that a revocation
 * cannot miss a group that is being shared at that moment. `work` may therefore
 * run again, and must do nothing but query and publish.
 */
export async function transact(context, work) {
  for (let tries = 1; ; tries += 1) {
    try {
      return await attempt(context, work);
    } catch (error) {
      if (!LOST_A_RACE.includes(error.code) || tries === MAX_TRIES) {
        throw error;
      }
      await sleep(Math.random() * 20 * tries);
    }
  }
}
