import type { ReactElement } from 'react';
import { SeasonPreview } from '../../components/imports/SeasonPreview';
import { SeasonProgress } from '../../components/imports/SeasonProgress';
import { SeasonSource } from '../../components/imports/SeasonSource';
import { useDiscardGuard, useTapShield } from '../../components/ui';
import { useImportSeason, useReadSeason, type SeasonImport } from '../../hooks/useImports';
import type { ScreenProps } from '../../types/navigation';
import type { TeamView } from '../../types/views';
import { TeamGate } from '../shared/gates';

export function ImportGamesScreen({ navigation, route }: ScreenProps<'ImportGames'>): ReactElement {
  const { teamId } = route.params;
  const shieldTaps = useTapShield();
  const read = useReadSeason(teamId);
  const { run, gamesDone } = useImportSeason(teamId);
  const season = read.data;
  useDiscardGuard(run.isIdle && !!season?.newGames.length);

  const handleImport = (plan: SeasonImport): void => {
    shieldTaps();
    run.mutate(plan);
  };
  const handleStartOver = (): void => {
    read.reset();
    run.reset();
  };

  const renderStep = (view: TeamView): ReactElement => {
    if (run.status !== 'idle') {
      return (
        <SeasonProgress
          status={run.status}
          gamesDone={gamesDone}
          count={run.variables.games.length}
          onDone={() => navigation.popTo('Roster', { teamId })}
          onShowGames={() => navigation.popTo('Tabs', { screen: 'Games' })}
          onStartOver={handleStartOver}
        />
      );
    }
    if (season) {
      return (
        <SeasonPreview
          view={view}
          season={season}
          newGames={season.newGames}
          onImport={handleImport}
          onStartOver={handleStartOver}
        />
      );
    }
    return (
      <SeasonSource
        error={read.error}
        isReading={read.isPending}
        onChooseFile={() => read.mutate(undefined)}
        onDateOrder={read.mutate}
      />
    );
  };

  return (
    <TeamGate teamId={teamId} needs="editor">
      {renderStep}
    </TeamGate>
  );
}
