import type { ReactElement } from 'react';
import { Button, EmptyState, Screen } from '../../components/ui';
import { useRetrySync } from '../../hooks/useSync';
import { t } from '../../i18n';
import { ExpiredNotice } from './ExpiredNotice';

interface NotUploadedProps {
  title: string;
}

/** Stands in for a screen that needs the server to have the team. */
export function NotUploaded({ title }: NotUploadedProps): ReactElement {
  const retry = useRetrySync();
  return (
    <Screen title={title}>
      <ExpiredNotice />
      <EmptyState
        icon="cloud-upload-outline"
        title={t('members.notUploaded.title')}
        message={t('members.notUploaded.message')}
      >
        <Button kind="secondary" label={t('common.retry')} onPress={retry} />
      </EmptyState>
    </Screen>
  );
}
