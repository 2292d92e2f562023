import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import type { CloudWrite, RecordRef } from '../services/cloud';
import {
  entryOf,
  findVersion,
  unsentEntries,
  withEntries,
  type Entry,
  type Ledger,
  type Stored,
} from '../store/ledger';
import { compareStamps } from '../utils/stampOrder';

function withoutMark({ unsent, ...record }: Stored): Stored {
  return record;
}

interface Restamp {
  deviceId: string;
  now: number;
}

/** The version to keep when the cloud's copy meets this device's. */
function mergeRecord(local: Stored | undefined, cloud: Stored, { deviceId, now }: Restamp): Stored {
  if (!local) return cloud;
  const order = compareStamps(cloud, local);
  const { createdAs, fields } = local.unsent ?? {};
  // The cloud has the record after all, so only this device's edits are left to send.
  if (order < 0 && createdAs !== undefined && fields) return { ...local, unsent: { fields } };
  if (order < 0) return local;
  // Under an equal stamp the cloud can still differ, by fields that another device merged in first.
  if (!local.unsent) return order === 0 && isEqual(cloud, local) ? local : cloud;
  if (cloud.deleted || !fields) return cloud;

  const overlaid = { ...cloud, ...pick(local, fields) } as Stored;
  if (isEqual(overlaid, cloud)) return cloud;
  return { ...overlaid, deviceId, updatedAt: Math.max(now, cloud.updatedAt + 1), unsent: { fields } };
}

function revise(
  ledger: Ledger,
  entries: readonly Entry[],
  decide: (local: Stored | undefined, other: Stored) => Stored | undefined,
): Ledger {
  const changed = entries.flatMap((entry) => {
    const local = findVersion(ledger, entry);
    const kept = decide(local, entry.record);
    return kept && kept !== local ? entryOf(entry.kind, kept) : [];
  });
  return withEntries(ledger, changed);
}

export function mergeEntries(ledger: Ledger, fromCloud: readonly Entry[], restamp: Restamp): Ledger {
  return revise(ledger, fromCloud, (local, cloud) => mergeRecord(local, cloud, restamp));
}

export function refOf({ kind, record }: Entry): RecordRef {
  return {
    kind,
    id: record.id,
    teamId: record.teamId,
    gameId: 'gameId' in record ? record.gameId : undefined,
  };
}

/**
 * An edit sends only its fields. A new record goes whole under its first stamp, and its edits follow:
 * if an earlier attempt did arrive and someone has changed the record since, this one must lose to them.
 */
export function writeFor(entry: Entry): CloudWrite {
  const { createdAs, fields } = entry.record.unsent ?? {};
  const record = withoutMark(entry.record);
  const ref = refOf(entry);
  if (createdAs !== undefined) return { ref, fields: { ...record, updatedAt: createdAs } };
  if (!fields) return { ref, fields: record };
  return { ref, fields: pick(record, ['id', 'teamId', 'deleted', 'updatedAt', 'deviceId', ...fields]) };
}

/** Clears the marks of records that the server accepted, unless they have changed since they were sent. */
export function markAccepted(ledger: Ledger, sent: readonly Entry[]): Ledger {
  return revise(ledger, sent, (local, accepted) => {
    if (!local?.unsent) return local;
    const { createdAs, fields } = local.unsent;
    if (fields && accepted.unsent?.createdAs !== undefined) {
      return createdAs === undefined ? local : { ...local, unsent: { fields } };
    }
    return compareStamps(local, accepted) === 0 ? withoutMark(local) : local;
  });
}

/** Marks refused records, unless an edit or a merge has since given them something else to send. */
export function markRejected(ledger: Ledger, sent: readonly Entry[]): Ledger {
  return revise(ledger, sent, (local, refused) =>
    local?.unsent &&
    compareStamps(local, refused) === 0 &&
    local.unsent.createdAs === refused.unsent?.createdAs
      ? { ...local, unsent: { ...local.unsent, rejected: true } }
      : local,
  );
}

export function clearRejections(ledger: Ledger): Ledger {
  return revise(ledger, unsentEntries(ledger), (local) =>
    local?.unsent?.rejected ? { ...local, unsent: { ...local.unsent, rejected: undefined } } : local,
  );
}
