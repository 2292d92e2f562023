import type { ReactElement } from 'react';
import { capScore, type GameReplay } from '../../engine/replay';
import { t } from '../../i18n';
import { MAX_GAME_TO, MAX_LINE_SIZE, MIN_LINE_SIZE, type Game } from '../../types/records';
import { Card, Row, Stepper, SwitchRow } from '../ui';
import { halfTimeText } from './HalfTimeOptions';

interface GameRulesProps {
  replay: GameReplay;
  isCapPending: boolean;
  /** Only the device that called a cap keeps it in step with the score, so it must be the tracking one. */
  isTrackedElsewhere: boolean;
  onChange: (changes: Partial<Pick<Game, 'gameTo' | 'playersOnField'>>) => void;
  onCap: () => void;
  onHalfTime: () => void;
}

/** The rules that can change while a game is on. A final game has only its half-time left to move. */
export function GameRules({
  replay,
  isCapPending,
  isTrackedElsewhere,
  onChange,
  onCap,
  onHalfTime,
}: GameRulesProps): ReactElement {
  const { game, status, current } = replay;
  const isOn = status !== 'final';
  const nextScore = capScore(replay);
  const canCap = status === 'live' && !isTrackedElsewhere && nextScore < (game.gameTo ?? MAX_GAME_TO);
  return (
    <Card>
      {isOn && game.gameTo !== null && (
        <Row
          icon="flag-outline"
          title={t('games.form.gameTo')}
          trailing={
            <Stepper
              label={t('games.form.gameTo')}
              value={game.gameTo}
              min={nextScore}
              max={MAX_GAME_TO}
              onChange={(gameTo) => onChange({ gameTo })}
            />
          }
        />
      )}
      {current && (canCap || isCapPending) && (
        <SwitchRow
          icon="timer-outline"
          title={t('games.menu.cap')}
          details={[t('games.menu.capAfterPoint')]}
          value={isCapPending}
          onChange={onCap}
        />
      )}
      {!current && canCap && (
        <Row
          icon="timer-outline"
          title={t('games.menu.cap')}
          details={[t('games.menu.capNow', { score: nextScore })]}
          chevron={false}
          onPress={onCap}
        />
      )}
      {isOn && (
        <Row
          icon="people-outline"
          title={t('games.form.lineSize')}
          details={[current && t('games.menu.nextPoint')]}
          trailing={
            <Stepper
              label={t('games.form.lineSize')}
              value={game.playersOnField}
              min={MIN_LINE_SIZE}
              max={MAX_LINE_SIZE}
              onChange={(playersOnField) => onChange({ playersOnField })}
            />
          }
        />
      )}
      <Row
        icon="pause-circle-outline"
        title={t('games.menu.half')}
        details={[halfTimeText(replay)]}
        onPress={onHalfTime}
      />
    </Card>
  );
}
