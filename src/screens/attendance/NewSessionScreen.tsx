import type { ReactElement } from 'react';
import { Screen } from '../../components/ui';

export function NewSessionScreen(): ReactElement {
  return <Screen title="NewSession">{null}</Screen>;
}
