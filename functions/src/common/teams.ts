import { FieldValue } from 'firebase-admin/firestore';
import type { Stamp } from '../../../src/types/records';
import { db } from './admin';

type Version = Pick<Stamp, 'updatedAt' | 'deviceId'>;

/** Holds whole teams, and the bare stamps of deleted ones. */
export const teams = db.collection('teams');

/** A version that beats `previous` on every device, however far ahead the clock that wrote it ran. */
export function serverStamp(previous: Version): Version & { syncedAt: FieldValue } {
  return {
    updatedAt: Math.min(Math.max(Date.now(), previous.updatedAt + 1), Number.MAX_SAFE_INTEGER),
    deviceId: 'server',
    syncedAt: FieldValue.serverTimestamp(),
  };
}
