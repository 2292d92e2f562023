import { Platform, type GestureResponderEvent, type ViewProps } from 'react-native';

/** A thumb that moves further than this is scrolling, or has thought better of it. */
const SLOP = 12;

const starts = new Map<string, { pageX: number; pageY: number }>();

function handleStart({ nativeEvent }: GestureResponderEvent): void {
  const [touch] = nativeEvent.changedTouches;
  if (touch) starts.set(touch.identifier, { pageX: touch.pageX, pageY: touch.pageY });
}

/**
 * Makes a touch in a browser count as the finger lifts, as it does in the phone app.
 * Left alone, the browser first acts out a mouse's hover, focus and click, which takes half of a tap's 50 ms.
 */
export function pressOnLift(onPress: () => void): ViewProps & { delayPressIn?: number } {
  if (Platform.OS !== 'web') return {};
  return {
    // By default a browser shows the press after 50 ms, just as a quick thumb lifts.
    delayPressIn: 0,
    onTouchStart: handleStart,
    onTouchEnd: (event) => {
      const [touch] = event.nativeEvent.changedTouches;
      const start = touch && starts.get(touch.identifier);
      if (!start) return;
      starts.delete(touch.identifier);
      if (!event.cancelable || Math.hypot(touch.pageX - start.pageX, touch.pageY - start.pageY) > SLOP)
        return;
      event.preventDefault();
      onPress();
    },
  };
}
