import type { ReactElement } from 'react';
import type { ColorName } from '../../config/theme';
import { Text } from './restyle';

interface JerseyNumberProps {
  /** Undefined for an unknown player. */
  number: number | undefined;
  color?: ColorName;
}

export function JerseyNumber({ number, color = 'textSoft' }: JerseyNumberProps): ReactElement {
  return (
    <Text variant="jersey" color={color} minWidth={24} textAlign="right" maxFontSizeMultiplier={1.2}>
      {number ?? '?'}
    </Text>
  );
}
