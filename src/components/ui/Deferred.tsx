import type { ReactNode } from 'react';
import { useAfterPaint } from './useAfterPaint';

/** Renders what is below the fold after the rest has been painted, on opening and on each change. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useAfterPaint(children, null);
}
