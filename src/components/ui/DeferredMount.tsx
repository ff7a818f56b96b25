import { useDeferredValue, type ReactNode } from 'react';

/** Mounts `children` in a background render, so that they do not delay the frame that adds them. */
export function DeferredMount({ children }: { children: ReactNode }): ReactNode {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}
