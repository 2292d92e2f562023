import fc from 'fast-check';
import { gameStats } from '../../../src/engine/stats';
import { toggleCap } from '../../../src/store/commands/cap';
import { endGame, resumeGame, updateGame } from '../../../src/store/commands/games';
import {
  deletePlay,
  deletePoint,
  editPlay,
  insertScoreOnlyPoint,
  restorePlay,
} from '../../../src/store/commands/repairs';
import {
  giveDisc,
  logPlay,
  logTheirCallahan,
  recordPull,
  startPoint,
  substitute,
  toggleTag,
  undo,
} from '../../../src/store/commands/tracking';
import { gameKey } from '../../../src/store/ledger';
import { liveGameOf } from '../../../src/store/live';
import { ACTION_TYPES } from '../../../src/types/records';
import { pointsTo, TeamBuilder } from '../../support/builders';
import { settle } from '../../support/fakeDevice';
import { openStore, storeWith } from '../../support/stores';

async function track(points, fields = {}) {
  const team = new TeamBuilder();
  const key = gameKey(team.game(points, fields).id);
  const store = await storeWith(team);
  const id = (name) => team.idOf(name);
  const run = (command, ...args) => store.edit(key, (draft) => command(draft, ...args));
  const live = () => liveGameOf(store.get(key));
  const plays = () =>
    live()
      .replay.points.at(-1)
      .outcome.plays.map(({ action }) => action);
  const tap = (names) => [...names].forEach((name) => run(giveDisc, id(name)));
  return { team, store, key, id, run, live, plays, tap };
}

test.each(['ABC', 'ABBC', 'AABCC'])('the taps %s log two passes', async (taps) => {
  const { team, tap, plays } = await track(['O']);
  tap(taps);
  expect(plays()).toMatchObject([team.play('A>B'), team.play('B>C')]);
});

test('a play that the tracker does not offer changes nothing', async () => {
  const { id, run, tap, plays, live } = await track(['O']);
  run(logPlay, 'goal', id('B'));
  run(logPlay, 'block', id('B'));
  tap('A');
  run(logPlay, 'goal', id('A'));
  expect(plays()).toEqual([]);
  run(logPlay, 'goal', id('B'));
  run(logPlay, 'goal', id('B'));
  run(startPoint, { lineup: [...'ABCDEF'].map(id), startedOnOffense: false, majority: null });
  expect(plays()).toHaveLength(1);
  expect(live().replay).toMatchObject({ scoreUs: 1, current: null });
});

test('a killed app reopens with the same score, line, possession and holder', async () => {
  const { store, key, id, tap, live } = await track(['D concede', 'O A>B throwaway:B block:C']);
  tap('E');
  await settle();
  const reopened = await openStore(store.env);
  await reopened.load(key);
  expect(liveGameOf(reopened.get(key))).toEqual(live());
  expect(live()).toMatchObject({ holderId: id('E'), replay: { scoreThem: 1 } });
});

test('tags apply to the last play, and a Callahan keeps its own', async () => {
  const { run, plays, live } = await track(['D block:D']);
  for (const tag of ['layout', 'huck', 'callahan', 'callahan']) run(toggleTag, tag);
  expect(plays()).toMatchObject([{ type: 'callahan', tags: ['layout', 'callahan'] }]);
  expect(live().replay.scoreUs).toBe(1);
});

test('End game cuts the point short, and Resume reopens it', async () => {
  const { run, live, id } = await track(['O A>B']);
  run(endGame);
  expect(live().replay).toMatchObject({ status: 'final', reviewPointId: null });
  run(resumeGame);
  expect(live()).toMatchObject({ holderId: id('B'), replay: { status: 'live' } });
});

test('a cap called mid-point goes by the score after it, and leaves half-time alone', async () => {
  const { run, live, id } = await track([...pointsTo(6, 3), 'D']);
  run(toggleCap);
  expect(live().replay.game.gameTo).toBe(15);
  run(logPlay, 'opp_goal');
  expect(live().replay.game.gameTo).toBe(7);
  run(undo);
  run(logPlay, 'callahan', id('A'));
  expect(live().replay).toMatchObject({ status: 'live', game: { gameTo: 8, halfAtScore: 8 } });
});

test('a cap called between points follows a correction of the last goal', async () => {
  const { run, live, id } = await track([...pointsTo(6, 3), 'D concede']);
  run(toggleCap);
  expect(live().replay.game.gameTo).toBe(7);
  run(undo);
  run(logPlay, 'callahan', id('A'));
  expect(live().replay).toMatchObject({ status: 'live', game: { gameTo: 8 } });
});

test('a capped game plays on after an earlier goal is deleted and restored', async () => {
  const { run, live, team } = await track(pointsTo(6, 4));
  run(toggleCap);
  run(restorePlay, run(deletePlay, team.records.actions.find(({ type }) => type === 'goal').id));
  expect(live().replay).toMatchObject({ status: 'live', game: { gameTo: 7 } });
});

test('a cap outlasts taking its point’s start back', async () => {
  const { run, live } = await track([...pointsTo(6, 3), 'D']);
  run(toggleCap);
  run(startPoint, { ...run(undo), startedOnOffense: false, majority: null });
  run(logPlay, 'opp_goal');
  expect(live().replay.game.gameTo).toBe(7);
});

test('a cap outlasts deleting its point in the feed', async () => {
  const { run, live } = await track([...pointsTo(6, 3), 'D']);
  const { point } = live().replay.current.outcome;
  run(toggleCap);
  run(deletePoint, point.id);
  run(startPoint, { lineup: point.lineup, startedOnOffense: false, majority: null });
  run(logPlay, 'opp_goal');
  expect(live().replay.game.gameTo).toBe(7);
});

