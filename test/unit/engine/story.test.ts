import { storyOf } from '../../../src/engine/story';
import { storyText } from '../../../src/i18n/storyText';
import { TeamBuilder } from '../../support/builders';
import { paperGame } from '../../support/paperGame';

const team = new TeamBuilder();
const storyFor = (points: Parameters<TeamBuilder['game']>[0]) => storyOf(team.replay(team.game(points)));

test('the paper game’s story', () => {
  expect(storyText(storyOf(team.replay(paperGame(team))))).toBe(
    'We broke twice and were broken once. We scored 3 in a row, from 0–0 to 3–0. ' +
      'Of our 4 turnovers, 2 were throwaways, one of them on a huck.',
  );
});

test('a run of theirs spans a point that nobody scored', () => {
  const broken = 'O drop:A>B concede';
  expect(
    storyText(storyFor(['O goal:A>B', 'D concede', broken, { plays: 'O A>B', cutShort: true }, broken])),
  ).toBe(
    'We were broken twice and never broke back. They scored 3 in a row, from 1–0 to 1–3. Our 2 turnovers were drops.',
  );
});

test.each([
  [['O goal:A>B', 'D concede'], 'Neither team broke. We never turned the disc over.'],
  [
    ['D turn throwaway:A+huck turn goal:A>B'],
    'We broke once and were never broken. Our only turnover was a throwaway, on a huck.',
  ],
])('a short game has no run: %j', (points, text) => {
  expect(storyText(storyFor(points))).toBe(text);
});

test('score-only points say nothing about turnovers', () => {
  expect(storyText(storyFor([{ plays: 'O()', scoreOnly: 'us' }]))).toBe('Neither team broke.');
});

test('there is no story before the first goal', () => {
  expect(storyFor(['O throwaway:A'])).toBeNull();
});
