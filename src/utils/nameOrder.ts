import deburr from 'lodash/deburr';

/** A key that sorts names from A to Z. `localeCompare` loads a collator, which delays a screen's first paint. */
export function nameOrder(name: string): string {
  return deburr(name).toLowerCase();
}
