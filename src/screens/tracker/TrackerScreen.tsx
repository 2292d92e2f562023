import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useAutoUpload } from '../../hooks/useTracking';
import type { ScreenProps } from '../../types/navigation';
import { GameGate } from '../shared/gates';
import { Tracker } from './Tracker';

/** However the game ended, its recap takes the tracker's place. */
function HandOverToRecap({ navigation, route }: ScreenProps<'Tracker'>): null {
  const isFocused = useIsFocused();
  const queueUpload = useAutoUpload(route.params.gameId);
  const handOver = useEffectEvent(() => {
    queueUpload();
    navigation.replace('Recap', route.params);
  });
  useEffect(() => {
    if (isFocused) handOver();
  }, [isFocused]);
  return null;
}

export function TrackerScreen(props: ScreenProps<'Tracker'>): ReactElement {
  return (
    <GameGate gameId={props.route.params.gameId} needs="editor">
      {(live, view) =>
        live.replay.status === 'final' ? <HandOverToRecap {...props} /> : <Tracker live={live} view={view} />
      }
    </GameGate>
  );
}
