import { CommonActions, useIsFocused } from '@react-navigation/native';
import isEqual from 'lodash/isEqual';
import { memo, useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { useAutoUpload } from '../../hooks/useTracking';
import type { ScreenProps } from '../../types/navigation';
import { GameGate } from '../shared/gates';
import { Tracker, type TrackerProps } from './Tracker';

/** By then the recap has slid in. */
const LEAVE_MS = 350;

/** However the game ended, its recap opens, and then the tracker leaves the stack beneath it. */
function HandOverToRecap({ navigation, route }: ScreenProps<'Tracker'>): null {
  const isFocused = useIsFocused();
  const hasHandedOver = useRef(false);
  const queueUpload = useAutoUpload(route.params.gameId);

  const handOver = useEffectEvent(() => {
    hasHandedOver.current = true;
    queueUpload();
    const earlier = navigation.getState().routes.findLast(({ name }) => name === 'Recap');
    navigation.navigate('Recap', route.params, { pop: isEqual(earlier?.params, route.params) });
  });
  const leave = useEffectEvent(() =>
    navigation.dispatch((state) => {
      const routes = state.routes.filter(({ key }) => key !== route.key);
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    }),
  );

  useEffect(() => {
    if (isFocused) return handOver();
    const timer = hasHandedOver.current ? setTimeout(() => leave(), LEAVE_MS) : undefined;
    return () => clearTimeout(timer);
  }, [isFocused]);
  return null;
}

const isOver = ({ live }: Pick<TrackerProps, 'live'>): boolean => live.replay.status === 'final';

/** When the game ends it stays as it was, until the recap covers it. */
const TrackerUntilOver = memo(
  function TrackerUntilOver(props: TrackerProps): ReactElement | null {
    return isOver(props) ? null : <Tracker {...props} />;
  },
  (_, now) => isOver(now),
);

export function TrackerScreen(props: ScreenProps<'Tracker'>): ReactElement {
  return (
    <GameGate gameId={props.route.params.gameId} needs="editor">
      {(live, view) => (
        <>
          <TrackerUntilOver live={live} view={view} />
          {isOver({ live }) && <HandOverToRecap {...props} />}
        </>
      )}
    </GameGate>
  );
}
