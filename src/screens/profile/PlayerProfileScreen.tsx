import type { ReactElement } from 'react';
import { Screen } from '../../components/ui';

export function PlayerProfileScreen(): ReactElement {
  return <Screen title="PlayerProfile">{null}</Screen>;
}
