import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { Surface, type SurfaceProps } from './restyle';

interface CardProps extends SurfaceProps {
  children: ReactNode;
}

/** A card with a divider between its children. For undivided content, use `Surface` with the card variant. */
export function Card({ children, ...surface }: CardProps): ReactElement {
  return (
    <Surface variant="card" {...surface}>
      {Children.toArray(children).map((child, at) => (
        <Fragment key={isValidElement(child) ? child.key : at}>
          {at > 0 && <Surface variant="ruleAbove" />}
          {child}
        </Fragment>
      ))}
    </Surface>
  );
}

interface CardSliceProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's part of a card, for virtualized lists, whose rows have no common parent. */
export function CardSlice({ isFirst, isLast, children }: CardSliceProps): ReactElement {
  const top = isFirst ? 'm' : 'none';
  const bottom = isLast ? 'm' : 'none';
  return (
    <Surface
      variant="card"
      borderTopLeftRadius={top}
      borderTopRightRadius={top}
      borderBottomLeftRadius={bottom}
      borderBottomRightRadius={bottom}
      {...(!isFirst && { borderTopWidth: 0 })}
    >
      {children}
    </Surface>
  );
}
