import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';
import { entryOf, findVersion, groupsIn, type Ledger } from '../../src/store/ledger';
import { KINDS } from '../../src/types/records';

const BOOKKEEPING = ['updatedAt', 'deviceId', 'deleted', 'unsent'];

/** Every change that a user made, to hold against what the cloud ends up with. */
export class Journal {
  private readonly changes = [];

  /** A change is safe once storage has it. One that a kill cut off may or may not survive. */
  add(device: string, before: Ledger | undefined, after: Ledger, isSafe: boolean) {
    for (const kind of KINDS) {
      for (const record of groupsIn(after, kind).flat()) {
        const earlier = before && findVersion(before, entryOf(kind, record));
        if (earlier === record) continue;
        const fields = Object.keys(earlier ?? {}).filter(
          (name) => !BOOKKEEPING.includes(name) && !isEqual(earlier[name], record[name]),
        );
        this.changes.push({ device, kind, key: `${kind}/${record.id}`, record, fields, isSafe });
      }
    }
  }

  get size() {
    return this.changes.length;
  }

  /** The safe changes that are neither in `cloud` nor outdone by a change that may rightly beat them. */
  lostFrom(cloud) {
    return this.changes.filter((change, at) => change.isSafe && !this.isAccountedFor(change, at, cloud));
  }

  private isAccountedFor({ device, kind, key, record, fields }, at, cloud) {
    if (cloud[`games/${record.gameId}`]?.deleted) return true;
    const final = cloud[key];
    if (!final) return false;
    // A device's own earlier change never beats its later one.
    const rivals = this.changes.filter(
      (other, otherAt) => other.key === key && (other.device !== device || otherAt >= at),
    );
    if (final.deleted || record.deleted) return final.deleted && rivals.some((rival) => rival.record.deleted);
    if (kind === 'actions') {
      return (
        final.updatedAt >= record.updatedAt &&
        rivals.some((rival) => isEqual(omit(rival.record, 'unsent'), final))
      );
    }
    return fields.every((name) =>
      rivals.some((rival) => rival.fields.includes(name) && isEqual(rival.record[name], final[name])),
    );
  }
}
