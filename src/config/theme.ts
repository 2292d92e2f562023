import { createTheme } from '@shopify/restyle';
import type { ThemeName } from '../types/settings';

const standardColors = {
  page: '#F6F4EF',
  card: '#FFFFFF',
  muted: '#EAE7E0',
  pressed: '#E2DFD7',
  border: '#DAD6CD',
  /** The edge of a control, which must stand out more than a divider. */
  outline: '#858B93',
  text: '#151B22',
  textSoft: '#565E68',
  accent: '#00766C',
  accentTint: '#E2F3F0',
  them: '#6D3BD1',
  themTint: '#EFE9FC',
  flag: '#8A5200',
  flagTint: '#FFF1D1',
  danger: '#BE1E2D',
  dangerTint: '#FDEBEC',
  /** Text on a fill of accent, them, flag, danger or text. */
  onFill: '#FFFFFF',
  scrim: 'rgba(10, 14, 20, 0.55)',
  transparent: 'transparent',
};

type Palette = typeof standardColors;

const darkColors: Palette = {
  page: '#0F151C',
  card: '#19212B',
  muted: '#27323F',
  pressed: '#2E3A49',
  border: '#2C3745',
  outline: '#6B7888',
  text: '#E6EAF0',
  textSoft: '#9BA7B6',
  accent: '#2DD4BF',
  accentTint: '#123634',
  them: '#B39DFB',
  themTint: '#2A2547',
  flag: '#F7BE4A',
  flagTint: '#382C12',
  danger: '#FF8A8F',
  dangerTint: '#3D1D22',
  onFill: '#0B1117',
  scrim: 'rgba(0, 0, 0, 0.7)',
  transparent: 'transparent',
};

const sunlightColors: Palette = {
  page: '#FFFFFF',
  card: '#FFFFFF',
  muted: '#FFFFFF',
  pressed: '#E4E4E4',
  border: '#000000',
  outline: '#000000',
  text: '#000000',
  textSoft: '#000000',
  accent: '#00524B',
  accentTint: '#FFFFFF',
  them: '#47199E',
  themTint: '#FFFFFF',
  flag: '#6B3E00',
  flagTint: '#FFFFFF',
  danger: '#96000F',
  dangerTint: '#FFFFFF',
  onFill: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.7)',
  transparent: 'transparent',
};

// Each weight is its own family, since Android does not pick among the weights of a font loaded at run time.
const usualFonts = {
  regular: 'Inter_400Regular',
  strong: 'Inter_600SemiBold',
  heavy: 'Inter_700Bold',
  figures: 'BarlowCondensed_600SemiBold',
};

const sunlightFonts: typeof usualFonts = {
  regular: 'Inter_600SemiBold',
  strong: 'Inter_700Bold',
  heavy: 'Inter_800ExtraBold',
  figures: 'BarlowCondensed_700Bold',
};

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- `Theme` is inferred from this.
function buildTheme(colors: Palette, fonts: typeof usualFonts, stroke: number) {
  const tabular = { fontVariant: ['tabular-nums' as const] };
  return createTheme({
    colors,
    /** The width of borders and dividers. */
    strokes: { line: stroke },
    spacing: { none: 0, xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32, xxxl: 48 },
    borderRadii: { none: 0, s: 6, m: 8, l: 12, xl: 16, pill: 999 },
    textVariants: {
      defaults: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21, color: 'text' },
      display: { fontFamily: fonts.heavy, fontSize: 28, lineHeight: 34 },
      title: { fontFamily: fonts.heavy, fontSize: 22, lineHeight: 28 },
      heading: { fontFamily: fonts.strong, fontSize: 18, lineHeight: 24 },
      subheading: { fontFamily: fonts.strong, fontSize: 16, lineHeight: 22 },
      strong: { fontFamily: fonts.strong },
      caption: { fontSize: 13, lineHeight: 18, color: 'textSoft' },
      captionStrong: { fontFamily: fonts.strong, fontSize: 13, lineHeight: 17 },
      small: { fontSize: 11, lineHeight: 15, color: 'textSoft' },
      label: {
        fontFamily: fonts.strong,
        fontSize: 11,
        lineHeight: 15,
        letterSpacing: 0.9,
        textTransform: 'uppercase',
        color: 'textSoft',
      },
      cell: tabular,
      jersey: { fontFamily: fonts.figures, fontSize: 22, lineHeight: 26, ...tabular },
      figure: { fontFamily: fonts.figures, fontSize: 30, lineHeight: 36, ...tabular },
      scoreSmall: { fontFamily: fonts.figures, fontSize: 42, lineHeight: 46, ...tabular },
      score: { fontFamily: fonts.figures, fontSize: 64, lineHeight: 72, ...tabular },
    },
    surfaceVariants: {
      defaults: { borderColor: 'border' },
      card: { backgroundColor: 'card', borderRadius: 'm', borderWidth: stroke, overflow: 'hidden' },
      control: { backgroundColor: 'card', borderRadius: 'm', borderWidth: stroke, borderColor: 'outline' },
      track: { backgroundColor: 'muted', borderRadius: 'l', borderWidth: stroke },
      pill: { borderRadius: 'pill', borderWidth: stroke },
      ruleAbove: { borderTopWidth: stroke },
      ruleBelow: { borderBottomWidth: stroke },
      ruleRight: { borderRightWidth: stroke },
    },
  });
}

export type Theme = ReturnType<typeof buildTheme>;
export type ColorName = keyof Palette;

/** A colour that has a tint: `${tone}Tint`. */
export type Tone = 'accent' | 'them' | 'flag' | 'danger';

export const THEMES: Record<ThemeName, Theme> = {
  standard: buildTheme(standardColors, usualFonts, 1),
  dark: buildTheme(darkColors, usualFonts, 1),
  sunlight: buildTheme(sunlightColors, sunlightFonts, 2),
};

/** The least size of anything that can be tapped. */
export const TARGET = 44;
export const TRACKER_TARGET = 64;
