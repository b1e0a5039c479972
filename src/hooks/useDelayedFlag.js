import { useEffect, useState } from 'react';

/** Returns true once `isActive` has been true for `delayMs`, until it becomes false. */
export function useDelayedFlag(isActive, delayMs) {
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);

  useEffect(() => {
    if (!isActive) return undefined;
    const timeoutId = setTimeout(() => setHasDelayElapsed(true), delayMs);
    return () => {
      clearTimeout(timeoutId);
      setHasDelayElapsed(false);
    };
  }, [isActive, delayMs]);

  return isActive && hasDelayElapsed;
}
