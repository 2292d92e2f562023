import type { ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import type { ColorName } from '../../config/theme';
import { useTheme } from '../ui';

interface MarkProps {
  size: number;
  color: ColorName;
}

/** A disc in flight, as in assets/mark.svg but without its margin. */
export function Mark({ size, color }: MarkProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="21 21 58 58" fill={colors[color]} aria-hidden>
      <G transform="rotate(-20 50 50)">
        <Path
          fillRule="evenodd"
          d="M35 50a22 12 0 1 0 44 0a22 12 0 1 0-44 0M42 48.5a15 7 0 1 0 30 0a15 7 0 1 0-30 0M44.5 48a12.5 5 0 1 0 25 0a12.5 5 0 1 0-25 0"
        />
        <Path d="M28 41h9l-3 3.6h-6zM21 48.2h11v3.6H21zM26 55.4h8l3 3.6H26z" />
      </G>
    </Svg>
  );
}
