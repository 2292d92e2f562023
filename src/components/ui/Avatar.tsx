import type { ReactElement } from 'react';
import { Box, Text } from './restyle';

interface AvatarProps {
  name: string;
  large?: boolean;
}

function initialsOf(name: string): string {
  const letters = name.split(/\s+/).map((word) => [...word][0] ?? '');
  return letters.slice(0, 2).join('').toUpperCase();
}

export function Avatar({ name, large = false }: AvatarProps): ReactElement {
  const size = large ? 72 : 40;
  return (
    <Box
      width={size}
      height={size}
      borderRadius="pill"
      backgroundColor="accent"
      alignItems="center"
      justifyContent="center"
      aria-hidden
    >
      <Text variant={large ? 'display' : 'strong'} color="onFill" allowFontScaling={false}>
        {initialsOf(name)}
      </Text>
    </Box>
  );
}
