import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';
import type { ColorName } from '../../config/theme';
import { useTheme } from '../ui';

// A field of 100 by 37 metres about its centre, at six units to the metre.
const LINES = 'M-300-111h600v222h-600zM-192-111v222M192-111v222';
const END_ZONES = 'M-300-111h108v222h-108zM192-111h108v222h-108z';
const BRICK_MARKS = 'M-90-6l12 12m0-12l-12 12M78-6l12 12m0-12l-12 12';

/** A tournament's fields, enough of them to fill a wide window. */
const FIELDS = [-1280, -640, 0, 640, 1280].flatMap((x) => [-262, 0, 262].map((y) => ({ x, y })));

// A huck into the end zone. Its flight leaves the middle clear for the name.
const FLIGHT = 'M-160 34C-150-130 90-140 196-44';
const OFFENSE = [
  { cx: -162, cy: 52 },
  { cx: -214, cy: -30 },
  { cx: 216, cy: -8 },
];
const DEFENSE = [
  { cx: -140, cy: 76 },
  { cx: 170, cy: 8 },
];

/** Fixed, so that the players keep clear of the name at any size. More room shows more fields. */
const SCALE = 0.74;

interface FieldArtProps {
  width: number;
  height: number;
  color: ColorName;
}

export function FieldArt({ width, height, color }: FieldArtProps): ReactElement {
  const ink = useTheme().colors[color];
  return (
    <Svg style={StyleSheet.absoluteFill} width={width} height={height} aria-hidden>
      <G
        transform={`translate(${width / 2} ${height / 2}) scale(${SCALE}) rotate(-9)`}
        fill="none"
        strokeWidth={2.5}
      >
        {FIELDS.map(({ x, y }) => (
          <G key={`${x} ${y}`} transform={`translate(${x} ${y})`}>
            <Path d={END_ZONES} fill={ink} fillOpacity={0.1} />
            <Path d={x === 0 && y === 0 ? LINES : LINES + BRICK_MARKS} stroke={ink} strokeOpacity={0.35} />
          </G>
        ))}
        <Path d={FLIGHT} stroke={ink} strokeWidth={3} strokeDasharray="0.1 10" strokeLinecap="round" />
        <Ellipse cx={206} cy={-35} rx={9} ry={4.5} fill={ink} />
        {OFFENSE.map((spot) => (
          <Circle key={spot.cx} {...spot} r={8} fill={ink} />
        ))}
        {DEFENSE.map((spot) => (
          <Circle key={spot.cx} {...spot} r={7} stroke={ink} />
        ))}
      </G>
    </Svg>
  );
}
