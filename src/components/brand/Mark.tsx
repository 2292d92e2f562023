import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import type { ColorName } from '../../config/theme';
import { useTheme } from '../ui';

interface MarkProps {
  size: number;
  color: ColorName;
}

/** The brick mark inside a disc, as in assets/mark.svg but without its margin. */
export function Mark({ size, color }: MarkProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="23 23 54 54" fill="none" stroke={colors[color]} aria-hidden>
      <Circle cx={50} cy={50} r={24} strokeWidth={5} />
      <Path d="M40 40l20 20M60 40L40 60" strokeWidth={7.5} />
    </Svg>
  );
}
