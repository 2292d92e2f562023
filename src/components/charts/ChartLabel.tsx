import type { ReactElement } from 'react';
import { Text } from '../ui';

const WIDTH = 64;
const HALF_HEIGHT = 7.5;
const LEFT_OF_ANCHOR = { left: 0, center: WIDTH / 2, right: WIDTH };

interface ChartLabelProps {
  x: number;
  y: number;
  align?: keyof typeof LEFT_OF_ANCHOR;
  text: string | number;
}

/** Text over a chart. SVG's own text would lose the app's font when a browser captures the picture. */
export function ChartLabel({ x, y, align = 'center', text }: ChartLabelProps): ReactElement {
  return (
    <Text
      variant="small"
      textAlign={align}
      allowFontScaling={false}
      style={{ position: 'absolute', width: WIDTH, left: x - LEFT_OF_ANCHOR[align], top: y - HALF_HEIGHT }}
    >
      {text}
    </Text>
  );
}
