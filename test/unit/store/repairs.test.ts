import { findPlay, lateSub, likelyFix, likelyPlay, nextToReview, retype } from '../../../src/engine/repair';
import { deleteGame, endGame } from '../../../src/store/commands/games';
import {
  deletePlay,
  deletePoint,
  editPlay,
  editPoint,
  insertPlay,
  insertScoreOnlyPoint,
  restorePlay,
  undoDelete,
} from '../../../src/store/commands/repairs';
import { noteTeam } from '../../../src/sync/access';
import { pointsTo, TeamBuilder } from '../../support/builders';
import type { FakeClock } from '../../support/fakeDevice';
import { gameUnderRepair } from '../../support/repairs';

let team: TeamBuilder;
beforeEach(() => {
  team = new TeamBuilder();
});

const open = (...game: Parameters<TeamBuilder['game']>) => gameUnderRepair(team, team.game(...game));

describe('editing a play', () => {
  test('a new scorer takes the goal', async () => {
    const game = await open(['O A>B goal:B>C']);
    game.run(editPlay, game.action(1, 1).id, team.play('goal:B>E+layout'));
    expect(game.statsOf('C').goals).toBe(0);
    expect(game.statsOf('E')).toMatchObject({ goals: 1, layout: 1 });
  });

  test('a goal changed to a Callahan loses its assist', async () => {
    const game = await open(['D goal:B>C+huck+layout']);
    const goal = game.action(1, 0);
    game.run(editPlay, goal.id, retype(goal, 'callahan'));
    expect(game.statsOf('B')).toMatchObject({ assists: 0, completions: 0, huck: 0 });
    expect(game.statsOf('C')).toMatchObject({ goals: 1, blocks: 1 });
    expect(game.action(1, 0).tags).toEqual(['layout', 'callahan']);
    expect(game.replay()).toMatchObject({ scoreUs: 1, reviewPointId: null });
  });

  test.each([
    ['a new receiver throws next', 'B>E', true, ['Ana to Ben', 'Ben to Eve', 'Goal: Eve to Dan']],
    ['a new thrower caught the pass before', 'E>C', true, ['Ana to Eve', 'Eve to Cleo', 'Goal: Cleo to Dan']],
    ['the chain can be declined', 'F>E', false, ['Ana to Ben', 'Finn to Eve', 'Goal: Cleo to Dan']],
    [
      'the chain makes nobody throw to themselves',
      'A>D',
      true,
      ['Ana to Ben', 'Ana to Dan', 'Goal: Cleo to Dan'],
    ],
    ['a throw to oneself is refused', 'B>B', true, ['Ana to Ben', 'Ben to Cleo', 'Goal: Cleo to Dan']],
    [
      'whoever drops it does not throw next',
      'drop:B>E',
      true,
      ['Ana to Ben', 'Drop by Eve, from Ben', 'Goal: Cleo to Dan'],
    ],
  ])('%s', async (_, play, keepChain, words) => {
    const game = await open(['O A>B B>C goal:C>D']);
    game.run(editPlay, game.action(1, 1).id, team.play(play), keepChain);
    expect(game.words(1)).toEqual(words);
  });

  test('naming an unknown receiver names the next thrower', async () => {
    const game = await open(['O A>? goal:?>C']);
    game.run(editPlay, game.action(1, 0).id, team.play('A>B'));
    expect(game.words(1)).toEqual(['Ana to Ben', 'Goal: Ben to Cleo']);
  });

  test('a play that is gone is left alone', async () => {
    const game = await open(['O A>B']);
    const { id } = game.action(1, 0);
    game.run(deletePlay, id);
    game.run(editPlay, id, team.play('A>C'));
    expect(game.run(deletePlay, id)).toBeNull();
    expect(game.words(1)).toEqual([]);
  });
});

