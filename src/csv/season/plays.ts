import { MAX_HANG_MS, type ActionType, type Side, type Tag } from '../../types/records';
import type { SeasonEvent } from './events';
import type { NameRef, SeasonNote, SeasonPlay, SeasonPoint, SeasonPull } from './types';

interface Meaning {
  plays?: (event: SeasonEvent) => SeasonPlay[];
  scores?: Side;
  pull?: SeasonPull['outcome'];
}

/** By event type and action. */
const MEANINGS: Partial<Record<string, Meaning>> = {
  'offense catch': { plays: ({ passer, receiver }) => [play('pass', passer, receiver)] },
  'offense goal': { plays: ({ passer, receiver }) => [play('goal', passer, receiver)], scores: 'us' },
  'offense drop': { plays: ({ passer, receiver }) => [play('drop', passer, receiver)] },
  'offense throwaway': { plays: ({ passer }) => [play('throwaway', passer)] },
  'offense stall': { plays: ({ passer }) => [play('stall', passer)] },
  'offense miscpenalty': { plays: () => [play('throwaway')] },
  'offense callahan': {
    plays: ({ passer }) => [play('throwaway', passer), play('opp_goal', null, null, ['callahan'])],
    scores: 'them',
  },
  'defense d': { plays: ({ defender }) => [play('block', defender)] },
  'defense callahan': {
    plays: ({ defender }) => [play('callahan', defender, null, ['callahan'])],
    scores: 'us',
  },
  'defense throwaway': { plays: () => [play('opp_turn')] },
  'defense goal': { plays: () => [play('opp_goal')], scores: 'them' },
  'defense pull': { pull: 'landed' },
  'defense pullob': { pull: 'brick' },
};

/** These show that a point was played, and hold no stat of ours. */
const OPPONENT_ACTIONS = ['opponentcatch', 'opponentpull', 'opponentpullob'];

export function scoringSide(event: SeasonEvent): Side | undefined {
  return meaningOf(event)?.scores;
}

/** Adds a row's plays or pull to its point. */
export function addToPoint(point: SeasonPoint, event: SeasonEvent, notes: SeasonNote[]): void {
  const { row, eventType, action, actionKey, defender } = event;
  const meaning = meaningOf(event);
  if (meaning?.plays) {
    point.plays.push(...meaning.plays(event));
  } else if (meaning?.pull) {
    if (point.pull) notes.push({ code: 'repeatedPull', row });
    point.pull = { puller: defender, outcome: meaning.pull, hangMs: readHangMs(event, notes) };
  } else if (!OPPONENT_ACTIONS.includes(actionKey)) {
    notes.push({ code: 'unknownAction', row, eventType, action });
  }
}

function meaningOf({ phase, actionKey }: SeasonEvent): Meaning | undefined {
  return MEANINGS[`${phase} ${actionKey}`];
}

function play(
  type: ActionType,
  actor: NameRef = null,
  receiver: NameRef = null,
  tags: Tag[] = [],
): SeasonPlay {
  return { type, actor, receiver, tags };
}

/** To a tenth of a second, like the pull timer. An empty cell or a zero is a pull that was not timed. */
function readHangMs({ row, hangTime }: SeasonEvent, notes: SeasonNote[]): number | null {
  const hangMs = Math.round(Number(hangTime.replace(',', '.')) * 10) * 100;
  if (hangMs === 0) return null;
  if (hangMs > 0 && hangMs <= MAX_HANG_MS) return hangMs;
  notes.push({ code: 'badHangTime', row, value: hangTime, maxSeconds: MAX_HANG_MS / 1000 });
  return null;
}
