import type { ReactElement } from 'react';
import { Screen } from '../../components/ui';

export function CreateAccountScreen(): ReactElement {
  return <Screen title="CreateAccount">{null}</Screen>;
}
