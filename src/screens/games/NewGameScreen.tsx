import maxBy from 'lodash/maxBy';
import { useState, type ReactElement } from 'react';
import { GameForm } from '../../components/games/GameForm';
import { TeamChips } from '../../components/teams/TeamChips';
import { EmptyState, Field, Screen } from '../../components/ui';
import { useCreateGame, useGames, type GameDetails } from '../../hooks/useGames';
import { useSettings } from '../../hooks/useSettings';
import { useTeams } from '../../hooks/useTeams';
import { t } from '../../i18n';
import { canEdit } from '../../types/account';
import type { ScreenProps } from '../../types/navigation';
import { MAX_LINE_SIZE } from '../../types/records';

export function NewGameScreen({ navigation, route }: ScreenProps<'NewGame'>): ReactElement {
  const teams = useTeams().filter(({ role }) => canEdit(role));
  const games = useGames();
  const createGame = useCreateGame();
  const { defaultGameTo } = useSettings();
  const [openedAt] = useState(Date.now);
  const [pickedId, setPickedId] = useState(route.params?.teamId ?? games[0]?.game.teamId);
  const team = (teams.find((view) => view.team.id === pickedId) ?? teams[0])?.team;

  if (!team) {
    return (
      <Screen title={t('games.new')}>
        <EmptyState
          icon="lock-closed-outline"
          title={t('games.form.noTeamTitle')}
          message={t('games.form.noTeamMessage')}
        />
      </Screen>
    );
  }

  const ofTeam = games.filter(({ game }) => game.teamId === team.id);
  // The game last played or scheduled. An old game that was only corrected does not count.
  const last = maxBy(ofTeam, ({ game }) => Math.min(game.startedAt, game.updatedAt))?.game;
  const initial: GameDetails = {
    opponent: '',
    tournament: last?.tournament ?? null,
    gameTo: defaultGameTo,
    playersOnField: MAX_LINE_SIZE,
    startOffense: true,
    ratioRule: last?.ratioRule === 'B' ? 'B' : 'A',
    firstMajority: 'fmp',
    startedAt: openedAt,
  };

  const handleSubmit = (details: GameDetails): void => {
    const game = createGame(team.id, details);
    if (details.startedAt > openedAt) navigation.popTo('Tabs', { screen: 'Games' });
    else navigation.replace('Tracker', { gameId: game.id });
  };

  return (
    <GameForm
      title={t('games.new')}
      initial={initial}
      isMixed={team.division === 'mixed'}
      submitLabel={(startedAt) => t(startedAt > openedAt ? 'games.form.schedule' : 'games.form.start')}
      onSubmit={handleSubmit}
    >
      {teams.length > 1 && (
        <Field label={t('games.form.team')}>
          <TeamChips teams={teams} teamId={team.id} onChange={setPickedId} />
        </Field>
      )}
    </GameForm>
  );
}
