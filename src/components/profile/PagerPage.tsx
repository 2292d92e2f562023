import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { Box, pageStyles } from '../ui';

const styles = StyleSheet.create({ aside: { position: 'absolute', top: 0, width: '100%' } });

interface PagerPageProps {
  at: number;
  /** The page in view, with a fraction while it turns. */
  position: SharedValue<number>;
  /** How far the finger has moved the pages, in points. */
  drag: SharedValue<number>;
  isCurrent: boolean;
  /** Out of the layout and of a browser's tab order. Changing that is slow, so it waits for the turn to be painted. */
  isAside: boolean;
  children: ReactNode;
}

export function PagerPage({
  at,
  position,
  drag,
  isCurrent,
  isAside,
  children,
}: PagerPageProps): ReactElement {
  const place = useAnimatedStyle(() => ({
    transform: [{ translateX: `${(at - position.get()) * 100}%` }, { translateX: drag.get() }],
  }));
  return (
    <Animated.View style={[pageStyles.movable, isAside && styles.aside, place]}>
      <Box
        paddingHorizontal="l"
        aria-hidden={!isCurrent}
        collapsable={false}
        {...Platform.select({ web: { inert: isAside } })}
      >
        {children}
      </Box>
    </Animated.View>
  );
}