describe('inserting a play', () => {
  test('it goes first, between two plays or last', async () => {
    const game = await open(['O A>B B>C']);
    game.run(insertPlay, game.pointId(1), 2, team.play('goal:C>D'));
    game.run(insertPlay, game.pointId(1), 1, team.play('B>E'), true);
    game.run(insertPlay, game.pointId(1), 0, team.play('G>A'));
    game.run(insertPlay, game.pointId(1), 0, team.play('G>G'));
    expect(game.words(1)).toEqual([
      'Gia to Ana',
      'Ana to Ben',
      'Ben to Eve',
      'Eve to Cleo',
      'Goal: Cleo to Dan',
    ]);
    expect(game.replay()).toMatchObject({ scoreUs: 1, reviewPointId: null });
  });

  test.each([
    ['O A>B C>D', 1, 'B>C'],
    ['O A>B B>D', 1, 'B>?'],
    ['O A>B', 0, '?>A'],
    ['D', 0, 'block:?'],
    ['D A>B', 0, 'turn'],
    ['O A>B concede', 1, 'throwaway:B'],
  ])('in "%s" the play missing at %i is likely %s', async (plays, at, play) => {
    const game = await open([plays]);
    expect(likelyPlay({ outcome: game.outcome(1), at })).toEqual(team.play(play));
  });
});

describe('amber plays', () => {
  test.each([
    ['D A>B', 'theirTurnover'],
    ['O A>B block:C', 'ourTurnover'],
    ['O goal:A>B goal:B>C', 'goalWasPass'],
    ['O goal:A>B goal:A>B', 'delete'],
    ['D concede goal:A>B B>C', 'delete'],
  ])('the last play of "%s" is fixed by %s', async (plays, kind) => {
    const game = await open([plays]);
    expect(likelyFix(findPlay(game.replay(), game.action(1, -1).id)).kind).toBe(kind);
  });

  test('review goes round the points that need it', async () => {
    const game = await open(['D goal:A>B', 'D concede', 'O concede']);
    const next = (afterId?: string) => nextToReview(game.replay(), afterId);
    expect([next(), next(game.pointId(1)), next(game.pointId(3))]).toEqual([1, 3, 1].map(game.pointId));
  });
});

describe('deleting a play', () => {
  test('a block in point 3 of a final game flags what follows and leaves the score alone', async () => {
    const game = await open(pointsTo(15, 0));
    game.run(deletePlay, game.action(3, 0).id);
    expect(game.flags(3)).toEqual(['theyHadDisc', null]);
    expect(game.replay()).toMatchObject({ status: 'final', scoreUs: 15, reviewPointId: game.pointId(3) });
  });

  test('the winning goal reopens its point and the game', async () => {
    const game = await open(pointsTo(15, 12));
    game.run(deletePlay, game.action(27, -1).id);
    expect(game.replay()).toMatchObject({
      status: 'live',
      scoreUs: 14,
      scoreThem: 12,
      current: { number: 27 },
    });
  });

  test('an earlier goal leaves its point unfinished, and a game ended by hand ended', async () => {
    const game = await open(pointsTo(2, 1), { endedAt: 5000 });
    game.run(deletePlay, game.action(1, -1).id);
    expect(game.replay().status).toBe('final');
    expect(game.replay().points[0].isUnfinished).toBe(true);
  });

  test('the last goal resumes a game ended mid-point, and Undo ends it as it was', async () => {
    const game = await open(['O goal:A>B', { plays: 'D block:A', cutShort: true }], { endedAt: 5000 });
    const deleted = game.run(deletePlay, game.action(1, 0).id);
    expect(game.replay()).toMatchObject({ status: 'live', current: { number: 2 } });
    game.run(restorePlay, deleted);
    expect(game.replay()).toMatchObject({ scoreUs: 1, reviewPointId: null, game: { endedAt: 5000 } });
  });

  test('Undo makes no rival of a play added in its place', async () => {
    const game = await open(['O A>B B>C goal:C>D']);
    const deleted = game.run(deletePlay, game.action(1, 1).id);
    game.run(insertPlay, game.pointId(1), 1, team.play('E>C'));
    game.run(restorePlay, deleted);
    expect(game.words(1)).toEqual(['Ana to Ben', 'Ben to Cleo', 'Eve to Cleo', 'Goal: Cleo to Dan']);
  });

  test('Undo works after the game has left memory', async () => {
    const game = await open(['O A>B+huck goal:B>C']);
    const deleted = game.run(deletePlay, game.action(1, 0).id);
    await (game.store.env.clock as FakeClock).advance(7000);
    expect(game.store.get(game.key)).toBeUndefined();
    expect(await undoDelete(game.store, deleted)).toBe(true);
    expect(game.action(1, 0)).toMatchObject(team.play('A>B+huck'));
  });

  test.each([
    ['point', (game) => game.run(deletePoint, game.pointId(1))],
    ['game', (game) => deleteGame(game.store, game.replay().game.id)],
    ['game’s copy on this device', (game) => game.store.forget(game.key)],
    ['role', (game) => noteTeam(game.store, team.id, { role: 'viewer' })],
  ])('Undo declines once the %s is gone', async (_, lose) => {
    const game = await open(['O A>B']);
    const deleted = game.run(deletePlay, game.action(1, 0).id);
    lose(game);
    const ledger = game.store.get(game.key);
    expect(await undoDelete(game.store, deleted)).toBe(false);
    expect(game.store.get(game.key)).toBe(ledger);
  });
});

