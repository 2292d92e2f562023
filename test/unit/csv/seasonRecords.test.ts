import groupBy from 'lodash/groupBy';
import { validate } from 'uuid';
import { readSeason } from '../../../src/csv/season/read';
import { importedGameId } from '../../../src/csv/ids';
import { gameRecords } from '../../../src/csv/season/records';
import { replayGame } from '../../../src/engine/replay';
import { actionSchema, gameSchema, pointSchema } from '../../../src/types/records';
import { point, seasonFile, SEVEN } from './files';

const text = seasonFile(
  point('D', '1-0', ['Defense Pull Ed 5.04', 'Defense D Di', 'Offense Goal Di Hal', 'Cessation Halftime'], {
    players: [...SEVEN, 'Hal'],
  }),
  point('O', '1-2', ['Offense Catch Ada Bo', 'Offense Callahan Bo'], { elapsed: 600 }),
  point('O', '1-2', ['Offense Catch Ada Bo', 'Cessation GameOver'], { elapsed: 660 }),
);
const {
  games: [source],
  names,
} = readSeason(text);
const stamp = { teamId: 'team', updatedAt: 5, deviceId: 'phone' };
const playerIds = new Map(names.map((name) => [name, name.toLowerCase()]));
const records = gameRecords(source, { stamp, playerIds });
const idsOf = ({ game, points, actions }) => [game, ...points, ...actions].map(({ id }) => id);

test('makes valid records of a game ended by hand', () => {
  const startedAt = new Date(2024, 4, 18, 9, 30).getTime();
  expect(gameSchema.parse(records.game)).toMatchObject({
    gameTo: null,
    startOffense: false,
    halfAfterIndex: records.points[0].index,
    startedAt,
    endedAt: startedAt + 660_000,
  });
  expect(pointSchema.array().parse(records.points)).toEqual(records.points);
  expect(actionSchema.array().parse(records.actions)).toEqual(records.actions);
});

test('replays to the score in the file, with nothing to review', () => {
  const replay = replayGame({ ...records, actions: groupBy(records.actions, 'pointId') });
  expect(replay).toMatchObject({
    status: 'final',
    scoreUs: 1,
    scoreThem: 2,
    halfAfter: 1,
    reviewPointId: null,
  });
});

test('stores the pull, and players past the seventh as substitutes', () => {
  expect(records.points[0]).toMatchObject({
    subs: [{ inId: 'hal', outId: null }],
    pullerId: 'ed',
    pullHangMs: 5000,
    pullOutcome: 'landed',
  });
});

test('two names for one player fill one place, and a name without a player is unknown', () => {
  const merged = gameRecords(source, {
    stamp,
    playerIds: new Map([
      ['Ada', 'a'],
      ['Bo', 'a'],
    ]),
  });
  expect(merged.points[0].lineup).toEqual(['a']);
  expect(merged.actions[0]).toMatchObject({ type: 'block', actorId: null });
});

test('ids are distinct uuids, and new for another team or generation', () => {
  const ids = [
    records,
    gameRecords(source, { stamp, playerIds, generation: 1 }),
    gameRecords(source, { stamp: { ...stamp, teamId: 'other' }, playerIds }),
  ].flatMap(idsOf);
  expect(ids.every(validate)).toBe(true);
  expect(new Set(ids).size).toBe(ids.length);
});

test('ids are the same on another device, whatever the spelling of the date', () => {
  const [resaved] = readSeason(text.replaceAll('2024-05-18 09:30', '5/18/24 9:30 AM')).games;
  const again = gameRecords(resaved, { stamp: { ...stamp, deviceId: 'tablet', updatedAt: 9 }, playerIds });
  expect(idsOf(again)).toEqual(idsOf(records));
  expect(importedGameId('team', resaved)).toBe(records.game.id);
});
