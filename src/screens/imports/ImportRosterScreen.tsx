import type { ReactElement } from 'react';
import { Screen } from '../../components/ui';

export function ImportRosterScreen(): ReactElement {
  return <Screen title="ImportRoster">{null}</Screen>;
}
