import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import type { Side } from '../../types/records';
import { useTheme } from '../ui';

export type Spot = readonly [x: number, y: number];

/** Ours is solid with round marks and theirs dashed with diamonds, so colour is not the only difference. */
const LOOKS = {
  us: { color: 'accent', dashes: undefined, mark: 'm-4.5 0a4.5 4.5 0 1 0 9 0a4.5 4.5 0 1 0 -9 0z' },
  them: { color: 'them', dashes: '5 4', mark: 'm-5.5 0l5.5 -5.5l5.5 5.5l-5.5 5.5z' },
} as const;

interface ScoreLineProps {
  side: Side;
  spots: readonly Spot[];
  breaks: readonly Spot[];
}

export function ScoreLine({ side, spots, breaks }: ScoreLineProps): ReactElement {
  const { colors, strokes } = useTheme();
  const { color, dashes, mark } = LOOKS[side];
  return (
    <>
      <Path
        d={`M${spots.join('L')}`}
        fill="none"
        stroke={colors[color]}
        strokeWidth={strokes.line + 1}
        strokeDasharray={dashes}
        strokeLinejoin="round"
      />
      {breaks.length > 0 && (
        <Path
          d={breaks.map((spot) => `M${spot}${mark}`).join('')}
          fill={colors[color]}
          stroke={colors.card}
        />
      )}
    </>
  );
}
