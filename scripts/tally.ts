import { parseArgs } from 'node:util';
import groupBy from 'lodash/groupBy';
import { CsvError } from '../src/csv/errors';
import { readSeason } from '../src/csv/season/read';
import { gameRecords } from '../src/csv/season/records';
import { DATE_ORDERS, type DateOrder, type Season, type SeasonGame } from '../src/csv/season/types';
import type { PlayerCounts } from '../src/engine/counts';
import { attempts, plusMinus, pointsPlayed } from '../src/engine/figures';
import { replayGame } from '../src/engine/replay';
import { gameStats } from '../src/engine/stats';
import { describeCsvError, describeSeasonNote } from '../src/i18n/csvProblems';
import { readTextAt, runCommand } from './csvCommand';

const USAGE = `Usage: npm run -s tally -- FILE [--date-order ${DATE_ORDERS.join('|')}]`;
const STAMP = { teamId: 'tally', deviceId: 'tally', updatedAt: 0 };

async function readSeasonAt(path: string, dateOrder: DateOrder | undefined): Promise<Season> {
  try {
    return readSeason(await readTextAt(path), { dateOrder });
  } catch (error) {
    const needsOrder = error instanceof CsvError && error.failure.code === 'ambiguousDate';
    throw needsOrder ? new Error(`${describeCsvError(error)}\n${USAGE}`) : error;
  }
}

function playerTotals(counts: PlayerCounts): Record<string, number> {
  const { goals, assists, blocks, completions, throwaways, drops, stalls } = counts;
  return {
    goals,
    assists,
    blocks,
    completions,
    attempts: attempts(counts),
    throwaways,
    drops,
    stalls,
    plusMinus: plusMinus(counts),
    pointsPlayed: pointsPlayed(counts),
  };
}

function gameTotals(source: SeasonGame, playerIds: Map<string, string>): object {
  const { game, points, actions } = gameRecords(source, { stamp: STAMP, playerIds });
  const replay = replayGame({ game, points, actions: groupBy(actions, 'pointId') });
  const { team, players } = gameStats(replay);
  const lines = [...playerIds].flatMap(([name, id]) =>
    players[id] ? [[name, playerTotals(players[id])] as const] : [],
  );
  return {
    date: source.start,
    opponent: game.opponent,
    scoreUs: replay.scoreUs,
    scoreThem: replay.scoreThem,
    holds: team.holds,
    breaks: team.breaks,
    players: Object.fromEntries(lines),
  };
}

void runCommand(async () => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { 'date-order': { type: 'string' } },
  });
  const [path, ...extra] = positionals;
  const dateOrder = DATE_ORDERS.find((order) => order === values['date-order']);
  if (!path || extra.length > 0 || dateOrder !== values['date-order']) throw new Error(USAGE);

  const { games, names, notes } = await readSeasonAt(path, dateOrder);
  for (const note of notes) console.error(describeSeasonNote(note));
  const playerIds = new Map(names.map((name, place) => [name, `player-${place}`]));
  return { games: games.map((game) => gameTotals(game, playerIds)) };
});
