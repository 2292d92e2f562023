import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { ColorName } from '../../config/theme';
import { useTheme } from '../ui';

interface MarkProps {
  size: number;
  color: ColorName;
}

/** A disc over the field's brick mark, as in assets/mark.svg but without its margin. */
export function Mark({ size, color }: MarkProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="24 25 52 52" fill={colors[color]} aria-hidden>
      <Path
        transform="rotate(-14 50 39)"
        fillRule="evenodd"
        d="M26 39a24 10.5 0 1 0 48 0a24 10.5 0 1 0-48 0M34 37.5a16 5.6 0 1 0 32 0a16 5.6 0 1 0-32 0M36.5 37a13.5 4 0 1 0 27 0a13.5 4 0 1 0-27 0"
      />
      <Path d="M35 56h10l5 4.4 5-4.4h10l-9.5 8.6L67 75H55.5L50 69.6 44.5 75H33l11.5-10.4z" />
    </Svg>
  );
}
