import Papa from 'papaparse';
import { playByPlayCsv } from '../../../src/csv/export/playByPlay';
import { playerStatsCsv } from '../../../src/csv/export/playerStats';
import { writeCsv } from '../../../src/csv/export/write';
import { gameStats } from '../../../src/engine/stats';
import { exportWords } from '../../../src/i18n/exportWords';
import type { Game } from '../../../src/types/records';
import { fileName } from '../../../src/utils/fileName';
import { TeamBuilder } from '../../support/builders';
import { paperGame } from '../../support/paperGame';

const team = new TeamBuilder();
const roster = new Map(team.records.players.map((player) => [player.id, player]));
const game = paperGame(team, { tournament: 'Regionals' });
const read = (text: string) =>
  Papa.parse<Record<string, string>>(text, { header: true, skipEmptyLines: true }).data;
const playsOf = (...games: Game[]) =>
  read(
    playByPlayCsv(
      games.map((each) => team.replay(each)),
      roster,
      exportWords,
    ),
  );
const brief = ({ Point, Play, Player, Receiver, Tags, Note }: Record<string, string>) =>
  [Point, Play, Player, Receiver, Tags, Note].join('|');

test('a file is marked as UTF-8, and quotes what needs it', () => {
  expect(writeCsv([['Inès', 'a, "b"', null, -2]])).toBe('\uFEFFInès,"a, ""b""",,-2\r\n');
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1\n+1'])('the name %j stays text', (name) => {
  expect(writeCsv([[name]])).toBe(`\uFEFF"'${name}"\r\n`);
});

test('player stats have a row for each player, then the unknown one', () => {
  const rows = read(playerStatsCsv(gameStats(team.replay(game)), roster, exportWords));
  expect(rows).toHaveLength(15);
  expect(rows[8]).toMatchObject({
    Number: '9',
    Player: 'Iris',
    'Plus-minus': '-2',
    'Completion %': '33.3',
    'Hold %': '',
    'Break %': '50',
    Huck: '1',
  });
  expect(rows[14]).toMatchObject({ Number: '', Player: 'Unknown', Assists: '1' });
});

test('the play-by-play has every pull and play in order', () => {
  const rows = playsOf(game);
  expect(rows).toHaveLength(22);
  expect(rows[2]).toEqual({
    Date: '2026-06-13 10:00',
    Tournament: 'Regionals',
    Opponent: 'Ironwood',
    Point: '2',
    'Started on': 'Defense',
    'Our score': '2',
    'Their score': '0',
    Play: 'Pull',
    Player: 'Hugo',
    Receiver: '',
    Tags: '',
    'Hang time (s)': '6.1',
    Note: 'Caught',
    Line: 'Hugo, Iris, Jon, Kim, Leo, Mia, Noah',
  });
  expect([...rows.slice(0, 2), ...rows.slice(-3)].map(brief)).toEqual([
    '1|Pass|Ana|Ben||',
    '1|Goal|Ben|Cleo|Huck, Sky|',
    '6|Goal|Unknown|Cleo||',
    '7|They scored||||',
    '8|Goal||||Score only',
  ]);
});

test('it notes flagged plays and empty points, and gives a dropped pull no thrower', () => {
  expect(playsOf(team.game(['O drop:?>A goal:A>B B>C']), team.game([]), team.game(['D'])).map(brief)).toEqual(
    [
      '1|Drop||Ana||',
      '1|Goal|Ana|Ben||Flagged: they had the disc',
      '1|Pass|Ben|Cleo||Not counted: after the score',
      '1|||||No plays',
    ],
  );
});

test('a pull that has only a hang time has its row', () => {
  const rows = playsOf(team.game([{ plays: 'D concede', pullHangMs: 4200 }]));
  expect(rows[0]).toMatchObject({ Play: 'Pull', 'Hang time (s)': '4.2', Note: '' });
});

test.each([
  ['Riverside vs A/B', 'Riverside-vs-A-B-recap.png'],
  ['../Zürich: "Who?" <1>\\*|', 'Zürich-Who-1-recap.png'],
  ['///', 'recap.png'],
])('%j makes a valid file name', (subject, name) => {
  expect(fileName(subject, 'recap', 'png')).toBe(name);
});

test('a file name fits in 255 bytes', () => {
  expect(Buffer.byteLength(fileName('🥏'.repeat(120), 'play-by-play', 'csv'))).toBeLessThanOrEqual(255);
});
