import { halfScoreFor, receivesPull, resultOf } from '../../../src/engine/replay';
import { gameStats } from '../../../src/engine/stats';
import { pointsTo, TeamBuilder } from '../../support/builders';

let team: TeamBuilder;
beforeEach(() => (team = new TeamBuilder()));

const replay = (points, game = {}) => team.replay(team.game(points, game));
const outcome = (point) => replay([point]).points[0].outcome;
const flags = (point) => outcome(point).plays.map(({ flag }) => flag);

describe('possession', () => {
  test.each([
    ['O', 'us', 'open'],
    ['D', 'them', 'open'],
    ['O A>B throwaway:B', 'them', 'open'],
    ['O drop:A>B', 'them', 'open'],
    ['O stall:A', 'them', 'open'],
    ['D block:A', 'us', 'open'],
    ['D turn', 'us', 'open'],
    ['O goal:A>B', 'us', 'us'],
    ['D callahan:A', 'us', 'us'],
    ['D concede', 'them', 'them'],
    ['O throwaway:A concede+callahan', 'them', 'them'],
  ])('after "%s" it is %s and the point is %s', (point, possession, result) => {
    expect(outcome(point)).toMatchObject({ possession, result, isFlagged: false });
  });

  test('the receiver holds the disc, and nobody does after a turnover', () => {
    expect(outcome('O A>B').holderId).toBe(team.idOf('B'));
    expect(outcome('O A>?').holderId).toBeNull();
    expect(outcome('O A>B throwaway:B block:C').holderId).toBeUndefined();
  });
});

describe('amber', () => {
  test('one gap makes one flag, and the goal still scores', () => {
    expect(flags('D A>B B>C goal:C>D')).toEqual(['theyHadDisc', null, null]);
    expect(flags('O A>B concede')).toEqual([null, 'weHadDisc']);
    expect(replay(['D goal:A>B', 'O concede'])).toMatchObject({ scoreUs: 1, scoreThem: 1 });
  });

  test('only what follows the first score counts for nothing', () => {
    const game = replay(['D goal:A>B B>C concede']);
    expect(game.points[0].outcome.plays.map(({ flag }) => flag)).toEqual([
      'theyHadDisc',
      'afterScore',
      'afterScore',
    ]);
    expect(game).toMatchObject({ scoreUs: 1, scoreThem: 0, reviewPointId: game.points[0].outcome.point.id });
    expect(gameStats(game).team.completions).toBe(1);
  });
});

describe('the game’s end', () => {
  test('it is scheduled, live, then final at game-to or by hand', () => {
    expect(replay([]).status).toBe('scheduled');
    expect(replay(pointsTo(14, 12)).status).toBe('live');
    expect(resultOf(replay(pointsTo(15, 12)))).toBe('won');
    expect(resultOf(replay(pointsTo(3, 15)))).toBe('lost');
    expect(resultOf(replay(pointsTo(9, 9), { endedAt: 1 }))).toBe('tied');
  });

  test('points past a lowered game-to are kept', () => {
    expect(replay(pointsTo(9, 4), { gameTo: 7 })).toMatchObject({
      status: 'final',
      scoreUs: 9,
      scoreThem: 4,
    });
  });

  test('an earlier point with no score needs review, unless it was cut short', () => {
    const game = replay(['O A>B', { plays: 'D turn', cutShort: true }, 'O A>B']);
    expect(game.points.map(({ needsReview }) => needsReview)).toEqual([true, false, false]);
    expect(game.current.number).toBe(3);
  });
});

describe('who receives', () => {
  const breaks = (count) => Array(count).fill('D callahan:A');

  test('the team that scored pulls', () => {
    expect(receivesPull(replay([], { startOffense: false }))).toBe(false);
    expect(receivesPull(replay(['O goal:A>B']))).toBe(false);
    expect(receivesPull(replay(['D concede']))).toBe(true);
  });

  test('a team that pulled first and scores the eighth goal receives next', () => {
    const next = (count) => receivesPull(replay(breaks(count), { startOffense: false }));
    expect([next(7), next(8), next(9)]).toEqual([false, true, false]);
  });

  test('half-time can be called early or switched off', () => {
    expect([15, 13, 10, 1].map(halfScoreFor)).toEqual([8, 7, 5, 1]);
    expect(replay(breaks(9), { halfAfterIndex: 3 }).halfAfter).toBe(3);
    expect(replay(breaks(2), { halfAfterIndex: 3 }).halfAfter).toBeNull();
    expect(replay(breaks(9), { halfAtScore: null }).halfAfter).toBeNull();
  });
});

describe('tracked on two devices', () => {
  test('of two points with one index the one that scores counts, else the earlier', () => {
    const scoring = replay([
      { plays: 'O A>B', index: 1 },
      { plays: 'O goal:C>D', index: 1 },
    ]);
    expect(scoring).toMatchObject({
      scoreUs: 1,
      points: [{ needsReview: true, rivals: [{ result: 'open' }] }],
    });
    const both = replay([
      { plays: 'O throwaway:A concede', index: 1 },
      { plays: 'O goal:C>D', index: 1 },
    ]);
    expect(both).toMatchObject({ scoreUs: 0, scoreThem: 1 });
  });

  test.each([
    ['B>C C>D', 'B>E goal:E>F', ['B', 'E', 'F']],
    ['B>C', 'B>E E>F F>G', ['B', 'C']],
    ['goal:B>C', 'B>E goal:E>F', ['B', 'C']],
  ])('of the runs "%s" and "%s" only one counts', (first, second, receivers) => {
    const game = team.game();
    const point = team.point(game, { plays: `O A>B ${first}`, index: 1 });
    team.run(point, second, { from: 2, loggedBy: 'other' });
    const [
      {
        outcome: { plays },
        needsReview,
      },
    ] = team.replay(game).points;
    expect(plays.map(({ action }) => action.receiverId)).toEqual(receivers.map((name) => team.idOf(name)));
    expect(needsReview).toBe(true);
  });

  test('the device whose run was set aside can go on tracking', () => {
    const game = team.game();
    const point = team.point(game, { plays: 'O A>B', index: 1 });
    team.run(point, 'A>C C>D', { loggedBy: 'other' });
    team.run(point, 'B>G', { from: team.replay(game).current.outcome.nextSeq, loggedBy: 'other' });
    expect(team.replay(game).current.outcome.holderId).toBe(team.idOf('G'));
  });
});
