import { CommonActions, useIsFocused } from '@react-navigation/native';
import isEqual from 'lodash/isEqual';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useAutoUpload } from '../../hooks/useTracking';
import type { ScreenProps } from '../../types/navigation';

/** After Start point is painted, and before the pull. */
const PRELOAD_MS = 100;

/** By then the recap has slid in, which takes 450 ms on Android. */
const LEAVE_MS = 600;

function hasRecapBelow({ navigation, route }: ScreenProps<'Tracker'>): boolean {
  const earlier = navigation.getState().routes.findLast(({ name }) => name === 'Recap');
  return isEqual(earlier?.params, route.params);
}

/** Builds the recap out of sight during a point that can end the game, so that the final goal only updates it. */
export function PreloadRecap({ navigation, route }: ScreenProps<'Tracker'>): null {
  const preload = useEffectEvent(() => {
    if (!hasRecapBelow({ navigation, route })) navigation.preload('Recap', route.params);
  });
  useEffect(() => {
    const timer = setTimeout(() => preload(), PRELOAD_MS);
    return () => clearTimeout(timer);
  }, []);
  return null;
}

/** However the game ended, its recap opens, and then the tracker leaves the stack beneath it. */
export function HandOverToRecap({ navigation, route }: ScreenProps<'Tracker'>): null {
  const isFocused = useIsFocused();
  const hasHandedOver = useRef(false);
  const queueUpload = useAutoUpload(route.params.gameId);

  const handOver = useEffectEvent(() => {
    hasHandedOver.current = true;
    queueUpload();
    navigation.navigate('Recap', route.params, { pop: hasRecapBelow({ navigation, route }) });
  });
  const leave = useEffectEvent(() =>
    navigation.dispatch((state) => {
      const routes = state.routes.filter(({ key }) => key !== route.key);
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    }),
  );

  useEffect(() => {
    // Back can return to the tracker before it has left.
    if (isFocused) return hasHandedOver.current ? leave() : handOver();
    const timer = hasHandedOver.current ? setTimeout(() => leave(), LEAVE_MS) : undefined;
    return () => clearTimeout(timer);
  }, [isFocused]);
  return null;
}
