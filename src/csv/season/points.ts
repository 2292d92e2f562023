import { SIDES, type Side } from '../../types/records';
import { CsvError } from '../errors';
import type { SeasonEvent } from './events';
import { addToPoint, scoringSide } from './plays';
import type { SeasonGame, SeasonNote, SeasonPoint } from './types';

const PERIOD_END = /^(?:halftime$|gameover$|endof)/;

type GamePoints = Pick<SeasonGame, 'points' | 'score' | 'pointsBeforeHalf'>;

interface Progress extends GamePoints {
  /** The point in play, not yet among `points`, and its latest row. */
  open: { point: SeasonPoint; latest: SeasonEvent } | null;
  /** Whether we receive on the next point, once anything has shown it. */
  receiving: boolean | null;
  notes: SeasonNote[];
}

/** Splits one game's rows into points. Where the rows and the score columns disagree, the columns win. */
export function splitPoints(events: SeasonEvent[], lastRowOfFile: number, notes: SeasonNote[]): GamePoints {
  const game: Progress = {
    points: [],
    score: { us: 0, them: 0 },
    pointsBeforeHalf: null,
    open: null,
    receiving: null,
    notes,
  };
  for (const event of events) {
    const latest = game.open?.latest;
    if (latest && hasLostItsGoal(game, latest, event)) catchUp(game, latest);
    checkOrder(game, event);
    if (event.phase) addPlay(game, event);
    else endPeriod(game, event);
  }
  // A game may stop mid-point, but then its columns promise no goal.
  if (game.open?.latest.row === lastRowOfFile && goalsOwed(game, game.open.latest).length > 0) {
    throw new CsvError({ code: 'cutOff', row: lastRowOfFile });
  }
  const last = events.at(-1);
  if (last) catchUp(game, last);
  return { points: game.points, score: game.score, pointsBeforeHalf: game.pointsBeforeHalf };
}

/** The goals that a row's score columns show beyond those counted so far. */
function goalsOwed({ score }: Progress, event: SeasonEvent): Side[] {
  const owed: Side[] = [];
  for (const side of SIDES) for (let goals = score[side]; goals < event.score[side]; goals++) owed.push(side);
  return owed;
}

/** Whether the columns have moved on from a point that they say was scored, with no scoring row between. */
function hasLostItsGoal(game: Progress, latest: SeasonEvent, { score }: SeasonEvent): boolean {
  if (score.us + score.them <= latest.score.us + latest.score.them) return false;
  return goalsOwed(game, latest).length > 0;
}

/** One goal fewer can be a statistician's correction. More means that the rows were sorted or pasted twice. */
function checkOrder({ score }: Progress, event: SeasonEvent): void {
  const lost = Math.max(score.us - event.score.us, 0) + Math.max(score.them - event.score.them, 0);
  if (lost > 1) throw new CsvError({ code: 'scoreGoesBack', row: event.row });
}

function addPlay(game: Progress, event: SeasonEvent): void {
  const scorer = scoringSide(event);
  if (scorer && event.score[scorer] <= game.score[scorer]) {
    game.notes.push({ code: 'phantomScore', row: event.row });
    return;
  }
  const point = game.open?.point ?? emptyPoint(event.readLine());
  game.open = { point, latest: event };
  addToPoint(point, event, game.notes);
  if (!scorer) return;

  const earlier = goalsOwed(game, event);
  earlier.splice(earlier.indexOf(scorer), 1);
  noteUnexplained(game, earlier, event.row);
  addScoreOnly(game, earlier);
  endWithGoal(game, point, scorer);
}

function endPeriod(game: Progress, event: SeasonEvent): void {
  const { row, eventType, action, actionKey } = event;
  endWithoutGoal(game);
  if (actionKey === 'halftime') game.pointsBeforeHalf ??= game.points.length;
  if (!PERIOD_END.test(actionKey)) game.notes.push({ code: 'unknownAction', row, eventType, action });
}

function endWithGoal(game: Progress, point: SeasonPoint, scorer: Side): void {
  addScored(game, point, scorer);
  game.open = null;
}

function endWithoutGoal(game: Progress): void {
  if (!game.open) return;
  game.points.push({ ...game.open.point, cutShort: true });
  game.open = null;
}

/** Brings the score up to a row's columns. The point in play takes the last goal, and keeps its plays. */
function catchUp(game: Progress, event: SeasonEvent): void {
  const owed = goalsOwed(game, event);
  noteUnexplained(game, owed, event.row);
  const scorer = game.open && owed.pop();
  addScoreOnly(game, owed);
  if (game.open && scorer) endWithGoal(game, { ...game.open.point, scoreOnly: scorer }, scorer);
  else endWithoutGoal(game);
}

function noteUnexplained(game: Progress, scorers: Side[], row: number): void {
  if (scorers.length === 0) return;
  const us = scorers.filter((side) => side === 'us').length;
  game.notes.push({ code: 'unexplainedScore', row, us, them: scorers.length - us });
}

function addScoreOnly(game: Progress, scorers: Side[]): void {
  for (const side of scorers) {
    // With nothing to go by, the point is taken for a hold.
    const startedOnOffense = game.receiving ?? side === 'us';
    addScored(game, { ...emptyPoint({ startedOnOffense, players: [] }), scoreOnly: side }, side);
  }
}

function addScored(game: Progress, point: SeasonPoint, side: Side): void {
  game.points.push(point);
  game.score[side] += 1;
  game.receiving = side === 'them';
}

function emptyPoint(line: Pick<SeasonPoint, 'startedOnOffense' | 'players'>): SeasonPoint {
  return { ...line, pull: null, plays: [], scoreOnly: null, cutShort: false };
}
