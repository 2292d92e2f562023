import { useIsFocused } from '@react-navigation/native';
import { startTransition, useEffect, useState, type ReactNode } from 'react';

/** Renders what is below the fold after the rest has been painted, on opening and on each change. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  const [shown, setShown] = useState<ReactNode>(null);
  const isFocused = useIsFocused();
  // `useDeferredValue` would start at once, and compete with the frame that it is meant to wait for.
  useEffect(() => {
    if (!isFocused) return undefined;
    const frame = requestAnimationFrame(() => startTransition(() => setShown(children)));
    return () => cancelAnimationFrame(frame);
  }, [children, isFocused]);
  return shown;
}
