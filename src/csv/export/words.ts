import type { Flag } from '../../engine/legality';
import type { Stat } from '../../engine/measures';
import type { ActionType, Point, Tag } from '../../types/records';

export const PLAY_COLUMNS = [
  'date',
  'tournament',
  'opponent',
  'point',
  'startedOn',
  'scoreUs',
  'scoreThem',
  'play',
  'player',
  'receiver',
  'tags',
  'hang',
  'note',
  'line',
] as const;

export type PlayColumn = (typeof PLAY_COLUMNS)[number];

/** The words of an export, handed in because this layer has no translations. */
export interface ExportWords {
  unknownPlayer: string;
  pull: string;
  column(column: PlayColumn | 'number'): string;
  stat(stat: Stat): string;
  side(isOffense: boolean): string;
  play(type: ActionType): string;
  tag(tag: Tag): string;
  pullOutcome(outcome: Point['pullOutcome']): string;
  note(note: Flag | 'scoreOnly' | 'noPlays'): string;
}
