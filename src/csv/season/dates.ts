import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parse } from 'date-fns/parse';
import { CsvError } from '../errors';
import { DATE_ORDERS, type DateOrder } from './types';

// No clock changed on this day, so every time exists on it. It also puts two-digit years in 1980–2079.
const REFERENCE = new Date(2030, 5, 12);
const SERIAL_EPOCH = new Date(1899, 11, 30, 12);
const MINUTES_A_DAY = 24 * 60;

const TIME =
  /(?:t|\s)(\d{1,2}:\d\d)(?::\d\d(?:[.,]\d+)?)?\s*(?:([ap])\.?\s?m\.?)?\s*(?:z|utc|[+-]\d\d:?\d\d)?$/i;
const PLAIN_PATTERNS = ['yyyy M d', 'yyyyMMdd', 'yyyy MMMM d', ...withYear('d MMMM'), ...withYear('MMMM d')];
const PATTERNS: Record<DateOrder, string[]> = {
  'day-first': [...PLAIN_PATTERNS, ...withYear('d M')],
  'month-first': [...PLAIN_PATTERNS, ...withYear('M d')],
};

/**
 * The wall-clock start that each spelling stands for, given the first row that has it. A file has one date
 * order, so a single 13th or later settles it for every row. `order` decides where no date does.
 */
export function readStarts(firstRows: ReadonlyMap<string, number>, order?: DateOrder): Map<string, string> {
  const dates = [...firstRows].map(([value, row]) => {
    const starts = {
      'day-first': readStart(value, 'day-first'),
      'month-first': readStart(value, 'month-first'),
    };
    const orders = DATE_ORDERS.filter((candidate) => starts[candidate] !== null);
    if (orders.length === 0) throw new CsvError({ code: 'badDate', row, value });
    return { value, row, starts, orders };
  });
  const settled = dates.find(({ orders }) => orders.length === 1)?.orders[0] ?? order;

  return new Map(
    dates.map(({ value, row, starts }) => {
      if (!settled && starts['day-first'] !== starts['month-first']) {
        throw new CsvError({ code: 'ambiguousDate', row, value });
      }
      const start = starts[settled ?? 'day-first'];
      if (start === null) throw new CsvError({ code: 'mixedDateOrder', row, value });
      return [value, start];
    }),
  );
}

/** The day and the time are read apart, so that the device's daylight saving cannot shift the result. */
function readStart(text: string, order: DateOrder): string | null {
  if (/^\d{5}(?:[.,]\d+)?$/.test(text)) return readSerial(Number(text.replace(',', '.')));
  const [timeText = '', clock = '0:00', half] = TIME.exec(text) ?? [];
  const time = half ? parse(`${clock} ${half}m`, 'h:mm a', REFERENCE) : parse(clock, 'H:mm', REFERENCE);
  const day = readDay(text.slice(0, text.length - timeText.length), order);
  return day && isValid(time) ? wallClock(day, time) : null;
}

function readDay(text: string, order: DateOrder): Date | null {
  const words = text
    .replace(/^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*|\bat\b/gi, '')
    .replace(/(\d)(?:st|nd|rd|th)\b/i, '$1')
    .replace(/\bsept\b/i, 'sep')
    .replace(/[\s,./-]+/g, ' ')
    .trim();
  for (const pattern of PATTERNS[order]) {
    const day = parse(words, pattern, REFERENCE);
    // `yyyy` also accepts "19" as the year 19, and a record holds no time before 1970.
    if (day.getFullYear() > 1970) return day;
  }
  return null;
}

/** A spreadsheet's count of days, which it saves when the cell has lost its date format. */
function readSerial(days: number): string {
  const minutes = Math.round(days * MINUTES_A_DAY);
  return wallClock(
    addDays(SERIAL_EPOCH, Math.floor(minutes / MINUTES_A_DAY)),
    addMinutes(REFERENCE, minutes % MINUTES_A_DAY),
  );
}

function wallClock(day: Date, time: Date): string {
  return `${lightFormat(day, 'yyyy-MM-dd')} ${lightFormat(time, 'HH:mm')}`;
}

function withYear(pattern: string): string[] {
  return [`${pattern} yyyy`, `${pattern} yy`];
}
