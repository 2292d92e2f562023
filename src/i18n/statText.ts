import memoize from 'lodash/memoize';
import { t } from '.';
import type { PlayerCounts } from '../engine/counts';
import { PLAYER_STATS, type Figure, type Reading, type Stat } from '../engine/measures';
import { hangText } from './playText';

// A screen prints hundreds of figures, so these are looked up once.
export const statName = memoize((stat: Stat): string => t(`stats.stat.${stat}.name`));
const NONE = t('common.none');

/** Only a perfect rate reads 100%, and only a blank one 0%. */
function wholePercent(value: number): number {
  return value > 0 && value < 1 ? Math.min(99, Math.max(1, Math.round(value * 100))) : value * 100;
}

export function figureText({ unit, value, rate }: Figure): string {
  if (value === null) return NONE;
  if (unit === 'percent') return `${wholePercent(value)}%`;
  if (unit === 'ms') return hangText(value);
  const digits = Math.abs(value).toFixed(rate ? 2 : 0);
  if (unit === 'count' || Number(digits) === 0) return digits;
  return `${value > 0 ? '+' : '−'}${digits}`;
}

/** The counts behind a rate: "16 of 17". */
export function sampleText({ unit, rate }: Figure): string | null {
  if (!rate || rate.of === 0) return null;
  return unit === 'ms' ? t('stats.pulls', { count: rate.of }) : t('stats.outOf', { ...rate });
}

/** "Completion %: 94%, 16 of 17" */
export function readingText({ stat, figure }: Reading): string {
  return namedFigureText(statName(stat), figure);
}

export function namedFigureText(name: string, figure: Figure): string {
  const value = [figureText(figure), sampleText(figure)].filter(Boolean).join(', ');
  return t('stats.reading', { name, value });
}

const HEADLINE_STATS = ['goals', 'assists', 'blocks', 'turns'] as const;

/** What went into a plus-minus, without the zeros: "2 goals", "1 block". */
export function contributions(counts: PlayerCounts): string[] {
  return HEADLINE_STATS.flatMap((stat) => {
    const count = PLAYER_STATS[stat](counts).value;
    return count ? t(`stats.count.${stat}`, { count }) : [];
  });
}
