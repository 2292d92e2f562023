import type { ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import type { ColorName } from '../../config/theme';
import { useTheme } from '../ui';

interface MarkProps {
  size: number;
  color: ColorName;
}

/** A disc that bears the field's brick mark, as in assets/mark.svg but without its margin. */
export function Mark({ size, color }: MarkProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="21 21 58 58" fill={colors[color]} aria-hidden>
      <G transform="rotate(-16 50 50)">
        <Path
          fillRule="evenodd"
          d="M22 46a28 15 0 1 0 56 0a28 15 0 1 0-56 0M50 42.8l9-4.8 6 3.2-9 4.8 9 4.8-6 3.2-9-4.8-9 4.8-6-3.2 9-4.8-9-4.8 6-3.2z"
        />
        <Path d="M22 52.5C26 60 37 63.6 50 63.6S74 60 78 52.5C78 62 65.5 69 50 69S22 62 22 52.5z" />
      </G>
    </Svg>
  );
}
