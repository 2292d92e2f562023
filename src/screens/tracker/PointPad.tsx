import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Key } from '../../components/tracker/Key';
import { LastPlay } from '../../components/tracker/LastPlay';
import { PlayerGrid } from '../../components/tracker/PlayerGrid';
import { PlayKeys, type Question } from '../../components/tracker/PlayKeys';
import { PullKeys } from '../../components/tracker/PullKeys';
import { TagChips } from '../../components/tracker/TagChips';
import { Box, pageStyles } from '../../components/ui';
import { TRACKER_TARGET } from '../../config/theme';
import { ACTION_RULES } from '../../engine/legality';
import { canLog, type PointOutcome } from '../../engine/point';
import { useTracking } from '../../hooks/useTracking';
import { t } from '../../i18n';
import { playerName, playText } from '../../i18n/playText';
import type { ActionType, PlayerRef, Tag } from '../../types/records';
import type { PlayersById } from '../../types/views';
import { useFeedback } from './useFeedback';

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
  const tracking = useTracking(point.gameId);
  const feedback = useFeedback();
  const [question, setQuestion] = useState<Question | null>(null);
  const last = outcome.plays.at(-1)?.action;

  const step = (scores: boolean): void => {
    setQuestion(null);
    if (scores) feedback.score();
    else feedback.tap();
  };
  const handlePlay = (type: ActionType, playerId?: PlayerRef): void => {
    step(ACTION_RULES[type].scores !== null);
    tracking.logPlay(type, playerId);
  };
  const handlePlayer = (playerId: PlayerRef): void => {
    if (question === 'drop' || question === 'callahan') return handlePlay(question, playerId);
    step(false);
    if (question === 'puller') tracking.recordPull({ pullerId: playerId });
    else tracking.giveDisc(playerId);
  };
  const handleAsk = (asked: Question): void => {
    feedback.tap();
    setQuestion((open) => (open === asked ? null : asked));
  };
  const handleTag = (tag: Tag): void => {
    step(tag === 'callahan');
    tracking.toggleTag(tag);
  };
  const handleTheirCallahan = (): void => {
    step(true);
    tracking.logTheirCallahan();
  };

  return (
    // It fits the smallest phone, and scrolls only in a window that is smaller still.
    <ScrollView bounces={false} contentContainerStyle={pageStyles.grow}>
      <Box flexGrow={1} padding="s" gap="xs" justifyContent="flex-end">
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
        <Box height={TRACKER_TARGET} justifyContent="center">
          {last ? (
            <TagChips type={last.type} tags={last.tags} onToggle={handleTag} />
          ) : (
            <PullKeys
              key={point.id}
              point={point}
              players={players}
              isAskingPuller={question === 'puller'}
              onStart={feedback.turnPage}
              onStop={tracking.recordPull}
              onAskPuller={() => handleAsk('puller')}
            />
          )}
        </Box>
        <PlayerGrid
          outcome={outcome}
          players={players}
          holderId={holderId}
          isAsking={question !== null}
          onTap={handlePlayer}
          onPlay={handlePlay}
        />
        <PlayKeys
          canThrow={canLog('throwaway', outcome, holderId)}
          canDrop={canLog('drop', outcome, holderId)}
          canDefend={canLog('opp_turn', outcome, holderId)}
          question={question}
          onAsk={handleAsk}
          onPlay={handlePlay}
          onTheirCallahan={handleTheirCallahan}
          onUndo={question ? () => step(false) : onUndo}
        />
      </Box>
    </ScrollView>
  );
}
