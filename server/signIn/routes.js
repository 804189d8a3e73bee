import { ACCOUNT } from '../accounts/accounts.js';
import { PHONE } from '../devices/devices.js';
import { described, flag, id, object, text, time } from '../http/schemas.js';
import { networkOf } from '../throttles/network.js';
import { beginReset, beginSignIn, beginSignUp } from './begin.js';
import { resetPassword, verify } from './finish.js';
import { resendCode } from './tickets.js';

const CREDENTIALS = object({ email: text, password: text });
const TICKET = { ticket: text, expiresAt: time, mailed: flag };
const SESSION = {
  token: text,
  offlineSecret: text,
  account: ACCOUNT,
  deviceId: id,
  isNew: flag,
  now: time,
};

export async function signInRoutes(app, { context }) {
  app.addHook('onRequest', async request => {
    await context.countRequest(networkOf(request));
  });

  const firstStep = (name, summary, body, begin) =>
    app.post(
      `/v1/auth/${name}`,
      described(summary, { body, reply: TICKET, security: [] }),
      request => begin(context, networkOf(request), request.body),
    );

  const secondStep = (name, summary, body, finish) =>
    app.post(
      `/v1/auth/${name}`,
      described(summary, { body, reply: SESSION, security: [] }),
      async request => ({
        ...(await finish(context, request.body)),
        now: context.clock.now(),
      }),
    );

  firstStep('sign-up', 'Begin a sign-up', CREDENTIALS, beginSignUp);
  firstStep('sign-in', 'Begin a sign-in', CREDENTIALS, beginSignIn);
  firstStep('forgot', 'Begin a reset', object({ email: text }), beginReset);
  firstStep('resend', 'Mail a new code', object({ ticket: text }), resendCode);

  const ticketAndPhone = { ticket: text, device: object(PHONE) };
  const proofs = { code: text, emergencyKey: text };
  secondStep(
    'verify',
    'Finish a sign-up or sign-in',
    object(ticketAndPhone, proofs),
    verify,
  );
  secondStep(
    'reset',
    'Set a new password and revoke the other phones',
    object({ ...ticketAndPhone, ...proofs, newPassword: text }),
    resetPassword,
  );
}