describe('points', () => {
  test('tracking can start at 5–3, each side following from the score before', async () => {
    const game = await open();
    const scorers = ['us', 'them', 'us', 'us', 'them', 'us', 'them', 'us'] as const;
    scorers.forEach((side, after) => game.run(insertScoreOnlyPoint, after, side));
    expect(game.replay()).toMatchObject({ status: 'live', scoreUs: 5, scoreThem: 3, reviewPointId: null });
    const sides = game.replay().points.map(({ outcome }) => (outcome.point.startedOnOffense ? 'O' : 'D'));
    expect(sides.join('')).toBe('ODODDODO');
  });

  test('a missed point goes before or between the others', async () => {
    const game = await open(pointsTo(2, 0));
    game.run(insertScoreOnlyPoint, 1, 'them');
    game.run(insertScoreOnlyPoint, 0, 'them');
    expect(game.replay().points.map(({ outcome }) => outcome.result)).toEqual(['them', 'us', 'them', 'us']);
  });

  test('a deleted point takes its goal and its credit along', async () => {
    const game = await open(pointsTo(2, 1));
    game.run(deletePoint, game.pointId(1));
    expect(game.replay()).toMatchObject({ scoreUs: 1, scoreThem: 1 });
    expect(game.statsOf('C').goals).toBe(1);
  });

  test('the right starting side clears the flag and our puller', async () => {
    const game = await open([{ plays: 'D goal:A>B', pullerId: team.idOf('A') }]);
    game.run(editPoint, game.pointId(1), { startedOnOffense: true });
    expect(game.flags(1)).toEqual([null]);
    expect(game.outcome(1).point.pullerId).toBeNull();
  });

  test('a late substitute for the holder takes the disc, and both get the point', async () => {
    const game = await open(['O A>B']);
    game.run(editPoint, game.pointId(1), {
      subs: [lateSub(game.outcome(1), team.idOf('B'), team.idOf('H'))],
    });
    expect(game.outcome(1).holderId).toBe(team.idOf('H'));
    expect([game.statsOf('B').oPoints, game.statsOf('H').oPoints]).toEqual([1, 1]);
  });

  test('substitutions follow a changed line', async () => {
    const sub = (entering, leaving) => ({
      inId: team.idOf(entering),
      outId: team.idOf(leaving),
      afterSeq: 0,
    });
    const game = await open([{ plays: 'O', subs: [sub('H', 'A'), sub('I', 'B')] }]);
    game.run(editPoint, game.pointId(1), { lineup: [...'HJCDEFG'].map((initial) => team.idOf(initial)) });
    expect(game.outcome(1).point.subs).toEqual([sub('I', '?')]);
  });

  test('a last point that was cut short after all leaves the game ended', async () => {
    const game = await open([{ plays: 'O', scoreOnly: 'us' }], { endedAt: 5000 });
    game.run(editPoint, game.pointId(1), { scoreOnly: null, cutShort: true });
    expect(game.replay()).toMatchObject({ status: 'final', scoreUs: 0, reviewPointId: null });
  });
});

test('what is confirmed after the game was deleted does nothing', async () => {
  const record = team.game(['O A>B']);
  const game = await gameUnderRepair(team, record);
  const pointId = game.pointId(1);
  deleteGame(game.store, record.id);
  const deleted = game.store.get(game.key);
  game.run(endGame);
  game.run(deletePoint, pointId);
  deleteGame(game.store, record.id);
  expect(game.store.get(game.key)).toBe(deleted);
});
