import { readSeason } from '../../../src/csv/season/read';
import { failureOf, point, seasonFile, SEVEN } from './files';

const hold = (score, details) => point('O', score, ['Offense Catch Ada Bo', 'Offense Goal Bo Cy'], details);
const read = (...points) => readSeason(seasonFile(...points));
const endings = ({ points }) =>
  points.map(({ scoreOnly, cutShort, plays }) => scoreOnly ?? (cutShort ? 'cut' : plays.at(-1).type));

describe('games and points', () => {
  test('groups rows by start and opponent, and sorts the games', () => {
    const { games, names, notes } = read(
      hold('1-0', { start: '2024-05-19 10:00' }),
      hold('1-0', { opponent: 'Otters' }),
      hold('1-0'),
      hold('2-0', { opponent: 'Otters' }),
    );
    expect(games.map(({ start, opponent, score }) => [start, opponent, score.us])).toEqual([
      ['2024-05-18 09:30', 'Herons', 1],
      ['2024-05-18 09:30', 'Otters', 2],
      ['2024-05-19 10:00', 'Herons', 1],
    ]);
    expect(games[0].tournament).toBe('Lakeside Cup');
    expect(names).toEqual(SEVEN);
    expect(notes).toEqual([]);
  });

  test.each([
    ['Offense Drop Ada Bo', '0-0', [['drop', 'Ada', 'Bo']]],
    ['Offense Catch Anonymous Zed', '0-0', [['pass', null, 'Zed']]],
    ['Offense Throwaway Ada Bo', '0-0', [['throwaway', 'Ada', null]]],
    ['OFFENCE STALL Ada', '0-0', [['stall', 'Ada', null]]],
    ['Offense MiscPenalty Ada', '0-0', [['throwaway', null, null]]],
    [
      'Offense Callahan Ada',
      '0-1',
      [
        ['throwaway', 'Ada', null],
        ['opp_goal', null, null, 'callahan'],
      ],
    ],
    ['Defense D Di', '0-0', [['block', 'Di', null]]],
    ['Defense Callahan Di', '1-0', [['callahan', 'Di', null, 'callahan']]],
    ['Defense Throwaway', '0-0', [['opp_turn', null, null]]],
    ['Defense OpponentCatch', '0-0', []],
  ])('%s', (event, score, plays) => {
    const { games, notes } = read(point('O', score, [event]));
    expect(
      games[0].points[0].plays.map(({ type, actor, receiver, tags }) => [type, actor, receiver, ...tags]),
    ).toEqual(plays);
    expect(notes).toEqual([]);
  });

  test.each([
    [['Pull Ed 4.26'], 'landed', 4300, []],
    [['PullOb Ed'], 'brick', null, []],
    [['Pull Ed 15.2'], 'landed', null, ['badHangTime']],
    [['PullOb Bo', 'Pull Ed 5'], 'landed', 5000, ['repeatedPull']],
  ])('pulls %j', (pulls, outcome, hangMs, codes) => {
    const { games, notes } = read(
      point(
        'D',
        '0-0',
        pulls.map((pull) => `Defense ${pull}`),
      ),
    );
    expect(games[0].points[0].pull).toEqual({ puller: 'Ed', outcome, hangMs });
    expect(notes.map(({ code }) => code)).toEqual(codes);
  });

  test('the clock cuts a point short, and makes none between points', () => {
    const [game] = read(
      hold('1-0'),
      point('D', '1-0', ['Cessation EndOfFirstQuarter', 'Defense Pull Ed', 'Cessation Halftime']),
      hold('2-0'),
      point('D', '2-0', ['Defense D Di']),
    ).games;
    expect(endings(game)).toEqual(['goal', 'cut', 'goal', 'cut']);
    expect(game.pointsBeforeHalf).toBe(2);
  });
});

describe('what is left out or changed', () => {
  test('a goal that the score columns do not show', () => {
    const { games, notes } = read(hold('1-0'), point('O', '1-0', ['Offense Goal Bo Cy']), hold('2-0'));
    expect(endings(games[0])).toEqual(['goal', 'goal']);
    expect(notes).toEqual([{ code: 'phantomScore', row: 4 }]);
  });

  test('points that have no rows', () => {
    const { games, notes } = read(hold('1-0'), hold('3-1'));
    expect(endings(games[0])).toEqual(['goal', 'us', 'them', 'goal']);
    expect(notes).toEqual([{ code: 'unexplainedScore', row: 5, us: 1, them: 1 }]);
  });

  test('a point that lacks its scoring row keeps its plays and its side', () => {
    const { games, notes } = read(point('O', '0-1', ['Offense Drop Ada Bo']), hold('1-1'));
    expect(endings(games[0])).toEqual(['them', 'goal']);
    expect(games[0].points[0]).toMatchObject({ startedOnOffense: true, plays: [{ type: 'drop' }] });
    expect(notes).toEqual([{ code: 'unexplainedScore', row: 2, us: 0, them: 1 }]);
  });

  test('a final score that only the last row shows', () => {
    expect(read(hold('1-0'), point('D', '1-1', ['Cessation GameOver'])).games[0].score).toEqual({
      us: 1,
      them: 1,
    });
  });

  test('an unknown action', () => {
    const { games, notes } = read(point('O', '1-0', ['Offense Pivot Ada', 'Offense Goal Ada Bo']));
    expect(games[0].points[0].plays).toHaveLength(1);
    expect(notes).toEqual([{ code: 'unknownAction', row: 2, eventType: 'Offense', action: 'Pivot' }]);
  });

  test('long names are cut once and stay distinct', () => {
    const players = ['x'.repeat(41), 'x'.repeat(42)];
    const { games, notes } = read(hold('1-0', { players }), hold('2-0', { players }));
    expect(games[0].points[1].players).toEqual(['x'.repeat(40), `${'x'.repeat(38)} 2`]);
    expect(notes.map(({ code }) => code)).toEqual(['nameCut', 'nameCut']);
  });
});

