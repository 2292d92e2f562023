import type { Action, ActionType, PlayerRef } from '../types/records';
import { memoizeWeak } from '../utils/memoize';
import {
  noConnectionCounts,
  noPlayerCounts,
  noPointCounts,
  noStats,
  rowKey,
  type PlayCount,
  type PointCounts,
  type Stats,
  type TeamCounts,
} from './counts';
import { ACTION_RULES, conformPlay } from './legality';
import type { PointOutcome } from './point';
import type { GameReplay } from './replay';

const CREDITS: Record<ActionType, { actor: PlayCount[]; receiver: PlayCount[]; asHuck?: PlayCount }> = {
  pass: { actor: ['completions'], receiver: ['catches'], asHuck: 'hucksCompleted' },
  goal: { actor: ['completions', 'assists'], receiver: ['catches', 'goals'], asHuck: 'hucksCompleted' },
  throwaway: { actor: ['throwaways'], receiver: [], asHuck: 'hucksThrownAway' },
  drop: { actor: [], receiver: ['drops'] },
  stall: { actor: ['stalls'], receiver: [] },
  block: { actor: ['blocks'], receiver: [] },
  callahan: { actor: ['blocks', 'goals', 'callahan'], receiver: [] },
  opp_turn: { actor: [], receiver: [] },
  opp_goal: { actor: [], receiver: [] },
};

function credit(stats: Stats, playerId: PlayerRef, count: PlayCount): void {
  const row = playerId === null ? stats.unknown : (stats.players[playerId] ??= noPlayerCounts());
  row[count] += 1;
  stats.team[count] += 1;
}

/** A huck or a greatest is the thrower's; a layout or a sky the receiver's or the defender's. */
function countTags(stats: Stats, action: Action): void {
  const { type, actorId, receiverId, tags } = conformPlay(action);
  const { asHuck } = CREDITS[type];
  for (const tag of tags) {
    // Our Callahan is credited by its type, and theirs is no tag of ours.
    if (tag === 'callahan') continue;
    const isCatchers = ACTION_RULES[type].hasReceiver && (tag === 'layout' || tag === 'sky');
    credit(stats, isCatchers ? receiverId : actorId, tag);
    if (tag === 'huck' && asHuck) credit(stats, actorId, asHuck);
  }
}

function countPlay(stats: Stats, action: Action, previous: Action | undefined): void {
  const { type, actorId, receiverId } = action;
  for (const count of CREDITS[type].actor) credit(stats, actorId, count);
  for (const count of CREDITS[type].receiver) credit(stats, receiverId, count);
  if (action.tags.length > 0) countTags(stats, action);
  if (type === 'opp_turn') stats.team.theirTurns += 1;
  if (type === 'goal' && previous?.type === 'pass' && previous.receiverId === actorId) {
    credit(stats, previous.actorId, 'hockeyAssists');
  }
  if ((type === 'pass' || type === 'goal') && actorId !== null && receiverId !== null) {
    const connection = (stats.connections[rowKey([actorId, receiverId])] ??= noConnectionCounts());
    connection.completions += 1;
    if (type === 'goal') connection.goals += 1;
  }
}

function countPoint(row: PointCounts, { point, result }: PointOutcome): void {
  const onOffense = point.startedOnOffense;
  row[onOffense ? 'oPoints' : 'dPoints'] += 1;
  if (result !== 'open') row[onOffense ? 'oDecided' : 'dDecided'] += 1;
  if (result === 'us') row[onOffense ? 'holds' : 'breaks'] += 1;
}

function countPossessions(team: TeamCounts, { point, result, possessions }: PointOutcome): void {
  const onOffense = point.startedOnOffense;
  team[onOffense ? 'oPossessions' : 'dPossessions'] += possessions;
  if (result === 'us') team[onOffense ? 'trackedHolds' : 'trackedBreaks'] += 1;
  if (onOffense && result === 'us' && possessions === 1) team.cleanHolds += 1;
  if (!onOffense && possessions > 0) team.breakChances += 1;
}

function countPull(team: TeamCounts, { point }: PointOutcome): void {
  const inBounds = point.pullOutcome === 'caught' || point.pullOutcome === 'landed';
  if (point.startedOnOffense || !inBounds || point.pullHangMs === null) return;
  team.timedPulls += 1;
  team.hangMs += point.pullHangMs;
}

export const gameStats = memoizeWeak((replay: GameReplay): Stats => {
  const stats = noStats();
  for (const { outcome } of replay.points) {
    const { played, plays } = outcome;
    countPoint(stats.team, outcome);
    for (const id of played) countPoint((stats.players[id] ??= noPlayerCounts()), outcome);
    if (played.length > 0) countPoint((stats.lines[rowKey([...played].sort())] ??= noPointCounts()), outcome);
    if (!outcome.isScoreOnly) countPossessions(stats.team, outcome);
    countPull(stats.team, outcome);
    plays.forEach(({ action, flag }, at) => {
      if (flag !== 'afterScore') countPlay(stats, action, plays[at - 1]?.action);
    });
  }
  return stats;
});
