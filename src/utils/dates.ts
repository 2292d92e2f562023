import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** The local day of a moment, as yyyy-MM-dd. */
export function toCalendarDate(moment: Date | number): string {
  return format(moment, 'yyyy-MM-dd');
}

/** Local midnight of that day. `new Date` would read it as UTC, which is the day before in the Americas. */
export function fromCalendarDate(date: string): Date {
  return parseISO(date);
}

export function formatDay(moment: Date | number): string {
  return format(moment, 'EEE, MMM d, yyyy');
}

/** The same time of day on another calendar date. */
export function onCalendarDate(time: number, date: string): number {
  const day = fromCalendarDate(date);
  return new Date(time).setFullYear(day.getFullYear(), day.getMonth(), day.getDate());
}
