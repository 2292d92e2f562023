import groupBy from 'lodash/groupBy';
import { randomUUID } from 'node:crypto';
import type { TeamRecords } from '../../dev/demo/team';
import { conformPlay } from '../../src/engine/legality';
import { replayGame } from '../../src/engine/replay';
import type { Game, Player, Point, Team } from '../../src/types/records';

/** Numbered from 1 and known by their initial. A to G are the O line and H to N the D line; A, C, E… are FMP. */
export const NAMES = [
  'Ana',
  'Ben',
  'Cleo',
  'Dan',
  'Eve',
  'Finn',
  'Gia',
  'Hugo',
  'Iris',
  'Jon',
  'Kim',
  'Leo',
  'Mia',
  'Noah',
];

const TYPES = { turn: 'opp_turn', concede: 'opp_goal' };

type PointSpec = string | ({ plays: string } & Partial<Point>);

/** Builds one team's records, for the engine, a store or the emulators. */
export class TeamBuilder {
  readonly id = randomUUID();
  readonly records: TeamRecords = {
    teams: [],
    players: [],
    sessions: [],
    marks: [],
    games: [],
    points: [],
    actions: [],
  };
  private time = new Date(2026, 5, 13, 10).getTime();

  constructor(team: Partial<Team> = {}, names = NAMES) {
    const stamp = this.stamp(this.id);
    this.records.teams.push({
      ...stamp,
      name: 'Riverside',
      division: 'open',
      seasonStartMonth: 1,
      ownerId: 'owner',
      createdAt: stamp.updatedAt,
      ...team,
    });
    for (const [at, name] of names.entries()) {
      this.player({ name, number: at + 1, line: at < 7 ? 'O' : 'D', genderMatch: at % 2 ? 'mmp' : 'fmp' });
    }
  }

  stamp(id: string = randomUUID()) {
    this.time += 1000;
    return { id, teamId: this.id, deleted: false, updatedAt: this.time, deviceId: 'builder' };
  }

  player(fields: Partial<Player>) {
    const player = {
      ...this.stamp(),
      position: 'hybrid',
      line: 'none',
      genderMatch: 'none',
      active: true,
      ...fields,
    } as Player;
    this.records.players.push(player);
    return player;
  }

  /** The id of the first player whose name begins so. "?" is an unknown player. */
  idOf(initial: string) {
    return initial === '?' ? null : this.records.players.find(({ name }) => name.startsWith(initial)).id;
  }

  /** "A>B" is a pass. Other plays: goal:A>B, drop:A>B, throwaway:A, stall:A, block:A, callahan:A, turn, concede. "+huck" tags one. */
  play(text: string) {
    const [play, ...tags] = text.split('+');
    const [word, players = ''] = /^.>/.test(play) ? ['pass', play] : play.split(':');
    const [actorId, receiverId] = players.split('>').map((initial) => (initial ? this.idOf(initial) : null));
    return conformPlay({ type: TYPES[word] ?? word, actorId, receiverId, tags });
  }

  /** Adds a game. A point is its side, its line (A to G unless given) and its plays: "D(ABCDEFH) block:H A>B goal:B>C". */
  game(points: PointSpec[] = [], fields: Partial<Game> = {}) {
    const stamp = this.stamp();
    const game: Game = {
      ...stamp,
      opponent: 'Ironwood',
      tournament: null,
      gameTo: 15,
      playersOnField: 7,
      startOffense: true,
      ratioRule: 'none',
      firstMajority: 'fmp',
      halfAtScore: 8,
      halfAfterIndex: null,
      trackerId: null,
      startedAt: stamp.updatedAt,
      endedAt: null,
      ...fields,
    };
    this.records.games.push(game);
    points.forEach((spec, at) =>
      this.point(game, { index: at + 1, ...(typeof spec === 'string' ? { plays: spec } : spec) }),
    );
    return game;
  }

  point(game: Game, { plays, ...fields }: Exclude<PointSpec, string>) {
    const [heading, ...rest] = plays.split(/\s+/);
    const line = /\((.*)\)/.exec(heading)?.[1] ?? 'ABCDEFG';
    const point = {
      ...this.stamp(),
      gameId: game.id,
      startedOnOffense: heading.startsWith('O'),
      lineup: [...line].map((initial) => this.idOf(initial)),
      subs: [],
      majority: null,
      pullerId: null,
      pullHangMs: null,
      pullOutcome: 'none',
      scoreOnly: null,
      cutShort: false,
      createdAt: this.time,
      ...fields,
    } as Point;
    this.records.points.push(point);
    this.run(point, rest.join(' '));
    return point;
  }

  /** Adds plays to a point, as one device logged them from `from` on. */
  run(point: Point, plays: string, { from = 1, loggedBy = 'builder' } = {}) {
    const place = { gameId: point.gameId, pointId: point.id, loggedBy };
    const actions = (plays.match(/\S+/g) ?? []).map((text, at) => ({
      ...this.stamp(),
      ...this.play(text),
      ...place,
      seq: from + at,
      createdAt: this.time,
    }));
    this.records.actions.push(...actions);
    return actions;
  }

  replay(game: Game) {
    const points = this.records.points.filter(({ gameId }) => gameId === game.id);
    return replayGame({ game, points, actions: groupBy(this.records.actions, 'pointId') });
  }
}

/** Points that give this score: holds in turn, then a run by the winner. Our goals go from B to C. */
export function pointsTo(us: number, them: number) {
  const traded = Math.min(us, them);
  return [
    ...Array.from({ length: traded }, () => ['O A>B goal:B>C', 'D concede']).flat(),
    ...Array.from({ length: us - traded }, (_, at) =>
      at === 0 ? 'O A>B goal:B>C' : 'D block:D A>B goal:B>C',
    ),
    ...Array.from({ length: them - traded }, () => 'O throwaway:A concede'),
  ];
}
