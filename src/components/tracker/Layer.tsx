import { memo, startTransition, useEffect, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';

/** Long enough for the tap that caused a change to be painted first. */
const CATCH_UP_MS = 150;

const styles = StyleSheet.create({
  // In a browser only `visibility` also takes it out of the tab order.
  hidden:
    Platform.OS === 'web' ? ({ visibility: 'hidden' } as ViewStyle) : { opacity: 0, pointerEvents: 'none' },
});

interface LayerProps {
  isShown: boolean;
  children: ReactElement;
}

const Content = memo(
  function Content({ isShown, catchUps, children }: LayerProps & { catchUps: number }): ReactElement | null {
    return isShown || catchUps > 0 ? children : null;
  },
  (before, now) => !now.isShown && before.catchUps === now.catchUps,
);

/**
 * One of the tracker's two faces. The hidden one stays laid out and catches up between taps,
 * so a goal or Start point has only to show it.
 */
export function Layer({ isShown, children }: LayerProps): ReactElement {
  const [catchUps, setCatchUps] = useState(0);

  useEffect(() => {
    if (isShown) return undefined;
    const timer = setTimeout(() => startTransition(() => setCatchUps((count) => count + 1)), CATCH_UP_MS);
    return () => clearTimeout(timer);
  }, [isShown, children]);

  return (
    <View
      style={[StyleSheet.absoluteFill, !isShown && styles.hidden]}
      aria-hidden={!isShown}
      collapsable={false}
    >
      <Content isShown={isShown} catchUps={catchUps}>
        {children}
      </Content>
    </View>
  );
}
