import { addDays } from 'date-fns/addDays';
import { setHours } from 'date-fns/setHours';
import { halfScoreFor } from '../../src/engine/replay';
import {
  MAJORITIES,
  POSITIONS,
  type Game,
  type Kind,
  type Player,
  type Records,
  type Session,
  type Stamp,
} from '../../src/types/records';
import { toCalendarDate } from '../../src/utils/dates';
import { Dice } from './dice';
import { playGame } from './game';

/** Every record of one team. */
export type TeamRecords = { [K in Kind]: Records[K][] };

// Made-up people and clubs. Players alternate between FMP and MMP.
const PLAYERS =
  `Maya Okafor, Theo Lindqvist, Priya Raman, Jonah Whitfield, Inès Moreau, Mateo Alvarez, Hana Sato,
  Caleb Brooks, Zoe Kaplan, Dev Patel, Noor Haddad, Owen Gallagher, Lucía Ferrer, Sam Nakamura, Tess Donovan,
  Kofi Mensah, Wren Castellano, Eli Rosen, Amara Diallo, Finn O’Leary, Mei Zhou, Andre Baptiste, Sofia Petrov,
  Rafa Nunes, June Hollis, Isaac Kim, Carmen Reyes, Niko Varga`.split(/,\s+/);
const OPPONENTS = [
  'Harbor Lights',
  'Ironwood',
  'Night Market',
  'Prairie Fire',
  'Switchback',
  'Tidewater',
  'Copperhead',
  'Northern Line',
  'Sawmill',
  'Monsoon',
  'Red Kites',
  'Foxglove',
];
const TOURNAMENTS = ['Spring Fling', 'Lakeshore Open', 'Midsummer Classic', 'Sectionals', 'Regionals'];
const GAMES_PER_TOURNAMENT = 5;
const PRACTICES_PER_TOURNAMENT = 7;

interface TeamOptions {
  seed: string | number;
  /** The year of the last season. */
  year: number;
  seasons?: number;
  gamesPerSeason?: number;
}

/** A mixed team of 28 with whole seasons of games and attendance. One seed always gives the same team. */
export function generateTeam({ seed, year, seasons = 1, gamesPerSeason = 25 }: TeamOptions): TeamRecords {
  const dice = new Dice(seed);
  const teamId = dice.uuid();
  const deviceId = dice.uuid();
  const founded = new Date(year - seasons + 1, 0, 15).getTime();
  const stamp = (updatedAt: number, id = dice.uuid()): Stamp => ({
    id,
    teamId,
    deleted: false,
    updatedAt,
    deviceId,
  });

  const players = PLAYERS.map((name, at): Player => ({
    ...stamp(founded),
    name,
    number: at * 3 + dice.between(0, 2),
    position: POSITIONS[at % POSITIONS.length] ?? 'hybrid',
    line: at < 10 ? 'O' : at < 22 ? 'D' : 'none',
    genderMatch: at % 2 ? 'mmp' : 'fmp',
    active: true,
  }));
  const team = {
    ...stamp(founded, teamId),
    name: 'Riverside Herons',
    division: 'mixed',
    seasonStartMonth: 1,
    ownerId: 'nobody',
    createdAt: founded,
  } as const;
  const records: TeamRecords = {
    teams: [team],
    players,
    sessions: [],
    marks: [],
    games: [],
    points: [],
    actions: [],
  };

  const addSession = (day: Date, type: Session['type'], note: string): void => {
    const time = setHours(day, 19).getTime();
    const session = { ...stamp(time), date: toCalendarDate(day), type, note, createdAt: time };
    records.sessions.push(session);
    for (const [at, { id: playerId }] of players.entries()) {
      const status = dice.chance(0.04 + (at % 5) * 0.05) ? 'absent' : dice.chance(0.07) ? 'late' : 'present';
      records.marks.push({
        ...stamp(time, `${session.id}_${playerId}`),
        sessionId: session.id,
        playerId,
        status,
      });
    }
  };

  const addGame = (startedAt: number, tournament: string, opponent: string): void => {
    const game: Game = {
      ...stamp(startedAt),
      opponent,
      tournament,
      gameTo: 15,
      playersOnField: 7,
      startOffense: dice.chance(0.5),
      ratioRule: 'A',
      firstMajority: dice.pick(MAJORITIES),
      halfAtScore: halfScoreFor(15),
      halfAfterIndex: null,
      trackerId: null,
      startedAt,
      endedAt: null,
    };
    const { points, actions } = playGame(dice, game, players);
    records.games.push(game);
    records.points.push(...points);
    records.actions.push(...actions);
  };

  for (let season = year - seasons + 1; season <= year; season += 1) {
    for (const [round, tournament] of TOURNAMENTS.entries()) {
      const games = Math.min(GAMES_PER_TOURNAMENT, gamesPerSeason - round * GAMES_PER_TOURNAMENT);
      if (games <= 0) break;
      const midMonth = new Date(season, 4 + round, 12);
      const saturday = addDays(midMonth, 6 - midMonth.getDay());
      for (let practice = PRACTICES_PER_TOURNAMENT; practice > 0; practice -= 1) {
        addSession(
          addDays(saturday, -Math.floor(practice * 3.5) + 1),
          'practice',
          practice === 1 ? `Tune-up for ${tournament}` : '',
        );
      }
      addSession(saturday, 'tournament', tournament);
      const unplayed = new Set(OPPONENTS);
      for (let slot = 0; slot < games; slot += 1) {
        const opponent = dice.pick([...unplayed]);
        unplayed.delete(opponent);
        addGame(
          setHours(addDays(saturday, Math.floor(slot / 3)), 9 + (slot % 3) * 2).getTime(),
          tournament,
          opponent,
        );
      }
    }
  }
  return records;
}
