import clamp from 'lodash/clamp';
import { MAX_HANG_MS } from '../types/records';

export const BETWEEN_POINTS_MS = 75_000;

/** To a tenth of a second. Past the cap nobody stopped the timer, so there is no time. */
export function hangTime(elapsedMs: number): number | null {
  return elapsedMs > MAX_HANG_MS ? null : Math.max(0, Math.round(elapsedMs / 100) * 100);
}

export function secondsToPull(elapsedMs: number): number {
  return Math.ceil(clamp(BETWEEN_POINTS_MS - elapsedMs, 0, BETWEEN_POINTS_MS) / 1000);
}
