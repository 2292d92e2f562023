import type { ReactElement, ReactNode } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { pageStyles, swallowDragClick, useStableHandler } from '../ui';
import type { Neighbours } from './ProfileHeader';

const STARTS_AT = 16;
const TURNS_AT = 56;
/** The page follows the finger only this much, as there is no next page beneath it to reveal. */
const GIVE = 0.25;
const SETTLE = { duration: 140 };

interface SwipeAreaProps extends Neighbours {
  children: ReactNode;
}

/** Turns a sideways swipe into the previous or next page, and leaves vertical drags to the scroll view. */
export function SwipeArea({ onPrevious, onNext, children }: SwipeAreaProps): ReactElement {
  const offset = useSharedValue(0);
  const turn = useStableHandler((distance: number) => {
    swallowDragClick();
    if (Math.abs(distance) >= TURNS_AT) (distance > 0 ? onPrevious : onNext)?.();
  });
  const pan = Gesture.Pan()
    .activeOffsetX([-STARTS_AT, STARTS_AT])
    .failOffsetY([-STARTS_AT, STARTS_AT])
    .onUpdate(({ translationX }) => {
      'worklet';
      offset.set(translationX * GIVE);
    })
    .onEnd(({ translationX }, isComplete) => {
      'worklet';
      offset.set(withTiming(0, SETTLE));
      if (isComplete) scheduleOnRN(turn, translationX);
    });
  const style = useAnimatedStyle(() => ({ flexGrow: 1, transform: [{ translateX: offset.get() }] }));
  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <Animated.View style={[pageStyles.movable, style]}>{children}</Animated.View>
    </GestureDetector>
  );
}
