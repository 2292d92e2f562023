/** The tracker's buttons have fixed places, so its text follows the system's size only this far. */
export const MAX_FONT_SCALE = 1.2;
