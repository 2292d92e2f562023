import type { Stat } from '../../engine/measures';

/** A stat that heads a column or a chart has a short name too. */
const stat = {
  plusMinus: {
    name: 'Plus-minus',
    short: '+/−',
    about: 'Goals, assists and blocks, less throwaways, drops and stalls.',
  },
  goals: { name: 'Goals', short: 'G', about: 'Catches in the end zone, Callahans included.' },
  assists: { name: 'Assists', short: 'A', about: 'Throws that were caught for a goal.' },
  blocks: {
    name: 'Blocks',
    short: 'Blk',
    about: 'Their throws that a defender knocked down or caught, Callahans included.',
  },
  turns: { name: 'Turns', short: 'TO', about: 'Times the disc was lost to a throwaway, a drop or a stall.' },
  pointsPlayed: {
    name: 'Points played',
    short: 'Pts',
    about: 'Points on the field, counting both players in a substitution.',
  },
  hockeyAssists: {
    name: 'Hockey assists',
    short: 'HA',
    about: 'Passes to the player who then threw the goal.',
  },
  completions: {
    name: 'Completions',
    short: 'Cmp',
    about: 'Throws that a teammate caught, assists included.',
  },
  attempts: {
    name: 'Attempts',
    short: 'Att',
    about: 'Completions, throwaways and stalls; a drop is not held against the thrower.',
  },
  completionRate: {
    name: 'Completion %',
    short: 'Cmp%',
    about: 'Completions out of completions, throwaways and stalls.',
  },
  catchRate: { name: 'Catch %', short: 'Catch%', about: 'Catches out of catches and drops.' },
  huckRate: {
    name: 'Huck completion %',
    short: 'Huck%',
    about: 'Hucks that were caught, out of those caught or thrown away.',
  },
  throwaways: {
    name: 'Throwaways',
    short: 'TA',
    about: 'Throws that were blocked, went out or hit the ground.',
  },
  drops: { name: 'Drops', short: 'Drp', about: 'Catchable throws that the receiver did not hold on to.' },
  stalls: { name: 'Stalls', short: 'Stl', about: 'Times the stall count ran out before the throw.' },
  oPoints: { name: 'O points', short: 'O pts', about: 'Points played that we began by receiving the pull.' },
  dPoints: { name: 'D points', short: 'D pts', about: 'Points played that we began by pulling.' },
  holdRate: {
    name: 'Hold %',
    short: 'Hold%',
    about: 'The share of O points that we won; for a player, with them on the field.',
  },
  breakRate: {
    name: 'Break %',
    short: 'Break%',
    about: 'The share of D points that we won; for a player, with them on the field.',
  },
  huck: { name: 'Huck', about: 'Long throws, caught or not, credited to the thrower.' },
  layout: { name: 'Layout', about: 'Diving catches and blocks, credited to the receiver or the defender.' },
  sky: {
    name: 'Sky',
    about: 'Discs won in the air over an opponent, credited to the receiver or the defender.',
  },
  greatest: {
    name: 'Greatest',
    about: 'Discs caught and thrown back in one leap over the line, credited to the thrower.',
  },
  callahan: {
    name: 'Callahan',
    about: 'Interceptions in the end zone that we attack, each a block and a goal.',
  },
  holds: { name: 'Holds', about: 'Points won by the team that received the pull.' },
  breaks: { name: 'Breaks', about: 'Points won by the team that pulled.' },
  cleanHoldRate: { name: 'Clean holds', about: 'The share of our holds in which we never lost the disc.' },
  breakChanceRate: {
    name: 'Break chances converted',
    about: 'Breaks out of the D points on which we had the disc.',
  },
  oLineConversion: { name: 'O-line conversion', about: 'Holds out of all our possessions on O points.' },
  dLineConversion: { name: 'D-line conversion', about: 'Breaks out of all our possessions on D points.' },
  unforced: { name: 'Unforced', about: 'Times they lost the disc without a block of ours.' },
  averageHang: {
    name: 'Pull hang time',
    about: 'The average time in the air of our timed pulls that stayed in bounds.',
  },
  margin: { name: 'Margin', short: 'Margin', about: 'Our score less theirs.' },
  playingTime: { name: 'Playing time', about: 'Points played out of all the points that the team played.' },
  attendance: {
    name: 'Attendance',
    about: 'Sessions present or late, out of those in which the player was marked.',
  },
} as const satisfies Record<Stat, { name: string; short?: string; about: string }>;

export const stats = {
  stat,
  title: 'Team stats',
  reading: '{{name}}: {{value}}',
  outOf: '{{made}} of {{of}}',
  pulls_one: '{{count}} pull',
  pulls_other: '{{count}} pulls',
  smallSamples: 'Rates from only a few tries come last, the most tried first.',
  tags: 'Tags',
  us: 'Us',
  them: 'Them',
  table: {
    label: 'Player stats',
    player: 'Player',
    basis: 'Show stats as',
    totals: 'Totals',
    perPoint: 'Per point',
    sortBy: 'Sort by {{name}}',
    byName: 'Tap a column to sort by it and read what it means.',
    empty: { title: 'No player stats', message: 'They appear once a point is tracked with its line.' },
  },
} as const;
