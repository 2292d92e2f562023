import type { ReactElement } from 'react';
import { Screen } from '../../components/ui';

export function NewPlayerScreen(): ReactElement {
  return <Screen title="NewPlayer">{null}</Screen>;
}
