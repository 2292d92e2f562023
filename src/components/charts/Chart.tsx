import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const TAP_SLOP = 10;

interface ChartProps {
  /** The chart in words. */
  label: string;
  height: number;
  /** A shortcut only: whatever a tap opens is also listed beside the chart, at a thumb's size. */
  onTap?: (x: number, width: number) => void;
  children: (width: number) => ReactNode;
}

/** Gives a drawing its width, once that is known. */
export function Chart({ label, height, onTap, children }: ChartProps): ReactElement {
  const [width, setWidth] = useState(0);
  const tap = Gesture.Tap()
    .enabled(onTap !== undefined)
    .maxDistance(TAP_SLOP)
    .runOnJS(true)
    .onStart(({ x }) => onTap?.(x, width));
  return (
    <GestureDetector gesture={tap} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={label}
        collapsable={false}
        style={{ height }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && children(width)}
      </View>
    </GestureDetector>
  );
}
