import type { ReactElement } from 'react';
import { Screen } from '../../components/ui';

export function EditSessionScreen(): ReactElement {
  return <Screen title="EditSession">{null}</Screen>;
}
