import { appendFileSync, readFileSync } from 'node:fs';
import { readSeason } from '../../src/csv/season/read';
import type { SeasonGame } from '../../src/csv/season/types';
import { expect, seed, test } from '../e2e/support/fixtures';
import { readRecap } from '../e2e/support/recap';
import { TeamBuilder } from '../support/builders';
import { Statistician } from './statistician';

const GAME_TO = 15;
const { file, opponents = [], tapLog } = JSON.parse(process.env.SEASON ?? '{}');
const season = file && readSeason(readFileSync(file, 'utf8'), {});

/** Counts the file's rows, without the engine. */
function totalsOf({ score, points }: SeasonGame) {
  const plays = points.flatMap((point) => point.plays);
  const won = points.filter((point) => ['goal', 'callahan'].includes(point.plays.at(-1)?.type));
  const lineOf = (name) => {
    const count = (part, ...types) =>
      plays.filter((play) => play[part] === name && types.includes(play.type)).length;
    const goals = count('receiver', 'goal') + count('actor', 'callahan');
    const [assists, blocks, completions] = [
      count('actor', 'goal'),
      count('actor', 'block', 'callahan'),
      count('actor', 'pass', 'goal'),
    ];
    const [throwaways, stalls, drops] = [
      count('actor', 'throwaway'),
      count('actor', 'stall'),
      count('receiver', 'drop'),
    ];
    return {
      ...{ goals, assists, blocks, completions, throwaways, stalls, drops },
      attempts: completions + throwaways + stalls,
      plusMinus: goals + assists + blocks - throwaways - stalls - drops,
      pointsPlayed: points.filter(({ players }) => players.includes(name)).length,
    };
  };
  return {
    status: 'final',
    scoreUs: score.us,
    scoreThem: score.them,
    holds: won.filter((point) => point.startedOnOffense).length,
    breaks: won.filter((point) => !point.startedOnOffense).length,
    players: Object.fromEntries(points.flatMap(({ players }) => players).map((name) => [name, lineOf(name)])),
  };
}

for (const opponent of opponents) {
  const games = season.games.filter((game) => game.opponent === opponent);
  if (games.length === 0) throw new Error(`The file has no game against ${opponent}.`);

  for (const game of games) {
    const totals = totalsOf(game);
    const { scoreUs, scoreThem, holds, breaks } = totals;

    test(`${opponent}, ${game.start}: ${scoreUs}–${scoreThem}, ${holds} holds, ${breaks} breaks`, async ({
      launch,
    }) => {
      test.setTimeout(600_000);
      const { owner } = await seed(new TeamBuilder({}, season.names));
      const phone = await launch(owner);
      await phone.tab('Games');
      await phone.tap('New game');
      await phone.fill('Opponent', opponent);
      await phone.choose(game.points[0].startedOnOffense ? 'They pull' : 'We pull');
      await phone.tap('Start game');

      const statistician = new Statistician(phone, (name) =>
        name ? `${season.names.indexOf(name) + 1} ${name}` : 'Unknown',
      );
      for (const point of game.points) await statistician.playPoint(point);
      if (Math.max(scoreUs, scoreThem) < GAME_TO) {
        await phone.tap('End game');
        await phone.tapInDialog('End game');
      }

      const recap = await readRecap(phone);
      expect(recap).toMatchObject(totals);
      expect(
        Object.keys(recap.players)
          .filter((name) => name !== 'Unknown')
          .sort(),
      ).toEqual(Object.keys(totals.players).sort());
      appendFileSync(tapLog, `${statistician.taps}\n`);
    });
  }
}
