import { useCallback, useLayoutEffect, useRef } from 'react';

/** An event handler that keeps its identity, so that the memoized rows that take it do not render again. */
export function useStableHandler<Args extends unknown[]>(
  handler: (...args: Args) => void,
): (...args: Args) => void {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((...args) => latest.current(...args), []);
}
