import { useEffect, useState } from 'react';

/** Whether `condition` has held without a break for `delayMs`. */
export default function useLasting(condition, delayMs) {
  const [hasLasted, setHasLasted] = useState(false);

  useEffect(() => {
    if (!condition) {
      return undefined;
    }
    const timer = setTimeout(() => setHasLasted(true), delayMs);
    return () => {
      clearTimeout(timer);
      setHasLasted(false);
    };
  }, [condition, delayMs]);

  return condition && hasLasted;
}
