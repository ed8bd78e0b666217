import { useDeferredValue, type ReactNode } from 'react';

interface DeferredProps {
  /** Holds the place of `children` until they have rendered. */
  placeholder?: ReactNode;
  children: ReactNode;
}

/**
 * Mounts large content in a background render. The views around it answer the tap first, and input
 * and ticks are handled in between. Later updates are not deferred.
 */
export function Deferred({ placeholder, children }: DeferredProps): ReactNode {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : placeholder;
}
