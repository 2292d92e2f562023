import { resolveRivalPoints, resolveRivalRuns } from '../../../src/store/commands/rivals';
import { TeamBuilder } from '../../support/builders';
import { gameUnderRepair } from '../../support/repairs';

describe('a point tracked twice', () => {
  async function open() {
    const team = new TeamBuilder();
    const record = team.game(['O goal:A>B', 'D callahan:D']);
    const rival = team.point(record, { index: 1, plays: 'O stall:A concede' });
    return { game: await gameUnderRepair(team, record), rival };
  }

  test('keeping the version that counts leaves the score alone', async () => {
    const { game } = await open();
    game.run(resolveRivalPoints, game.pointId(1), game.pointId(1));
    expect(game.replay()).toMatchObject({ scoreUs: 2, scoreThem: 0, reviewPointId: null });
  });

  test('keeping the other makes it count', async () => {
    const { game, rival } = await open();
    game.run(resolveRivalPoints, game.pointId(1), rival.id);
    expect(game.replay()).toMatchObject({ scoreUs: 1, scoreThem: 1, reviewPointId: null });
  });

  test('keeping both makes them successive points', async () => {
    const { game, rival } = await open();
    game.run(resolveRivalPoints, game.pointId(1));
    expect(game.pointId(2)).toBe(rival.id);
    expect(game.replay()).toMatchObject({ scoreUs: 2, scoreThem: 1, reviewPointId: null });
  });

  test('keeping a version that is gone deletes nothing', async () => {
    const { game } = await open();
    game.run(resolveRivalPoints, game.pointId(1), 'gone');
    expect(game.replay().points[0].rivals).toHaveLength(1);
  });
});

describe('two runs of plays in one point', () => {
  /** The other device's runs, by the `seq` at which each begins. */
  async function open(plays: string, others: Record<number, string>) {
    const team = new TeamBuilder();
    const record = team.game([plays]);
    const [[rival]] = Object.entries(others).map(([from, run]) =>
      team.run(team.records.points[0], run, { from: Number(from), loggedBy: 'other' }),
    );
    return { game: await gameUnderRepair(team, record), rival };
  }

  test('keeping one deletes the other from the fork on', async () => {
    const { game, rival } = await open('O A>B B>C goal:C>D', { 2: 'B>E goal:E>F' });
    game.run(resolveRivalRuns, game.pointId(1), 'gone');
    expect(game.outcome(1).rivalRuns).toHaveLength(1);
    game.run(resolveRivalRuns, game.pointId(1), rival.id);
    expect(game.words(1)).toEqual(['Ana to Ben', 'Ben to Eve', 'Goal: Eve to Finn']);
    expect(game.replay().reviewPointId).toBeNull();
  });

  test.each([
    [
      'the scoring run goes last',
      'O A>B goal:C>D',
      { 2: 'B>E E>C' },
      ['Ana to Ben', 'Ben to Eve', 'Eve to Cleo', 'Goal: Cleo to Dan'],
    ],
    [
      'also from the first play',
      'O A>B B>C',
      { 1: 'goal:C>D' },
      ['Ana to Ben', 'Ben to Cleo', 'Goal: Cleo to Dan'],
    ],
    [
      'without a score the earlier goes first',
      'O A>B B>C',
      { 2: 'C>D D>E' },
      ['Ana to Ben', 'Ben to Cleo', 'Cleo to Dan', 'Dan to Eve'],
    ],
  ])('keeping both: %s', async (_, plays, others, words) => {
    const { game } = await open(plays, others);
    game.run(resolveRivalRuns, game.pointId(1));
    expect(game.words(1)).toEqual(words);
    expect(game.replay().reviewPointId).toBeNull();
  });

  test('keeping two scoring runs leaves the score alone and flags the second', async () => {
    const { game } = await open('O goal:A>B', { 1: 'stall:A concede' });
    game.run(resolveRivalRuns, game.pointId(1));
    expect(game.flags(1)).toEqual([null, 'afterScore', 'afterScore']);
    expect(game.replay()).toMatchObject({ scoreUs: 1, scoreThem: 0 });
  });
});
