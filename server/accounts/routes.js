import { cleanEmail, passwordProblem } from '../../common/inputRules.js';
import { transact } from '../database/transact.js';
import { refuseProblem } from '../http/refusals.js';
import { described, object, text, withPassword } from '../http/schemas.js';
import { ACCOUNT, readAccount } from './accounts.js';
import { closeAccount } from './deletion.js';
import {
  checkPassword,
  hashPassword,
  requirePassword,
  setPassword,
} from './passwords.js';

export async function accountRoutes(app, { context }) {
  app.get(
    '/v1/account',
    described('Read the account', { reply: ACCOUNT.properties }),
    ({ device }) => readAccount(context, device.accountId),
  );

  app.post(
    '/v1/account/password',
    described('Change the password', {
      body: object({ password: text, newPassword: text }),
    }),
    async ({ device, body }) => {
      refuseProblem('newPassword', passwordProblem(body.newPassword));
      const account = await checkPassword(context, device, body.password);
      const passwordHash = await hashPassword(body.newPassword);
      await transact(context, tx => setPassword(tx, account, passwordHash));
      return {};
    },
  );

  app.post(
    '/v1/account/deletion',
    described('Delete the account and all its data', {
      body: withPassword({ email: text }),
    }),
    async request => {
      const account = await readAccount(context, request.device.accountId);
      if (cleanEmail(request.body.email) !== account.email) {
        refuseProblem('email', 'That is not the e-mail of this account.');
      }
      await requirePassword(context, request);
      await transact(context, tx => closeAccount(tx, account));
      return {};
    },
  );
}
