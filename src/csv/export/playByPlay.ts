import { format } from 'date-fns/format';
import { ACTION_RULES, conformPlay } from '../../engine/legality';
import { hasPull, isDroppedPull, type PointOutcome } from '../../engine/point';
import type { GameReplay } from '../../engine/replay';
import type { PlayerRef } from '../../types/records';
import type { PlayersById } from '../../types/views';
import { PLAY_COLUMNS, type ExportWords, type PlayColumn } from './words';
import { writeCsv, type Cell } from './write';

type PlayRow = Partial<Record<PlayColumn, Cell>>;
type NameOf = (id: PlayerRef) => string;

const LIST_SEPARATOR = ', ';

/** A point's pull, plays and entered result. Every point has a row, so that its line is on record. */
function eventsOf(outcome: PointOutcome, nameOf: NameOf, words: ExportWords): PlayRow[] {
  const { pullerId, pullHangMs, pullOutcome } = outcome.point;
  const rows: PlayRow[] = [];
  if (hasPull(outcome.point)) {
    rows.push({
      play: words.pull,
      player: pullerId && nameOf(pullerId),
      hang: pullHangMs && pullHangMs / 1000,
      note: pullOutcome === 'none' && pullHangMs !== null ? null : words.pullOutcome(pullOutcome),
    });
  }
  for (const { action, flag } of outcome.plays) {
    const { actor, hasReceiver } = ACTION_RULES[action.type];
    rows.push({
      play: words.play(action.type),
      player: actor && !isDroppedPull(outcome, action) ? nameOf(action.actorId) : null,
      receiver: hasReceiver ? nameOf(action.receiverId) : null,
      tags: conformPlay(action)
        .tags.map((tag) => words.tag(tag))
        .join(LIST_SEPARATOR),
      note: flag && words.note(flag),
    });
  }
  if (outcome.isScoreOnly) {
    rows.push({
      play: words.play(outcome.result === 'us' ? 'goal' : 'opp_goal'),
      note: words.note('scoreOnly'),
    });
  }
  return rows.length > 0 ? rows : [{ note: words.note('noPlays') }];
}

/** A row for each play. The scores are those at the end of its point. */
export function playByPlayCsv(games: readonly GameReplay[], roster: PlayersById, words: ExportWords): string {
  const nameOf: NameOf = (id) => (id && roster.get(id)?.name) || words.unknownPlayer;
  const rows = games.flatMap(({ game, points }) =>
    points.flatMap(({ outcome, number, scoreUs, scoreThem }) => {
      const place: PlayRow = {
        // With its time, since two teams can meet twice in a day.
        date: format(game.startedAt, 'yyyy-MM-dd HH:mm'),
        tournament: game.tournament,
        opponent: game.opponent,
        point: number,
        startedOn: words.side(outcome.point.startedOnOffense),
        scoreUs,
        scoreThem,
        line: outcome.played.map(nameOf).join(LIST_SEPARATOR),
      };
      return eventsOf(outcome, nameOf, words).map((event) =>
        PLAY_COLUMNS.map((column) => event[column] ?? place[column] ?? null),
      );
    }),
  );
  return writeCsv([PLAY_COLUMNS.map((column) => words.column(column)), ...rows]);
}
