import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';
import { nameOrder } from '../../utils/nameOrder';
import { readStarts } from './dates';
import { readEvents, type SeasonEvent } from './events';
import { readSeasonTable } from './format';
import { createNameFitter } from './names';
import { splitPoints } from './points';
import type { DateOrder, Season, SeasonGame, SeasonNote } from './types';

/** A greater elapsed time is a row that was edited days later, not the game's length. */
const MAX_GAME_SECONDS = 24 * 60 * 60;

interface SeasonOptions {
  /** The answer to an `ambiguousDate` failure. */
  dateOrder?: DateOrder;
}

interface GameRows {
  key: string;
  start: string;
  events: [SeasonEvent, ...SeasonEvent[]];
}

/** The games in an UltiAnalytics CSV export. Throws a `CsvError` for a file that cannot be trusted. */
export function readSeason(text: string, { dateOrder }: SeasonOptions = {}): Season {
  const notes: SeasonNote[] = [];
  const fitName = createNameFitter(notes);
  const allEvents = readEvents(readSeasonTable(text), fitName);
  const lastRow = allEvents.at(-1)?.row ?? 0;

  const games = groupByGame(allEvents, dateOrder).map(({ key, start, events }): SeasonGame => {
    const [{ row, opponent, tournament }] = events;
    return {
      key,
      start,
      durationMs: durationMs(events),
      opponent: fitName(opponent, row),
      tournament: fitName(tournament, row) || null,
      ...splitPoints(events, lastRow, notes),
    };
  });
  return { games, names: namesIn(games), notes: sortBy(notes, 'row') };
}

/** The players whom these games refer to, sorted. */
export function namesIn(games: readonly SeasonGame[]): string[] {
  const names = new Set<string>();
  for (const { players, pull, plays } of games.flatMap((game) => game.points)) {
    for (const name of players) names.add(name);
    if (pull?.puller) names.add(pull.puller);
    for (const { actor, receiver } of plays) {
      if (actor) names.add(actor);
      if (receiver) names.add(receiver);
    }
  }
  return sortBy([...names], nameOrder);
}

function groupByGame(events: SeasonEvent[], dateOrder: DateOrder | undefined): GameRows[] {
  const firstRows = new Map<string, number>();
  for (const { start, row } of events) if (!firstRows.has(start)) firstRows.set(start, row);
  const starts = readStarts(firstRows, dateOrder);

  const games = new Map<string, GameRows>();
  for (const event of events) {
    const start = starts.get(event.start) ?? event.start;
    const key = `${start} ${event.opponent}`;
    const game = games.get(key);
    if (game) game.events.push(event);
    else games.set(key, { key, start, events: [event] });
  }
  return sortBy([...games.values()], 'key');
}

function durationMs(events: SeasonEvent[]): number {
  const timed = events.filter(({ elapsedSeconds }) => elapsedSeconds <= MAX_GAME_SECONDS);
  return (maxBy(timed, 'elapsedSeconds')?.elapsedSeconds ?? 0) * 1000;
}
