import { useState } from 'react';
import { world } from '../services/world.js';
import { startSession } from '../stores/useSessionStore.js';
import { toast } from '../utils/toasts.js';
import useSubmit from './useSubmit.js';

/**
 * The second step of signing in. `redeem({ticket, device}, values)` trades the
 * ticket and what `form` holds for a session. `expiry` says why the ticket died.
 */
export default function useTicket(firstTicket, form, redeem) {
  const [{ ticket, mailed }, setTicket] = useState(firstTicket);
  const [expiry, setExpiry] = useState(null);

  function noteExpiry(error) {
    if (error.code === 'ticketExpired') {
      setExpiry(error.message);
    }
    throw error;
  }

  const submission = useSubmit(async values => {
    const { model, os } = world.deviceInfo;
    const claim = { ticket, device: { model, os } };
    await startSession(await redeem(claim, values).catch(noteExpiry));
  }, form);

  const resending = useSubmit(async () => {
    setTicket(await world.api.resendCode({ ticket }).catch(noteExpiry));
    form.resetField('code');
    toast('A new code is on its way');
  });

  return { mailed, expiry, submission, resending };
}
