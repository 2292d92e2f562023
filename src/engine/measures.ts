import type { PlayerCounts, TeamCounts } from './counts';
import {
  attempts,
  averageHangMs,
  breakChanceRate,
  breakRate,
  catchRate,
  cleanHoldRate,
  completionRate,
  dLineConversion,
  holdRate,
  huckRate,
  oLineConversion,
  plusMinus,
  pointsPlayed,
  share,
  turns,
  type Rate,
} from './figures';

/** A stat's value, with what it takes to print it and to rank it. */
export interface Figure {
  unit: 'count' | 'signed' | 'percent' | 'ms';
  /** Null when there is nothing to divide by. */
  value: number | null;
  /** What was divided, when the value is a quotient. */
  rate?: Rate;
}

export const count = (value: number): Figure => ({ unit: 'count', value });
export const signed = (value: number): Figure => ({ unit: 'signed', value });
export const percent = (rate: Rate): Figure => ({ unit: 'percent', value: share(rate), rate });

/** In the order of the player table and its export. Each stat's words are under the same key in i18n. */
export const PLAYER_STATS = {
  plusMinus: (counts) => signed(plusMinus(counts)),
  goals: ({ goals }) => count(goals),
  assists: ({ assists }) => count(assists),
  blocks: ({ blocks }) => count(blocks),
  turns: (counts) => count(turns(counts)),
  pointsPlayed: (counts) => count(pointsPlayed(counts)),
  hockeyAssists: ({ hockeyAssists }) => count(hockeyAssists),
  completions: ({ completions }) => count(completions),
  attempts: (counts) => count(attempts(counts)),
  completionRate: (counts) => percent(completionRate(counts)),
  catchRate: (counts) => percent(catchRate(counts)),
  huckRate: (counts) => percent(huckRate(counts)),
  throwaways: ({ throwaways }) => count(throwaways),
  drops: ({ drops }) => count(drops),
  stalls: ({ stalls }) => count(stalls),
  oPoints: ({ oPoints }) => count(oPoints),
  dPoints: ({ dPoints }) => count(dPoints),
  holdRate: (counts) => percent(holdRate(counts)),
  breakRate: (counts) => percent(breakRate(counts)),
} satisfies Record<string, (counts: PlayerCounts) => Figure>;

export const TAG_STATS = {
  huck: ({ huck }) => count(huck),
  layout: ({ layout }) => count(layout),
  sky: ({ sky }) => count(sky),
  greatest: ({ greatest }) => count(greatest),
  callahan: ({ callahan }) => count(callahan),
} satisfies Record<string, (counts: PlayerCounts) => Figure>;

export const TEAM_STATS = {
  ...PLAYER_STATS,
  ...TAG_STATS,
  holds: ({ holds }) => count(holds),
  breaks: ({ breaks }) => count(breaks),
  cleanHoldRate: (team) => percent(cleanHoldRate(team)),
  breakChanceRate: (team) => percent(breakChanceRate(team)),
  oLineConversion: (team) => percent(oLineConversion(team)),
  dLineConversion: (team) => percent(dLineConversion(team)),
  unforced: ({ theirTurns }) => count(theirTurns),
  averageHang: (team): Figure => ({
    unit: 'ms',
    value: averageHangMs(team),
    rate: { made: team.hangMs, of: team.timedPulls },
  }),
} satisfies Record<string, (team: TeamCounts) => Figure>;

export type PlayerStat = keyof typeof PLAYER_STATS;
export type TeamStat = keyof typeof TEAM_STATS;

/** Whatever has a name and an explanation. The last three need more than one row of counts. */
export type Stat = TeamStat | 'margin' | 'playingTime' | 'attendance';

export const PLAYER_COLUMNS = Object.keys(PLAYER_STATS) as PlayerStat[];

export type Basis = 'totals' | 'perPoint';

const COUNTS_OF_POINTS: readonly PlayerStat[] = ['pointsPlayed', 'oPoints', 'dPoints'];

/** Per point, a count of plays is divided by points played. Rates and counts of points stay as they are. */
export function playerFigure(stat: PlayerStat, counts: PlayerCounts, basis: Basis): Figure {
  const figure = PLAYER_STATS[stat](counts);
  if (basis === 'totals' || figure.rate || COUNTS_OF_POINTS.includes(stat)) return figure;
  const rate = { made: figure.value ?? 0, of: pointsPlayed(counts) };
  return { unit: figure.unit, value: share(rate), rate };
}

export interface Reading {
  stat: Stat;
  figure: Figure;
}

/** Some stats of one of the tables above, worked out for one row of counts. */
export function readings<Key extends Stat, Row>(
  table: Record<NoInfer<Key>, (counts: NoInfer<Row>) => Figure>,
  stats: readonly Key[],
  counts: Row,
): Reading[] {
  return stats.map((stat) => ({ stat, figure: table[stat](counts) }));
}
