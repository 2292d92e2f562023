import type { ReactElement, ReactNode } from 'react';
import { Press, Surface, type SurfaceProps } from '../ui';

interface RowBodyProps extends SurfaceProps {
  label: string;
  testID?: string;
  /** Absent for a viewer, whose rows are plain text. */
  onPress?: () => void;
  children: ReactNode;
}

export function RowBody({ label, onPress, ...rest }: RowBodyProps): ReactElement {
  const body = { flex: 1, paddingHorizontal: 'm', ...rest } as const;
  if (!onPress) return <Surface {...body} />;
  return <Press role="button" feedback="fill" label={label} onPress={onPress} {...body} />;
}