test('a cap stays where it was called when a point logged by mistake is deleted', async () => {
  const { run, live, id } = await track([...pointsTo(6, 3), 'D concede']);
  const { point } = live().replay.points.at(-1).outcome;
  run(toggleCap);
  run(deletePoint, point.id);
  run(startPoint, { lineup: point.lineup, startedOnOffense: false, majority: null });
  run(logPlay, 'callahan', id('A'));
  expect(live().replay).toMatchObject({ status: 'final', scoreUs: 7 });
});

test('a missed point from before the cap raises it, and one from after it can end the game', async () => {
  const { run, live } = await track(pointsTo(6, 4));
  run(toggleCap);
  run(insertScoreOnlyPoint, 3, 'us');
  expect(live().replay).toMatchObject({ status: 'live', game: { gameTo: 8 } });
  run(insertScoreOnlyPoint, 11, 'us');
  expect(live().replay).toMatchObject({ status: 'final', game: { gameTo: 8 } });
});

test('each tap on Unknown after the pickup is a pass', async () => {
  const { team, run, plays } = await track(['O']);
  for (let taps = 0; taps < 3; taps += 1) run(giveDisc, null);
  expect(plays()).toMatchObject([team.play('?>?'), team.play('?>?')]);
});

test('Undo takes a pull back before its point', async () => {
  const { run, live } = await track(['D']);
  run(recordPull, { pullOutcome: 'brick', pullHangMs: 4200 });
  run(undo);
  expect(live().replay.current.outcome.point).toMatchObject({ pullOutcome: 'none', pullHangMs: null });
  run(undo);
  expect(live().replay.points).toEqual([]);
});

test('a cap also goes on when the point ends through a repair', async () => {
  const { run, live, team, plays } = await track([...pointsTo(6, 3), 'O A>B']);
  run(toggleCap);
  run(editPlay, plays()[0].id, team.play('goal:A>B'));
  expect(live().replay.game.gameTo).toBe(8);
});

test('a drop by the player who was just tapped takes their catch back', async () => {
  const { team, run, tap, id, plays } = await track(['O']);
  tap('A');
  run(logPlay, 'drop', id('A'));
  run(logPlay, 'opp_turn');
  tap('AB');
  run(logPlay, 'drop', id('B'));
  expect(plays()).toMatchObject(['drop:?>A', 'turn', 'drop:A>B'].map((play) => team.play(play)));
});

test('Undo takes back a result entered by hand before it touches the plays', async () => {
  const { run, live, plays } = await track([{ plays: 'O A>B B>C', scoreOnly: 'us' }]);
  run(undo);
  expect([live().replay.scoreUs, plays().length]).toEqual([0, 2]);
});

test('Undo leaves a point that two devices tracked for someone to choose', async () => {
  const { run, live } = await track([
    { plays: 'O goal:A>B', index: 1 },
    { plays: 'O goal:C>D', index: 1 },
  ]);
  const before = live();
  run(undo);
  expect(live()).toBe(before);
});

test('undoing a point’s start gives back its line, and its side only if that was overridden', async () => {
  const { run, id } = await track(['O goal:A>B', 'D']);
  const lineup = [...'ABCDEFG'].map(id);
  expect(run(undo)).toEqual({ lineup });
  run(startPoint, { lineup, startedOnOffense: true, majority: null });
  expect(run(undo)).toEqual({ lineup, startedOnOffense: true });
});

test('a cap never lengthens a game', async () => {
  const { run, live, id } = await track([...pointsTo(14, 3), 'D']);
  run(toggleCap);
  run(logPlay, 'callahan', id('A'));
  expect(live().replay).toMatchObject({ status: 'final', game: { gameTo: 15 } });
});

test('before the first point, half-time follows game-to', async () => {
  const { run, live } = await track([]);
  run(updateGame, { gameTo: 11 });
  expect(live().replay.game.halfAtScore).toBe(6);
});

test('undo restores the state before any step, and one undo a step reaches the start', async () => {
  const anyName = fc.constantFrom(...'ABCDEF?');
  const anyStep = fc.tuple(fc.nat(19), anyName, anyName, fc.constantFrom(...ACTION_TYPES));
  const property = fc.asyncProperty(fc.array(anyStep, { minLength: 20, maxLength: 60 }), async (steps) => {
    const { run, live, id } = await track([], { gameTo: 2, playersOnField: 4 });
    const onScreen = () => {
      const { holderId, replay } = live();
      const { possession, onField } = replay.current?.outcome ?? {};
      const { status, scoreUs, scoreThem, points } = replay;
      return JSON.stringify([
        { holderId },
        possession,
        onField,
        status,
        scoreUs,
        scoreThem,
        points.length,
        gameStats(replay),
      ]);
    };
    const take = ([kind, first, second, type]) => {
      const player = live().replay.current?.outcome.onField.includes(id(first)) ? id(first) : null;
      if (kind < 3)
        run(startPoint, { lineup: [...'ABCD'].map(id), startedOnOffense: kind > 0, majority: null });
      else if (kind < 9) run(giveDisc, player);
      else if (kind < 16) run(logPlay, type, player === live().holderId ? null : player);
      else if (kind === 16) run(logTheirCallahan);
      else if (kind < 19 && second !== '?') run(substitute, player, id(second));
      else if (first === 'A' && live().replay.status !== 'final') run(endGame);
    };
    const start = onScreen();
    let taken = 0;
    for (const step of steps) {
      const before = onScreen();
      take(step);
      if (onScreen() === before) continue;
      run(undo);
      expect(onScreen()).toBe(before);
      take(step);
      taken += 1;
    }
    for (; taken > 0; taken -= 1) run(undo);
    expect(onScreen()).toBe(start);
  });
  await fc.assert(property, { seed: 7, numRuns: 150 });
});
