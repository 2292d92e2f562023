import isEqual from 'lodash/isEqual';
import { z } from 'zod';
import { GAME_STATUSES, type GameReplay, type GameSummary } from '../engine/replay';
import { gameSchema, KINDS } from '../types/records';
import { memoizeWeak } from '../utils/memoize';
import { groupsIn, type Ledger, type Stored } from './ledger';
import { replayOf } from './views';

/** What start-up reads in place of a ledger: enough for lists and for the upload queue. */
export interface Summary {
  teamId: string;
  /** Records that the cloud lacks, the rejected ones included. */
  unsent: number;
  rejected: number;
  localOnly: boolean;
  game: GameSummary | null;
}

export const summarySchema: z.ZodType<Summary> = z.object({
  teamId: z.string(),
  unsent: z.int(),
  rejected: z.int(),
  localOnly: z.boolean(),
  game: z
    .object({
      game: gameSchema,
      status: z.enum(GAME_STATUSES),
      scoreUs: z.int(),
      scoreThem: z.int(),
      reviewPointId: z.string().nullable(),
    })
    .nullable(),
});

/** Compares what is stored of two summaries. */
export function isSameSummary(summary: Summary, other: Summary | undefined): boolean {
  return !!other && isEqual(summarySchema.parse(summary), summarySchema.parse(other));
}

const marksIn = memoizeWeak((group: readonly Stored[]) => ({
  unsent: group.filter(({ unsent }) => unsent).length,
  rejected: group.filter(({ unsent }) => unsent?.rejected).length,
}));

/** Keeps the earlier object when nothing in it changed, so a pass re-renders no list. */
function summarizeGame(replay: GameReplay, earlier: GameSummary | null | undefined): GameSummary {
  const { game, status, scoreUs, scoreThem, reviewPointId } = replay;
  const summary = { game, status, scoreUs, scoreThem, reviewPointId };
  const fields = Object.keys(summary) as (keyof GameSummary)[];
  return earlier && fields.every((field) => summary[field] === earlier[field]) ? earlier : summary;
}

export function summarize(ledger: Ledger, earlier?: Summary): Summary {
  let unsent = 0;
  let rejected = 0;
  for (const group of KINDS.flatMap((kind) => groupsIn(ledger, kind))) {
    const marks = marksIn(group);
    unsent += marks.unsent;
    rejected += marks.rejected;
  }
  const replay = replayOf(ledger);
  return {
    teamId: ledger.teamId,
    unsent,
    rejected,
    localOnly: ledger.notes.localOnly ?? false,
    game: replay && summarizeGame(replay, earlier?.game),
  };
}
