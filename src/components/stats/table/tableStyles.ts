import { StyleSheet } from 'react-native';
import type { Theme } from '../../../config/theme';
import { noPlayerCounts } from '../../../engine/counts';
import { PLAYER_COLUMNS, PLAYER_STATS } from '../../../engine/measures';
import { t } from '../../../i18n';
import { statName } from '../../../i18n/statText';
import { memoizeWeak } from '../../../utils/memoize';

// The names and the figures are separate columns of views, so their rows must be of one fixed height.
export const ROW_HEIGHT = 48;
export const MAX_FONT_SCALE = 1.2;

const ROWS_PER_GUIDE = 10;

/** The column names are repeated above this row, so that some are on screen however far down one reads. */
export function hasGuideAbove(at: number, rowCount: number): boolean {
  return at > 0 && at % ROWS_PER_GUIDE === 0 && rowCount - at > 2;
}

const widths = StyleSheet.create({
  count: { width: 48, flexGrow: 1 },
  rate: { width: 68, flexGrow: 1 },
});

export const COLUMNS = PLAYER_COLUMNS.map((stat) => ({
  stat,
  name: statName(stat),
  short: t(`stats.stat.${stat}.short`),
  width: PLAYER_STATS[stat](noPlayerCounts()).rate ? widths.rate : widths.count,
}));

/** Hundreds of cells share these styles, where Restyle would work each one's out afresh. */
export const tableStyles = memoizeWeak(({ colors, strokes, textVariants }: Theme) => {
  const text = { fontFamily: textVariants.defaults.fontFamily, textAlign: 'center' } as const;
  const cell = { ...text, ...textVariants.cell, fontSize: 13, lineHeight: 16 };
  const small = { ...text, fontSize: 11, color: colors.textSoft };
  const row = {
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: strokes.line,
    borderColor: colors.border,
  } as const;
  return StyleSheet.create({
    grow: { flexGrow: 1 },
    row: { ...row, height: ROW_HEIGHT },
    guide: { ...row, height: 28, backgroundColor: colors.page },
    text: { ...cell, color: colors.text },
    accent: { ...cell, color: colors.accent },
    them: { ...cell, color: colors.them },
    nothing: { ...cell, color: colors.textSoft },
    sorted: { fontFamily: textVariants.title.fontFamily },
    small,
  });
});
