import { useEffect, useState } from 'react';
import type { WindowLock } from '../services/platform';

/** False once the app has been opened in another browser tab. */
export function useWindowLock(lock: WindowLock): boolean {
  const [isHeld, setHeld] = useState(true);
  useEffect(() => lock.claim(() => setHeld(false)), [lock]);
  return isHeld;
}
