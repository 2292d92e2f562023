import pick from 'lodash/pick';
import pickBy from 'lodash/pickBy';
import { PLAY_COUNTS } from '../../../src/engine/counts';
import { gameStats } from '../../../src/engine/stats';
import { TeamBuilder } from '../../support/builders';

/** Who got what for one point's plays, by name. */
function creditFor(point: string) {
  const team = new TeamBuilder();
  const { players, unknown } = gameStats(team.replay(team.game([point])));
  const rows = [...team.records.players.map(({ id, name }) => [name, players[id]]), ['Unknown', unknown]];
  const credits = rows.map(([name, counts]) => [name, pickBy(pick(counts, PLAY_COUNTS))]);
  return Object.fromEntries(credits.filter(([, credit]) => Object.keys(credit).length > 0));
}

const assist = { completions: 1, assists: 1 };
const goal = { catches: 1, goals: 1 };

test.each([
  [
    'a goal, its assist and its hockey assist',
    'O A>B goal:B>C',
    { Ana: { completions: 1, hockeyAssists: 1 }, Ben: { catches: 1, ...assist }, Cleo: goal },
  ],
  [
    'no hockey assist across a turnover',
    'O A>B stall:B turn goal:B>C',
    { Ana: { completions: 1 }, Ben: { catches: 1, stalls: 1, ...assist }, Cleo: goal },
  ],
  ['a drop, which is no attempt even as a huck', 'O drop:A>B+huck', { Ana: { huck: 1 }, Ben: { drops: 1 } }],
  ['a dropped pull', 'O drop:?>B', { Ben: { drops: 1 } }],
  ['our Callahan', 'D callahan:D+layout', { Dan: { blocks: 1, goals: 1, callahan: 1, layout: 1 } }],
  ['their Callahan', 'O throwaway:A concede+callahan', { Ana: { throwaways: 1 } }],
  [
    'each tag of a throw',
    'O A>B+huck+greatest+layout+sky',
    {
      Ana: { completions: 1, huck: 1, hucksCompleted: 1, greatest: 1 },
      Ben: { catches: 1, layout: 1, sky: 1 },
    },
  ],
  ['an unknown player', 'O goal:?>C', { Unknown: assist, Cleo: goal }],
  ['an amber goal', 'D goal:B>C', { Ben: assist, Cleo: goal }],
  ['nothing after the score', 'O goal:B>C C>D', { Ben: assist, Cleo: goal }],
])('credit for %s', (_, point, credit) => {
  expect(creditFor(point)).toEqual(credit);
});

test('both players in a substitution get the point', () => {
  const team = new TeamBuilder();
  const [outId, inId] = [team.idOf('G'), team.idOf('H')];
  const { players } = gameStats(
    team.replay(team.game([{ plays: 'O A>B goal:B>C', subs: [{ inId, outId, afterSeq: 1 }] }])),
  );
  expect(players[outId]).toMatchObject({ oPoints: 1, holds: 1 });
  expect(players[inId]).toEqual(players[outId]);
});

test('a point cut short is played, but neither held nor lost', () => {
  const team = new TeamBuilder();
  const stats = gameStats(team.replay(team.game([{ plays: 'O A>B', cutShort: true }])));
  expect(stats.team).toMatchObject({ oPoints: 1, oDecided: 0, holds: 0 });
});
