import type { Action, ActionType, PlayerRef, Point, Side, Substitution } from '../types/records';
import { ACTION_RULES, conformPlay, type PlayDetails } from './legality';
import type { Play, PointOutcome } from './point';
import type { GameReplay, PointReplay } from './replay';

/** A position in `outcome.plays`: that of a play, or of the gap before it. */
export interface Place {
  outcome: PointOutcome;
  at: number;
}

export interface PlayPlace extends Place {
  play: Play;
}

export function findPoint({ points }: GameReplay, pointId: string): PointReplay | undefined {
  return points.find(({ outcome }) => outcome.point.id === pointId);
}

export function findPlay({ points }: GameReplay, actionId: string): PlayPlace | undefined {
  for (const { outcome } of points) {
    const at = outcome.plays.findIndex(({ action }) => action.id === actionId);
    const play = outcome.plays[at];
    if (play) return { outcome, at, play };
  }
  return undefined;
}

/** The id of the next point that needs review, going round from the one given. */
export function nextToReview({ points }: GameReplay, afterId?: string): string | undefined {
  const from = points.findIndex(({ outcome }) => outcome.point.id === afterId) + 1;
  return [...points.slice(from), ...points].find(({ needsReview }) => needsReview)?.outcome.point.id;
}

export function isSelfThrow({ actorId, receiverId }: PlayDetails): boolean {
  return actorId !== null && actorId === receiverId;
}

function throwsOn(caught: Action, next: Action): boolean {
  return ACTION_RULES[next.type].actor === 'thrower' && caught.receiverId === next.actorId;
}

/** The pass that a play's thrower caught, and the throw that its receiver made. */
export interface Links {
  previous?: Action;
  next?: Action;
}

/** The plays on either side of a gap, if one player caught the first and threw the second. */
export function linksAcross({ outcome, at }: Place): Links {
  const previous = outcome.plays[at - 1]?.action;
  const next = outcome.plays[at]?.action;
  return previous?.type === 'pass' && next && throwsOn(previous, next) ? { previous, next } : {};
}

export function linkedPlays({ outcome, at }: Place): Links {
  return { previous: linksAcross({ outcome, at }).previous, next: linksAcross({ outcome, at: at + 1 }).next };
}

export interface KnockOn {
  link: keyof Links;
  /** The linked play as it would become. */
  action: Action;
  playerId: PlayerRef;
}

/** What must change in the linked plays for the disc to go from hand to hand through `play`. */
export function knockOns({ previous, next }: Links, { type, actorId, receiverId }: PlayDetails): KnockOn[] {
  const changes: KnockOn[] = [];
  if (previous && ACTION_RULES[type].actor === 'thrower' && previous.receiverId !== actorId) {
    changes.push({ link: 'previous', action: { ...previous, receiverId: actorId }, playerId: actorId });
  }
  if (next && type === 'pass' && next.actorId !== receiverId) {
    changes.push({ link: 'next', action: { ...next, actorId: receiverId }, playerId: receiverId });
  }
  return changes;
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

function possessionAt({ outcome, at }: Place): Side {
  const previous = outcome.plays[at - 1]?.action;
  if (previous) return ACTION_RULES[previous.type].leaves;
  return outcome.point.startedOnOffense ? 'us' : 'them';
}

/** A play for a gap, thrown by whoever held the disc. A pass goes to whoever throws next. */
export function playFor({ outcome, at }: Place, type: ActionType): PlayDetails {
  const previous = outcome.plays[at - 1]?.action;
  const next = outcome.plays[at]?.action;
  const isThrow = ACTION_RULES[type].actor === 'thrower';
  const actorId = isThrow && previous?.type === 'pass' ? previous.receiverId : null;
  const throwsNext = type === 'pass' && next && ACTION_RULES[next.type].actor === 'thrower';
  const receiverId = throwsNext && next.actorId !== actorId ? next.actorId : null;
  return conformPlay({ type, actorId, receiverId });
}

/** The play that most likely went unlogged in a gap. */
export function likelyPlay(place: Place): PlayDetails {
  const isOurs = possessionAt(place) === 'us';
  const flag = place.outcome.plays[place.at]?.flag;
  if (flag && flag !== 'afterScore') return playFor(place, isOurs ? 'throwaway' : 'opp_turn');
  return playFor(place, isOurs ? 'pass' : 'block');
}

type Fix =
  | { kind: 'ourTurnover' | 'theirTurnover'; play: PlayDetails }
  | { kind: 'goalWasPass'; goal: Action }
  | { kind: 'delete' };

/** The likeliest way to clear an amber play's flag. A scorer who throws on was not in the end zone. */
export function likelyFix(place: PlayPlace): Fix {
  const { action, flag } = place.play;
  if (flag !== 'afterScore') {
    return { kind: flag === 'weHadDisc' ? 'ourTurnover' : 'theirTurnover', play: likelyPlay(place) };
  }
  const previous = place.outcome.plays[place.at - 1];
  const goal = previous?.flag !== 'afterScore' && previous?.action.type === 'goal' && previous.action;
  return goal && throwsOn(goal, action) ? { kind: 'goalWasPass', goal } : { kind: 'delete' };
}

/** A substitution entered afterwards, placed after the last play of the player who left. */
export function lateSub({ plays }: PointOutcome, outId: string, inId: string): Substitution {
  const last = plays.findLast(({ action }) => action.actorId === outId || action.receiverId === outId);
  return { inId, outId, afterSeq: last?.action.seq ?? 0 };
}

/** Fits substitutions to a changed line: nobody comes on who is on already, or goes off who is not. */
export function conformSubs({ lineup, subs }: Pick<Point, 'lineup' | 'subs'>): Substitution[] {
  const onField = new Set(lineup);
  return subs.flatMap((sub) => {
    if (onField.has(sub.inId)) return [];
    onField.add(sub.inId);
    return sub.outId === null || onField.delete(sub.outId) ? sub : { ...sub, outId: null };
  });
}
