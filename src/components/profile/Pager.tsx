import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Box, swallowDragClick, useAfterPaint, useStableHandler, useTheme } from '../ui';
import { PagerPage } from './PagerPage';

const STARTS_AT = 16;
const TURNS_AT = 56;
/** How far a page follows the finger when it has no neighbour on that side. */
const GIVE = 0.25;
const SETTLE = { duration: 180, easing: Easing.out(Easing.quad) };

interface PagerProps<T> {
  items: readonly T[];
  index: number;
  renderPage: (item: T) => ReactNode;
  onTurn: (step: number) => void;
  /** Stays put below the pages, and takes swipes too. */
  children: ReactNode;
}

/** Pages that follow a sideways swipe. The neighbours are built between swipes, so a swipe has only to move them. */
export function Pager<T extends { id: string }>({
  items,
  index,
  renderPage,
  onTurn,
  children,
}: PagerProps<T>): ReactElement {
  const gutter = useTheme().spacing.l;
  const painted = useAfterPaint<number | null>(index, null);
  const position = useSharedValue(index);
  const drag = useSharedValue(0);
  const last = items.length - 1;

  useEffect(() => {
    position.set(withTiming(index, SETTLE));
    drag.set(withTiming(0, SETTLE));
  }, [position, drag, index]);

  const release = useStableHandler((distance: number) => {
    const step = -Math.sign(distance);
    swallowDragClick();
    if (Math.abs(distance) >= TURNS_AT && items[index + step]) onTurn(step);
    else drag.set(withTiming(0, SETTLE));
  });
  const pan = Gesture.Pan()
    .activeOffsetX([-STARTS_AT, STARTS_AT])
    .failOffsetY([-STARTS_AT, STARTS_AT])
    .onUpdate(({ translationX }) => {
      'worklet';
      const isAtEnd = Math.round(position.get()) === (translationX > 0 ? 0 : last);
      drag.set(translationX * (isAtEnd ? GIVE : 1));
    })
    .onEnd(({ translationX }, isComplete) => {
      'worklet';
      scheduleOnRN(release, isComplete ? translationX : 0);
    });

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <Box flexGrow={1} collapsable={false}>
        <View style={{ marginHorizontal: -gutter, overflow: 'hidden' }}>
          {items.map(
            (item, at) =>
              (at === index || (painted !== null && Math.abs(at - painted) <= 1)) && (
                <PagerPage
                  key={item.id}
                  at={at}
                  position={position}
                  drag={drag}
                  isCurrent={at === index}
                  isAside={at !== (painted ?? index)}
                >
                  {renderPage(item)}
                </PagerPage>
              ),
          )}
        </View>
        {children}
      </Box>
    </GestureDetector>
  );
}
