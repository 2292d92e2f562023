import type { ReactElement } from 'react';
import { useSyncStatus } from '../../hooks/useSync';
import { SyncNotice } from '../shared/SyncNotices';

/** Only the notice of a lost session. The others say that everything works offline, which these screens do not. */
export function ExpiredNotice(): ReactElement | null {
  const { isSessionExpired, isOnline } = useSyncStatus();
  return isSessionExpired && isOnline ? <SyncNotice /> : null;
}
