import { checkRoster } from '../../../src/csv/roster/check';
import { readRoster } from '../../../src/csv/roster/read';
import { failureOf } from './files';

const check = (text, roster = []) => checkRoster(readRoster(text), roster);
const players = (text) => check(text).map(({ player }) => player);
const outcomes = (text, roster) =>
  check(text, roster).map(({ status, problems }) => problems?.map(({ code }) => code).join() ?? status);
const plain = (name, number) => ({ name, number, position: 'hybrid', line: 'none', genderMatch: 'none' });
const saved = (name, number, rest = {}) => ({
  ...plain(name, number),
  active: true,
  deleted: false,
  ...rest,
});

describe('reading', () => {
  test.each([
    ['a header', 'Name,Number\nZoë Moss,4\nBo Reed,0\n'],
    [
      'a title, empty rows and semicolons',
      '\uFEFFPlayers;\r\n;\r\nNAME;NO.\r\nZoë Moss ;04\r\n;\r\nBo  Reed;00',
    ],
    ['other headings and extra columns', 'Paid\tShirt #\tAthlete\nno\t#4\tZoë Moss\nyes\t0.0\tBo Reed'],
    ['first and last names', 'Surname,Given name,#\nMoss,Zoë,4\nReed,Bo,0'],
    ['a name beside a last name', 'Name,Last name,#\nZoë,Moss,4\nBo Reed,Reed,0'],
    ['a row count beside the jersey', '#,Name,Jersey\n1,Zoë Moss,4\n2,Bo Reed,0'],
    ['numbered columns', 'Name,No.,1,2\nZoë Moss,4,x,\nBo Reed,0,,x'],
    ['a repeated header', 'Name,Number\nZoë Moss,4\nName,Number\nBo Reed,0'],
    ['a combining accent', 'Name,Number\nZoe\u0308 Moss,4\nBo Reed,0'],
    ['full-width digits', 'Name,Number\nZoë Moss,４\nBo Reed,＃０'],
    ['no header', 'Zoë Moss,4\nBo Reed,0'],
    ['no header, number first', '4\tZoë Moss\n0\tBo Reed'],
    ['no header, split names', 'Zoë\tMoss\t4\tzoe@example.com\nBo\tReed\t0\tbo@example.com'],
    ['no header, cells that resemble headings', 'Zoë Moss,4,player,no\nBo Reed,0,player,no'],
    ['a lone heading over two columns', 'Players\nZoë Moss,4\nBo Reed,0'],
    ['typed lines', '#4 Zoë Moss\n- Bo Reed (0)'],
  ])('%s', (_, text) => {
    expect(players(text)).toEqual([plain('Zoë Moss', 4), plain('Bo Reed', 0)]);
  });

  test.each(['Name,No,Role,O/D,Gender (M/F)\n', ''])(
    'position, line and gender words under "%s"',
    (header) => {
      expect(players(`${header}Ada,1,H,O-line,Female\nBo,2,CUTTER,defence,M`)).toEqual([
        { name: 'Ada', number: 1, position: 'handler', line: 'O', genderMatch: 'fmp' },
        { name: 'Bo', number: 2, position: 'cutter', line: 'D', genderMatch: 'mmp' },
      ]);
    },
  );

  test.each(['Ada Moss\nReed, Jr.\nCy', '1. Ada Moss\n2. Reed, Jr.\n3. Cy'])('names only: %j', (text) => {
    expect(readRoster(text).map(({ name, number }) => [name, number])).toEqual([
      ['Ada Moss', ''],
      ['Reed, Jr.', ''],
      ['Cy', ''],
    ]);
  });

  test('numbers rows as a spreadsheet does', () => {
    const rows = readRoster('Autumn\n\nName,Number,Note\nAda,1,"two\nlines"\n\nBo,2');
    expect(rows.map(({ row }) => row)).toEqual([4, 6]);
  });

  test('takes 200 rows and no more', () => {
    expect(readRoster(`Name,Number\n${'Ada,1\n\n'.repeat(200)}`)).toHaveLength(200);
    expect(failureOf(() => readRoster('Ada,1\n'.repeat(201)))).toEqual({ code: 'tooManyRows', max: 200 });
  });

  test.each([
    [' \n\n', { code: 'empty' }],
    ['Name,Number\n', { code: 'noRows' }],
    ['Number,Position\n4,cutter', { code: 'missingColumn', row: 1, column: 'Name' }],
    ['Name,Number,Name,Number\nAda,1,Bo,2', { code: 'repeatedColumn', row: 1, column: 'Name' }],
    ['Name,Number\nAda,1\n"Bo,2\nCy,3', { code: 'badQuote', row: 3 }],
    ['Name,Number\nZo\uFFFD,1', { code: 'garbled', row: 2 }],
    ['A\0d\0a\0', { code: 'undecodable' }],
    ['Number,Name\n5,Reed, Jr.', { code: 'extraCell', row: 2 }],
    ['Ada,21,4\nBo,19,7', { code: 'needsHeader' }],
    ['<html>\n<p>Hello</p>\n</html>', { code: 'needsHeader' }],
  ])('refuses %j', (text, failure) => {
    expect(failureOf(() => readRoster(text))).toEqual(failure);
  });
});

describe('checking', () => {
  test.each([
    [',1', 'nameMissing'],
    [`${'a'.repeat(41)},1`, 'nameTooLong'],
    ['Ada,', 'numberMissing'],
    ['Ada,100', 'numberRange'],
    ['Ada,-1', 'numberRange'],
    ['Ada,7.5', 'numberRange'],
    ['Ada,9', 'numberRepeated'],
    ['Ada,1,keeper,x,y', 'unknownPosition,unknownLine,unknownGenderMatch'],
  ])('%j has a problem that spares the other rows', (row, codes) => {
    expect(outcomes(`Name,Number,Position,Line,Gender\nBo,9\n${row}`)).toEqual(['new', codes]);
  });

  test('keeps what was typed, and passes once it is fixed', () => {
    const [{ typed }] = check('Name,Number\nAda,1O');
    expect(typed.number).toBe('1O');
    expect(checkRoster([{ ...typed, number: ' 10' }], [])[0].player).toEqual(plain('Ada', 10));
  });

  test('only an active player holds a number', () => {
    const roster = [saved('Xi', 1), saved('Yo', 2, { active: false }), saved('Cy', 3, { deleted: true })];
    expect(outcomes('Ada,1\nBo,2\nCy,3', roster)).toEqual(['numberTaken', 'new', 'new']);
  });

  test('a second import adds nothing, even where a number was fixed in the first', () => {
    expect(outcomes('Name,Number\nADA,1\nBo,100', [saved('Ada', 1), saved('Bo', 10)])).toEqual([
      'onRoster',
      'onRoster',
    ]);
  });

  test('tells namesakes apart by number', () => {
    expect(outcomes('Sam,1\nSam,2', [saved('Sam', 2)])).toEqual(['new', 'onRoster']);
  });
});
