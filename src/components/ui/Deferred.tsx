import { startTransition, useEffect, useState, type ReactNode } from 'react';

/** Renders what is below the fold after the rest has been painted, on mounting and on each change. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  const [shown, setShown] = useState<ReactNode>(null);
  // `useDeferredValue` would start at once, and compete with the frame that it is meant to wait for.
  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setShown(children)));
    return () => cancelAnimationFrame(frame);
  }, [children]);
  return shown;
}
