import type { ReactElement } from 'react';
import { halfScoreFor, type GameReplay } from '../../engine/replay';
import { t } from '../../i18n';
import { scoreText } from '../../i18n/playText';
import type { Game } from '../../types/records';
import { Card, ChoiceRow, Section } from '../ui';

export type HalfChanges = Partial<Pick<Game, 'halfAtScore' | 'halfAfterIndex'>>;

export function halfTimeText({ game, halfAfter }: GameReplay): string {
  if (halfAfter !== null) return t('games.menu.halfAfter', { number: halfAfter });
  return game.halfAtScore === null
    ? t('games.menu.halfOff')
    : t('games.menu.halfAt', { score: game.halfAtScore });
}

interface HalfTimeOptionsProps {
  replay: GameReplay;
  onChange: (changes: HalfChanges) => void;
}

export function HalfTimeOptions({
  replay: { game, points, halfAfter },
  onChange,
}: HalfTimeOptionsProps): ReactElement {
  const isByHand = game.halfAfterIndex !== null;
  const score = game.halfAtScore ?? (game.gameTo && halfScoreFor(game.gameTo));
  return (
    <>
      <Card>
        {score !== null && (
          <ChoiceRow
            title={t('games.menu.halfAt', { score })}
            selected={!isByHand && game.halfAtScore !== null}
            onPress={() => onChange({ halfAtScore: score, halfAfterIndex: null })}
          />
        )}
        <ChoiceRow
          title={t('games.menu.halfOff')}
          selected={!isByHand && game.halfAtScore === null}
          onPress={() => onChange({ halfAtScore: null, halfAfterIndex: null })}
        />
      </Card>
      {points.length > 0 && (
        <Section label={t('games.menu.halfMove')}>
          <Card>
            {[...points].reverse().map((point) => (
              <ChoiceRow
                key={point.outcome.point.id}
                title={t('games.menu.halfAfter', { number: point.number })}
                details={[scoreText(point), point.number === points.length && t('games.menu.halfNow')]}
                selected={isByHand && halfAfter === point.number}
                onPress={() => onChange({ halfAfterIndex: point.outcome.point.index })}
              />
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}
