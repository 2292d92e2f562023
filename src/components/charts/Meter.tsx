import type { ReactElement } from 'react';
import type { ColorName } from '../../config/theme';
import { Box, Surface } from '../ui';

interface MeterProps {
  /** Each as a share of the whole bar, from 0 to 1. */
  parts: readonly { share: number | null; color: ColorName }[];
}

/** A bar that repeats the numbers printed beside it. */
export function Meter({ parts }: MeterProps): ReactElement {
  return (
    <Surface variant="track" height={10} flexDirection="row" overflow="hidden" style={{ gap: 2 }}>
      {parts.map(({ share, color }) =>
        share ? <Box key={color} width={`${share * 100}%`} backgroundColor={color} /> : null,
      )}
    </Surface>
  );
}
