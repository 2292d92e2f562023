import type { Kind } from '../../types/records';
import type { Stored } from '../ledger';
import { packText, unpackText, type Dictionary, type LookUp } from './dictionary';

export type Row = Record<string, unknown>;

/** How one field is stored. `row` holds at least the fields of the earlier columns. */
export interface Column<Value = unknown, Cell = unknown> {
  pack(value: Value, row: Row, dictionary: Dictionary, baseTime: number): Cell;
  unpack(cell: Cell, row: Row, lookUp: LookUp, baseTime: number): Value;
}

const plain: Column = { pack: (value) => value, unpack: (cell) => cell };

const flag: Column<boolean, number> = { pack: (value) => Number(value), unpack: (cell) => cell === 1 };

const unique: Column<string, string> = { pack: packText, unpack: unpackText };

const word: Column<string | null, number> = {
  pack: (value, _row, dictionary) => dictionary.numberOf(value),
  unpack: (cell, _row, lookUp) => (cell === 0 ? null : lookUp(cell)),
};

const words: Column<string[], number[]> = {
  pack: (value, _row, dictionary) => value.map((text) => dictionary.numberOf(text)),
  unpack: (cell, _row, lookUp) => cell.map(lookUp),
};

/** A structure that is rare or mostly the same. */
const json: Column<unknown, number> = {
  pack: (value, _row, dictionary) => (value === undefined ? 0 : dictionary.numberOf(JSON.stringify(value))),
  unpack: (cell, _row, lookUp) => (cell === 0 ? undefined : JSON.parse(lookUp(cell))),
};

const updatedAt: Column<number, number> = {
  pack: (value, _row, _dictionary, baseTime) => value - baseTime,
  unpack: (cell, _row, _lookUp, baseTime) => cell + baseTime,
};

const createdAt: Column<number, number> = {
  pack: (value, row) => Number(row.updatedAt) - value,
  unpack: (cell, row) => Number(row.updatedAt) - cell,
};

const markId: Column<string, number> = {
  pack: () => 0,
  unpack: (_cell, row) => `${String(row.sessionId)}_${String(row.playerId)}`,
};

const stamp = { teamId: word, deleted: flag, updatedAt, deviceId: word, unsent: json };

/** Columns are stored by position, so any change here is a new format version. */
export const COLUMNS: { [K in Kind]: Record<keyof Stored<K>, Column> } = {
  teams: {
    ...stamp,
    id: word,
    name: plain,
    division: word,
    seasonStartMonth: plain,
    ownerId: word,
    createdAt,
  },
  players: {
    ...stamp,
    id: unique,
    name: plain,
    number: plain,
    position: word,
    line: word,
    genderMatch: word,
    active: flag,
  },
  sessions: { ...stamp, id: word, date: plain, type: word, note: plain, createdAt },
  marks: { ...stamp, sessionId: word, playerId: word, id: markId, status: word },
  games: {
    ...stamp,
    id: word,
    opponent: plain,
    tournament: plain,
    gameTo: plain,
    playersOnField: plain,
    startOffense: flag,
    ratioRule: word,
    firstMajority: word,
    halfAtScore: plain,
    halfAfterIndex: plain,
    trackerId: word,
    startedAt: plain,
    endedAt: plain,
  },
  points: {
    ...stamp,
    id: word,
    gameId: word,
    index: plain,
    startedOnOffense: flag,
    lineup: words,
    subs: json,
    majority: word,
    pullerId: word,
    pullHangMs: plain,
    pullOutcome: word,
    scoreOnly: word,
    cutShort: flag,
    createdAt,
  },
  actions: {
    ...stamp,
    id: unique,
    gameId: word,
    pointId: word,
    seq: plain,
    type: word,
    actorId: word,
    receiverId: word,
    tags: json,
    loggedBy: word,
    createdAt,
  },
};
