import type { ReactElement } from 'react';
import { t } from '../../i18n';
import { Button, EmptyState, ProgressBar, Screen } from '../ui';

interface SeasonProgressProps {
  status: 'pending' | 'success' | 'error';
  gamesDone: number;
  count: number;
  onDone: () => void;
  onShowGames: () => void;
  onStartOver: () => void;
}

export function SeasonProgress({
  status,
  gamesDone,
  count,
  onDone,
  onShowGames,
  onStartOver,
}: SeasonProgressProps): ReactElement {
  return (
    <Screen title={t('imports.games.title')}>
      {status === 'pending' && (
        <EmptyState
          icon="download-outline"
          title={t('imports.games.running')}
          message={t('imports.games.progress', { game: gamesDone + 1, count })}
        >
          <ProgressBar label={t('imports.games.running')} value={gamesDone / count} />
        </EmptyState>
      )}
      {status === 'success' && (
        <EmptyState
          icon="checkmark-circle-outline"
          title={t('imports.games.done', { count })}
          message={t('imports.games.doneMessage')}
        >
          <Button label={t('common.done')} onPress={onDone} />
          <Button kind="secondary" label={t('imports.games.show')} onPress={onShowGames} />
        </EmptyState>
      )}
      {status === 'error' && (
        <EmptyState
          icon="alert-circle-outline"
          title={t('imports.games.stopped')}
          message={t('imports.games.stoppedMessage')}
        >
          <Button label={t('imports.startOver')} onPress={onStartOver} />
        </EmptyState>
      )}
    </Screen>
  );
}
