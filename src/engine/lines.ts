import sortBy from 'lodash/sortBy';
import type { Player, Point } from '../types/records';
import { fitsRatio, majorityAfter, type Ratio } from './mixed';
import { POINT_START, replayPoint, type PointOutcome } from './point';
import { receivesPull, type GameReplay } from './replay';

/** What is decided before a point starts. */
export type LineCall = Pick<Point, 'lineup' | 'startedOnOffense' | 'majority'>;

export interface Workload {
  played: number;
  /** Points since the player was last on. */
  rested: number;
}

/** By player id, for those who have played. */
export function workloads({ points }: GameReplay): Map<string, Workload> {
  const loads = new Map<string, Workload>();
  for (const { outcome, number } of points) {
    for (const id of outcome.played) {
      loads.set(id, { played: (loads.get(id)?.played ?? 0) + 1, rested: points.length - number });
    }
  }
  return loads;
}

/** Those who finished the last point that began on this side. */
export function lastLine({ points }: GameReplay, onOffense: boolean): string[] {
  const last = points.findLast(
    ({ outcome }) => outcome.point.startedOnOffense === onOffense && outcome.onField.length > 0,
  );
  return last?.outcome.onField ?? [];
}

/** The next point's call: what the user has changed of it, and the rest as the game suggests. */
export function nextCall(
  replay: GameReplay,
  players: readonly Player[],
  changes: Partial<LineCall>,
): LineCall {
  const startedOnOffense = changes.startedOnOffense ?? receivesPull(replay);
  const picked = changes.lineup ?? lastLine(replay, startedOnOffense);
  const lineup = players.filter(({ id, active }) => active && picked.includes(id)).map(({ id }) => id);
  return { startedOnOffense, lineup, majority: changes.majority ?? majorityAfter(replay) };
}

/** A call's line, and its side and ratio only where they are not the game's own suggestion. */
export function changesIn(
  { lineup, startedOnOffense, majority }: LineCall,
  replay: GameReplay,
): Partial<LineCall> {
  return {
    lineup,
    ...(startedOnOffense !== receivesPull(replay) && { startedOnOffense }),
    ...(majority !== majorityAfter(replay) && { majority }),
  };
}

export function isValidLine(lineup: readonly string[], size: number): boolean {
  return lineup.length === size && new Set(lineup).size === size;
}

export interface LineRules {
  size: number;
  ratio: Ratio | null;
  loads: ReadonlyMap<string, Workload>;
}

/** Completes a line with whoever has played least and then rested longest, within the ratio. */
export function fillLine(
  picked: readonly Player[],
  bench: readonly Player[],
  { size, ratio, loads }: LineRules,
): Player[] {
  const line = [...picked];
  const freshestFirst = sortBy(
    bench,
    ({ id }) => loads.get(id)?.played ?? 0,
    ({ id }) => -(loads.get(id)?.rested ?? 0),
  );
  for (const player of freshestFirst) {
    const sameMatch = line.filter(({ genderMatch }) => genderMatch === player.genderMatch);
    if (line.length < size && !line.includes(player) && fitsRatio([...sameMatch, player], ratio))
      line.push(player);
  }
  return line;
}

/** How a point will stand when it starts with this call. It is never stored. */
export function previewPoint({ game }: GameReplay, call: LineCall): PointOutcome {
  const { id: gameId, teamId, deleted, updatedAt, deviceId } = game;
  return replayPoint({
    id: 'next',
    gameId,
    teamId,
    deleted,
    updatedAt,
    deviceId,
    index: 0,
    createdAt: 0,
    ...POINT_START,
    ...call,
  });
}
