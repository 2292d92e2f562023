import type { Action, ActionType } from '../types/records';
import { ACTION_RULES, conformPlay, type PlayDetails } from './legality';
import type { Play, PointOutcome } from './point';
import type { GameReplay } from './replay';

export interface PlayPlace {
  outcome: PointOutcome;
  /** The play's position in `outcome.plays`. */
  at: number;
  play: Play;
}

export function findPlay({ points }: GameReplay, actionId: string): PlayPlace | undefined {
  for (const { outcome } of points) {
    const at = outcome.plays.findIndex(({ action }) => action.id === actionId);
    const play = outcome.plays[at];
    if (play) return { outcome, at, play };
  }
  return undefined;
}

function handsOn(pass: Action | undefined, next: Action | undefined): boolean {
  return (
    pass?.type === 'pass' &&
    !!next &&
    ACTION_RULES[next.type].actor === 'thrower' &&
    pass.receiverId === next.actorId
  );
}

/** The pass that this play's thrower caught, and the throw that its receiver made. */
export function linkedPlays({ outcome, at, play }: PlayPlace): { previous?: Action; next?: Action } {
  const previous = outcome.plays[at - 1]?.action;
  const next = outcome.plays[at + 1]?.action;
  return {
    previous: handsOn(previous, play.action) ? previous : undefined,
    next: handsOn(play.action, next) ? next : undefined,
  };
}

/** Changes a play's type. Whoever caught the disc stays the one who caught it. */
export function retype(play: PlayDetails, type: ActionType): PlayDetails {
  if (type === play.type) return play;
  const from = ACTION_RULES[play.type];
  const to = ACTION_RULES[type];
  const tags = play.tags.filter((tag) => tag !== 'callahan');
  if (from.hasReceiver && to.actor === 'defender')
    return conformPlay({ type, tags, actorId: play.receiverId });
  if (from.actor === 'defender' && to.hasReceiver)
    return conformPlay({ type, tags, receiverId: play.actorId });
  return conformPlay({ ...play, type, tags });
}

/** The turnover that most likely went unlogged before an amber play. */
export function missingTurnover({ outcome, at, play }: PlayPlace): PlayDetails | null {
  if (play.flag === 'theyHadDisc') return conformPlay({ type: 'opp_turn' });
  if (play.flag !== 'weHadDisc') return null;
  const previous = outcome.plays[at - 1]?.action;
  return conformPlay({ type: 'throwaway', actorId: previous?.type === 'pass' ? previous.receiverId : null });
}
