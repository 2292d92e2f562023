import { parseISO } from 'date-fns/parseISO';
import uniq from 'lodash/uniq';
import {
  MAX_LINE_SIZE,
  type Action,
  type Game,
  type PlayerRef,
  type Point,
  type Stamp,
} from '../../types/records';
import { importedGameId } from '../ids';
import type { NameRef, SeasonGame } from './types';

const IMPORT_LOGGER = 'import';
const ID_TAIL_DIGITS = 7;

interface ImportOptions {
  stamp: Pick<Stamp, 'teamId' | 'updatedAt' | 'deviceId'>;
  /** Several names may share a player. A name that is not here becomes an unknown player. */
  playerIds: ReadonlyMap<string, string>;
  generation?: number;
}

interface GameRecords {
  game: Game;
  points: Point[];
  actions: Action[];
}

/** The game's start, in the device's time zone. */
export function startOf({ start }: SeasonGame): number {
  return parseISO(start).getTime();
}

/** One game of a season as the records of a game that was ended by hand. */
export function gameRecords(
  source: SeasonGame,
  { stamp, playerIds, generation }: ImportOptions,
): GameRecords {
  const { teamId, updatedAt, deviceId } = stamp;
  const gameId = importedGameId(teamId, source, generation);
  const nextId = childIds(gameId);
  const stamped = (id: string): Stamp => ({ id, teamId, deleted: false, updatedAt, deviceId });
  const idOf = (name: NameRef): PlayerRef => (name === null ? null : (playerIds.get(name) ?? null));
  const startedAt = startOf(source);

  const points: Point[] = [];
  const actions: Action[] = [];
  for (const { startedOnOffense, players, pull, plays, scoreOnly, cutShort } of source.points) {
    const pointId = nextId();
    const line = uniq(players.map(idOf).filter((id) => id !== null));
    points.push({
      ...stamped(pointId),
      gameId,
      index: points.length + 1,
      startedOnOffense,
      lineup: line.slice(0, MAX_LINE_SIZE),
      subs: line.slice(MAX_LINE_SIZE).map((inId) => ({ inId, outId: null, afterSeq: 0 })),
      majority: null,
      pullerId: idOf(pull?.puller ?? null),
      pullHangMs: pull?.hangMs ?? null,
      pullOutcome: pull?.outcome ?? 'none',
      scoreOnly,
      cutShort,
      createdAt: startedAt,
    });
    plays.forEach(({ type, actor, receiver, tags }, place) => {
      actions.push({
        ...stamped(nextId()),
        gameId,
        pointId,
        seq: place + 1,
        type,
        actorId: idOf(actor),
        receiverId: idOf(receiver),
        tags,
        loggedBy: IMPORT_LOGGER,
        createdAt: startedAt,
      });
    });
  }

  const game: Game = {
    ...stamped(gameId),
    opponent: source.opponent,
    tournament: source.tournament,
    gameTo: null,
    playersOnField: MAX_LINE_SIZE,
    startOffense: points[0]?.startedOnOffense ?? true,
    ratioRule: 'none',
    firstMajority: 'mmp',
    halfAtScore: null,
    halfAfterIndex: source.pointsBeforeHalf,
    trackerId: null,
    startedAt,
    endedAt: startedAt + source.durationMs,
  };
  return { game, points, actions };
}

/** Distinct uuids that differ from the game's in their last digits: hashing each one is too slow on a phone. */
function childIds(gameId: string): () => string {
  const head = gameId.slice(0, -ID_TAIL_DIGITS);
  const tail = parseInt(gameId.slice(-ID_TAIL_DIGITS), 16);
  let count = 0;
  return () => head + (tail ^ ++count).toString(16).padStart(ID_TAIL_DIGITS, '0');
}
