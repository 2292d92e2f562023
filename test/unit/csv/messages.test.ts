import { CsvError } from '../../../src/csv/errors';
import { checkRoster } from '../../../src/csv/roster/check';
import { readRoster } from '../../../src/csv/roster/read';
import { readSeason } from '../../../src/csv/season/read';
import { describeCsvError, describeRowProblem, describeSeasonNote } from '../../../src/i18n/csvProblems';
import { failureOf, point, seasonFile } from './files';

test('a refusal names its row, column and value', () => {
  const failure = failureOf(() => readSeason(seasonFile(point('O', 'one-0', ['Offense Goal Ada Bo']))));
  expect(describeCsvError(new CsvError(failure))).toBe(
    'Row 2: “Our Score - End of Point” must be a whole number from 0 to 99, not “one”.',
  );
});

test('a refusal of the whole file names no row', () => {
  expect(describeCsvError(new CsvError({ code: 'undecodable' }))).toMatch(/^This file .* CSV UTF-8\.$/);
});

test('a repeated number names the other row', () => {
  const [, { problems }] = checkRoster(readRoster('Ada,4\nBo,4'), []);
  expect(problems.map(describeRowProblem)).toEqual(['Number 4 is also on row 1.']);
});

test('a note says what was left out', () => {
  const { notes } = readSeason(seasonFile(point('O', '0-0', ['Offense Pivot Ada'])));
  expect(notes.map(describeSeasonNote)).toEqual([
    'Row 2: The unknown action “Pivot” (Offense) was left out.',
  ]);
});
