import { useIsFocused } from '@react-navigation/native';
import { startTransition, useEffect, useState } from 'react';

/** Follows `value` one painted frame behind, and only while the screen is in view. */
export function useAfterPaint<T>(value: T, initial = value): T {
  const [shown, setShown] = useState(initial);
  const isFocused = useIsFocused();
  // `useDeferredValue` would start at once, and compete with the frame that it is meant to wait for.
  useEffect(() => {
    if (!isFocused) return undefined;
    const frame = requestAnimationFrame(() => startTransition(() => setShown(value)));
    return () => cancelAnimationFrame(frame);
  }, [value, isFocused]);
  return shown;
}
