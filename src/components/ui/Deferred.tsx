import { useDeferredValue, type ReactNode } from 'react';

/** Renders what is below the fold after the rest has been painted, on mounting and on each change. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(children, null);
}
