import { useFocusEffect } from '@react-navigation/native';
import { startTransition, useCallback, useState } from 'react';

/** Follows `value` one painted frame behind, and only while the screen is in view. */
export function useAfterPaint<T>(value: T, initial = value): T {
  const [shown, setShown] = useState(initial);
  // `useDeferredValue` would start at once, and compete with the frame that it is meant to wait for.
  const follow = useCallback(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setShown(value)));
    return () => cancelAnimationFrame(frame);
  }, [value]);
  useFocusEffect(follow);
  return shown;
}
