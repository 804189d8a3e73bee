import { useState } from 'react';
import useSubmit from '../../hooks/useSubmit.js';
import { ownerIsPresent } from '../../services/ownerService.js';
import usePreferencesStore from '../../stores/usePreferencesStore.js';
import SubmitButton from '../SubmitButton.jsx';
import ResponsePlaceholder from './ResponsePlaceholder.jsx';

/**
 * An offline response approves a login, so `confirmBeforeApprove` also hides
 * `children` until the phone has authenticated its owner.
 */
export default function OwnerCheck({ children }) {
  const isRequired = usePreferencesStore(state => state.confirmBeforeApprove);
  const [isConfirmed, setIsConfirmed] = useState(false);
  const confirmation = useSubmit(async () => {
    if (!(await ownerIsPresent('Show the offline response'))) {
      throw new Error('The phone could not confirm that it is you.');
    }
    setIsConfirmed(true);
  });

  if (!isRequired || isConfirmed) {
    return children;
  }
  return (
    <ResponsePlaceholder>
      <SubmitButton
        icon="fingerprint"
        title="Show response"
        submission={confirmation}
      />
    </ResponsePlaceholder>
  );
}
