import { bestGroups, connectionsOf, pairsOf } from '../../../src/engine/combinations';
import { rowKey } from '../../../src/engine/counts';
import { percent } from '../../../src/engine/measures';
import { leaders, playerRows, sortRows, topPerformers, type Sort } from '../../../src/engine/playerRows';
import { rank, type Direction } from '../../../src/engine/ranking';
import { gameStats } from '../../../src/engine/stats';
import { TeamBuilder } from '../../support/builders';
import { paperGame } from '../../support/paperGame';

const team = new TeamBuilder();
const roster = new Map(team.records.players.map((player) => [player.id, player]));
const stats = gameStats(team.replay(paperGame(team)));
const rows = playerRows(stats, roster);
const initials = (ids: (string | null)[]) => ids.map((id) => roster.get(id)?.name[0] ?? '?').join('');

describe('rates', () => {
  const ranked = (rates: string, direction?: Direction) =>
    rank(
      rates.split(' '),
      (rate) => {
        const [made, of] = rate.split('/').map(Number);
        return percent({ made, of });
      },
      direction,
    )
      .map(({ item, isSmallSample }) => (isSmallSample ? `(${item})` : item))
      .join(' ');

  test('a small sample is not ranked above a large one, in either direction', () => {
    const rates = '0/0 1/1 30/50 0/2 19/20 5/6';
    expect(ranked(rates)).toBe('19/20 30/50 (5/6) (0/2) (1/1) (0/0)');
    expect(ranked(rates, 'asc')).toBe('30/50 19/20 (5/6) (0/2) (1/1) (0/0)');
  });

  test('what is small depends on the largest sample, within limits', () => {
    expect(ranked('6/8 5/5 4/4')).toBe('5/5 6/8 (4/4)');
    expect(ranked('500/600 19/19 20/20')).toBe('20/20 500/600 (19/19)');
  });

  test('of two equal rates the larger sample leads', () => {
    expect(ranked('20/20 40/40')).toBe('40/40 20/20');
  });
});

describe('players', () => {
  const order = (sort: Sort) => initials(sortRows(rows, sort, 'totals').map(({ item }) => item.id));

  test('the table sorts either way, with equals by number and the unknown player last', () => {
    expect(order({ by: 'plusMinus', direction: 'desc' })).toBe('CHLJKBDEFGMNAI?');
    expect(order({ by: 'plusMinus', direction: 'asc' })).toBe('IABDEFGMNJKCHL?');
    expect(order({ by: 'name', direction: 'desc' })).toBe('NMLKJIHGFEDCBA?');
  });

  test('only those who played have a row, and the unknown player only with a play', () => {
    const onePoint = gameStats(team.replay(team.game(['O goal:A>B'])));
    expect(initials(playerRows(onePoint, roster).map(({ id }) => id))).toBe('ABCDEFG');
  });

  test('leaders and top performers leave out the unknown player and anyone without the stat', () => {
    expect(initials(leaders(rows, 'assists').map(({ item }) => item.id))).toBe('BJ');
    expect(initials(topPerformers(rows).map(({ id }) => id))).toBe('CHL');
  });
});

describe('combinations', () => {
  const keyOf = (line: string) => rowKey([...line].map((initial) => team.idOf(initial)).sort());

  test('a pair has the points of every line that both were on', () => {
    const pairs = pairsOf(stats.lines);
    expect(pairs[keyOf('AB')]).toMatchObject({ oDecided: 3, holds: 2 });
    expect(pairs[keyOf('AG')]).toMatchObject({ oDecided: 2, holds: 1 });
    expect(pairs[keyOf('HI')]).toMatchObject({ oPoints: 0, dDecided: 4, breaks: 2 });
    expect(pairs[keyOf('GH')]).toBeUndefined();
  });

  test('a line that held once does not lead one that held five times in six', () => {
    const points = [
      'O(ABCDEFH) goal:A>B',
      ...Array(5).fill('O goal:A>B'),
      'O stall:A concede',
      'D(HIJKLMN) concede',
    ];
    const { lines } = gameStats(team.replay(team.game(points)));
    expect(bestGroups(lines, 'holdRate').map(({ item }) => rowKey(item))).toEqual(
      ['ABCDEFG', 'ABCDEFH'].map(keyOf),
    );
    expect(bestGroups(lines, 'breakRate')).toEqual([]);
  });

  test('connections have a direction, and the busiest comes first', () => {
    const passes = connectionsOf(gameStats(team.replay(team.game(['O B>A A>B B>? ?>A goal:A>B']))));
    expect(
      passes.map(({ throwerId, receiverId, ...counts }) => [initials([throwerId, receiverId]), counts]),
    ).toEqual([
      ['AB', { completions: 2, goals: 1 }],
      ['BA', { completions: 1, goals: 0 }],
    ]);
  });
});
