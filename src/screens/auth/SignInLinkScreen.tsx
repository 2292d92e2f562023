import type { ReactElement } from 'react';
import { Screen } from '../../components/ui';

export function SignInLinkScreen(): ReactElement {
  return <Screen title="SignInLink">{null}</Screen>;
}
