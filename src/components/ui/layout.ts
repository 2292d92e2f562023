import { Platform, StyleSheet, useWindowDimensions, type ViewStyle } from 'react-native';
import { THEMES } from '../../config/theme';

const { spacing } = THEMES.standard;
const column = { width: '100%', alignSelf: 'center', paddingHorizontal: spacing.l } as const;

/** A screen's column. A list passes `content` or `wideContent` as its `contentContainerStyle`. */
export const pageStyles = StyleSheet.create({
  fill: { flex: 1 },
  /** Fills its parent. A browser lays out a change inside it without going through the page around it. */
  sealed: { position: 'absolute', inset: 0, ...Platform.select({ web: { contain: 'strict' } }) },
  /** A browser keeps it painted, so that moving it costs nothing. */
  movable: { ...Platform.select({ web: { willChange: 'transform' } as ViewStyle }) },
  untouchable: { pointerEvents: 'none' },
  column: { ...column, maxWidth: 640 },
  content: { ...column, maxWidth: 640, flexGrow: 1, paddingBottom: spacing.xl },
  wideContent: { ...column, maxWidth: 1240, flexGrow: 1, paddingBottom: spacing.xl },
});

/** There is room for two columns, as on a tablet or a laptop. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= 760;
}
