import type { ReactElement } from 'react';
import { EmptyState, Notice, ProgressBar, useConfirm } from '../../components/ui';
import { useDiscardBlockedWork, useRetrySync, useSyncStatus } from '../../hooks/useSync';
import { t } from '../../i18n';

export function FirstSyncProgress({ progress }: { progress: number }): ReactElement {
  const { isOnline } = useSyncStatus();
  return (
    <EmptyState
      icon="cloud-download-outline"
      title={t('sync.first.title')}
      message={t(isOnline ? 'sync.first.message' : 'sync.first.offline')}
    >
      <ProgressBar label={t('sync.first.title')} value={progress} />
    </EmptyState>
  );
}

/** The one thing about storage or sync that the user most needs to know, if any. */
export function SyncNotice(): ReactElement | null {
  const { isOnline, isSessionExpired, failure, hasUnreadable, signInAgain } = useSyncStatus();
  const retry = useRetrySync();
  const discard = useDiscardBlockedWork();
  const confirm = useConfirm();
  const handleSignIn = (): void =>
    confirm({
      title: t('sync.signInTitle'),
      message: t('sync.signInMessage'),
      confirmLabel: t('sync.signIn'),
      onConfirm: signInAgain,
    });
  const handleDiscard = (): void =>
    confirm({
      title: t('sync.discardTitle'),
      message: t('sync.discardMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
      onConfirm: discard,
    });

  if (isSessionExpired && isOnline) {
    return (
      <Notice
        tone="danger"
        message={t('sync.expired')}
        action={{ label: t('sync.signIn'), onPress: handleSignIn }}
      />
    );
  }
  if (!isOnline) return <Notice tone="accent" icon="cloud-offline-outline" message={t('sync.offline')} />;
  if (!failure) return hasUnreadable ? <Notice tone="danger" message={t('sync.unreadable')} /> : null;
  const action =
    failure === 'notEditor'
      ? { label: t('common.discard'), onPress: handleDiscard }
      : { label: t('common.retry'), onPress: retry };
  return <Notice tone="danger" message={t(`sync.failure.${failure}`)} action={action} />;
}
