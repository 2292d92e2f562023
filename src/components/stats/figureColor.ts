import type { Figure } from '../../engine/measures';

/** A signed value takes the colour of the team that it favours. */
export function figureColor({ unit, value }: Figure): 'text' | 'accent' | 'them' {
  if (unit !== 'signed' || !value) return 'text';
  return value > 0 ? 'accent' : 'them';
}
