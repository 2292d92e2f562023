import type { ReactElement } from 'react';
import { Screen } from '../../components/ui';

export function RecapScreen(): ReactElement {
  return <Screen title="Recap">{null}</Screen>;
}
