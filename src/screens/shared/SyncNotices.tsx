import type { ReactElement } from 'react';
import { EmptyState, Notice, ProgressBar, useConfirm, useToast } from '../../components/ui';
import { useDiscardBlockedWork, useDiscardRejected, useRetrySync, useSyncStatus } from '../../hooks/useSync';
import { t } from '../../i18n';
import { failureText } from '../../i18n/failureText';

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
  const discardBlocked = useDiscardBlockedWork();
  const discardRejected = useDiscardRejected();
  const confirm = useConfirm();
  const toast = useToast();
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
      message: t(failure === 'rejected' ? 'sync.discardRejected' : 'sync.discardBlocked'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
      onConfirm:
        failure === 'rejected'
          ? () => void discardRejected().catch((error: Error) => toast({ message: failureText(error) }))
          : discardBlocked,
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
  const retrying = { label: t('common.retry'), onPress: retry };
  const discarding = { label: t('common.discard'), onPress: handleDiscard };
  const action = { unreachable: retrying, notEditor: discarding, rejected: [retrying, discarding] }[failure];
  return <Notice tone="danger" message={t(`sync.failure.${failure}`)} action={action} />;
}
