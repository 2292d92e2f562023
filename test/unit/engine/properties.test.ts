import fc from 'fast-check';
import sumBy from 'lodash/sumBy';
import { PLAY_COUNTS } from '../../../src/engine/counts';
import { gameStats } from '../../../src/engine/stats';
import { addUp } from '../../../src/engine/totals';
import { decodeStats, encodeStats } from '../../../src/store/codec/statsCodec';
import { ACTION_TYPES, TAGS } from '../../../src/types/records';
import { TeamBuilder } from '../../support/builders';

fc.configureGlobal({ seed: 20_270_107, numRuns: 200 });

const PLAYERS = ['a', 'b', 'c', 'd'];
const anyPlayer = fc.constantFrom(null, ...PLAYERS);
const anyKey = fc.integer({ min: -2, max: 16 }).map((half) => half / 2);

const anyAction = fc.record({
  type: fc.constantFrom(...ACTION_TYPES),
  actorId: anyPlayer,
  receiverId: anyPlayer,
  tags: fc.array(fc.constantFrom(...TAGS), { maxLength: 5 }),
  seq: anyKey,
  loggedBy: fc.constantFrom('one', 'two', 'three'),
  deleted: fc.boolean(),
});

const anyPoint = fc.record({
  index: anyKey,
  startedOnOffense: fc.boolean(),
  lineup: fc.array(fc.constantFrom(...PLAYERS), { maxLength: 7 }),
  subs: fc.array(fc.record({ inId: fc.constantFrom(...PLAYERS), outId: anyPlayer, afterSeq: anyKey }), {
    maxLength: 2,
  }),
  scoreOnly: fc.constantFrom(null, null, 'us', 'them'),
  cutShort: fc.boolean(),
  actions: fc.array(anyAction, { maxLength: 20 }),
});

const anyReplay = fc.array(anyPoint, { maxLength: 8 }).map((points) => {
  const team = new TeamBuilder({}, []);
  const game = team.game([], { gameTo: 3 });
  for (const { actions, ...fields } of points) {
    const pointId = team.point(game, { plays: 'O()', ...fields }).id;
    team.records.actions.push(
      ...actions.map((action) => ({ ...team.stamp(), ...action, pointId, createdAt: 0 })),
    );
  }
  return () => ({ team, game, replay: team.replay(game) });
});

test('replay never throws, and the score is the points won', () => {
  fc.assert(
    fc.property(anyReplay, (play) => {
      const { replay } = play();
      const { holds, breaks, oDecided, dDecided } = gameStats(replay).team;
      expect([replay.scoreUs, replay.scoreUs + replay.scoreThem]).toEqual([
        holds + breaks,
        oDecided + dDecided,
      ]);
    }),
  );
});

test('the order in which records arrived does not matter', () => {
  fc.assert(
    fc.property(anyReplay, (play) => {
      const { team, game, replay } = play();
      team.records.points.reverse();
      team.records.actions.reverse();
      expect(team.replay(game)).toEqual(replay);
    }),
  );
});

test('team totals are the sum of the players’ and the unknown’s', () => {
  fc.assert(
    fc.property(anyReplay, (play) => {
      const { team, players, unknown } = gameStats(play().replay);
      const rows = [unknown, ...Object.values(players)];
      expect(PLAY_COUNTS.map((count) => sumBy(rows, count))).toEqual(PLAY_COUNTS.map((count) => team[count]));
    }),
  );
});

test('totals patched for one game equal totals added up afresh, from stored stats too', () => {
  fc.assert(
    fc.property(fc.array(anyReplay, { minLength: 4, maxLength: 5 }), (plays) => {
      const [removed, added, ...kept] = plays.map((play) => gameStats(play().replay));
      const stored = [added, ...kept].map((stats) => decodeStats(JSON.parse(encodeStats(stats))));
      expect(addUp([added, ...kept], addUp([removed, ...kept])).stats).toEqual(addUp(stored).stats);
    }),
    { numRuns: 50 },
  );
});