describe('files as people save them', () => {
  const clean = seasonFile(hold('1-0'), point('D', '1-1', ['Defense Pull Ed 4.2', 'Defense Goal']));

  test.each([
    ['semicolons and decimal commas', clean.replaceAll(',', ';').replace('4.2', '4,2')],
    ['tabs', clean.replaceAll(',', '\t')],
    ['a title and empty rows', `Our season\r\n\r\n${clean.replaceAll('\n', '\r\n,,\r\n')}`],
    ['no last line break', clean.trimEnd()],
    ['a corrected heading', clean.replace('Tournamemnt', 'TOURNAMENT')],
  ])('%s', (_, text) => {
    expect(readSeason(text)).toEqual(readSeason(clean));
  });

  test.each([
    ['a roster', 'Name,Number,Line\nAda,1,O', { code: 'notSeason' }],
    ['JSON', '{\n"games": []\n}', { code: 'notSeason' }],
    ['nothing', '\n', { code: 'empty' }],
    ['a header alone', seasonFile(), { code: 'noRows' }],
    ['a lost column', clean.replace('Passer', 'Who'), { code: 'missingColumn', column: 'Passer' }],
    ['a cut inside a row', clean.slice(0, -12), { code: 'cutOff', row: 5 }],
    ['a cut between the rows of a point', clean.replace(/.*\n$/, ''), { code: 'cutOff', row: 4 }],
    ['no opponent', clean.replace('Herons', ''), { code: 'missingValue', row: 2, column: 'Opponent' }],
    ['an impossible score', seasonFile(hold('1000-0')), { code: 'badScore', row: 2, value: '1000' }],
    ['an unknown line', clean.replace(',O,', ',X,'), { code: 'badLine', row: 2, value: 'X' }],
    ['rows out of order', seasonFile(hold('3-0'), hold('1-0')), { code: 'scoreGoesBack', row: 4 }],
  ])('refuses %s', (_, text, failure) => {
    expect(failureOf(() => readSeason(text))).toMatchObject(failure);
  });
});

describe('dates', () => {
  const starts = (spellings, options) =>
    readSeason(
      seasonFile(...spellings.map((start) => hold('1-0', { start: `"${start}"` }))),
      options,
    ).games.map(({ start }) => start);

  test.each([
    '2024-05-18T14:05:00',
    '2024/5/18 14:05',
    '5/18/24 2:05 PM',
    '18/05/2024 14:05',
    '18.05.24 14:05:59',
    '18-May-24 14:05',
    'Saturday, May 18th, 2024 at 2:05pm',
    '45430,586806',
  ])('%s', (spelling) => {
    expect(starts([spelling])).toEqual(['2024-05-18 14:05']);
  });

  test('asks where day and month could be swapped', () => {
    expect(failureOf(() => starts(['3/4/2024 9:00']))).toEqual({
      code: 'ambiguousDate',
      row: 2,
      value: '3/4/2024 9:00',
    });
    expect(starts(['3/4/2024 9:00'], { dateOrder: 'day-first' })).toEqual(['2024-04-03 09:00']);
    expect(starts(['3/4/2024 9:00'], { dateOrder: 'month-first' })).toEqual(['2024-03-04 09:00']);
  });

  test('one clear date settles the others', () => {
    expect(starts(['3/4/2024', '13/4/2024'])).toEqual(['2024-04-03 00:00', '2024-04-13 00:00']);
  });

  test('refuses both orders in one file', () => {
    expect(failureOf(() => starts(['13/4/2024', '4/14/2024']))).toMatchObject({
      code: 'mixedDateOrder',
      row: 4,
    });
  });

  test.each(['2024-02-30 10:00', '2024-05-18 25:00', '########'])('refuses %s', (value) => {
    expect(failureOf(() => starts([value]))).toEqual({ code: 'badDate', row: 2, value });
  });
});
