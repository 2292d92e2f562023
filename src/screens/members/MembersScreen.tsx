import type { ReactElement } from 'react';
import { Screen } from '../../components/ui';

export function MembersScreen(): ReactElement {
  return <Screen title="Members">{null}</Screen>;
}
