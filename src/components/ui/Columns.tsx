import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { useIsWide } from './layout';
import { Box } from './restyle';

/** Stacks its children on a phone, and sets them side by side where there is room. */
export function Columns({ children }: { children: ReactNode }): ReactElement {
  const isWide = useIsWide();
  return (
    <Box flexDirection={isWide ? 'row' : 'column'} columnGap="xl">
      {Children.toArray(children).map((child, at) => (
        <Box key={isValidElement(child) ? child.key : at} flex={isWide ? 1 : undefined}>
          {child}
        </Box>
      ))}
    </Box>
  );
}
