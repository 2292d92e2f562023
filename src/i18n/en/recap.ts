export const recap = {
  title: 'Recap',
  score: '{{team}} {{scoreUs}}, {{opponent}} {{scoreThem}}',
  tabs: { summary: 'Summary', team: 'Team', players: 'Players' },
  plays: 'Plays',
  track: 'Track game',
  review: {
    message: 'This game needs review',
    detail: 'Its numbers may be off until a point is repaired.',
    action: 'Review',
  },
  empty: {
    scheduled: {
      title: 'Not started yet',
      message: 'The score and the stats appear here from the first pull.',
    },
    final: { title: 'No points were played', message: 'The game was ended before its first point.' },
  },
} as const;
