import type { Point } from '../../types/records';

/** What each part of a point's sheet takes. */
export interface PointFieldsProps {
  /** With the changes that are not saved yet. */
  point: Point;
  onChange: (changes: Partial<Point>) => void;
}
