import type { ReactElement } from 'react';
import type { ScreenProps } from '../../types/navigation';
import { GameGate } from '../shared/gates';
import { Recap } from './Recap';

export function RecapScreen({ route }: ScreenProps<'Recap'>): ReactElement {
  return (
    <GameGate gameId={route.params.gameId}>{(live, view) => <Recap live={live} view={view} />}</GameGate>
  );
}
