import { z } from 'zod';
import { KINDS, recordSchemas, type Kind } from '../../types/records';
import {
  emptyLedger,
  entryOf,
  groupsIn,
  notesSchema,
  unsentSchema,
  withEntries,
  type Entry,
  type Ledger,
  type LedgerKey,
  type Stored,
} from '../ledger';
import { COLUMNS, type Column, type Row } from './columns';
import { Dictionary, readDictionary, type LookUp } from './dictionary';

// A group is stored as [kind, row count, base time, ...columns]. A column whose cells are all
// the same number, text or null is stored as that one cell.
const groupSchema = z.tuple([z.int(), z.int(), z.int()], z.unknown());

const ledgerSchema = z.object({
  teamId: z.string(),
  notes: notesSchema,
  dictionary: z.array(z.string()),
  groups: z.array(groupSchema),
});

const kindSchema = z.enum(KINDS);

function encodeGroup(kind: Kind, records: readonly Stored[], dictionary: Dictionary): string {
  const baseTime = records[0]?.updatedAt ?? 0;
  const columns = Object.entries<Column>(COLUMNS[kind]).map(([field, column]) => {
    const cells = records.map((row: Row) => column.pack(row[field], row, dictionary, baseTime));
    return !Array.isArray(cells[0]) && cells.every((cell) => cell === cells[0]) ? cells[0] : cells;
  });
  return JSON.stringify([dictionary.numberOf(kind), records.length, baseTime, ...columns]);
}

function decodeGroup(group: z.infer<typeof groupSchema>, lookUp: LookUp): Entry[] {
  const [kindNumber, count, baseTime, ...stored] = group;
  const kind = kindSchema.parse(lookUp(kindNumber));
  const rows = Array.from({ length: count }, (): Row => ({}));
  Object.entries<Column>(COLUMNS[kind]).forEach(([field, column], position) => {
    const cells = stored[position];
    rows.forEach((row, at) => {
      row[field] = column.unpack(Array.isArray(cells) ? cells[at] : cells, row, lookUp, baseTime);
    });
  });
  return rows.map((row) => {
    const record = recordSchemas[kind].parse(row);
    return entryOf(kind, row.unsent ? { ...record, unsent: unsentSchema.parse(row.unsent) } : record);
  });
}

export type LedgerEncoder = (ledger: Ledger) => string;

/** Encodes the successive states of one ledger as JSON, each group only once. */
export function createLedgerEncoder(): LedgerEncoder {
  const dictionary = new Dictionary();
  const encoded = new WeakMap<readonly Stored[], string>();
  return (ledger) => {
    const groups = KINDS.flatMap((kind) =>
      groupsIn(ledger, kind).map((records) => {
        const text = encoded.get(records) ?? encodeGroup(kind, records, dictionary);
        encoded.set(records, text);
        return text;
      }),
    );
    const head = JSON.stringify({
      teamId: ledger.teamId,
      notes: ledger.notes,
      dictionary: dictionary.packed,
    });
    return `${head.slice(0, -1)},"groups":[${groups.join(',')}]}`;
  };
}

/** Throws unless every record is valid. */
export function decodeLedger(key: LedgerKey, data: unknown): Ledger {
  const { teamId, notes, dictionary, groups } = ledgerSchema.parse(data);
  const lookUp = readDictionary(dictionary);
  const entries = groups.flatMap((group) => decodeGroup(group, lookUp));
  return withEntries({ ...emptyLedger(key, teamId), notes }, entries);
}
