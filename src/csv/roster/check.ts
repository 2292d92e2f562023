import { MAX_NAME_LENGTH } from '../../types/fields';
import { MAX_JERSEY_NUMBER, playerSchema, type Fields, type Player } from '../../types/records';
import { nameKey } from '../cells';
import type { RosterRow } from './read';
import { readChoice, readJersey } from './words';

const detailsSchema = playerSchema.pick({
  name: true,
  number: true,
  position: true,
  line: true,
  genderMatch: true,
});

type PlayerDetails = Omit<Fields<'players'>, 'active'>;

export type RowProblem =
  | { field: 'name'; code: 'nameMissing' }
  | { field: 'name'; code: 'nameTooLong'; max: number }
  | { field: 'number'; code: 'numberMissing' }
  | { field: 'number'; code: 'numberRange'; value: string; max: number }
  | { field: 'number'; code: 'numberRepeated'; number: number; otherRow: number }
  | { field: 'number'; code: 'numberTaken'; number: number; name: string }
  | { field: 'position'; code: 'unknownPosition'; value: string }
  | { field: 'line'; code: 'unknownLine'; value: string }
  | { field: 'genderMatch'; code: 'unknownGenderMatch'; value: string };

export type CheckedRow = { typed: RosterRow } & (
  | { status: 'new'; player: PlayerDetails }
  | { status: 'onRoster'; existing: Player }
  | { status: 'problem'; problems: RowProblem[] }
);

/** What importing each row would do. The `new` rows can be saved together, whatever becomes of the rest. */
export function checkRoster(rows: readonly RosterRow[], roster: readonly Player[]): CheckedRow[] {
  const present = roster.filter((player) => !player.deleted);
  const matches = matchExisting(rows, present);
  const wearers = new Map(present.filter((player) => player.active).map((player) => [player.number, player]));
  const claimingRows = new Map<number, number>();

  return rows.map((typed): CheckedRow => {
    const existing = matches.get(typed);
    if (existing) return { typed, status: 'onRoster', existing };

    const number = readJersey(typed.number);
    const parsed = detailsSchema.safeParse({
      name: typed.name,
      number,
      position: readChoice('position', typed.position),
      line: readChoice('line', typed.line),
      genderMatch: readChoice('genderMatch', typed.genderMatch),
    });
    const invalid = new Set(parsed.error?.issues.map(({ path }) => path[0] as keyof PlayerDetails));
    const problems = [...invalid].map((field) => fieldProblem(field, typed[field].trim()));

    if (number !== null && !invalid.has('number')) {
      const wearer = wearers.get(number);
      const otherRow = claimingRows.get(number);
      if (wearer) problems.push({ field: 'number', code: 'numberTaken', number, name: wearer.name });
      else if (otherRow) problems.push({ field: 'number', code: 'numberRepeated', number, otherRow });
      else claimingRows.set(number, typed.row);
    }
    return parsed.success && problems.length === 0
      ? { typed, status: 'new', player: parsed.data }
      : { typed, status: 'problem', problems };
  });
}

/**
 * Pairs rows with players of the same name, each player once. The number only settles which namesake is
 * which, because it may have been fixed in the preview when the same file was first imported.
 */
function matchExisting(rows: readonly RosterRow[], players: Player[]): Map<RosterRow, Player> {
  const matches = new Map<RosterRow, Player>();
  let free = players.map((player) => ({ player, key: nameKey(player.name) }));
  for (const byNumber of [true, false]) {
    for (const row of rows.filter((candidate) => !matches.has(candidate))) {
      const name = nameKey(row.name);
      const number = readJersey(row.number);
      const match = free.find(({ player, key }) => key === name && (!byNumber || player.number === number));
      if (!match) continue;
      matches.set(row, match.player);
      free = free.filter((other) => other !== match);
    }
  }
  return matches;
}

function fieldProblem(field: keyof PlayerDetails, value: string): RowProblem {
  switch (field) {
    case 'name':
      return value ? { field, code: 'nameTooLong', max: MAX_NAME_LENGTH } : { field, code: 'nameMissing' };
    case 'number':
      return value
        ? { field, code: 'numberRange', value, max: MAX_JERSEY_NUMBER }
        : { field, code: 'numberMissing' };
    case 'position':
      return { field, code: 'unknownPosition', value };
    case 'line':
      return { field, code: 'unknownLine', value };
    case 'genderMatch':
      return { field, code: 'unknownGenderMatch', value };
  }
}
