import type { ReactElement } from 'react';
import { Text } from '../ui';

export function Footnote({ text }: { text: string }): ReactElement {
  return (
    <Text variant="caption" marginTop="s" marginHorizontal="xs">
      {text}
    </Text>
  );
}
