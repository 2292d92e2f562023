import { roster } from './roster';

export const profile = {
  title: 'Player',
  edit: 'Edit player',
  previous: 'Previous player',
  next: 'Next player',
  number: '#{{number}}',
  archived: 'Archived',
  throwsTo: 'Throws to most',
  catchesFrom: 'Catches from most',
  more: 'More figures',
  noGames: {
    title: 'No points played',
    message: 'Trends, passing partners and games appear after their first point.',
  },
  missing: roster.missing,
} as const;
