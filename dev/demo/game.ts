import sortBy from 'lodash/sortBy';
import { ACTION_RULES, conformPlay, type PlayDetails } from '../../src/engine/legality';
import { majorityAfter, ratioFor } from '../../src/engine/mixed';
import { receivesPull, replayGame } from '../../src/engine/replay';
import {
  MAJORITIES,
  type Action,
  type Game,
  type Majority,
  type Player,
  type Point,
  type Tag,
} from '../../src/types/records';
import type { Dice } from './dice';

const isHandler = ({ position }: Player): boolean => position === 'handler';

function callLine(dice: Dice, players: readonly Player[], onOffense: boolean, majority: Majority): Player[] {
  const ratio = ratioFor(7, majority);
  const likeliestFirst = sortBy(
    players,
    ({ line }) => dice.next() - (line === (onOffense ? 'O' : 'D') ? 0.85 : line === 'none' ? 0.3 : 0),
  );
  return MAJORITIES.flatMap((match) =>
    likeliestFirst.filter(({ genderMatch }) => genderMatch === match).slice(0, ratio[match]),
  );
}

function ourPossession(dice: Dice, line: readonly Player[]): PlayDetails[] {
  const plays: PlayDetails[] = [];
  let holder = dice.pick(line, (player) => (isHandler(player) ? 6 : 1));
  for (;;) {
    const isHuck = dice.chance(0.07);
    const isForGoal = dice.chance(isHuck ? 0.45 : 0.011 * plays.length);
    const others = line.filter((player) => player !== holder);
    const receiver = dice.pick(others, (player) => (isHandler(player) === (isHuck || isForGoal) ? 1 : 2.5));
    const miss =
      dice.chance(isHuck ? 0.35 : 0.04) &&
      dice.pick(
        ['throwaway', 'drop', 'stall'] as const,
        (type) => ({ throwaway: 14, drop: 5, stall: 1 })[type],
      );
    const type = miss || (isForGoal ? 'goal' : 'pass');
    const tags: Tag[] = isHuck ? ['huck'] : [];
    if (!miss && dice.chance(isHuck ? 0.3 : 0.02)) tags.push(isHuck ? 'sky' : 'layout');
    plays.push(conformPlay({ type, actorId: holder.id, receiverId: receiver.id, tags }));
    if (type !== 'pass') return plays;
    holder = receiver;
  }
}

function theirPossession(dice: Dice, line: readonly Player[], strength: number): PlayDetails {
  if (dice.chance(strength)) return conformPlay({ type: 'opp_goal' });
  const type = dice.chance(0.5) ? 'opp_turn' : dice.chance(0.02) ? 'callahan' : 'block';
  return conformPlay({ type, actorId: dice.pick(line).id, tags: dice.chance(0.2) ? ['layout'] : [] });
}

/** Plays a game out to its game-to. At 15 that takes about 200 plays. */
export function playGame(
  dice: Dice,
  game: Game,
  players: readonly Player[],
): { points: Point[]; actions: Action[] } {
  const { teamId, deviceId, id: gameId } = game;
  const strength = 0.42 + dice.next() * 0.25;
  const points: Point[] = [];
  const actions: Record<string, Action[]> = {};
  let time = game.startedAt;
  const logged = (
    afterMs: number,
  ): Pick<Point, 'id' | 'teamId' | 'gameId' | 'deleted' | 'deviceId' | 'createdAt' | 'updatedAt'> => {
    time += afterMs;
    return { id: dice.uuid(), teamId, gameId, deleted: false, deviceId, createdAt: time, updatedAt: time };
  };

  for (;;) {
    const replay = replayGame({ game, points, actions });
    if (replay.status === 'final') return { points, actions: Object.values(actions).flat() };
    const startedOnOffense = receivesPull(replay);
    const majority = majorityAfter(replay);
    const line = callLine(dice, players, startedOnOffense, majority ?? 'mmp');
    const point: Point = {
      ...logged(dice.between(60_000, 90_000)),
      index: points.length + 1,
      startedOnOffense,
      lineup: line.map(({ id }) => id),
      subs: [],
      majority,
      pullerId: startedOnOffense ? null : dice.pick(line).id,
      pullHangMs: startedOnOffense ? null : dice.between(38, 78) * 100,
      pullOutcome: startedOnOffense
        ? 'none'
        : dice.pick(['caught', 'caught', 'landed', 'landed', 'brick'] as const),
      scoreOnly: null,
      cutShort: false,
    };
    const plays: PlayDetails[] = [];
    for (
      let isOurs = startedOnOffense;
      !plays.some(({ type }) => ACTION_RULES[type].scores);
      isOurs = !isOurs
    ) {
      plays.push(...(isOurs ? ourPossession(dice, line) : [theirPossession(dice, line, strength)]));
    }
    points.push(point);
    actions[point.id] = plays.map((play, at) => ({
      ...logged(dice.between(2000, 9000)),
      ...play,
      pointId: point.id,
      seq: at + 1,
      loggedBy: deviceId,
    }));
  }
}
