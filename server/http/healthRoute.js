import { batched } from '../database/batched.js';
import { described, oneOf } from './schemas.js';

export async function healthRoute(app, { context }) {
  const reachDatabase = batched(async () => {
    await context.db.run`SELECT 1`;
  });

  app.get(
    '/health',
    described('Say whether this process can reach its database', {
      reply: { status: oneOf(['ok']) },
      security: [],
    }),
    async () => {
      await reachDatabase();
      return { status: 'ok' };
    },
  );
}
