import type { ReactElement } from 'react';
import { TARGET } from '../../config/theme';
import { Press, Text, type PressProps } from '../ui';

export function SmallLink(press: Pick<PressProps, 'role' | 'label' | 'onPress'>): ReactElement {
  return (
    <Press minHeight={TARGET} paddingHorizontal="l" justifyContent="center" {...press}>
      <Text variant="caption" textDecorationLine="underline">
        {press.label}
      </Text>
    </Press>
  );
}
