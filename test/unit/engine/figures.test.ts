import mapValues from 'lodash/mapValues';
import { noStats, type TeamCounts } from '../../../src/engine/counts';
import { playingTime, theirBreaks, theirHolds, theirTurnovers } from '../../../src/engine/figures';
import { percent, playerFigure, TEAM_STATS, type Basis, type PlayerStat } from '../../../src/engine/measures';
import { gameStats } from '../../../src/engine/stats';
import { figureText, sampleText } from '../../../src/i18n/statText';
import { TeamBuilder } from '../../support/builders';
import { paperGame } from '../../support/paperGame';

const team = new TeamBuilder();
const stats = gameStats(team.replay(paperGame(team)));

const printed = (counts: TeamCounts) =>
  mapValues(TEAM_STATS, (of) => [figureText(of(counts)), sampleText(of(counts))].filter(Boolean).join(', '));

test('every team figure of the paper game', () => {
  expect(printed(stats.team)).toEqual({
    plusMinus: '+6',
    goals: '4',
    assists: '3',
    hockeyAssists: '3',
    blocks: '3',
    unforced: '2',
    turns: '4',
    throwaways: '2',
    drops: '1',
    stalls: '1',
    completions: '6',
    attempts: '9',
    completionRate: '67%, 6 of 9',
    catchRate: '86%, 6 of 7',
    huckRate: '50%, 1 of 2',
    pointsPlayed: '8',
    oPoints: '4',
    dPoints: '4',
    holds: '3',
    breaks: '2',
    holdRate: '75%, 3 of 4',
    breakRate: '50%, 2 of 4',
    cleanHoldRate: '50%, 1 of 2',
    breakChanceRate: '67%, 2 of 3',
    oLineConversion: '50%, 2 of 4',
    dLineConversion: '50%, 2 of 4',
    averageHang: '5.0 s, 2 pulls',
    huck: '2',
    layout: '1',
    sky: '1',
    greatest: '0',
    callahan: '1',
  });
});

test('their figures are the other side of ours', () => {
  expect([theirHolds, theirBreaks, theirTurnovers].map((of) => of(stats.team))).toEqual([2, 1, 5]);
});

test.each<[string, PlayerStat, Basis, string]>([
  ['Ana', 'completionRate', 'totals', '67%'],
  ['Ana', 'hockeyAssists', 'totals', '2'],
  ['Ana', 'holdRate', 'totals', '67%'],
  ['Ana', 'breakRate', 'totals', '—'],
  ['Ben', 'catchRate', 'totals', '50%'],
  ['Ben', 'plusMinus', 'totals', '0'],
  ['Iris', 'plusMinus', 'totals', '−2'],
  ['Hugo', 'holdRate', 'totals', '100%'],
  ['Hugo', 'breakRate', 'totals', '50%'],
  ['Cleo', 'goals', 'perPoint', '0.67'],
  ['Iris', 'plusMinus', 'perPoint', '−0.50'],
  ['Hugo', 'pointsPlayed', 'perPoint', '5'],
  ['Ben', 'catchRate', 'perPoint', '50%'],
])('%s’s %s (%s) is %s', (name, stat, basis, text) => {
  expect(figureText(playerFigure(stat, stats.players[team.idOf(name)], basis))).toBe(text);
});

test('playing time is over all of the team’s points', () => {
  expect(playingTime(stats.players[team.idOf('Hugo')], stats.team)).toEqual({ made: 5, of: 8 });
});

test('with nothing to divide by, a figure is a dash', () => {
  expect(new Set(Object.values(printed(noStats().team)))).toEqual(new Set(['0', '—']));
  expect(figureText(playerFigure('assists', stats.unknown, 'perPoint'))).toBe('—');
});

test('rounding never makes a rate perfect or blank', () => {
  expect([0, 1, 399, 400].map((made) => figureText(percent({ made, of: 400 })))).toEqual([
    '0%',
    '1%',
    '99%',
    '100%',
  ]);
});
