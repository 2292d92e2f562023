import type { Cursor } from '../store/cursors';

/** `syncedAt` is a write's request time, and its commit can follow that by up to this long. */
export const OVERLAP_MS = 5 * 60_000;

export const START: Cursor = { completeTo: 0, newest: 0, seenAt: 0 };

/** Moves a cursor past records that were just read, staying an overlap behind the newest. */
export function advanceCursor(cursor: Cursor, newest: number, now: number): Cursor {
  if (newest <= cursor.newest) return cursor;
  return { completeTo: Math.max(cursor.completeTo, newest - OVERLAP_MS * 1000), newest, seenAt: now };
}

/**
 * Drops the overlap when the server's state is read after it has closed.
 * It goes by time passed on this device, so it does not matter how wrong the device's clock is.
 */
export function closeOverlap(cursor: Cursor, now: number): Cursor {
  const isOpen = cursor.completeTo < cursor.newest;
  return isOpen && now - cursor.seenAt >= OVERLAP_MS ? { ...cursor, completeTo: cursor.newest } : cursor;
}
