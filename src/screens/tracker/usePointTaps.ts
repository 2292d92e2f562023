import { useState } from 'react';
import type { Question } from '../../components/tracker/PlayKeys';
import { ACTION_RULES } from '../../engine/legality';
import { useStableHandler } from '../../components/ui';
import { useTracking, type Tracking } from '../../hooks/useTracking';
import type { ActionType, PlayerRef, Tag } from '../../types/records';
import { useFeedback } from './useFeedback';

interface PointTaps {
  question: Question | null;
  ask: (question: Question) => void;
  play: (type: ActionType, playerId?: PlayerRef) => void;
  player: (playerId: PlayerRef) => void;
  tag: (tag: Tag) => void;
  theirCallahan: () => void;
  startPull: () => void;
  stopPull: Tracking['recordPull'];
  undo: () => void;
}

/** What each tap during a point means. A tap on a player answers the open question, if there is one. */
export function usePointTaps(gameId: string, onUndo: () => void): PointTaps {
  const tracking = useTracking(gameId);
  const feedback = useFeedback();
  const [question, setQuestion] = useState<Question | null>(null);

  const step = (scores: boolean): void => {
    setQuestion(null);
    if (scores) feedback.score();
    else feedback.tap();
  };
  const play = useStableHandler((type: ActionType, playerId?: PlayerRef) => {
    step(ACTION_RULES[type].scores !== null);
    tracking.logPlay(type, playerId);
  });

  return {
    question,
    play,
    ask: useStableHandler((asked) => {
      feedback.tap();
      setQuestion(asked === question ? null : asked);
    }),
    player: useStableHandler((playerId) => {
      if (question === 'drop' || question === 'callahan') return play(question, playerId);
      step(false);
      if (question === 'puller') tracking.recordPull({ pullerId: playerId });
      else tracking.giveDisc(playerId);
    }),
    tag: useStableHandler((tag) => {
      step(tag === 'callahan');
      tracking.toggleTag(tag);
    }),
    theirCallahan: useStableHandler(() => {
      step(true);
      tracking.logTheirCallahan();
    }),
    startPull: feedback.turnPage,
    stopPull: useStableHandler((pull) => {
      feedback.tap();
      tracking.recordPull(pull);
    }),
    undo: useStableHandler(() => (question ? step(false) : onUndo())),
  };
}
