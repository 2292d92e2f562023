import type { ReactElement } from 'react';
import { SyncIcon } from '../../components/sync/SyncIcon';
import { Button, Card, Row } from '../../components/ui';
import { useGameCommands } from '../../hooks/useGames';
import { useGameSyncState, useGameUpload, useRetrySync } from '../../hooks/useSync';
import { t } from '../../i18n';

export function GameBackup({ gameId }: { gameId: string }): ReactElement {
  const state = useGameSyncState(gameId);
  const { failure, isLocalOnly } = useGameUpload(gameId);
  const { uploadGame } = useGameCommands(gameId);
  const retry = useRetrySync();

  const handleSend = (): void => {
    uploadGame();
    retry();
  };

  return (
    <Card>
      <Row
        leading={<SyncIcon state={state} />}
        title={t(`sync.state.${state}`)}
        details={[failure && t(`sync.failure.${failure}`)]}
        trailing={
          (state === 'local' || state === 'failed') && (
            <Button
              kind="quiet"
              label={t(isLocalOnly ? 'games.menu.upload' : 'common.retry')}
              onPress={handleSend}
            />
          )
        }
      />
    </Card>
  );
}
