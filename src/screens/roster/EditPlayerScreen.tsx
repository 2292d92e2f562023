import type { ReactElement } from 'react';
import { Screen } from '../../components/ui';

export function EditPlayerScreen(): ReactElement {
  return <Screen title="EditPlayer">{null}</Screen>;
}
