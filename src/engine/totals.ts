import { noStats, withLazyTables, type Stats, type Table } from './counts';

type Row = Record<string, number>;

function shiftRow<R extends Row>(total: R, row: R, sign: number): R {
  const sum: Row = { ...total };
  for (const name in row) {
    if (row[name]) sum[name] = (sum[name] ?? 0) + sign * row[name];
  }
  return sum as R;
}

function isSameRow(row: Row, other: Row | undefined): boolean {
  for (const name in row) if (row[name] !== other?.[name]) return false;
  return true;
}

/** Leaves out the rows that `opposite`, which is shifted the other way, would cancel. */
function shiftTable<R extends Row>(
  total: Table<R>,
  table: Table<R>,
  sign: number,
  opposite?: Table<R>,
): void {
  for (const [key, row] of Object.entries(table)) {
    if (opposite && isSameRow(row, opposite[key])) continue;
    const present = total[key];
    const sum = present ? shiftRow(present, row, sign) : row;
    if (sign > 0 || Object.values(sum).some(Boolean)) total[key] = sum;
    else delete total[key];
  }
}

/** Several games' stats added up, with the parts that went in. */
export interface Totals {
  parts: ReadonlySet<Stats>;
  stats: Stats;
}

const NO_TOTALS: Totals = { parts: new Set(), stats: noStats() };

/** Adds games up. Given earlier totals it applies only the difference, so one edit costs one game. */
export function addUp(games: readonly Stats[], earlier: Totals = NO_TOTALS): Totals {
  const parts = new Set(games);
  const gone = [...earlier.parts].filter((part) => !parts.has(part));
  const added = [...parts].filter((part) => !earlier.parts.has(part));
  if (gone.length + added.length === 0) return earlier;
  if (gone.length + added.length > parts.size) return addUp(games);

  const isEdit = gone.length === 1 && added.length === 1;
  const shifts = [...added.map((part) => ({ part, sign: 1 })), ...gone.map((part) => ({ part, sign: -1 }))];
  const row = <R extends Row>(pick: (stats: Stats) => R): R =>
    shifts.reduce((total, { part, sign }) => shiftRow(total, pick(part), sign), pick(earlier.stats));
  const table = <R extends Row>(pick: (stats: Stats) => Table<R>): Table<R> => {
    const total = { ...pick(earlier.stats) };
    for (const { part, sign } of shifts) {
      const opposite = isEdit ? (sign > 0 ? gone : added)[0] : undefined;
      shiftTable(total, pick(part), sign, opposite && pick(opposite));
    }
    return total;
  };
  const counts = {
    team: row(({ team }) => team),
    unknown: row(({ unknown }) => unknown),
    players: table(({ players }) => players),
  };
  return {
    parts,
    stats: withLazyTables(
      counts,
      () => table(({ connections }) => connections),
      () => table(({ lines }) => lines),
    ),
  };
}
