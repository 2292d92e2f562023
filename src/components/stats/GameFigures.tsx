import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import type { Figure } from '../../engine/measures';
import { resultOf, type GameSummary } from '../../engine/replay';
import { t } from '../../i18n';
import { scoreText } from '../../i18n/playText';
import { Section } from '../ui';
import { FigureListRow } from './FigureListRow';
import { ShortList } from './ShortList';

interface GameFigure extends GameSummary {
  figure: Figure;
}

function outcomeText(summary: GameSummary): string {
  const result = resultOf(summary);
  return `${result ? t(`games.result.${result}`) : t(`games.status.${summary.status}`)} ${scoreText(summary)}`;
}

interface GameFiguresProps<G extends GameFigure> {
  /** Oldest first, as in the chart. They are listed latest first. */
  games: readonly G[];
  detailsOf?: (game: G) => string[];
  onOpenGame: (gameId: string) => void;
}

/** The games of a trend chart, each with its charted figure. */
export function GameFigures<G extends GameFigure>({
  games,
  detailsOf,
  onOpenGame,
}: GameFiguresProps<G>): ReactElement {
  return (
    <Section label={t('stats.games')}>
      <ShortList items={[...games].reverse()} limit={3}>
        {(entry) => (
          <FigureListRow
            key={entry.game.id}
            title={t('games.versus', { opponent: entry.game.opponent })}
            details={[
              outcomeText(entry),
              format(entry.game.startedAt, 'MMM d'),
              ...(detailsOf?.(entry) ?? []),
            ]}
            figure={entry.figure}
            onPress={() => onOpenGame(entry.game.id)}
          />
        )}
      </ShortList>
    </Section>
  );
}
