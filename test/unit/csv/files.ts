import { CsvError } from '../../../src/csv/errors';

export const SEASON_HEADER = [
  'Date/Time',
  'Tournamemnt',
  'Opponent',
  'Line',
  'Our Score - End of Point',
  'Their Score - End of Point',
  'Event Type',
  'Action',
  'Passer',
  'Receiver',
  'Defender',
  'Hang Time (secs)',
  ...Array.from({ length: 9 }, (_, place) => `Player ${place}`),
  'Elapsed Time (secs)',
];

export const SEVEN = ['Ada', 'Bo', 'Cy', 'Di', 'Ed', 'Flo', 'Gus'];

/** The rows of one point. An event reads "Offense Catch Ada Bo" or "Defense Pull Ada 4.2". */
export function point(line, score, events, details = {}) {
  const { start = '2024-05-18 09:30', opponent = 'Herons', players = SEVEN, elapsed = 0 } = details;
  return events.map((event) => {
    const [type, action, first = '', second = ''] = event.split(' ');
    const parts = type === 'Defense' ? ['', '', first, second] : [first, second, '', ''];
    const listed = Array.from({ length: 9 }, (_, place) => players[place] ?? '');
    return [
      start,
      'Lakeside Cup',
      opponent,
      line,
      ...score.split('-'),
      type,
      action,
      ...parts,
      ...listed,
      elapsed,
    ];
  });
}

export function seasonFile(...points) {
  return [SEASON_HEADER, ...points.flat()].map((cells) => `${cells.join(',')}\n`).join('');
}

export function failureOf(read) {
  try {
    read();
  } catch (error) {
    if (error instanceof CsvError) return error.failure;
    throw error;
  }
  throw new Error('The text was accepted.');
}
