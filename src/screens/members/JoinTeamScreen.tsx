import type { ReactElement } from 'react';
import { Screen } from '../../components/ui';

export function JoinTeamScreen(): ReactElement {
  return <Screen title="JoinTeam">{null}</Screen>;
}
