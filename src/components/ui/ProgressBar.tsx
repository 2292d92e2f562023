import type { ReactElement } from 'react';
import { Box, Surface } from './restyle';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  value: number;
}

export function ProgressBar({ label, value }: ProgressBarProps): ReactElement {
  const percent = Math.round(value * 100);
  return (
    <Surface
      variant="track"
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      height={10}
      overflow="hidden"
    >
      <Box flex={1} width={`${Math.max(4, percent)}%`} backgroundColor="accent" />
    </Surface>
  );
}
