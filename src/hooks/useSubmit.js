import { useRef, useState } from 'react';
import useSlow from './useSlow.js';

/**
 * Runs `action` once at a time, and keeps its error. With a react-hook-form
 * `form`, it validates first and puts the service's field errors on their field.
 */
export default function useSubmit(action, form) {
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState(null);
  const slow = useSlow(busy);
  // State is a render late for a second tap in the same frame.
  const running = useRef(false);

  function show(failure) {
    const { field, message } = failure;
    if (form && field in form.getValues()) {
      form.setError(field, { message }, { shouldFocus: true });
    } else if (!failure.silent) {
      setError(failure);
    }
  }

  async function run(input) {
    if (running.current) {
      return;
    }
    running.current = true;
    setBusy(true);
    setError(null);
    try {
      await action(input);
    } catch (failure) {
      show(failure);
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return { submit: form ? form.handleSubmit(run) : run, busy, slow, error };
}
