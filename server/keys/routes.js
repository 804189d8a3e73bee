import { codeProblem, EMERGENCY_KEY } from '../../common/codes.js';
import { KEYS_PER_SET } from '../../common/limits.js';
import { requirePassword } from '../accounts/passwords.js';
import { transact } from '../database/transact.js';
import { refuseProblem } from '../http/refusals.js';
import * as is from '../http/schemas.js';
import { BUDGETS } from '../limits.js';
import { charge } from '../throttles/budgets.js';
import {
  confirmKeySet,
  drawKeySet,
  findTypedKey,
  summarizeKeys,
} from './keySets.js';

const SUMMARY = { unused: is.count, setCreatedAt: is.orNull(is.time) };

export async function keyRoutes(app, { context }) {
  app.get(
    '/v1/emergency-keys',
    is.described('Count the unused emergency keys', { reply: SUMMARY }),
    ({ device }) => summarizeKeys(context, device.accountId),
  );

  app.post(
    '/v1/emergency-keys',
    is.described('Draw a new set, which does nothing until it is confirmed', {
      body: is.withPassword(),
      reply: { setId: is.id, keys: is.listOf(is.text) },
    }),
    async request => {
      const { id, accountId } = request.device;
      await requirePassword(context, request);
      await charge(context, BUDGETS.keySets, id);
      return drawKeySet(context, accountId, {
        state: 'draft',
        size: KEYS_PER_SET,
      });
    },
  );

  app.post(
    '/v1/emergency-keys/confirm',
    is.described('Replace the current set with one that the app has shown', {
      body: is.object({ setId: is.id }),
      reply: SUMMARY,
    }),
    async ({ device: { accountId }, body }) => {
      await transact(context, tx => confirmKeySet(tx, accountId, body.setId));
      return summarizeKeys(context, accountId);
    },
  );

  app.post(
    '/v1/emergency-keys/test',
    is.described('Check a key without spending it', {
      body: is.object({ key: is.text }),
      reply: { valid: is.flag, state: is.oneOf(['valid', 'used', 'unknown']) },
    }),
    async ({ device: { id, accountId }, body }) => {
      refuseProblem('key', codeProblem(EMERGENCY_KEY, body.key));
      await charge(context, BUDGETS.keyTests, id);
      const key = await findTypedKey(context, accountId, body.key, ['current']);
      if (!key) {
        return { valid: false, state: 'unknown' };
      }
      return { valid: !key.used, state: key.used ? 'used' : 'valid' };
    },
  );
}
