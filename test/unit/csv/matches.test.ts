import { importedPlayerId } from '../../../src/csv/ids';
import { findOnRoster, settleNames } from '../../../src/csv/season/matches';
import { TeamBuilder } from '../../support/builders';

/** The player found for each name, with "?" after a guess. */
function matched(team: TeamBuilder, names: string[]) {
  const found = findOnRoster(team.id, names, team.records.players);
  return names.map((name) => {
    const choice = found.get(name);
    return choice?.kind === 'player' ? choice.player.name + (choice.isGuess ? '?' : '') : null;
  });
}

test.each([
  [['Finn O’Leary'], ["finn  o'leary"], ['Finn O’Leary']],
  [
    ['Maya Okafor', 'Eli Rosen'],
    ['Maya', 'Rosen'],
    ['Maya Okafor?', 'Eli Rosen?'],
  ],
  [['Sam Ito', 'Sam Lund'], ['Sam L.'], ['Sam Lund?']],
  [['Sam Ito', 'Sam Lund'], ['Sam'], [null]],
  [['Sam Ito'], ['Sam', 'Ito'], [null, null]],
  [['Sam Ito'], ['Sam', 'Sam Ito'], [null, 'Sam Ito']],
  [['Sam Ito'], ['Sam S', 'S', 'Samuel', '...'], [null, null, null, null]],
  [['Sam', 'Sam'], ['Sam'], ['Sam?']],
])('on a roster of %j, %j are %j', (roster, names, players) => {
  expect(matched(new TeamBuilder({}, roster), names)).toEqual(players);
});

test('a player from an earlier import is found after a renaming', () => {
  const team = new TeamBuilder({}, []);
  team.player({ id: importedPlayerId(team.id, 'Wheels'), name: 'Wren Castellano', number: 3 });
  expect(matched(team, ['Wheels'])).toEqual(['Wren Castellano']);
});

test('active newcomers get the free numbers first, and are archived when none is left', () => {
  const team = new TeamBuilder(
    {},
    Array.from({ length: 97 }, (_, at) => `Player ${at}`),
  );
  team.player({ name: 'Zed', number: 98, active: false });
  const names = ['Old', 'A', 'B', 'C', 'D'];
  expect(
    settleNames(names, (name) => ({ kind: 'new', active: name !== 'Old' }), team.records.players),
  ).toMatchObject([
    { active: false },
    { active: true, number: 99 },
    { active: true, number: 0 },
    { active: true, number: 98 },
    { active: false },
  ]);
});
