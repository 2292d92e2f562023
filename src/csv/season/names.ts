import { MAX_NAME_LENGTH } from '../../types/fields';
import type { SeasonNote } from './types';

export type NameFitter = (name: string, row: number) => string;

/** Cuts names to the length that a record holds, noting each once. Long names that differ stay different. */
export function createNameFitter(notes: SeasonNote[]): NameFitter {
  const fitted = new Map<string, string>();
  const uses = new Map<string, number>();
  return (value, row) => {
    if (value.length <= MAX_NAME_LENGTH) return value;
    const known = fitted.get(value);
    if (known) return known;

    const stem = cut(value, '');
    const count = (uses.get(stem) ?? 0) + 1;
    const name = count === 1 ? stem : cut(value, ` ${count}`);
    uses.set(stem, count);
    fitted.set(value, name);
    notes.push({ code: 'nameCut', row, value, name });
    return name;
  };
}

function cut(name: string, suffix: string): string {
  // Never ends on the first half of an emoji.
  const kept = name.slice(0, MAX_NAME_LENGTH - suffix.length).replace(/[\uD800-\uDBFF]$/, '');
  return kept.trimEnd() + suffix;
}
