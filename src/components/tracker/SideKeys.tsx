import chunk from 'lodash/chunk';
import isEqual from 'lodash/isEqual';
import { memo, type ReactElement } from 'react';
import { TRACKER_TARGET } from '../../config/theme';
import { canLog, type PointOutcome } from '../../engine/point';
import { SIDES, type PlayerRef } from '../../types/records';
import type { PlayersById } from '../../types/views';
import { Box, useTheme } from '../ui';
import { KeyRow } from './Key';
import { Layer } from './Layer';
import { PlayerTile } from './PlayerTile';
import { PlayKeys, type PlayHandlers, type PlayKeysProps, type Question } from './PlayKeys';

const PLAY_ROWS = 2;

interface SharedProps extends PlayHandlers {
  players: PlayersById;
  holderId: PlayerRef | undefined;
  question: Question | null;
  onTap: (playerId: PlayerRef) => void;
}

interface SideProps extends SharedProps, PlayKeysProps {
  isShown: boolean;
  onField: readonly string[];
  play: 'goal' | 'block';
  canPlay: boolean;
}

const Side = memo(function Side({
  isShown,
  onField,
  players,
  holderId,
  play,
  canPlay,
  onTap,
  ...keys
}: SideProps): ReactElement {
  const isAsking = keys.question !== null;
  const tileFor = (id: PlayerRef | undefined): ReactElement =>
    id === undefined ? (
      <Box flex={1} />
    ) : (
      <PlayerTile
        playerId={id}
        player={id === null ? undefined : players.get(id)}
        isHolder={id === holderId}
        canBeTapped={play === 'goal' || isAsking}
        play={play}
        canPlay={canPlay && !isAsking && (id === null || id !== holderId)}
        onTap={onTap}
        onPlay={keys.onPlay}
      />
    );
  return (
    <Layer isShown={isShown}>
      <>
        {chunk([...onField, null], 2).map(([left, right], row) => (
          <KeyRow key={row} gap="s">
            {tileFor(left)}
            {tileFor(right)}
          </KeyRow>
        ))}
        <PlayKeys {...keys} />
      </>
    </Layer>
  );
}, isEqual);

interface SideKeysProps extends SharedProps {
  outcome: PointOutcome;
}

/** The players and the plays, once for each side's possession, since a turnover changes nearly every button. */
export function SideKeys({ outcome, holderId, question, ...shared }: SideKeysProps): ReactElement {
  const gap = useTheme().spacing.xs;
  const rows = Math.ceil((outcome.onField.length + 1) / 2) + PLAY_ROWS;
  // On a taller phone the rows grow alike, so no button ever moves during a point.
  const heightAt = (scale: number): number => rows * (TRACKER_TARGET * scale + gap) - gap;
  return (
    <Box flex={1} minHeight={heightAt(1)} maxHeight={heightAt(1.5)} overflow="hidden">
      {SIDES.map((possession) => {
        const isShown = possession === outcome.possession;
        const situation = { ...outcome, possession };
        const holder = isShown ? holderId : undefined;
        const play = possession === 'us' ? 'goal' : 'block';
        return (
          <Side
            key={possession}
            {...shared}
            isShown={isShown}
            onField={outcome.onField}
            holderId={holder}
            question={isShown ? question : null}
            play={play}
            canPlay={canLog(play, situation, holder)}
            canThrow={canLog('throwaway', situation, holder)}
            canDrop={canLog('drop', situation, holder)}
            canDefend={canLog('opp_turn', situation, holder)}
          />
        );
      })}
    </Box>
  );
}
