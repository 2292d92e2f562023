import { useState, type ReactElement } from 'react';
import { IconButton, Screen } from '../../components/ui';
import { t } from '../../i18n';
import type { ScreenProps } from '../../types/navigation';
import { GameMenu } from '../games/GameMenu';
import { GameGate } from '../shared/gates';

export function TrackerScreen({ route }: ScreenProps<'Tracker'>): ReactElement {
  const [isOpen, setOpen] = useState(false);
  return (
    <GameGate gameId={route.params.gameId} needs="editor">
      {(live) => (
        <Screen
          title={live.replay.game.opponent}
          actions={
            <IconButton
              icon="ellipsis-horizontal"
              label={t('games.menu.title')}
              onPress={() => setOpen(true)}
            />
          }
        >
          {isOpen && <GameMenu live={live} onClose={() => setOpen(false)} />}
        </Screen>
      )}
    </GameGate>
  );
}
