import { TRACKER_TARGET } from '../../config/theme';

/** The tracker's buttons have fixed places, so its text follows the system's size only this far. */
export const MAX_FONT_SCALE = 1.2;

export const TRACKER_CHIP = {
  isInstant: true,
  minHeight: TRACKER_TARGET,
  minWidth: TRACKER_TARGET,
  borderRadius: 'xl',
} as const;
