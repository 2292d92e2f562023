import isEqual from 'lodash/isEqual';
import union from 'lodash/union';
import { recordSchemas, type Fields, type Kind, type Records } from '../types/records';
import {
  entryOf,
  findVersion,
  withEntries,
  withNotes,
  type Entry,
  type Ledger,
  type Notes,
  type Stored,
  type Unsent,
} from './ledger';

interface Author {
  deviceId: string;
  now: number;
  newId: () => string;
}

/** An action always goes whole, so its mark needs no detail. */
function asNew({ kind, record }: Entry): Entry {
  return entryOf(kind, { ...record, unsent: kind === 'actions' ? {} : { createdAs: record.updatedAt } });
}

/** One change by the user to one ledger. It validates, stamps and marks each record that it writes. */
export class Draft {
  constructor(
    public ledger: Ledger,
    readonly author: Author,
  ) {}

  create<K extends Kind>(kind: K, fields: Fields<K>, id = this.author.newId()): Records[K] {
    const { deviceId, now } = this.author;
    const stamp = { id, teamId: this.ledger.teamId, deleted: false, updatedAt: now, deviceId };
    const record = recordSchemas[kind].parse({ ...fields, ...stamp });
    this.ledger = withEntries(this.ledger, [asNew(entryOf<Kind>(kind, record))]);
    return record;
  }

  /** Adds new records with the stamps that they bring. An old stamp loses to any edit made elsewhere. */
  adopt<K extends Kind>(kind: K, records: readonly Records[K][]): void {
    const entries = records.map((record) => asNew(entryOf<Kind>(kind, recordSchemas[kind].parse(record))));
    this.ledger = withEntries(
      this.ledger,
      entries.filter((entry) => !findVersion(this.ledger, entry)),
    );
  }

  update<K extends Kind>(kind: K, record: Records[K], changes: Partial<Fields<K>>): void {
    const present = findVersion(this.ledger, entryOf<Kind>(kind, record));
    // A deleted point is still on show for as long as it has plays.
    if (!present || (present.deleted && kind !== 'points')) return;
    const changed: Stored = recordSchemas[kind].parse({ ...present, ...changes });
    const names = Object.keys(changes) as (keyof Stored)[];
    const fields = names.filter((name) => !isEqual(changed[name], present[name]));
    if (fields.length === 0) return;
    const { createdAs, fields: earlier } = present.unsent ?? {};
    this.restamp(
      kind,
      changed,
      kind === 'actions' || present.deleted ? {} : { createdAs, fields: union(earlier, fields) },
    );
  }

  /** A delete is final. To bring a record back, create it again. */
  remove<K extends Kind>(kind: K, record: Records[K]): void {
    const present = findVersion(this.ledger, entryOf<Kind>(kind, record));
    if (present && !present.deleted) this.restamp(kind, { ...present, deleted: true }, {});
  }

  note(notes: Notes): void {
    this.ledger = withNotes(this.ledger, notes);
  }

  /** A fix beats the version that it saw, whatever the clocks say. */
  private restamp(kind: Kind, record: Stored, unsent: Unsent): void {
    const { deviceId, now } = this.author;
    const updatedAt = Math.max(now, record.updatedAt + 1);
    this.ledger = withEntries(this.ledger, [entryOf(kind, { ...record, updatedAt, deviceId, unsent })]);
  }
}
