import {
  createBox,
  createRestyleComponent,
  createText,
  createVariant,
  boxRestyleFunctions,
  useTheme as useRestyleTheme,
  type BoxProps,
  type VariantProps,
} from '@shopify/restyle';
import type { ViewProps } from 'react-native';
import type { Theme } from '../../config/theme';

export const Box = createBox<Theme>();
export const Text = createText<Theme>();

export type SurfaceProps = BoxProps<Theme> & VariantProps<Theme, 'surfaceVariants'>;

export const surfaceFunctions = [
  ...boxRestyleFunctions,
  createVariant<Theme, 'surfaceVariants'>({ themeKey: 'surfaceVariants' }),
] as never[];

/** A box with one of the theme's border recipes. */
export const Surface = createRestyleComponent<SurfaceProps & ViewProps, Theme>(surfaceFunctions);

export function useTheme(): Theme {
  return useRestyleTheme<Theme>();
}
