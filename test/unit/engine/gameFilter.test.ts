import { namesIn, narrow, recordOf } from '../../../src/engine/gameFilter';
import { pointsTo, TeamBuilder } from '../../support/builders';

const team = new TeamBuilder();
const games = [
  team.game(pointsTo(15, 9), { opponent: 'Sawmill', tournament: 'Regionals' }),
  team.game(pointsTo(11, 15), { opponent: 'sawmill' }),
  team.game(pointsTo(7, 7), { endedAt: 1 }),
  team.game(pointsTo(2, 0)),
].map((game) => team.replay(game));

test('a live game adds its goals to the record, but no result', () => {
  expect(recordOf(games)).toEqual({ won: 1, lost: 1, tied: 1, live: 1, scoreUs: 35, scoreThem: 31 });
});

test('names that differ only in case are one', () => {
  expect(namesIn(games, 'opponent')).toEqual(['Ironwood', 'Sawmill']);
  expect(narrow(games, 'opponent', 'SAWMILL')).toEqual({ name: 'Sawmill', games: games.slice(0, 2) });
});

test('a game without a tournament adds no choice', () => {
  expect(namesIn(games, 'tournament')).toEqual(['Regionals']);
});

test('a choice that no game bears lapses', () => {
  expect(narrow(games, 'tournament', 'Nationals')).toEqual({ name: null, games });
});
