import { useEffect, useState, type ReactElement } from 'react';
import { EmptyState, Screen } from '../../components/ui';
import { t } from '../../i18n';
import type { ScreenProps } from '../../types/navigation';
import { TeamGate } from '../shared/gates';
import { PlayerProfile } from './PlayerProfile';

/** Changing the route renders the whole navigator, so the link follows once the new page is on screen. */
const LINK_DELAY_MS = 300;

export function PlayerProfileScreen({ route, navigation }: ScreenProps<'PlayerProfile'>): ReactElement {
  const [turnedTo, setTurnedTo] = useState<string>();

  useEffect(() => {
    if (!turnedTo) return undefined;
    const timer = setTimeout(() => {
      navigation.setParams({ playerId: turnedTo });
      setTurnedTo((latest) => (latest === turnedTo ? undefined : latest));
    }, LINK_DELAY_MS);
    return () => clearTimeout(timer);
  }, [navigation, turnedTo]);

  return (
    <TeamGate teamId={route.params.teamId}>
      {(view) => {
        const player = view.playersById.get(turnedTo ?? route.params.playerId);
        return player ? (
          <PlayerProfile player={player} view={view} onTurnTo={setTurnedTo} />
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
