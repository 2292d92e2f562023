import type { PlayerCounts, PointCounts, TeamCounts } from './counts';

// Every screen and export takes its figures from here, so they agree.

/** A rate keeps its counts, so that it can show them. */
export interface Rate {
  made: number;
  of: number;
}

/** Null when there is nothing to divide by. */
export function share({ made, of }: Rate): number | null {
  return of === 0 ? null : made / of;
}

export function attempts({ completions, throwaways, stalls }: PlayerCounts): number {
  return completions + throwaways + stalls;
}

export function turns({ throwaways, drops, stalls }: PlayerCounts): number {
  return throwaways + drops + stalls;
}

export function plusMinus(counts: PlayerCounts): number {
  return counts.goals + counts.assists + counts.blocks - turns(counts);
}

export function pointsPlayed({ oPoints, dPoints }: PointCounts): number {
  return oPoints + dPoints;
}

export function completionRate(counts: PlayerCounts): Rate {
  return { made: counts.completions, of: attempts(counts) };
}

export function catchRate({ catches, drops }: PlayerCounts): Rate {
  return { made: catches, of: catches + drops };
}

/** As with any throw, a dropped huck is no attempt. */
export function huckRate({ hucksCompleted, hucksThrownAway }: PlayerCounts): Rate {
  return { made: hucksCompleted, of: hucksCompleted + hucksThrownAway };
}

export function holdRate({ holds, oDecided }: PointCounts): Rate {
  return { made: holds, of: oDecided };
}

export function breakRate({ breaks, dDecided }: PointCounts): Rate {
  return { made: breaks, of: dDecided };
}

export function cleanHoldRate({ cleanHolds, trackedHolds }: TeamCounts): Rate {
  return { made: cleanHolds, of: trackedHolds };
}

export function breakChanceRate({ trackedBreaks, breakChances }: TeamCounts): Rate {
  return { made: trackedBreaks, of: breakChances };
}

export function oLineConversion({ trackedHolds, oPossessions }: TeamCounts): Rate {
  return { made: trackedHolds, of: oPossessions };
}

export function dLineConversion({ trackedBreaks, dPossessions }: TeamCounts): Rate {
  return { made: trackedBreaks, of: dPossessions };
}

export function averageHangMs({ hangMs, timedPulls }: TeamCounts): number | null {
  return share({ made: hangMs, of: timedPulls });
}

export function theirHolds({ dDecided, breaks }: PointCounts): number {
  return dDecided - breaks;
}

export function theirBreaks({ oDecided, holds }: PointCounts): number {
  return oDecided - holds;
}

export function theirTurnovers({ blocks, theirTurns }: TeamCounts): number {
  return blocks + theirTurns;
}

export function playingTime(player: PointCounts, team: PointCounts): Rate {
  return { made: pointsPlayed(player), of: pointsPlayed(team) };
}
