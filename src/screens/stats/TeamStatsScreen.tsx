import type { ReactElement } from 'react';
import { Screen } from '../../components/ui';

export function TeamStatsScreen(): ReactElement {
  return <Screen title="TeamStats">{null}</Screen>;
}
