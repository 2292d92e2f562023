import { useState, type ReactElement } from 'react';
import { TRACKER_TARGET } from '../../config/theme';
import { hangTime } from '../../engine/timers';
import { t } from '../../i18n';
import { hangText, playerName, shortName } from '../../i18n/playText';
import type { Point } from '../../types/records';
import type { PlayersById } from '../../types/views';
import { Box, joinDetails } from '../ui';
import { Key } from './Key';
import { PullClock } from './Timers';

const STOPS = ['caught', 'landed', 'brick'] as const;

const hangSince = (startedAt: number): number | null => hangTime(Date.now() - startedAt);

interface PullKeysProps {
  point: Point;
  players: PlayersById;
  /** The point has a play, so a timer that was left running is dropped. */
  isOver: boolean;
  isAskingPuller: boolean;
  onStart: () => void;
  onStop: (pull: Pick<Point, 'pullHangMs' | 'pullOutcome'>) => void;
  onAsk: (question: 'puller') => void;
}

/** Shown until the point's first play, so skipping the timer costs no tap. */
export function PullKeys({
  point,
  players,
  isOver,
  isAskingPuller,
  onStart,
  onStop,
  onAsk,
}: PullKeysProps): ReactElement {
  const [timer, setTimer] = useState<{ pointId: string; startedAt: number } | null>(null);
  if (isOver && timer) setTimer(null);
  const startedAt = timer?.pointId === point.id ? timer.startedAt : null;
  const { pullOutcome, pullHangMs, pullerId } = point;

  const handleStart = (): void => {
    setTimer({ pointId: point.id, startedAt: Date.now() });
    onStart();
  };
  const handleStop = (outcome: Point['pullOutcome'], since: number): void => {
    setTimer(null);
    onStop({ pullOutcome: outcome, pullHangMs: hangSince(since) });
  };

  if (startedAt !== null) {
    return (
      <Box flexDirection="row" alignItems="center" gap="xs">
        <Box flex={1} minWidth={TRACKER_TARGET}>
          <PullClock since={startedAt} />
        </Box>
        {STOPS.map((outcome) => (
          <Key
            key={outcome}
            title={t(`plays.pullOutcome.${outcome}`)}
            isFilled
            onPress={() => handleStop(outcome, startedAt)}
          />
        ))}
      </Box>
    );
  }
  const timed = joinDetails([hangText(pullHangMs), t(`plays.pullOutcome.${pullOutcome}`)]);
  const puller = pullerId === null ? t('common.none') : shortName(playerName(players, pullerId));
  return (
    <Box flexDirection="row" gap="xs">
      <Key
        title={t('tracker.pull.start')}
        detail={pullOutcome === 'none' ? t('tracker.pull.startHint') : timed}
        onPress={handleStart}
      />
      {!point.startedOnOffense && (
        <Key
          title={t('tracker.pull.puller')}
          detail={isAskingPuller ? t('tracker.ask.puller') : puller}
          isFilled={isAskingPuller}
          onPress={() => onAsk('puller')}
        />
      )}
    </Box>
  );
}
