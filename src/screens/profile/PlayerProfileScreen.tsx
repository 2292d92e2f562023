import type { ReactElement } from 'react';
import { EmptyState, Screen } from '../../components/ui';
import { t } from '../../i18n';
import type { ScreenProps } from '../../types/navigation';
import { TeamGate } from '../shared/gates';
import { PlayerProfile } from './PlayerProfile';

export function PlayerProfileScreen({ route, navigation }: ScreenProps<'PlayerProfile'>): ReactElement {
  return (
    <TeamGate teamId={route.params.teamId}>
      {(view) => {
        const player = view.playersById.get(route.params.playerId);
        return player ? (
          <PlayerProfile
            player={player}
            view={view}
            onTurnTo={(playerId) => navigation.setParams({ playerId })}
          />
        ) : (
          <Screen title={t('profile.title')}>
            <EmptyState
              icon="help-circle-outline"
              title={t('profile.missing.title')}
              message={t('profile.missing.message')}
            />
          </Screen>
        );
      }}
    </TeamGate>
  );
}
