import type { ReactElement } from 'react';
import type { TeamCounts } from '../../engine/counts';
import { readings, TEAM_STATS } from '../../engine/measures';
import { StatTiles } from './StatTiles';

export function KeyFigures({ team }: { team: TeamCounts }): ReactElement {
  return <StatTiles readings={readings(TEAM_STATS, ['holds', 'breaks', 'completionRate', 'turns'], team)} />;
}
