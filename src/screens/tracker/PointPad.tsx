import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Key } from '../../components/tracker/Key';
import { LastPlay } from '../../components/tracker/LastPlay';
import { Layer } from '../../components/tracker/Layer';
import { PullKeys } from '../../components/tracker/PullKeys';
import { SideKeys } from '../../components/tracker/SideKeys';
import { TagChips } from '../../components/tracker/TagChips';
import { Box } from '../../components/ui';
import { THEMES, TRACKER_TARGET } from '../../config/theme';
import type { PointOutcome } from '../../engine/point';
import { t } from '../../i18n';
import { playerName, playText } from '../../i18n/playText';
import type { PlayerRef } from '../../types/records';
import type { PlayersById } from '../../types/views';
import { usePointTaps } from './usePointTaps';

const { spacing } = THEMES.standard;
const styles = StyleSheet.create({
  pad: { flexGrow: 1, justifyContent: 'flex-end', padding: spacing.s, gap: spacing.xs },
});

interface PointPadProps {
  outcome: PointOutcome;
  holderId: PlayerRef | undefined;
  players: PlayersById;
  onFixLastPlay: () => void;
  onSubstitute: () => void;
  onUndo: () => void;
}

function hintFor(
  outcome: PointOutcome,
  holderId: PlayerRef | undefined,
  players: PlayersById,
): string | undefined {
  if (outcome.possession === 'them' || outcome.holderId !== undefined) return undefined;
  return holderId === undefined
    ? t('tracker.whoPicksUp')
    : t('tracker.hasDisc', { name: playerName(players, holderId) });
}

export function PointPad({
  outcome,
  holderId,
  players,
  onFixLastPlay,
  onSubstitute,
  onUndo,
}: PointPadProps): ReactElement {
  const { point } = outcome;
  const taps = usePointTaps(point.gameId, onUndo);
  const { question } = taps;
  const last = outcome.plays.at(-1)?.action;

  return (
    // It fits the smallest phone, and scrolls only in a window that is smaller still.
    <ScrollView bounces={false} contentContainerStyle={styles.pad}>
      <Box flexDirection="row" gap="xs">
        <LastPlay
          words={last ? playText(last, outcome, players) : null}
          hint={question ? t(`tracker.ask.${question}`) : hintFor(outcome, holderId, players)}
          isUrgent={question !== null}
          onPress={onFixLastPlay}
        />
        <Key
          title={t('tracker.sub.short')}
          label={t('tracker.sub.open')}
          icon="swap-vertical"
          flex={0}
          onPress={onSubstitute}
        />
      </Box>
      <Box height={TRACKER_TARGET} overflow="hidden">
        <Layer isShown={!last}>
          <PullKeys
            point={point}
            players={players}
            isOver={!!last}
            isAskingPuller={question === 'puller'}
            onStart={taps.startPull}
            onStop={taps.stopPull}
            onAsk={taps.ask}
          />
        </Layer>
        <Layer isShown={!!last}>
          <TagChips
            type={last?.type ?? (point.startedOnOffense ? 'pass' : 'block')}
            tags={last?.tags ?? []}
            onToggle={taps.tag}
          />
        </Layer>
      </Box>
      <SideKeys
        outcome={outcome}
        players={players}
        holderId={holderId}
        question={question}
        onTap={taps.player}
        onAsk={taps.ask}
        onPlay={taps.play}
        onTheirCallahan={taps.theirCallahan}
        onUndo={taps.undo}
      />
    </ScrollView>
  );
}
