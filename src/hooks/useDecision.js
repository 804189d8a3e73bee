import { useState } from 'react';
import { ownerIsPresent } from '../services/ownerService.js';
import usePreferencesStore from '../stores/usePreferencesStore.js';
import { decideRequest } from '../stores/useRequestsStore.js';
import { loginName } from '../utils/loginText.js';
import useSubmit from './useSubmit.js';

async function mayApprove(request) {
  const { confirmBeforeApprove } = usePreferencesStore.getState();
  return (
    !confirmBeforeApprove || ownerIsPresent(`Approve ${loginName(request)}`)
  );
}

/** A submission of 'approve' or 'deny'. `choice` is the one that was last made. */
export default function useDecision(request) {
  const [choice, setChoice] = useState(null);
  const submission = useSubmit(async decision => {
    setChoice(decision);
    if (decision === 'approve' && !(await mayApprove(request))) {
      throw new Error(
        'Not approved: the phone could not confirm that it is you.',
      );
    }
    await decideRequest(request.id, decision);
  });
  return { ...submission, choice };
}
