import {
  boxRestyleFunctions,
  composeRestyleFunctions,
  createVariant,
  textRestyleFunctions,
  useRestyle,
  useTheme as useRestyleTheme,
  type BoxProps,
  type TextProps as ThemedTextProps,
  type VariantProps,
} from '@shopify/restyle';
import type { ReactElement, Ref } from 'react';
import { Text as NativeText, View, type TextProps, type ViewProps } from 'react-native';
import type { Theme } from '../../config/theme';
import { memoizeWeak } from '../../utils/memoize';

type Styler = Parameters<typeof useRestyle<Theme, object, object>>[0];

/** Restyle builds a style sheet for each element that mounts. Here, elements with the same props share one. */
function sharedStyler(functions: unknown[]): Styler {
  const styler: Styler = composeRestyleFunctions(functions as never[]);
  const stylesOf = memoizeWeak(() => new Map<string, ReturnType<Styler['buildStyle']>>());
  return {
    ...styler,
    buildStyle: (props, context) => {
      const styles = stylesOf(context.theme);
      const key = JSON.stringify(props);
      const style = styles.get(key) ?? styler.buildStyle(props, context);
      styles.set(key, style);
      return style;
    },
  };
}

export const surfaceStyler = sharedStyler([
  ...boxRestyleFunctions,
  createVariant<Theme, 'surfaceVariants'>({ themeKey: 'surfaceVariants' }),
]);
const boxStyler = sharedStyler(boxRestyleFunctions);
const textStyler = sharedStyler(textRestyleFunctions);

export type SurfaceProps = BoxProps<Theme> & VariantProps<Theme, 'surfaceVariants'>;

export function Box(props: BoxProps<Theme> & ViewProps & { ref?: Ref<View> }): ReactElement {
  return <View {...useRestyle(boxStyler, props as object)} />;
}

/** A box with one of the theme's border recipes. */
export function Surface(props: SurfaceProps & ViewProps): ReactElement {
  return <View {...useRestyle(surfaceStyler, props as object)} />;
}

export function Text(props: ThemedTextProps<Theme> & TextProps): ReactElement {
  return <NativeText {...useRestyle(textStyler, props as object)} />;
}

export function useTheme(): Theme {
  return useRestyleTheme<Theme>();
}
