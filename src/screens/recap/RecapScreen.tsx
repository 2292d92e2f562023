import type { ReactElement } from 'react';
import type { ScreenProps } from '../../types/navigation';
import { GameGate } from '../shared/gates';
import { Recap } from './Recap';

export function RecapScreen({ route }: ScreenProps<'Recap'>): ReactElement {
  const { gameId } = route.params;
  // A screen that was preloaded for one game can be opened for another.
  return (
    <GameGate key={gameId} gameId={gameId}>
      {(live, view) => <Recap live={live} view={view} />}
    </GameGate>
  );
}
