import { memo, type ReactElement } from 'react';
import { capScore } from '../../engine/replay';
import type { LiveGame } from '../../hooks/useGames';
import type { ScreenProps } from '../../types/navigation';
import { GameGate } from '../shared/gates';
import { HandOverToRecap, PreloadRecap } from './recapHandOver';
import { Tracker, type TrackerProps } from './Tracker';

const isOver = ({ replay }: LiveGame): boolean => replay.status === 'final';

const isGamePoint = ({ replay }: LiveGame): boolean =>
  replay.current !== null && capScore(replay) === replay.game.gameTo;

/** When the game ends it stays as it was, until the recap covers it. */
const TrackerUntilOver = memo(
  function TrackerUntilOver(props: TrackerProps): ReactElement | null {
    return isOver(props.live) ? null : <Tracker {...props} />;
  },
  (_, now) => isOver(now.live),
);

export function TrackerScreen(props: ScreenProps<'Tracker'>): ReactElement {
  return (
    <GameGate gameId={props.route.params.gameId} needs="editor">
      {(live, view) => (
        <>
          <TrackerUntilOver live={live} view={view} />
          {isGamePoint(live) && <PreloadRecap {...props} />}
          {isOver(live) && <HandOverToRecap {...props} />}
        </>
      )}
    </GameGate>
  );
}
