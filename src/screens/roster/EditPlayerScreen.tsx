import type { ReactElement } from 'react';
import { PlayerForm } from '../../components/roster/PlayerForm';
import { EmptyState, Screen } from '../../components/ui';
import { usePlayerCommands } from '../../hooks/usePlayers';
import { t } from '../../i18n';
import type { ScreenProps } from '../../types/navigation';
import { TeamGate } from '../shared/gates';

export function EditPlayerScreen({ navigation, route }: ScreenProps<'EditPlayer'>): ReactElement {
  const { teamId, playerId } = route.params;
  const { updatePlayer } = usePlayerCommands(teamId);
  return (
    <TeamGate teamId={teamId} needs="editor">
      {(view) =>
        view.playersById.has(playerId) ? (
          <PlayerForm
            view={view}
            player={view.playersById.get(playerId)}
            onSubmit={(_, changes) => {
              updatePlayer(playerId, changes);
              navigation.goBack();
            }}
          />
        ) : (
          <Screen title={t('roster.edit')}>
            <EmptyState
              icon="help-circle-outline"
              title={t('roster.missing.title')}
              message={t('roster.missing.message')}
            />
          </Screen>
        )
      }
    </TeamGate>
  );
}
