import { fillLine, isValidLine, lastLine, workloads } from '../../../src/engine/lines';
import { majorityAfter, ratioFor } from '../../../src/engine/mixed';
import { seasonName, seasonOf } from '../../../src/engine/seasons';
import { hangTime, secondsToPull } from '../../../src/engine/timers';
import { pointsTo, TeamBuilder } from '../../support/builders';

const team = new TeamBuilder();
const { players } = team.records;
const initials = (line) =>
  line
    .map(({ name }) => name[0])
    .sort()
    .join('');
const game = team.replay(team.game(['O goal:A>B', 'D(HIJKLMA) concede', 'O(ABCDEFH) goal:A>B']));

test('the picker opens with the last line of that side', () => {
  expect(lastLine(game, false)).toEqual([...'HIJKLMA'].map((name) => team.idOf(name)));
  expect(lastLine(game, true)).toContain(team.idOf('H'));
});

test('workloads count points played and points since last on', () => {
  const of = (name) => workloads(game).get(team.idOf(name));
  expect([of('A'), of('G'), of('I'), of('N')]).toEqual([
    { played: 3, rested: 0 },
    { played: 1, rested: 2 },
    { played: 1, rested: 1 },
    undefined,
  ]);
});

test('Fill takes those who played least, within the ratio', () => {
  const rules = { size: 4, loads: workloads(game) };
  expect(initials(fillLine([players[0]], players, { ...rules, ratio: null }))).toBe('AGIN');
  expect(initials(fillLine([players[0]], players, { ...rules, ratio: { mmp: 2, fmp: 2 } }))).toBe('AGJN');
});

test('a line has exactly its size, and nobody twice', () => {
  expect(['abcd', 'abc', 'abcde', 'abca'].map((line) => isValidLine([...line], 4))).toEqual([
    true,
    false,
    false,
    false,
  ]);
});

test('rule A runs A, B, B, A, A through half-time, and rule B keeps the last pick', () => {
  const ruleA = team.replay(team.game(pointsTo(9, 0), { ratioRule: 'A', firstMajority: 'fmp' }));
  expect(Array.from({ length: 10 }, (_, after) => majorityAfter(ruleA, after)[0]).join('')).toBe(
    'fmmffmmffm',
  );
  expect(
    majorityAfter(team.replay(team.game([{ plays: 'D concede', majority: 'mmp' }], { ratioRule: 'B' }))),
  ).toBe('mmp');
  expect(majorityAfter(game)).toBeNull();
  expect([7, 6, 5, 4].map((size) => Object.values(ratioFor(size, 'mmp')).join(':'))).toEqual([
    '4:3',
    '3:3',
    '3:2',
    '2:2',
  ]);
});

test('hang time goes to a tenth and stops at 15 s; the countdown runs 75 s', () => {
  expect([4049, 4050, 15_000, 15_001].map(hangTime)).toEqual([4000, 4100, 15_000, null]);
  expect([-5000, 0, 40_000, 74_001, 90_000].map(secondsToPull)).toEqual([75, 75, 35, 1, 0]);
});

test('a season that starts in autumn spans two years', () => {
  const spring = new Date(2027, 2, 1).getTime();
  expect([seasonOf(spring, 1), seasonOf(spring, 3), seasonOf(spring, 9)]).toEqual([2027, 2027, 2026]);
  expect([seasonName(2026, 1), seasonName(2026, 9)]).toEqual(['2026', '2026–27']);
});
