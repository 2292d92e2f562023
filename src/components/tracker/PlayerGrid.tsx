import chunk from 'lodash/chunk';
import type { ReactElement } from 'react';
import { canLog, type PointOutcome } from '../../engine/point';
import type { PlayerRef } from '../../types/records';
import type { PlayersById } from '../../types/views';
import { Box } from '../ui';
import { KeyRow } from './Key';
import { PlayerTile } from './PlayerTile';

interface PlayerGridProps {
  outcome: PointOutcome;
  players: PlayersById;
  holderId: PlayerRef | undefined;
  /** The next tap answers a question, such as who dropped it. */
  isAsking: boolean;
  onTap: (playerId: PlayerRef) => void;
  onPlay: (play: 'goal' | 'block', playerId: PlayerRef) => void;
}

export function PlayerGrid({
  outcome,
  players,
  holderId,
  isAsking,
  onTap,
  onPlay,
}: PlayerGridProps): ReactElement[] {
  const isOurs = outcome.possession === 'us';
  const play = isOurs ? 'goal' : 'block';
  const canPlay = !isAsking && canLog(play, outcome, holderId);
  const tileFor = (id: PlayerRef | undefined): ReactElement =>
    id === undefined ? (
      <Box flex={1} />
    ) : (
      <PlayerTile
        playerId={id}
        player={id === null ? undefined : players.get(id)}
        isHolder={id === holderId}
        canBeTapped={isOurs || isAsking}
        play={play}
        canPlay={canPlay && (id === null || id !== holderId)}
        onTap={onTap}
        onPlay={onPlay}
      />
    );
  return chunk([...outcome.onField, null], 2).map(([left, right], row) => (
    <KeyRow key={row}>
      {tileFor(left)}
      <Box />
      {tileFor(right)}
    </KeyRow>
  ));
}
