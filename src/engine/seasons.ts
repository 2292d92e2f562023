/** A season is named by the year in which it begins. `startMonth` counts from 1. */
export function seasonOf(time: number, startMonth: number): number {
  const date = new Date(time);
  return date.getFullYear() - (date.getMonth() + 1 < startMonth ? 1 : 0);
}

/** The seasons that these times fall in, latest first. */
export function seasonsOf(times: readonly number[], startMonth: number): number[] {
  return [...new Set(times.map((time) => seasonOf(time, startMonth)))].sort((a, b) => b - a);
}

/** "2026", or "2026–27" for a season that spans two years. */
export function seasonName(season: number, startMonth: number): string {
  return startMonth === 1 ? String(season) : `${season}–${String(season + 1).slice(-2)}`;
}
