import isEqual from 'lodash/isEqual';
import pickBy from 'lodash/pickBy';

/** What a form changed. Saving only this leaves alone whatever another device changed while the form was open. */
export function changesFrom<T extends object>(opened: T, saved: T): Partial<T> {
  return pickBy(saved, (value, name) => !isEqual(value, opened[name as keyof T]));
}
