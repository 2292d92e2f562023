import type { Stamp } from '../types/records';

/** Positive when `a` is the newer version. The rules order versions the same way. */
export function compareStamps(a: Stamp, b: Stamp): number {
  if (a.deleted !== b.deleted) return a.deleted ? 1 : -1;
  if (a.updatedAt !== b.updatedAt) return a.updatedAt - b.updatedAt;
  return a.deviceId === b.deviceId ? 0 : a.deviceId > b.deviceId ? 1 : -1;
}
