import countBy from 'lodash/countBy';
import { useState, type ReactElement } from 'react';
import type { NameMatch } from '../../csv/season/matches';
import type { Season, SeasonGame } from '../../csv/season/types';
import { t } from '../../i18n';
import { describeSeasonNote } from '../../i18n/csvProblems';
import type { TeamView } from '../../types/views';
import { Box, CardList, joinDetails, Notice, pageStyles, SegmentedControl, Text } from '../ui';
import { NameMatchList } from './NameMatchList';
import { PreviewScreen } from './PreviewScreen';
import { SeasonGameRow } from './SeasonGameRow';
import { useSeasonPlan, type SeasonPlan } from './useSeasonPlan';

const LISTS = ['games', 'names', 'notes'] as const;
const OUTCOMES = ['matched', 'guessed', 'active', 'archived', 'unknown'] as const;

function outcomeOf(match: NameMatch): (typeof OUTCOMES)[number] {
  if (match.kind === 'player') return match.isGuess ? 'guessed' : 'matched';
  if (match.kind === 'new') return match.active ? 'active' : 'archived';
  return 'unknown';
}

function summarize(matches: readonly NameMatch[]): string {
  const counts = countBy(matches, outcomeOf);
  const parts = OUTCOMES.map(
    (outcome) => outcome in counts && t(`imports.games.count.${outcome}`, { count: counts[outcome] ?? 0 }),
  );
  return t('imports.games.names', { counts: joinDetails(parts) });
}

interface SeasonPreviewProps {
  view: TeamView;
  season: Season;
  newGames: readonly SeasonGame[];
  onImport: (plan: Pick<SeasonPlan, 'games' | 'matches'>) => void;
  onStartOver: () => void;
}

export function SeasonPreview({
  view,
  season,
  newGames,
  onImport,
  onStartOver,
}: SeasonPreviewProps): ReactElement {
  const plan = useSeasonPlan(season, newGames, view);
  const { games, matches } = plan;
  const [list, setList] = useState<(typeof LISTS)[number]>('games');
  const counts = { games: season.games.length, names: matches.length, notes: season.notes.length };
  const allImported = (
    <Notice tone="accent" marginTop="none" marginBottom="m" message={t('imports.games.allImported')} />
  );

  return (
    <PreviewScreen
      title={t('imports.games.title')}
      scroll={false}
      summary={matches.length > 0 && summarize(matches)}
      importLabel={t('imports.games.start', { count: games.length })}
      canImport={games.length > 0}
      isEdited={plan.hasChoices}
      onImport={() => onImport({ games, matches })}
      onStartOver={onStartOver}
    >
      <Box style={pageStyles.column} paddingVertical="m">
        <SegmentedControl
          label={t('imports.games.lists.label')}
          options={LISTS.map((value) => ({
            value,
            label: t(`imports.games.lists.${value}`, { count: counts[value] }),
          }))}
          value={list}
          onChange={setList}
        />
      </Box>
      {list === 'games' && (
        <CardList
          items={season.games}
          keyOf={({ key }) => key}
          header={newGames.length === 0 ? allImported : undefined}
          renderRow={(game) => (
            <SeasonGameRow
              game={game}
              isNew={newGames.includes(game)}
              isChosen={games.includes(game)}
              onToggle={plan.toggleGame}
            />
          )}
        />
      )}
      {list === 'names' && <NameMatchList plan={plan} players={view.players} />}
      {list === 'notes' && (
        <CardList
          items={season.notes}
          keyOf={(_, index) => String(index)}
          empty={<Notice tone="accent" marginTop="none" message={t('imports.games.noNotes')} />}
          renderRow={(note) => (
            <Text variant="caption" color="text" paddingHorizontal="l" paddingVertical="m">
              {describeSeasonNote(note)}
            </Text>
          )}
        />
      )}
    </PreviewScreen>
  );
}
