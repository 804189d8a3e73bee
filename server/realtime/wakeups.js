import { randomUUID } from 'node:crypto';
import { batched } from '../database/batched.js';
import { logFailure } from '../logFailure.js';

/**
 * Carries events to every process, this one included. An event says only that
 * something is worth reading again, so losing one costs time and nothing else.
 * NOTIFY goes out after the commit: inside it, commits would queue for one lock.
 */
export function createWakeups({ pool, db, log }) {
  const self = randomUUID();
  const handlers = new Map();
  let listener = null;

  const notify = batched(async payloads => {
    await db.run`
      SELECT pg_notify('shellnod', payload)
      FROM unnest(${payloads}::text[]) payload`;
  });

  const report = error => logFailure(log, 'wake-up', error);

  const handle = async (kind, detail) => handlers.get(kind)?.(detail);

  async function receive({ payload }) {
    const [sender, kind, detail] = JSON.parse(payload);
    if (sender !== self) {
      await handle(kind, detail);
    }
  }

  function stopListening() {
    listener?.release(true);
    listener = null;
  }

  /** Call it again and again: it also finds and replaces a dead connection. */
  async function listen() {
    if (!listener) {
      listener = await pool.connect();
      listener.on('notification', message => receive(message).catch(report));
    }
    try {
      await listener.query('LISTEN shellnod');
    } catch (error) {
      stopListening();
      throw error;
    }
  }

  return {
    listen,
    stopListening,
    on: (kind, handler) => handlers.set(kind, handler),
    publish(kind, detail) {
      handle(kind, detail).catch(report);
      notify(JSON.stringify([self, kind, detail])).catch(report);
    },
  };
}
