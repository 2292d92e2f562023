import type { ReactElement } from 'react';
import type { ScreenProps } from '../../types/navigation';
import { TeamGate } from '../shared/gates';
import { TeamStats } from './TeamStats';

export function TeamStatsScreen({ route }: ScreenProps<'TeamStats'>): ReactElement {
  return <TeamGate teamId={route.params.teamId}>{(view) => <TeamStats view={view} />}</TeamGate>;
}
