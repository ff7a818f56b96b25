import { useEffect, useState } from 'react';

const IDLE_DELAY_MS = 2500;

/** `isIdle` turns true when `isEnabled` has held for a while with no call of `reportActivity`. */
export function useIdleState(isEnabled: boolean): { isIdle: boolean; reportActivity: () => void } {
  const [activityCount, setActivityCount] = useState(0);
  const [isIdle, setIsIdle] = useState(false);

  useEffect(() => {
    if (!isEnabled) return undefined;
    const timer = setTimeout(() => setIsIdle(true), IDLE_DELAY_MS);
    return () => {
      clearTimeout(timer);
      setIsIdle(false);
    };
  }, [activityCount, isEnabled]);

  return { isIdle, reportActivity: () => setActivityCount((count) => count + 1) };
}
