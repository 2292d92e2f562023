import type { ReactElement } from 'react';
import { Screen } from '../../components/ui';

export function ResetPasswordScreen(): ReactElement {
  return <Screen title="ResetPassword">{null}</Screen>;
}
