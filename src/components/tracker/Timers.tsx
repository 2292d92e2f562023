import { useEffect, useState, type ReactElement } from 'react';
import { t } from '../../i18n';
import { hangText } from '../../i18n/playText';
import { BETWEEN_POINTS_MS, hangTime, secondsToPull } from '../../engine/timers';
import { MAX_HANG_MS } from '../../types/records';
import { Text } from '../ui';
import { MAX_FONT_SCALE } from './sizes';

/** The time since `since`, read from the clock at each tick so that it is right after the phone was locked. */
function useElapsed(since: number | null, tickMs: number, limitMs: number): number {
  const [now, setNow] = useState(Date.now);
  const elapsed = since === null ? 0 : now - since;
  const isRunning = since !== null && elapsed <= limitMs;
  useEffect(() => {
    const timer = isRunning ? setInterval(() => setNow(Date.now()), tickMs) : undefined;
    return () => clearInterval(timer);
  }, [isRunning, tickMs]);
  return elapsed;
}

export function PullClock({ since }: { since: number }): ReactElement {
  const elapsed = useElapsed(since, 100, MAX_HANG_MS);
  return (
    <Text role="timer" variant="figure" textAlign="center" maxFontSizeMultiplier={MAX_FONT_SCALE}>
      {hangText(hangTime(elapsed))}
    </Text>
  );
}

/** Without `since` it waits at its full time. */
export function Countdown({ since }: { since: number | null }): ReactElement {
  const seconds = secondsToPull(useElapsed(since, 250, BETWEEN_POINTS_MS));
  return (
    <Text
      role="timer"
      variant="figure"
      minWidth={52}
      color={seconds === 0 ? 'textSoft' : 'text'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
    >
      {t('common.seconds', { seconds })}
    </Text>
  );
}
